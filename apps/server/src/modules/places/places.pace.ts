import { delay } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { rateLimited } from '../../core/rate-limits';
import type { Settings } from '../../core/settings';

interface Allowance {
  /** Reading text holds up every other request, so a user rests after it. */
  restAfter: (workMs: number) => number;
  /** Rest that may be owed before calls wait. */
  creditMs: number;
  longestWaitMs: number;
}

export const searchAllowance: Allowance = {
  restAfter: workMs => workMs * 30,
  creditMs: 3000,
  longestWaitMs: 2000,
};

/** A long message is felt in whatever keystroke it meets, so it must meet few. */
export const messageAllowance: Allowance = {
  restAfter: workMs => workMs * Math.max(30, workMs * 15),
  // Any three in a row.
  creditMs: 16_000,
  longestWaitMs: 8000,
};

/** Work that needs no rest after it, unless the user has more calls waiting: an ordinary keystroke. */
const freeMs = 1;

interface Pace {
  /** When the user's work so far has been rested off. */
  restedAt: number;
  waiting: number;
}

/** Runs a user's work when their turn comes. */
export type Pacer = <T>(userId: string, work: () => T) => Promise<T>;

/**
 * Limits each user by what their calls cost. Calls wait before they are
 * refused, since a loop that is refused at once only comes back sooner.
 */
export function createPacer(
  { restAfter, creditMs, longestWaitMs }: Allowance,
  { rateLimitFactor }: Pick<Settings, 'rateLimitFactor'>,
): Pacer {
  const paces = new LRUCache<string, Pace>({
    max: 10_000,
    memoMethod: () => ({ restedAt: 0, waiting: 0 }),
  });

  return async (userId, work) => {
    const pace = paces.memo(userId);
    const deadline = performance.now() + longestWaitMs;
    while (performance.now() < pace.restedAt - creditMs) {
      const waitMs =
        Math.min(pace.restedAt - creditMs, deadline) - performance.now();
      if (performance.now() >= deadline) throw rateLimited(longestWaitMs);
      pace.waiting++;
      await delay(Math.ceil(waitMs));
      pace.waiting--;
    }

    const start = performance.now();
    const result = work();
    const workMs = performance.now() - start;
    const costMs =
      pace.waiting > 0
        ? Math.max(workMs, freeMs)
        : Math.max(workMs - freeMs, 0);
    // Capped, so that calls made one at a time are never refused.
    const restMs = Math.min(restAfter(costMs) / rateLimitFactor, longestWaitMs);
    pace.restedAt = Math.max(pace.restedAt, start) + restMs;
    return result;
  };
}
