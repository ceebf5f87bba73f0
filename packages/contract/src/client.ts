import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { idempotencyHeader, type Endpoint, type ReplyOf } from './endpoint';
import {
  refusalSchema,
  statusOfReason,
  type Reason,
  type Refusal,
} from './refusals';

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

export interface ApiCall extends Pick<
  AxiosRequestConfig,
  'baseURL' | 'signal' | 'timeout'
> {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  token?: string;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

export const httpRequestOf = (
  { method, path }: Endpoint,
  { params, query, body, token, idempotencyKey, headers, ...rest }: ApiCall,
): AxiosRequestConfig => ({
  ...rest,
  method,
  url: path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  ),
  params: query,
  data: body,
  headers: {
    Authorization: token && `Bearer ${token}`,
    [idempotencyHeader]: idempotencyKey,
    ...headers,
  },
  validateStatus: null,
});

/** One HTTP exchange, with no retry and no token renewal. Rejects with an `ApiError`. */
export async function callApi<E extends Endpoint>(
  http: AxiosInstance,
  endpoint: E,
  call: ApiCall = {},
): Promise<ReplyOf<E>> {
  const { status, data } = await http
    .request<ReplyOf<E>>(httpRequestOf(endpoint, call))
    .catch((error: unknown) => {
      throw call.signal?.aborted ? error : new ApiError();
    });
  // A proxy's error page or a Wi-Fi sign-in page counts as no answer.
  if (status >= 300 || typeof data !== 'object') {
    throw new ApiError(refusalSchema.safeParse(data).data);
  }
  return data;
}
