import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { RefusalError } from './refusal';
import type { Settings } from './settings';

/** What may be spent in a minute on one instance. */
const perMinute = {
  callsByUser: 600,
  keystrokesByUser: 3000,
  eventsByUser: 600,
  connectionsByUser: 60,
  photosByUser: 20,
  // Each lets a card be tried at PayPal.
  setupsByUser: 10,
  // A mobile network puts many phones behind one address.
  requestsByAddress: 30_000,
  signInCallsByAddress: 1200,
  // Each costs a call to PayPal.
  webhooksByAddress: 1200,
};
export type Budget = keyof typeof perMinute;

/** Counts a call against `key`, and refuses it if that is over the budget. */
type RateLimit = (key: string) => Promise<unknown>;

export const scaledLimit = (limit: number, settings: Settings): number =>
  Math.ceil(limit * settings.rateLimitFactor);

export const rateLimited = (waitMs: number): RefusalError =>
  new RefusalError('rate_limited', 'Too many requests. Wait a moment.', {
    retryAfterS: Math.max(1, Math.ceil(waitMs / 1000)),
  });

export function createRateLimit(budget: Budget, settings: Settings): RateLimit {
  const limiter = new RateLimiterMemory({
    points: scaledLimit(perMinute[budget], settings),
    duration: 60,
  });
  return key =>
    limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw rateLimited(msBeforeNext);
    });
}
