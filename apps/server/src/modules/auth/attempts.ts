import { eq, lte, sql } from 'drizzle-orm';
import { addSeconds, secondsBetween } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { signInAttempts as attempts } from '../../core/db/schema';
import { sha256 } from '../../core/hash';
import { RefusalError } from '../../core/refusal';

const windowS = 15 * 60;

/** Counts one attempt in a single statement, so that parallel ones cannot slip past the limit. */
export async function countAttempt(
  { db, clock }: Core,
  key: string,
  limit: number,
): Promise<void> {
  const now = clock.now();
  const lapsed = lte(attempts.resetsAt, now);
  const { count, resetsAt } = await db
    .insert(attempts)
    .values({
      keyHash: sha256(key),
      count: 1,
      resetsAt: addSeconds(now, windowS),
    })
    .onConflictDoUpdate({
      target: attempts.keyHash,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attempts.resetsAt} end`,
      },
    })
    .returning()
    .then(onlyRow);
  if (count <= limit) return;
  const retryAfterS = Math.ceil(secondsBetween(now, resetsAt));
  throw new RefusalError(
    'too_many_attempts',
    `Too many tries. Try again in ${retryAfterS} seconds.`,
    { retryAfterS },
  );
}

export async function resetAttempts(db: Db, key: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.keyHash, sha256(key)));
}

export async function forgetOldAttempts({ db, clock }: Core): Promise<void> {
  await db.delete(attempts).where(lte(attempts.resetsAt, clock.now()));
}
