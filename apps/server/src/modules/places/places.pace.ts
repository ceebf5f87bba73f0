import { delay } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { rateLimited } from '../../core/rate-limits';
import type { Settings } from '../../core/settings';

/** Reading text holds up every other request, so one user gets only this share of the time. */
const share = 1 / 30;
/** Work that needs no rest after it, unless the user has more calls waiting: an ordinary keystroke. */
const freeMs = 1;
/** Rest that may be owed before calls wait: that of 100 ms of work. */
const creditMs = 3000;
const longestWaitMs = 2000;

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
export function createPacer({
  rateLimitFactor,
}: Pick<Settings, 'rateLimitFactor'>): Pacer {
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
    const restMs = Math.min(costMs / (share * rateLimitFactor), longestWaitMs);
    pace.restedAt = Math.max(pace.restedAt, start) + restMs;
    return result;
  };
}
