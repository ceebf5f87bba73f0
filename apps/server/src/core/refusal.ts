import {
  statusOfReason,
  type Reason,
  type Refusal,
} from '@cargo-ride/contract';
import { isDatabaseAway } from './db/errors';
import type { Log } from './log';

/** Thrown anywhere under a route or socket event, it becomes the reply. */
export class RefusalError extends Error {
  override name = 'RefusalError';

  constructor(
    readonly reason: Reason,
    message: string,
    readonly details: Omit<Refusal, 'reason' | 'message'> = {},
  ) {
    super(message);
  }

  get status(): number {
    return statusOfReason[this.reason];
  }
}

/** What to tell the caller of a failed call. A fault of ours is logged, not told. */
export function refusalFor(error: unknown, log: Log): Refusal {
  if (error instanceof RefusalError) {
    return { reason: error.reason, message: error.message, ...error.details };
  }
  log.error({ err: error }, 'A call failed');
  return isDatabaseAway(error)
    ? {
        reason: 'database_unavailable',
        message: 'The database is away or full. Try again shortly.',
      }
    : { reason: 'internal_error', message: 'The server failed. Try again.' };
}
