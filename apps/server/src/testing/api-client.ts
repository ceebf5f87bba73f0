import type { Agent } from 'node:https';
import {
  callApi,
  endpoints,
  httpRequestOf,
  statusOfReason,
  type ApiCall,
  type ApiError,
  type ClientEvents,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  type ServerEvents,
} from '@cargo-ride/contract';
import axios from 'axios';
import { io, type Socket } from 'socket.io-client';
import { demoSignInCode } from '../demo/demo-services';

export type TestSocket = Socket<ServerEvents, ClientEvents>;

type Parts = Pick<ApiCall, 'params' | 'query' | 'body'>;
type CallOptions = Pick<ApiCall, 'idempotencyKey' | 'headers'>;

/** Calls the server at `url` as any outside program would. */
export function apiClient(url: string, token?: string, agent?: Agent) {
  const http = axios.create({
    baseURL: url,
    httpsAgent: agent,
    proxy: false,
    maxRedirects: 0,
    headers: { 'Content-Type': 'application/json' },
    // A string is sent as it is.
    transformRequest: body =>
      typeof body === 'string' ? body : JSON.stringify(body),
  });

  /** Resolves to the whole response, whatever its status. */
  async function send(
    endpoint: Endpoint,
    parts?: Parts,
    options?: CallOptions,
  ) {
    const { data, status, headers } = await http.request({
      ...httpRequestOf(endpoint, { ...parts, ...options, token }),
      responseType: 'text',
    });
    return new Response(data, { status, headers: Object.entries(headers) });
  }

  /** Resolves to the reply, checked against the contract. Rejects with the refusal and its `status`. */
  async function call<E extends Endpoint>(
    endpoint: E,
    request?: RequestOf<E>,
    options?: CallOptions,
  ): Promise<ReplyOf<E>> {
    const reply = await callApi(http, endpoint, {
      ...(request as Parts),
      ...options,
      token,
    }).catch(({ refusal, message }: ApiError) => {
      const status = refusal && statusOfReason[refusal.reason];
      throw Object.assign(new Error(message), refusal, { status });
    });
    endpoint.reply.parse(reply);
    return reply;
  }

  const connect = () =>
    new Promise<TestSocket>((resolve, reject) => {
      const socket: TestSocket = io(url, {
        auth: { token },
        transportOptions: { websocket: { agent } },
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
  agent?: Agent,
) {
  const { call } = apiClient(url, undefined, agent);
  await call(endpoints.requestCode, { body: { phone } });
  return call(endpoints.verifyCode, { body: { phone, code: readCode() } });
}
