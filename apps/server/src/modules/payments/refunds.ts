import { and, eq, lte, ne } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  payments,
  repayments,
  type PaymentRow,
  type RepaymentRow,
} from '../../core/db/schema';
import { reviseOrder } from '../orders/order-store';
import { isAmongDue } from './due-rows';
import { refundedOfPayment } from './payment-views';
import { codeOfDecline, type PaymentContext } from './processor-calls';

export const refundRetryS = 120;

/** Writes a refund or chargeback, and shows it on its order. */
export const changeRepayments = <Result>(
  db: Db,
  { id, orderId }: PaymentRow,
  write: (tx: Db) => PromiseLike<Result>,
): Promise<Result> =>
  db.transaction(async tx => {
    if (orderId) await reviseOrder(tx, orderId);
    const result = await write(tx);
    await tx
      .update(payments)
      .set({ state: 'refunded' })
      .where(and(eq(payments.id, id), lte(payments.amount, refundedOfPayment)));
    return result;
  });

/** Returns the refund as it then stands. One that is still pending falls due again. */
export async function sendRefund(
  { db, log, processor }: PaymentContext,
  refund: RepaymentRow,
): Promise<RepaymentRow> {
  const { id: refundId, amount } = refund;
  const payment = await db
    .select()
    .from(payments)
    .where(eq(payments.id, refund.paymentId))
    .then(onlyRow);
  const { holdRef, currency } = payment;
  if (refund.state !== 'pending' || !processor || !holdRef) return refund;

  const outcome = await processor
    .refund({ refundId, holdRef, amount, currency })
    .catch(thrown => ({
      state: 'failed' as const,
      error: codeOfDecline(thrown),
    }))
    .catch(err => log.warn({ err, refundId }, 'A refund will be tried again'));
  if (!outcome || outcome.state === 'pending') return refund;
  await changeRepayments(db, payment, tx =>
    tx
      .update(repayments)
      .set({ ...outcome, dueAt: null })
      .where(and(eq(repayments.id, refundId), ne(repayments.state, 'done'))),
  );
  return { ...refund, ...outcome };
}

export async function sendDueRefunds(context: PaymentContext): Promise<void> {
  const { db, clock } = context;
  const taken = await db
    .update(repayments)
    .set({ dueAt: addSeconds(clock.now(), refundRetryS) })
    .where(isAmongDue(db, repayments, clock.now()))
    .returning();
  await Promise.all(taken.map(refund => sendRefund(context, refund)));
}
