import { randomBytes } from 'node:crypto';
import type { Device, RefreshRequest, Session } from '@cargo-ride/contract';
import {
  and,
  eq,
  isNotNull,
  isNull,
  lte,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import type { Caller } from '../../core/callers';
import { addSeconds, secondsBetween } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  devices,
  sessions,
  sessionTokens as tokens,
  type UserRow,
} from '../../core/db/schema';
import { sha256 } from '../../core/hash';
import { RefusalError } from '../../core/refusal';
import { lockUser, presentUser, readUser } from '../account/users';
import { takeOffline } from '../drivers/drivers';

const tokenLifetimeS = 3600;
const refreshLifetimeS = 90 * 24 * 3600;
const reuseGraceS = 30;

type TokenRow = typeof tokens.$inferSelect;

const newToken = (): string => randomBytes(32).toString('base64url');

async function issueTokens(
  tx: Db,
  sessionId: string,
  user: UserRow,
  now: Date,
): Promise<Session> {
  const sessionToken = newToken();
  const refreshToken = newToken();
  await tx.insert(tokens).values({
    sessionId,
    tokenHash: sha256(sessionToken),
    expiresAt: addSeconds(now, tokenLifetimeS),
    refreshHash: sha256(refreshToken),
    refreshExpiresAt: addSeconds(now, refreshLifetimeS),
  });
  return { sessionToken, refreshToken, user: presentUser(user) };
}

export const startSession = (
  { db, clock }: Core,
  user: UserRow,
): Promise<Session> =>
  db.transaction(async tx => {
    await lockUser(tx, user.id);
    const now = clock.now();
    const session = await tx
      .insert(sessions)
      .values({ userId: user.id, createdAt: now })
      .returning()
      .then(onlyRow);
    return issueTokens(tx, session.id, user, now);
  });

export async function endSession(core: Core, sessionId: string): Promise<void> {
  const [ended] = await core.db
    .delete(sessions)
    .where(eq(sessions.id, sessionId))
    .returning();
  core.realtime.announceSessionsEnded([sessionId]);
  if (ended) await takeOffline(core, ended.userId);
}

export async function revokeSession(
  core: Core,
  refreshToken: string,
): Promise<void> {
  const token = await core.db.query.sessionTokens.findFirst({
    where: eq(tokens.refreshHash, sha256(refreshToken)),
  });
  if (token) await endSession(core, token.sessionId);
}

/** A rotated token that turns up again was copied, unless its owner is retrying. */
const isReuse = (
  token: TokenRow,
  retryKeyHash: string | null,
  now: Date,
): boolean =>
  token.rotatedAt !== null &&
  secondsBetween(token.rotatedAt, now) > reuseGraceS &&
  (retryKeyHash === null || retryKeyHash !== token.retryKeyHash);

/** Rotates all of the session's tokens, so that a pair issued in the grace starts no second line. */
async function rotate(
  tx: Db,
  used: TokenRow,
  retryKeyHash: string | null,
  now: Date,
): Promise<void> {
  await tx
    .update(tokens)
    .set({
      rotatedAt: sql`coalesce(${tokens.rotatedAt}, ${now.toISOString()})`,
      retryKeyHash: null,
    })
    .where(
      and(
        eq(tokens.sessionId, used.sessionId),
        or(isNull(tokens.rotatedAt), isNotNull(tokens.retryKeyHash)),
      ),
    );
  await tx
    .update(tokens)
    .set({ retryKeyHash })
    .where(eq(tokens.tokenHash, used.tokenHash));
}

const signInEnded = (): RefusalError =>
  new RefusalError('unauthenticated', 'This sign-in has ended. Sign in again.');

export async function refreshSession(
  core: Core,
  { refreshToken, retryKey }: RefreshRequest,
): Promise<Session> {
  const now = core.clock.now();
  const retryKeyHash = retryKey ? sha256(retryKey) : null;
  const isPresented = eq(tokens.refreshHash, sha256(refreshToken));

  const renewed = await core.db.transaction(async tx => {
    const sessionId = tx
      .select({ id: tokens.sessionId })
      .from(tokens)
      .where(isPresented);
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    const [token] = await tx.select().from(tokens).where(isPresented);
    if (!session || !token || token.refreshExpiresAt <= now)
      throw signInEnded();
    if (isReuse(token, retryKeyHash, now)) return null;

    if (!token.rotatedAt) await rotate(tx, token, retryKeyHash, now);
    return issueTokens(tx, session.id, await readUser(tx, session.userId), now);
  });

  if (renewed) return renewed;
  await revokeSession(core, refreshToken);
  throw signInEnded();
}

/** Holds the session meanwhile, since a sign-out may be racing this call. */
export const registerDevice = (
  db: Db,
  { userId, sessionId }: Caller,
  device: Device,
): Promise<void> =>
  db.transaction(async tx => {
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) throw signInEnded();
    await tx
      .insert(devices)
      .values({ ...device, userId, sessionId })
      .onConflictDoUpdate({ target: devices.sessionId, set: device });
  });

export async function forgetOldSessions({ db, clock }: Core): Promise<void> {
  await db.delete(tokens).where(lte(tokens.refreshExpiresAt, clock.now()));
  const ownTokens = db
    .select()
    .from(tokens)
    .where(eq(tokens.sessionId, sessions.id));
  await db.delete(sessions).where(notExists(ownTokens));
}
