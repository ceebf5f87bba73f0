import type { Endpoint, ReplyOf, RequestOf } from '@cargo-ride/contract';
import { withSessionToken } from '../session/session-token';
import { isTransient, reasonOf } from './api-error';
import { exchange, type Call } from './transport';

const retryDelaysMs = [250, 750];

type Options = Pick<Call, 'signal' | 'idempotencyKey'>;

type Arguments<E extends Endpoint> = E extends { creates: true }
  ? [input: RequestOf<E>, options: Options & { idempotencyKey: string }]
  : keyof RequestOf<E> extends never
    ? [input?: Record<string, never>, options?: Options]
    : [input: RequestOf<E>, options?: Options];

const pause = (ms: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, ms));

async function withRetries<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  for (const delayMs of retryDelaysMs) {
    try {
      return await send();
    } catch (error) {
      if (!isTransient(error) || reasonOf(error) === 'rate_limited') {
        throw error;
      }
      await pause(delayMs);
    }
  }
  return send();
}

/**
 * Calls the server, and rejects with an `ApiError`. Only what is safe to
 * repeat is retried: a read, or a create with its idempotency key.
 */
export function request<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E>
): Promise<ReplyOf<E>> {
  const call = { ...input, ...options } as Call;
  const isRepeatable = endpoint.method === 'get' || endpoint.creates;

  const send = (token?: string): Promise<ReplyOf<E>> => {
    const sendOnce = () => exchange(endpoint, { ...call, token });
    return isRepeatable ? withRetries(sendOnce) : sendOnce();
  };
  return endpoint.open ? send() : withSessionToken(send);
}
