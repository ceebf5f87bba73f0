import type { EarningPage } from '@cargo-ride/contract';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { orders, payments } from '../../core/db/schema';
import { drivenBy } from '../orders/order-store';
import { readPage } from '../orders/paging';
import { billOf } from '../payments/billing';
import { isPaid } from '../payments/payment-views';

const isBeingTaken = sql`${payments.goal} = 'captured' and ${payments.owedSince} is null`;

/** What has been paid on an order, or is being charged. What is owed or waived is no earning. */
export const earnedOnOrder = sql<number>`(${sql`
  select coalesce(sum(${payments.amount}), 0)::int from ${payments}
  where ${payments.orderId} = ${orders.id} and (${isPaid} or ${isBeingTaken})
`})`;

/** Fares and cancellation fees, newest first. */
export async function listEarnings(
  db: Db,
  driverId: string,
  cursor?: string,
): Promise<EarningPage> {
  const { endedAt, serial } = orders;
  const endedBefore = (id: string): SQL =>
    sql`(${endedAt}, ${serial}) < ${db
      .select({ endedAt, serial })
      .from(orders)
      .where(and(eq(orders.id, id), drivenBy(driverId)))}`;
  const paidOrders = db
    .select({
      order: orders,
      amount: earnedOnOrder,
      endedAt: sql`${endedAt}`.mapWith(endedAt),
    })
    .from(orders)
    .where(
      and(
        drivenBy(driverId),
        gt(earnedOnOrder, 0),
        cursor ? endedBefore(cursor) : undefined,
      ),
    )
    .orderBy(desc(endedAt), desc(serial));

  const { rows, nextCursor } = await readPage(paidOrders);
  const earnings = rows.map(({ order, amount, endedAt }) => ({
    ...billOf(order),
    amount,
    number: order.serial,
    from: order.pickup.street ?? order.pickup.town,
    to: order.dropoff.street ?? order.dropoff.town,
    paymentType: order.paymentType,
    distanceM: order.route.distanceM,
    endedAt: endedAt.toISOString(),
  }));
  return { earnings, nextCursor };
}
