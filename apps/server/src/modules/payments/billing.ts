import type { Payment } from '@cargo-ride/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { payments, type OrderRow } from '../../core/db/schema';
import { leaveUncollected } from './debts';

type Bill = Pick<Payment, 'orderId' | 'kind' | 'amount'> & { currency: string };

/** What an ended order costs. */
export const billOf = (order: OrderRow): Bill => ({
  orderId: order.id,
  kind: order.cancelFee > 0 ? 'cancel_fee' : 'fare',
  amount: order.finalAmount ?? order.cancelFee,
  currency: order.currency,
});

/** Whatever is above the hold becomes a second payment. */
async function billHold(tx: Db, bill: Bill, dueAt: Date): Promise<void> {
  const isHold = and(
    eq(payments.orderId, bill.orderId),
    eq(payments.state, 'authorized'),
  );
  if (bill.amount === 0) {
    await tx.update(payments).set({ goal: 'released', dueAt }).where(isHold);
    return;
  }

  const hold = await tx.select().from(payments).where(isHold).then(onlyRow);
  const { amount: held, methodRef, methodLabel } = hold;
  const charge = { ...bill, methodRef, goal: 'captured', dueAt } as const;
  await tx
    .update(payments)
    .set({ ...charge, amount: Math.min(bill.amount, held) })
    .where(isHold);
  if (bill.amount > held) {
    await tx
      .insert(payments)
      .values({ ...charge, methodLabel, amount: bill.amount - held });
  }
}

/** Records the payments of an order that has just ended. The processor is called later. */
export async function billOrder(
  tx: Db,
  order: OrderRow,
  now: Date,
): Promise<void> {
  const bill = billOf(order);
  if (order.paymentType !== 'cash') return billHold(tx, bill, now);
  if (!order.finalAmount) await leaveUncollected(tx, order.id);
  if (bill.amount === 0) return;
  const owedSince = bill.kind === 'cancel_fee' ? now : null;
  await tx.insert(payments).values({ ...bill, owedSince });
}
