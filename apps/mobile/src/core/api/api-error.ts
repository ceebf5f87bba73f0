import {
  statusOfReason,
  type Reason,
  type Refusal,
} from '@cargo-ride/contract';

export type FailureReason = Reason | 'unreachable';

/** A call that the server refused or, with no `refusal`, never answered. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(readonly refusal?: Refusal) {
    super(refusal?.message ?? 'The server did not answer');
  }

  get reason(): FailureReason {
    return this.refusal?.reason ?? 'unreachable';
  }

  /** The same call may succeed later, or may have taken effect already. */
  get isTransient(): boolean {
    const { reason } = this;
    return (
      reason === 'unreachable' ||
      reason === 'rate_limited' ||
      statusOfReason[reason] >= 500
    );
  }
}

export const reasonOf = (error: unknown): FailureReason =>
  error instanceof ApiError ? error.reason : 'internal_error';

export const refusalOf = (error: unknown): Refusal | undefined =>
  error instanceof ApiError ? error.refusal : undefined;

export const isTransient = (error: unknown): boolean =>
  error instanceof ApiError && error.isTransient;
