import type {
  ApiCall,
  Endpoint,
  ReplyOf,
  RequestOf,
} from '@cargo-ride/contract';
import { retry } from 'es-toolkit';
import { withSessionToken } from '../session/session-token';
import { retryPolicy } from './retry-policy';
import { exchange } from './transport';

type Options = Pick<ApiCall, 'signal' | 'idempotencyKey'>;

type Arguments<E extends Endpoint> = E extends { creates: true }
  ? [input: RequestOf<E>, options: Options & { idempotencyKey: string }]
  : keyof RequestOf<E> extends never
    ? [input?: Record<string, never>, options?: Options]
    : [input: RequestOf<E>, options?: Options];

const retrying = <Reply>(send: () => Promise<Reply>): Promise<Reply> =>
  retry(send, {
    shouldRetry: (error, count) => retryPolicy.retry(count, error),
    delay: retryPolicy.retryDelay,
  });

/**
 * Calls the server, and rejects with an `ApiError`. Only what is safe to repeat
 * is retried: a create with its idempotency key, or a read.
 */
export function request<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E>
): Promise<ReplyOf<E>> {
  const call = { ...input, ...options } as ApiCall;
  // A read with a signal is a query's, which does its own retrying.
  const retries =
    endpoint.creates || (endpoint.method === 'get' && !call.signal);
  const send = (token?: string): Promise<ReplyOf<E>> => {
    const sendOnce = () => exchange(endpoint, { ...call, token });
    return retries ? retrying(sendOnce) : sendOnce();
  };
  return endpoint.open ? send() : withSessionToken(send);
}
