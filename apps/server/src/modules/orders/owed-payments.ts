import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { payments, type OrderRow, type PaymentRow } from '../../core/db/schema';
import type { Money } from '../../core/money';
import { leaveUncollected } from '../payments/debts';
import { isOwed } from '../payments/payment-views';
import { lockOrder, releaseDriver, reviseOrder } from './order-store';

/** Cash not yet received, or a charge that was declined: nothing the processor will collect. */
export const isUnpaid = and(
  inArray(payments.state, ['pending', 'failed']),
  isNull(payments.goal),
);

const settled = (settledAt: Date): Partial<PaymentRow> => ({
  settledAt,
  error: null,
  methodLabel: null,
  debtorHash: null,
});

/** Records the fare of a locked order, and the debts collected with it, as cash that its driver holds. */
export async function receiveCash(
  tx: Db,
  order: OrderRow,
  now: Date,
): Promise<void> {
  const isCollected = and(isOwed, eq(payments.collectedWith, order.id));
  const debts = await tx
    .selectDistinct({ orderId: payments.orderId })
    .from(payments)
    .where(isCollected)
    .orderBy(payments.orderId);
  for (const { orderId } of debts) if (orderId) await reviseOrder(tx, orderId);
  const received = await tx
    .update(payments)
    .set({
      ...settled(now),
      state: 'captured',
      paidTo: 'driver',
      cashHolderId: order.driverId,
    })
    .where(or(isCashDueOn(order), isCollected))
    .returning({ id: payments.id });
  if (received.length > 0) await reviseOrder(tx, order.id);
  await releaseDriver(tx, order);
}

const isCashDueOn = ({ id }: OrderRow): SQL | undefined =>
  and(eq(payments.orderId, id), isUnpaid, isNull(payments.owedSince));

/** Makes a debt of the cash that a locked order's driver did not get. */
export async function oweUnpaidCash(
  tx: Db,
  order: OrderRow,
  now: Date,
): Promise<void> {
  await tx.update(payments).set({ owedSince: now }).where(isCashDueOn(order));
  await leaveUncollected(tx, order.id);
}

/** Marks what an order has unpaid as paid to the operator, or as waived. */
export const closeDebt = (
  { db, clock }: Core,
  orderId: string,
  state: 'captured' | 'released',
): Promise<Money> =>
  db.transaction(async tx => {
    const order = await lockOrder(tx, orderId);
    const now = clock.now();
    const closed = await tx
      .update(payments)
      .set({
        ...settled(now),
        state,
        paidTo: state === 'captured' ? 'operator' : null,
        owedSince: sql`coalesce(${payments.owedSince}, ${now.toISOString()})`,
        collectedWith: null,
      })
      .where(and(eq(payments.orderId, orderId), isUnpaid))
      .returning({ amount: payments.amount });
    const amount = sumBy(closed, payment => payment.amount);
    if (amount === 0) throw new Error('Nothing is owed on this order.');

    const isFeeWaived = state === 'released' && order.cancelFee > 0;
    const change = isFeeWaived ? { cancelFee: order.cancelFee - amount } : {};
    await reviseOrder(tx, orderId, change);
    await leaveUncollected(tx, orderId);
    await releaseDriver(tx, order);
    return { amount, currency: order.currency };
  });
