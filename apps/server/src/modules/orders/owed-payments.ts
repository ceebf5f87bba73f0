import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { payments, type OrderRow } from '../../core/db/schema';
import { releaseDriver, reviseOrder } from './order-store';

/** Cash not yet received, or a charge that was declined: nothing the processor will collect. */
export const isOwed = and(
  inArray(payments.state, ['pending', 'failed']),
  isNull(payments.goal),
);

/** Paid or waived. */
export type Closing = 'captured' | 'released';

/** Closes what a locked order owes, and returns the sum. */
export async function closeOwedPayments(
  tx: Db,
  order: OrderRow,
  state: Closing,
): Promise<number> {
  const closed = await tx
    .update(payments)
    .set({ state, error: null })
    .where(and(eq(payments.orderId, order.id), isOwed))
    .returning({ amount: payments.amount });
  const sum = closed.reduce((total, { amount }) => total + amount, 0);
  if (sum === 0) return sum;

  const isFeeWaived = state === 'released' && order.cancelFee > 0;
  await reviseOrder(
    tx,
    order.id,
    isFeeWaived ? { cancelFee: order.cancelFee - sum } : {},
  );
  await releaseDriver(tx, order);
  return sum;
}
