import {
  ApiError,
  type FailureReason,
  type Refusal,
} from '@cargo-ride/contract';

export { ApiError, type FailureReason };

export const reasonOf = (error: unknown): FailureReason =>
  error instanceof ApiError ? error.reason : 'internal_error';

export const refusalOf = (error: unknown): Refusal | undefined =>
  error instanceof ApiError ? error.refusal : undefined;

export const isTransient = (error: unknown): boolean =>
  error instanceof ApiError && error.isTransient;
