import {
  endpoints,
  idempotencyHeader,
  type ClientEvents,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  type ServerEvents,
} from '@cargo-ride/contract';
import { io, type Socket } from 'socket.io-client';
import { demoSignInCode } from '../demo/demo-services';

export type TestSocket = Socket<ServerEvents, ClientEvents>;

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  /** A string is sent as it is. */
  body?: unknown;
}

interface CallOptions {
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

function pathOf({ path }: Endpoint, { params = {}, query = {} }: Parts) {
  const given = Object.entries(query).filter(
    ([, value]) => value !== undefined,
  );
  const filled = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return `${filled}?${new URLSearchParams(given as [string, string][])}`;
}

/** Calls the server at `url` as any outside program would. */
export function apiClient(url: string, token?: string) {
  const send = (
    endpoint: Endpoint,
    parts: Parts = {},
    { idempotencyKey, headers }: CallOptions = {},
  ) =>
    fetch(url + pathOf(endpoint, parts), {
      method: endpoint.method.toUpperCase(),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { [idempotencyHeader]: idempotencyKey }),
        ...headers,
      },
      body:
        typeof parts.body === 'string'
          ? parts.body
          : JSON.stringify(parts.body),
    });

  /** Resolves to the reply, checked against the contract. Rejects with the refusal and its `status`. */
  async function call<E extends Endpoint>(
    endpoint: E,
    request?: RequestOf<E>,
    options?: CallOptions,
  ) {
    const response = await send(endpoint, request as Parts, options);
    const reply = await response.json();
    if (!response.ok) {
      throw Object.assign(new Error(), reply, { status: response.status });
    }
    endpoint.reply.parse(reply);
    return reply as ReplyOf<E>;
  }

  const connect = () =>
    new Promise<TestSocket>((resolve, reject) => {
      const socket: TestSocket = io(url, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      socket.on('connect', () => resolve(socket));
      socket.on('connect_error', reject);
    });

  return { send, call, connect };
}
export type ApiClient = ReturnType<typeof apiClient>;

/** Signs in as the app does. `readCode` tells what was texted. */
export async function signInByCode(
  url: string,
  phone: string,
  readCode = () => demoSignInCode,
) {
  const { call } = apiClient(url);
  await call(endpoints.requestCode, { body: { phone } });
  return call(endpoints.verifyCode, { body: { phone, code: readCode() } });
}
