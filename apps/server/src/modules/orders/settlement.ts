import { and, eq, sql } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { secondsBetween } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { payments, type PaymentRow } from '../../core/db/schema';
import {
  PaymentDeclined,
  type PaymentProcessor,
} from '../../core/payment-processor';
import {
  authorize,
  codeOfDecline,
  isAmongDue,
} from '../payments/processor-calls';
import { announceOrder } from './announcements';
import type { OrderContext } from './context';
import { reviseOrder } from './order-store';

/** The first wait. Each further one is longer by as much. */
export const retryAfterS = 30;
const longestRetryS = 3600;
/** PayPal knows a repeated request for 6 hours. After that, a repeat would make a second hold. */
export const safeRepeatS = 5 * 3600;

/** Records an attempt on each due payment, which keeps other instances off it until its retry is due. */
function takeDuePayments(
  db: Db,
  now: Date,
  orderId?: string,
): Promise<PaymentRow[]> {
  const ofOrder = orderId ? eq(payments.orderId, orderId) : undefined;
  const at = sql`${now.toISOString()}::timestamptz`;
  const attempts = sql`(${payments.attempts} + 1)`;
  return db
    .update(payments)
    .set({
      attempts,
      heldFor: null,
      askedAt: sql`coalesce(${payments.askedAt}, ${at})`,
      dueAt: sql`${at} + least(${attempts} * ${retryAfterS}, ${longestRetryS}) * interval '1 second'`,
    })
    .where(isAmongDue(db, payments, now, ofOrder))
    .returning();
}

type Outcome =
  | { state: 'captured'; captureRef: string }
  | { state: 'released' }
  | { state: 'failed'; error: string };

/** Takes the payment as far as the processor lets it go. Null while that is pending. */
async function reachGoal(
  db: Db,
  processor: PaymentProcessor,
  payment: PaymentRow,
  now: Date,
): Promise<Outcome | null> {
  const { amount, currency, goal, askedAt } = payment;
  let { holdRef } = payment;
  let outcome: Outcome = { state: 'released' };
  try {
    if (!holdRef && askedAt && secondsBetween(askedAt, now) > safeRepeatS)
      throw new PaymentDeclined('unanswered');
    if (!holdRef || (goal === 'captured' && payment.state === 'pending')) {
      const hold = await authorize(db, processor, payment);
      holdRef = hold.holdRef;
      if (hold.state === 'pending') return null;
      if (hold.state === 'needs_payer')
        throw new PaymentDeclined('payer_action_required');
    }
    if (goal === 'captured') {
      const charge = { holdRef, amount, currency };
      const { state, captureRef } = await processor.capture(charge);
      return state === 'done' ? { state: 'captured', captureRef } : null;
    }
  } catch (thrown) {
    outcome = { state: 'failed', error: codeOfDecline(thrown) };
  }
  if (holdRef === null) return outcome;
  const { state } = await processor.release({ holdRef });
  return state === 'done' ? outcome : null;
}

function traceOf(
  { orderId, owedSince }: PaymentRow,
  { state }: Outcome,
  now: Date,
): Partial<PaymentRow> {
  if (!orderId) return { methodLabel: null };
  if (state === 'failed') return { owedSince: owedSince ?? now };
  if (state === 'released') return { debtorHash: null };
  return { debtorHash: null, settledAt: now, paidTo: 'processor' };
}

async function settle(
  context: OrderContext,
  processor: PaymentProcessor,
  payment: PaymentRow,
): Promise<void> {
  const { db, clock } = context;
  const { id, orderId, attempts } = payment;
  const outcome = await reachGoal(db, processor, payment, clock.now());
  if (!outcome) return;
  await db.transaction(async tx => {
    if (orderId) await reviseOrder(tx, orderId);
    const trace = traceOf(payment, outcome, clock.now());
    await tx
      .update(payments)
      .set({ ...outcome, ...trace, goal: null, dueAt: null, methodRef: null })
      // Only the latest attempt counts, so a late twin changes nothing.
      .where(and(eq(payments.id, id), eq(payments.attempts, attempts)));
  });
  if (orderId) await announceOrder(context, orderId);
}

/** Captures or releases what is due, on one order or on all. A failed attempt falls due again. */
export async function settleDuePayments(
  context: OrderContext,
  orderId?: string,
): Promise<void> {
  const { db, clock, log, processor } = context;
  if (!processor) return;
  const due = await takeDuePayments(db, clock.now(), orderId);
  const settleOrLog = (payment: PaymentRow): Promise<void> =>
    settle(context, processor, payment).catch(err =>
      log.warn({ err, paymentId: payment.id }, 'A payment will be tried again'),
    );
  await Promise.all(due.map(settleOrLog));
}

const longestWaitMs = 1000;

/**
 * What follows each committed change: the news, then the money. The caller
 * waits only briefly for the processor, whose answer is announced in any case.
 */
export async function followUp(
  context: OrderContext,
  orderId: string,
): Promise<void> {
  const order = await announceOrder(context, orderId);
  if (!order.endedAt) return;
  const settling = settleDuePayments(context, orderId);
  context.background.track(settling);
  await pTimeout(settling, { milliseconds: longestWaitMs, message: false });
}
