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

/** For the reasons that have only one cause. */
const messages = {
  account_blocked: 'The operator has blocked this number from ordering.',
  already_rated: 'This order has been rated.',
  class_unavailable: 'The quote has no price for that class.',
  fee_changed: 'Cancelling now costs more than the fee shown.',
  not_a_driver: 'Only an approved driver can do this.',
  offer_gone: 'This offer is no longer open.',
  payer_action_required:
    'The payer must approve at `url`. Then send the same request again.',
  payment_declined: 'The payment method was declined. Choose another.',
  payment_method_in_use:
    'This method pays for an active order. Remove it once that ends.',
  payment_owed: 'Earlier orders are unpaid. Pay what is owed first.',
  payment_unavailable: 'Cards and wallets cannot be used just now. Try again.',
  phone_country_not_served: 'Codes are not sent to that country.',
  phone_not_mobile: 'Codes are sent to mobile numbers only.',
  quote_expired: 'The quote has expired. Ask for a new one.',
  quote_used: 'This quote has already been ordered.',
  rating_locked: 'A rating can be edited for only 24 hours.',
  sms_unavailable: 'The code could not be sent. Try again shortly.',
  wrong_code: 'The code is wrong or has expired.',
} satisfies Partial<Record<Reason, string>>;

export const refusal = (
  reason: keyof typeof messages,
  details?: RefusalError['details'],
): RefusalError => new RefusalError(reason, messages[reason], details);

export const noSuch = (thing: string): RefusalError =>
  new RefusalError('not_found', `There is no such ${thing}.`);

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
