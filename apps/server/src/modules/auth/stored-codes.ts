import { randomUUID, scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import { reviewCodes, signInCodes as codes } from '../../core/db/schema';
import { sha256 } from '../../core/hash';
import type { Asker } from './askers';

export const codeLifetimeS = 300;

export type StoredCode = typeof codes.$inferSelect;
type HashedCode = Pick<StoredCode, 'salt' | 'codeHash'>;

const stretch = promisify<string, string, number, ScryptOptions, Buffer>(
  scrypt,
);

// There are only a million codes, so a fast hash would hide none.
export async function hashCode(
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
  const used = await db
    .update(codes)
    .set({ usedWith })
    .where(
      and(
        eq(codes.salt, salt),
        or(isNull(codes.usedWith), eq(codes.usedWith, usedWith)),
      ),
    )
    .returning();
  return used.length > 0;
}

export async function forgetOldCodes({ db, clock }: Core): Promise<void> {
  await db.delete(codes).where(lte(codes.expiresAt, clock.now()));
  await db.delete(reviewCodes).where(lte(reviewCodes.expiresAt, clock.now()));
}
