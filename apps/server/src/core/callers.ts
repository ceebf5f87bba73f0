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

export function createCallers({ db, clock, realtime }: Core): Callers {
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
  let signOutsHeard = 0;
  realtime.onSessionsEnded(() => {
    signOutsHeard += 1;
    recent.clear();
  });

  async function findAndRemember(token: string): Promise<Grant | undefined> {
    const heardBefore = signOutsHeard;
    const grant = await findGrant(token);
    if (signOutsHeard === heardBefore) recent.set(token, grant);
    return grant;
  }

  return {
    identify: async token => admit(await findGrant(token)),
    recall: async token =>
      admit(recent.get(token) ?? (await findAndRemember(token))),
  };
}
