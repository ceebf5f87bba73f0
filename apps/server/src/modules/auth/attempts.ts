import type { Reason } from '@cargo-ride/contract';
import { and, eq, gt, gte, inArray, lte, sql } from 'drizzle-orm';
import { addSeconds, secondsBetween } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { signInAttempts as attempts } from '../../core/db/schema';
import { sha256 } from '../../core/hash';
import { RefusalError } from '../../core/refusal';

/** A limit that all instances share. */
export interface Allowance {
  key: string;
  limit: number;
  windowS: number;
  reason?: Reason;
}

export const refusalToWait = (
  retryAfterS: number,
  reason: Reason = 'too_many_attempts',
): RefusalError =>
  new RefusalError(
    reason,
    `Too many tries. Try again in ${retryAfterS} seconds.`,
    { retryAfterS },
  );

const isAnyOf = (allowances: Allowance[]) =>
  inArray(
    attempts.keyHash,
    allowances.map(({ key }) => sha256(key)),
  );

/** Takes one in a single statement, so that parallel calls cannot slip past the limit. */
export async function tryToSpend(
  { db, clock }: Core,
  { key, limit, windowS }: Allowance,
): Promise<boolean> {
  const now = clock.now();
  const lapsed = lte(attempts.resetsAt, now);
  const taken = await db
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
      setWhere: sql`${lapsed} or ${attempts.count} < ${limit}`,
    })
    .returning();
  return taken.length > 0;
}

/** Zero while some of it is left. */
export async function secondsUntilRenewed(
  { db, clock }: Core,
  { key, limit }: Allowance,
): Promise<number> {
  const now = clock.now();
  const spent = await db.query.signInAttempts.findFirst({
    where: and(
      eq(attempts.keyHash, sha256(key)),
      gte(attempts.count, limit),
      gt(attempts.resetsAt, now),
    ),
  });
  return spent ? Math.ceil(secondsBetween(now, spent.resetsAt)) : 0;
}

export async function giveBack(db: Db, allowances: Allowance[]): Promise<void> {
  await db
    .update(attempts)
    .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
    .where(isAnyOf(allowances));
}

/** Takes one of each or, with a refusal, of none. */
export async function spend(
  core: Core,
  allowances: Allowance[],
): Promise<void> {
  for (const [index, allowance] of allowances.entries()) {
    if (await tryToSpend(core, allowance)) continue;
    await giveBack(core.db, allowances.slice(0, index));
    const waitS = await secondsUntilRenewed(core, allowance);
    throw refusalToWait(Math.max(waitS, 1), allowance.reason);
  }
}

export async function renew(db: Db, allowances: Allowance[]): Promise<void> {
  await db.delete(attempts).where(isAnyOf(allowances));
}
