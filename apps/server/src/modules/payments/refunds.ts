import { and, desc, eq, getTableColumns, gt, lte, ne, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  payments,
  repayments,
  type PaymentRow,
  type RepaymentRow,
} from '../../core/db/schema';
import { lockOrder, reviseOrder } from '../orders/order-store';
import { isPaid, refundedOfPayment } from './payment-views';
import {
  codeOfDecline,
  isAmongDue,
  type PaymentContext,
} from './processor-calls';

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
async function sendRefund(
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

interface RefundRequest {
  orderId: string;
  /** Left out, any of the order's payments. */
  paymentId?: string;
  /** Left out, all that is left. */
  amount?: number;
}

export type Refund = RepaymentRow & { isByHand: boolean };

/** The newest first, each with what is neither paid back nor in dispute. */
async function listRefundable(
  db: Db,
  { orderId, paymentId }: RefundRequest,
): Promise<(PaymentRow & { left: number })[]> {
  const isNamed = paymentId ? eq(payments.id, paymentId) : undefined;
  const left = sql<number>`(${payments.amount} - coalesce(sum(${repayments.amount}), 0))::int`;
  return db
    .select({ ...getTableColumns(payments), left })
    .from(payments)
    .leftJoin(
      repayments,
      and(
        eq(repayments.paymentId, payments.id),
        ne(repayments.state, 'failed'),
      ),
    )
    .where(and(eq(payments.orderId, orderId), isNamed, isPaid))
    .groupBy(payments.id)
    .having(gt(left, 0))
    .orderBy(desc(payments.serial));
}

async function recordRefunds(
  tx: Db,
  { clock, processor }: PaymentContext,
  request: RefundRequest,
): Promise<Refund[]> {
  await lockOrder(tx, request.orderId);
  const refundable = await listRefundable(tx, request);
  const most = sumBy(refundable, ({ left }) => left);
  let rest = request.amount ?? most;
  if (most === 0) throw new Error('Nothing paid is left to refund.');
  if (rest > most) throw new Error(`At most ${most} cents are left to refund.`);

  const refunds: Refund[] = [];
  for (const payment of refundable) {
    const amount = Math.min(rest, payment.left);
    if (amount === 0) break;
    const isByHand = payment.paidTo !== 'processor';
    if (!isByHand && !processor)
      throw new Error(
        'This was paid through PayPal, whose settings are unset.',
      );
    const insertion = tx.insert(repayments).values({
      paymentId: payment.id,
      kind: 'refund',
      amount,
      createdAt: clock.now(),
      state: isByHand ? 'done' : 'pending',
      dueAt: isByHand ? null : addSeconds(clock.now(), refundRetryS),
    });
    const rows = await changeRepayments(tx, payment, () =>
      insertion.returning(),
    );
    refunds.push({ ...onlyRow(rows), isByHand });
    rest -= amount;
  }
  return refunds;
}

/** Each refund is stored before it is sent, so the server finishes one that is cut short. */
export async function refundOrder(
  context: PaymentContext,
  request: RefundRequest,
): Promise<Refund[]> {
  const refunds = await context.db.transaction(tx =>
    recordRefunds(tx, context, request),
  );
  return Promise.all(
    refunds.map(async refund => ({
      ...refund,
      ...(await sendRefund(context, refund)),
    })),
  );
}
