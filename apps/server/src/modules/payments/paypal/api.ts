import { setTimeout } from 'node:timers/promises';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { PaymentDeclined } from '../../../core/payment-processor';
import type { PayPalSettings } from '../../../core/settings';

export const linksSchema = z
  .array(z.object({ rel: z.string(), href: z.string() }))
  .default([]);
export type Links = z.infer<typeof linksSchema>;

export const linkTo = (links: Links, ...rels: string[]): string | undefined =>
  links.find(({ rel }) => rels.includes(rel))?.href;

const problemSchema = z
  .object({
    name: z.string().default('UNKNOWN'),
    debug_id: z.string().optional(),
    details: z.array(z.object({ issue: z.string() })).default([]),
    links: linksSchema,
  })
  .catch({ name: 'UNKNOWN', details: [], links: [] });

/** Carries only codes, since a URL or a body may hold a token. */
export class PayPalError extends Error {
  override name = 'PayPalError';
  readonly status: number;
  readonly issue: string;
  readonly links: Links;

  constructor({ status, data }: AxiosResponse) {
    const { name, details, links, debug_id } = problemSchema.parse(data);
    const issue = details[0]?.issue ?? name;
    super(
      `PayPal answered ${status} ${issue} (debug id ${debug_id ?? 'none'})`,
    );
    this.status = status;
    this.issue = issue;
    this.links = links;
  }
}

export const hasStatus = (
  error: unknown,
  ...statuses: number[]
): error is PayPalError =>
  error instanceof PayPalError && statuses.includes(error.status);

/** For `catch`, on a call where "unknown" and "unprocessable" are final answers. */
export function asDecline(error: unknown): never {
  throw hasStatus(error, 404, 422)
    ? new PaymentDeclined(error.issue.toLowerCase())
    : error;
}

/** For `catch`, where what PayPal no longer knows needs nothing done. */
export function unlessGone(error: unknown): undefined {
  if (!hasStatus(error, 404)) throw error;
}

export interface PayPalApi {
  get(path: string): Promise<unknown>;
  /** PayPal answers a repeat of `key` as it did the first time. */
  post(path: string, body: object, key?: string): Promise<unknown>;
  delete(path: string): Promise<unknown>;
}

const tokenSchema = z.object({ access_token: z.string() });
const busyPauseMs = 500;

export function createPayPalApi(
  { apiUrl, clientId, clientSecret }: PayPalSettings,
  timeoutS = 40,
): PayPalApi {
  const http = axios.create({
    baseURL: apiUrl,
    validateStatus: null,
    maxRedirects: 0,
  });
  let accessToken: Promise<string> | undefined;

  async function send(request: AxiosRequestConfig): Promise<unknown> {
    const signal = AbortSignal.timeout(timeoutS * 1000);
    for (;;) {
      const reply = await http
        .request({ ...request, signal })
        .catch(({ code }: { code?: string }) => {
          const cause = signal.aborted ? `in ${timeoutS} s` : `(${code})`;
          throw new Error(`PayPal did not answer ${cause}`);
        });
      if (reply.status < 300) return reply.data;
      const error = new PayPalError(reply);
      if (error.issue !== 'PREVIOUS_REQUEST_IN_PROGRESS') throw error;
      await setTimeout(busyPauseMs);
    }
  }

  const signIn = (): Promise<string> =>
    send({
      method: 'post',
      url: '/v1/oauth2/token',
      auth: { username: clientId, password: clientSecret },
      data: new URLSearchParams({ grant_type: 'client_credentials' }),
    })
      .then(reply => tokenSchema.parse(reply).access_token)
      .catch(({ message }: Error) => {
        accessToken = undefined;
        throw new Error(`Signing in to PayPal failed: ${message}`);
      });

  /** A token is used until PayPal refuses it. */
  async function call(request: AxiosRequestConfig): Promise<unknown> {
    const sendSignedIn = async (): Promise<unknown> => {
      const Authorization = `Bearer ${await (accessToken ??= signIn())}`;
      return send({
        ...request,
        headers: { ...request.headers, Authorization },
      });
    };
    return sendSignedIn().catch(error => {
      if (!hasStatus(error, 401)) throw error;
      accessToken = undefined;
      return sendSignedIn();
    });
  }

  return {
    get: url => call({ url }),
    delete: url => call({ method: 'delete', url }),
    post: (url, data, key) =>
      call({
        method: 'post',
        url,
        data,
        headers: {
          'Content-Type': 'application/json',
          'PayPal-Request-Id': key,
          Prefer: 'return=representation',
        },
      }),
  };
}
