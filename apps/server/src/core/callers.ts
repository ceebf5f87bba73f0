import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Core } from './core';
import { sessions, sessionTokens } from './db/schema';
import { sha256 } from './hash';
import { RefusalError } from './refusal';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Tells whose a session token is, or refuses it. */
export interface Callers {
  identify(token: string): Promise<Caller>;
  /** Spares the database, by trusting a recent answer until a sign-out is announced. */
  recall(token: string): Promise<Caller>;
}

interface Grant extends Caller {
  expiresAt: Date;
}

// Bounds the harm of an announcement that is lost between instances.
const recallMs = 30_000;

export function createCallers({
  db,
  clock,
  realtime,
  settings,
}: Core): Callers {
  const grantQuery = db
    .select({
      userId: sessions.userId,
      sessionId: sessions.id,
      expiresAt: sessionTokens.expiresAt,
    })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .where(eq(sessionTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('grant_of_token');

  const findGrant = async (token: string): Promise<Grant | undefined> =>
    (await grantQuery.execute({ tokenHash: sha256(token) }))[0];

  function admit(grant: Grant | undefined): Caller {
    if (!grant || grant.expiresAt <= clock.now()) {
      throw new RefusalError(
        'unauthenticated',
        'The session token is missing, wrong or expired.',
      );
    }
    return { userId: grant.userId, sessionId: grant.sessionId };
  }

  const recent = new LRUCache<string, Grant>({ max: 10_000, ttl: recallMs });
  // Outlasts a grant that was being read as its session ended.
  const endedSessions = new LRUCache<string, true>({
    max: 100_000,
    ttl: 2 * recallMs,
  });
  realtime.onSessionsEnded(ids =>
    ids.forEach(id => endedSessions.set(id, true)),
  );

  async function identify(token: string): Promise<Caller> {
    const grant = await findGrant(token);
    recent.set(token, grant);
    return admit(grant);
  }

  async function recall(token: string): Promise<Caller> {
    const grant = recent.get(token);
    return grant && !endedSessions.has(grant.sessionId)
      ? admit(grant)
      : identify(token);
  }

  // The embedded database has one process, which hears of every sign-out.
  return { identify: settings.databaseUrl ? identify : recall, recall };
}
