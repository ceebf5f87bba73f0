import type { z } from 'zod';
import type { Reason } from './refusals';

/** One HTTP call. The server's handler and the app's request take their types from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** With parameters in braces: `/orders/{id}`. */
  path: string;
  summary: string;
  /** Needs no session. */
  open?: true;
  /** Answers 201, and takes an Idempotency-Key header. */
  creates?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
  /** Its own refusals, beside those that any call can meet, and `not_found` with `params`. */
  refusals?: readonly Reason[];
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};
/** What a handler receives, after validation. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export const idempotencyHeader = 'Idempotency-Key';
/** On every reply: the server's clock, in milliseconds since 1970. */
export const serverTimeHeader = 'X-Server-Time';
