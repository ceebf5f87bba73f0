import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { payments, type PaymentRow } from '../../core/db/schema';
import type { Outcome } from './processor-calls';

export const retryAfterS = 30;
const batchSize = 50;

/** Records an attempt on each due payment, which keeps other instances off it until its retry is due. */
export function takeDuePayments(
  db: Db,
  now: Date,
  orderId?: string,
): Promise<PaymentRow[]> {
  const due = db
    .select({ id: payments.id })
    .from(payments)
    .where(
      and(
        lte(payments.dueAt, now),
        orderId ? eq(payments.orderId, orderId) : undefined,
      ),
    )
    .orderBy(payments.dueAt)
    .limit(batchSize)
    .for('update', { skipLocked: true });
  return db
    .update(payments)
    .set({
      attempts: sql`${payments.attempts} + 1`,
      dueAt: addSeconds(now, retryAfterS),
    })
    .where(inArray(payments.id, due))
    .returning();
}

/** A late twin of an attempt that has already finished changes nothing. */
export async function recordOutcome(
  tx: Db,
  payment: PaymentRow,
  outcome: Outcome,
): Promise<void> {
  await tx
    .update(payments)
    .set({ ...outcome, goal: null, dueAt: null, methodRef: null })
    .where(and(eq(payments.id, payment.id), eq(payments.state, payment.state)));
}
