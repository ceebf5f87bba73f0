import {
  idempotencyHeader,
  refusalSchema,
  serverTimeHeader,
  type Endpoint,
  type ReplyOf,
} from '@cargo-ride/contract';
import axios from 'axios';
import { ApiError } from './api-error';
import { noteServerTime } from './server-clock';
import { serverUrlOf } from './server-url';

const readTimeoutMs = 8_000;
const writeTimeoutMs = 20_000;

export interface Call {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  token?: string;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export const httpClient = axios.create({ validateStatus: null });

const fillPath = (path: string, params: Call['params'] = {}): string =>
  path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );

/** One HTTP exchange, with no retry and no token renewal. */
export async function exchange<E extends Endpoint>(
  { method, path }: E,
  { params, query, body, token, idempotencyKey, signal }: Call,
): Promise<ReplyOf<E>> {
  const { status, headers, data } = await httpClient
    .request<ReplyOf<E>>({
      method,
      url: serverUrlOf(fillPath(path, params)),
      params: query,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        [idempotencyHeader]: idempotencyKey,
      },
      timeout: method === 'get' ? readTimeoutMs : writeTimeoutMs,
      signal,
    })
    .catch((error: unknown) => {
      throw axios.isCancel(error) ? error : new ApiError();
    });

  noteServerTime(Number(headers[serverTimeHeader.toLowerCase()]));
  // A proxy's error page or a Wi-Fi sign-in page counts as no answer.
  if (status >= 300 || typeof data !== 'object') {
    throw new ApiError(refusalSchema.safeParse(data).data);
  }
  return data;
}
