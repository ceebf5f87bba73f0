import { isTransient, reasonOf } from './api-error';

/** For reads, and for creates with their idempotency key: twice more, where that can help. */
export const retryPolicy = {
  retry: (retries: number, error: unknown): boolean =>
    retries < 2 && isTransient(error) && reasonOf(error) !== 'rate_limited',
  retryDelay: (retries: number): number => 250 * 3 ** retries,
};
