import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { payments, type PaymentRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';

export const unclaimedHoldLifetimeS = 60;

/** Comes before the processor is asked, so that a hold which no order claims is released even after a crash. */
export const recordHold = (
  db: Db,
  hold: Pick<PaymentRow, 'amount' | 'currency' | 'methodRef'>,
  now: Date,
): Promise<PaymentRow> =>
  db
    .insert(payments)
    .values({
      ...hold,
      kind: 'fare',
      goal: 'released',
      dueAt: addSeconds(now, unclaimedHoldLifetimeS),
    })
    .returning()
    .then(onlyRow);

const isUntouched = (holdId: string): SQL | undefined =>
  and(
    eq(payments.id, holdId),
    isNull(payments.orderId),
    eq(payments.attempts, 0),
  );

export async function claimHold(
  tx: Db,
  holdId: string,
  claim: { orderId: string; holdRef: string },
): Promise<void> {
  const [claimed] = await tx
    .update(payments)
    .set({ ...claim, state: 'authorized', goal: null, dueAt: null })
    .where(isUntouched(holdId))
    .returning({ id: payments.id });
  if (!claimed) {
    throw new RefusalError(
      'payment_unavailable',
      'The payment took too long and was undone. Try again.',
    );
  }
}

export async function releaseIfUnclaimed(
  db: Db,
  holdId: string,
  now: Date,
): Promise<void> {
  await db.update(payments).set({ dueAt: now }).where(isUntouched(holdId));
}
