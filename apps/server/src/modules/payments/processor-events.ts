import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import type { Core } from '../../core/core';
import { payments, repayments, type RepaymentRow } from '../../core/db/schema';
import type { ProcessorEvent } from '../../core/payment-processor';
import { releaseIfUnclaimed } from './holds';
import { noteHoldRef } from './processor-calls';
import { changeRepayments } from './refunds';

type Change = Extract<ProcessorEvent, { kind: 'changed' }>;
type Repayment = Exclude<ProcessorEvent, Change>;
type State = RepaymentRow['state'];

/** Brings the next look at the hold forward, and learns of one whose reply was lost. */
async function lookAgain(
  { db, clock }: Core,
  { holdRef, paymentId }: Change,
): Promise<void> {
  if (!holdRef) return;
  if (paymentId) await noteHoldRef(db, paymentId, holdRef);
  const isHold = and(eq(payments.holdRef, holdRef), isNull(payments.heldFor));
  await releaseIfUnclaimed(db, isHold, clock.now());
  await db
    .update(payments)
    .set({ dueAt: clock.now() })
    .where(and(isHold, isNotNull(payments.goal)));
}

/** A state gives way only to a later one, so events may come twice and in any order. */
const steps: Record<Repayment['kind'], { state: State; from: State[] }> = {
  disputed: { state: 'pending', from: [] },
  dispute_closed: { state: 'failed', from: ['pending'] },
  charged_back: { state: 'done', from: ['pending', 'failed'] },
  refunded: { state: 'done', from: ['pending', 'failed'] },
};

async function recordRepayment(
  { db, clock }: Core,
  event: Repayment,
): Promise<void> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(eq(payments.captureRef, event.captureRef));
  if (!payment) return;
  const refund = event.kind === 'refunded' ? event : undefined;
  const [ours] = refund?.refundId
    ? await db
        .select()
        .from(repayments)
        .where(eq(repayments.id, refund.refundId))
    : [];
  const { state, from } = steps[event.kind];
  const change = { state, amount: event.amount, error: null, dueAt: null };
  await changeRepayments(db, payment, tx =>
    tx
      .insert(repayments)
      .values({
        ...change,
        id: ours?.id ?? uuidFromName(refund?.refundRef ?? '', payment.id),
        paymentId: payment.id,
        kind: refund ? 'refund' : 'chargeback',
        createdAt: clock.now(),
      })
      .onConflictDoUpdate({
        target: repayments.id,
        set: change,
        setWhere: inArray(repayments.state, from),
      }),
  );
}

export const applyProcessorEvent = (
  core: Core,
  event: ProcessorEvent,
): Promise<void> =>
  event.kind === 'changed'
    ? lookAgain(core, event)
    : recordRepayment(core, event);
