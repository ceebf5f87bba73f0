import { and, eq, isNull, sql } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import { addSeconds } from '../clock';
import type { Core } from '../core';
import { onlyRow } from '../db/rows';
import { idempotencyKeys as keys } from '../db/schema';
import { sha256 } from '../hash';
import { RefusalError } from '../refusal';

const keyLifetimeS = 7 * 24 * 3600;

interface KeyedRequest {
  userId: string;
  key: string;
  /** Everything that makes it this request and no other. */
  content: unknown;
}

const createdNothing = (error: unknown): boolean =>
  error instanceof RefusalError && error.status < 500;

/**
 * Replays the first reply to a key. Until there is one, each try runs `create`
 * with the same id, so no crash can leave a key blocked or a row made twice.
 */
export async function createOnce(
  { db, clock }: Core,
  { userId, key, content }: KeyedRequest,
  create: (creationId: string) => unknown,
): Promise<unknown> {
  const requestHash = sha256(JSON.stringify(content));
  const expiresAt = addSeconds(clock.now(), keyLifetimeS);
  const first = await db
    .insert(keys)
    .values({ userId, key, requestHash, expiresAt })
    .onConflictDoUpdate({ target: [keys.userId, keys.key], set: { expiresAt } })
    .returning()
    .then(onlyRow);
  if (first.requestHash !== requestHash) {
    throw new RefusalError(
      'idempotency_key_reused',
      'This Idempotency-Key was sent before with another request.',
    );
  }
  if (first.reply !== null) return first.reply;

  const thisKey = and(
    eq(keys.userId, userId),
    eq(keys.key, key),
    eq(keys.requestHash, requestHash),
  );
  try {
    const reply = await create(uuidFromName(requestHash + key, userId));
    const [stored] = await db
      .update(keys)
      .set({
        reply: sql`coalesce(${keys.reply}, ${sql.param(reply, keys.reply)})`,
      })
      .where(thisKey)
      .returning({ reply: keys.reply });
    return stored?.reply ?? reply;
  } catch (error) {
    if (createdNothing(error)) {
      await db.delete(keys).where(and(thisKey, isNull(keys.reply)));
    }
    throw error;
  }
}
