import {
  callApi,
  serverTimeHeader,
  type ApiCall,
  type Endpoint,
  type ReplyOf,
} from '@cargo-ride/contract';
import axios from 'axios';
import { noteServerTime } from './server-clock';
import { serverUrl } from './server-url';

const readTimeoutMs = 8_000;
const writeTimeoutMs = 20_000;

export const httpClient = axios.create();

httpClient.interceptors.response.use(response => {
  noteServerTime(Number(response.headers[serverTimeHeader.toLowerCase()]));
  return response;
});

/** Calls the server once, with no token renewal. */
export const exchange = <E extends Endpoint>(
  endpoint: E,
  call: ApiCall,
): Promise<ReplyOf<E>> =>
  callApi(httpClient, endpoint, {
    ...call,
    baseURL: serverUrl(),
    timeout: endpoint.method === 'get' ? readTimeoutMs : writeTimeoutMs,
  });
