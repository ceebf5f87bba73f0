import { randomUUID, scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import type { Language } from '@cargo-ride/contract';
import { and, eq, gt, lte } from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import { signInCodes as codes } from '../../core/db/schema';
import { sha256 } from '../../core/hash';
import { scaledLimit } from '../../core/rate-limits';
import { RefusalError } from '../../core/refusal';
import { countAttempt, resetAttempts } from './attempts';
import type { CodeSender } from './code-sender';

const codeLifetimeS = 300;
const maxWrongCodes = 5;
const maxSendsToPhone = 8;
const maxSendsFromAddress = 100;

const codeText: Record<Language, (code: string) => string> = {
  en: code => `${code} is your Cargo Transport Ride code.`,
  fi: code => `${code} on Cargo Transport Ride -koodisi.`,
  lt: code => `${code} yra jūsų „Cargo Transport Ride“ kodas.`,
};

const stretch = promisify<string, string, number, ScryptOptions, Buffer>(
  scrypt,
);

// There are only a million codes, so a fast hash would hide none.
const hashCode = async (code: string, salt: string): Promise<string> =>
  (await stretch(code, salt, 32, { cost: 2048 })).toString('base64url');

interface CodeRequest {
  phone: string;
  language?: Language;
  clientAddress: string;
}

/** Never looks at the users, so known and unknown phones are answered alike. */
export async function sendCode(
  core: Core,
  sender: CodeSender,
  { phone, language = 'en', clientAddress }: CodeRequest,
): Promise<void> {
  const countSend = (key: string, limit: number) =>
    countAttempt(core, `send:${key}`, scaledLimit(limit, core.settings));
  await countSend(clientAddress, maxSendsFromAddress);
  await countSend(phone, maxSendsToPhone);

  const code = sender.newCode();
  const salt = randomUUID();
  const stored = {
    phoneHash: sha256(phone),
    salt,
    codeHash: await hashCode(code, salt),
    expiresAt: addSeconds(core.clock.now(), codeLifetimeS),
  };
  await core.db
    .insert(codes)
    .values(stored)
    .onConflictDoUpdate({ target: codes.phoneHash, set: stored });

  await sender.send({ phone, text: codeText[language](code) }).catch(err => {
    core.log.error({ err }, 'Could not send a sign-in code');
    throw new RefusalError(
      'sms_unavailable',
      'The code could not be sent. Try again shortly.',
    );
  });
}

/** Uses up the phone's code, or refuses. */
export async function redeemCode(
  core: Core,
  phone: string,
  code: string,
): Promise<void> {
  const { db, clock } = core;
  const triesKey = `try:${phone}`;
  await countAttempt(core, triesKey, maxWrongCodes);

  const isPending = and(
    eq(codes.phoneHash, sha256(phone)),
    gt(codes.expiresAt, clock.now()),
  );
  const [pending] = await db.select().from(codes).where(isPending);
  const codeHash = await hashCode(code, pending?.salt ?? '');
  const redeemed = await db
    .delete(codes)
    .where(and(isPending, eq(codes.codeHash, codeHash)))
    .returning();
  if (redeemed.length === 0) {
    throw new RefusalError('wrong_code', 'The code is wrong or has expired.');
  }
  await resetAttempts(db, triesKey);
}

export async function forgetOldCodes({ db, clock }: Core): Promise<void> {
  await db.delete(codes).where(lte(codes.expiresAt, clock.now()));
}
