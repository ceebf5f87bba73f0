import type { Payment } from '@cargo-ride/contract';
import { sql, type SQL } from 'drizzle-orm';
import { orders, payments, repayments } from '../../core/db/schema';

/** A debt that is still open, and that no card is paying just now. */
export const isOwed: SQL<boolean> = sql`(
  ${payments.owedSince} is not null and ${payments.settledAt} is null and ${payments.goal} is null
)`;

/** Money that came in, whether or not some went back. */
export const isPaid: SQL<boolean> = sql`${payments.state} in ('captured', 'refunded')`;

// In a query of one table, Drizzle leaves the table's name off the columns of an outermost fragment.
const subquery = <Value>(query: SQL): SQL<Value> => sql`(${query})`;

export const refundedOfPayment = subquery<number>(sql`
  select coalesce(sum(${repayments.amount}), 0)::int from ${repayments}
  where ${repayments.paymentId} = ${payments.id}
    and ${repayments.kind} = 'refund' and ${repayments.state} = 'done'
`);

export const paymentsOfOrder = subquery<Payment[]>(sql`
  select coalesce(json_agg(json_build_object(
    'id', ${payments.id},
    'orderId', ${payments.orderId},
    'amount', ${payments.amount},
    'kind', ${payments.kind},
    'state', ${payments.state},
    'error', ${payments.error},
    'methodLabel', ${payments.methodLabel},
    'isOwed', ${isOwed},
    'refunded', ${refundedOfPayment}
  ) order by ${payments.serial}), '[]')
  from ${payments} where ${payments.orderId} = ${orders.id}
`);

/** The earlier debts that an order's driver collects, or has collected, beside its fare. */
export const debtsWithOrder = subquery<number>(sql`
  select coalesce(sum(${payments.amount}), 0)::int from ${payments}
  where ${payments.collectedWith} = ${orders.id}
`);
