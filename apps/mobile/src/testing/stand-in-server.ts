import {
  endpoints,
  idempotencyHeader,
  serverTimeHeader,
  simulateDriveEndpoint,
  statusOfReason,
  type Endpoint,
  type Reason,
  type Refusal,
  type ReplyOf,
  type RequestOf,
  type User,
} from '@cargo-ride/contract';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { ApiError } from '../core/api/api-error';
import { httpClient } from '../core/api/transport';
import { profileQuery } from '../core/query/profile.query';
import { queryClient } from '../core/query/query-client';
import { beginSession } from '../core/session/session';

type Call<E extends Endpoint> = RequestOf<E> & {
  token?: string;
  idempotencyKey?: string;
};
type Handler<E extends Endpoint> = (
  call: Call<E>,
) => ReplyOf<E> | Promise<ReplyOf<E>>;

export const standInCode = '123456';
export const standInTokens = {
  sessionToken: 'stand-in-session',
  refreshToken: 'stand-in-refresh',
};
export const standInUser: User = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+358401234567',
  name: 'Test Customer',
  company: null,
  photoUrl: null,
  language: 'en',
  roles: ['customer'],
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** Throw it from a handler to refuse the call. */
export const refusal = (reason: Reason, details?: Partial<Refusal>) =>
  new ApiError({ reason, message: reason, ...details });

/** Throw it from a handler to leave the call unanswered. */
export const noAnswer = () => new AxiosError('timeout', AxiosError.ETIMEDOUT);

const handlers = new Map<Endpoint, Handler<Endpoint>>();
let calls: { endpoint: Endpoint; call: unknown }[] = [];

/** Answers beneath axios, so that tests run the app's real HTTP layer. */
export const standInServer = {
  /** How far its clock is ahead of the phone's. */
  leadMs: 0,

  on<E extends Endpoint>(endpoint: E, handler: Handler<NoInfer<E>>) {
    handlers.set(endpoint, handler as Handler<Endpoint>);
  },

  fail(endpoint: Endpoint, error: Error) {
    handlers.set(endpoint, () => Promise.reject(error));
  },

  callsTo: <E extends Endpoint>(endpoint: E) =>
    calls
      .filter(entry => entry.endpoint === endpoint)
      .map(entry => entry.call as Call<E>),

  reset() {
    calls = [];
    handlers.clear();
    standInServer.leadMs = 0;
    standInServer.on(endpoints.requestCode, () => ({ ok: true }));
    standInServer.on(endpoints.verifyCode, ({ body }) => {
      if (body.code !== standInCode) throw refusal('wrong_code');
      return { ...standInTokens, user: { ...standInUser, name: '' } };
    });
  },
};

export async function signInAs(changes?: Partial<User>) {
  const user = { ...standInUser, ...changes };
  standInServer.on(endpoints.getProfile, () => user);
  queryClient.setQueryData(profileQuery.queryKey, user);
  await beginSession(standInTokens);
  return user;
}

function findRoute({ method, url = '' }: InternalAxiosRequestConfig) {
  for (const endpoint of [
    ...Object.values<Endpoint>(endpoints),
    simulateDriveEndpoint,
  ]) {
    const pattern = `^${endpoint.path.replace('{id}', '([^/]+)')}$`;
    const match = url.match(pattern);
    if (match && endpoint.method === method) {
      return { endpoint, params: match[1] && { id: match[1] } };
    }
  }
  throw refusal('not_found');
}

async function answer(config: InternalAxiosRequestConfig) {
  const { endpoint, params } = findRoute(config);
  const call = {
    params,
    query: config.params,
    body: config.data && JSON.parse(config.data),
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    idempotencyKey: config.headers[idempotencyHeader],
  };
  calls.push({ endpoint, call });

  const handler = handlers.get(endpoint);
  if (!handler) throw refusal('not_found');
  return handler(call);
}

httpClient.defaults.adapter = async config => {
  const reply = (status: number, data: unknown) => ({
    config,
    status,
    statusText: '',
    data,
    headers: {
      [serverTimeHeader.toLowerCase()]: Date.now() + standInServer.leadMs,
    },
  });
  try {
    return reply(200, await answer(config));
  } catch (error) {
    if (!(error instanceof ApiError && error.refusal)) throw error;
    return reply(statusOfReason[error.refusal.reason], error.refusal);
  }
};

standInServer.reset();
