import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { payments, type OrderRow } from '../../core/db/schema';
import { leaveUncollected } from '../payments/debts';
import * as views from '../payments/payment-views';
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

/** Records the fare of a locked order, and the debts collected with it, as cash that its driver holds. */
export async function receiveCash(
  tx: Db,
  order: OrderRow,
  now: Date,
): Promise<void> {
  const isCollected = and(views.isOwed, eq(payments.collectedWith, order.id));
  const debts = await tx
    .selectDistinct({ orderId: payments.orderId })
    .from(payments)
    .where(isCollected)
    .orderBy(payments.orderId);
  for (const { orderId } of debts) if (orderId) await reviseOrder(tx, orderId);
  const received = await tx
    .update(payments)
    .set({
      state: 'captured',
      error: null,
      methodLabel: null,
      debtorHash: null,
      settledAt: now,
      paidTo: 'driver',
      cashHolderId: order.driverId,
    })
    .where(or(isCashDueOn(order), isCollected))
    .returning({ id: payments.id });
  if (received.length > 0) await reviseOrder(tx, order.id);
  await releaseDriver(tx, order);
}

const isCashDueOn = ({ id }: OrderRow): SQL | undefined =>
  and(eq(payments.orderId, id), isOwed, isNull(payments.owedSince));

/** Makes the cash that a locked order's driver did not get a debt, and frees the driver. */
export async function oweUnpaidCash(
  tx: Db,
  order: OrderRow,
  now: Date,
): Promise<void> {
  await tx.update(payments).set({ owedSince: now }).where(isCashDueOn(order));
  await leaveUncollected(tx, order.id);
  await reviseOrder(tx, order.id);
  await releaseDriver(tx, order);
}
