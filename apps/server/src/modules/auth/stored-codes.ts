import { randomUUID, scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import { reviewCodes, signInCodes as codes } from '../../core/db/schema';
import { sha256 } from '../../core/hash';
import { findUser } from '../account/users';
import type { Asker } from './askers';

export const codeLifetimeS = 300;

export type StoredCode = typeof codes.$inferSelect;
type HashedCode = Pick<StoredCode, 'salt' | 'codeHash'>;

const stretch = promisify<string, string, number, ScryptOptions, Buffer>(
  scrypt,
);

// There are only a million codes, so a fast hash would hide none.
async function hashCode(
  code: string,
  salt: string = randomUUID(),
): Promise<HashedCode> {
  const hash = await stretch(code, salt, 32, { cost: 2048 });
  return { salt, codeHash: hash.toString('base64url') };
}

/** Takes as long without a code, so that the time tells nothing. */
export const matches = async (
  code: string,
  stored: HashedCode | undefined,
): Promise<boolean> =>
  (await hashCode(code, stored?.salt)).codeHash === stored?.codeHash;

export const latestCodeKey = sha256;

/** Replaces the asker's own code, and nobody else's. */
export async function storeCode(
  { db, clock }: Core,
  asker: Asker,
  code: string,
): Promise<void> {
  const stored = {
    ...(await hashCode(code)),
    expiresAt: addSeconds(clock.now(), codeLifetimeS),
    asker: asker.id,
    usedWith: null,
  };
  await db
    .insert(codes)
    .values(
      [asker.id, latestCodeKey(asker.phone)].map(key => ({ key, ...stored })),
    )
    .onConflictDoUpdate({ target: codes.key, set: stored });
}

export const findCode = (
  { db, clock }: Core,
  key: string,
): Promise<StoredCode | undefined> =>
  db.query.signInCodes.findFirst({
    where: and(eq(codes.key, key), gt(codes.expiresAt, clock.now())),
  });

/** False if it is used already, unless with this same retry key. */
export async function markCodeUsed(
  { db }: Core,
  { salt }: StoredCode,
  retryKey: string = randomUUID(),
): Promise<boolean> {
  const usedWith = sha256(retryKey);
  const isUsable = or(isNull(codes.usedWith), eq(codes.usedWith, usedWith));
  const used = await db
    .update(codes)
    .set({ usedWith })
    .where(and(eq(codes.salt, salt), isUsable))
    .returning();
  return used.length > 0;
}

export const maxReviewDays = 30;

const isDriver = async ({ db }: Core, phone: string): Promise<boolean> =>
  (await findUser(db, phone))?.roles.includes('driver') ?? false;

export async function removeReviewCode({ db }: Core): Promise<void> {
  await db.delete(reviewCodes);
}

/** Lets one customer number sign in without a text, and returns until when. */
export async function setReviewCode(
  core: Core,
  { phone, code, days }: { phone: string; code: string; days: number },
): Promise<Date> {
  if (await isDriver(core, phone))
    throw new Error("That is a driver's number. Choose a customer's.");
  const expiresAt = addSeconds(core.clock.now(), days * 24 * 3600);
  await removeReviewCode(core);
  await core.db
    .insert(reviewCodes)
    .values({ phone, expiresAt, ...(await hashCode(code)) });
  return expiresAt;
}

export async function findReviewCode(
  core: Core,
  phone: string,
): Promise<typeof reviewCodes.$inferSelect | undefined> {
  const found = await core.db.query.reviewCodes.findFirst({
    where: and(
      eq(reviewCodes.phone, phone),
      gt(reviewCodes.expiresAt, core.clock.now()),
    ),
  });
  // The number may have been approved as a driver since.
  return found && !(await isDriver(core, phone)) ? found : undefined;
}
