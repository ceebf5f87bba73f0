import type { Endpoint, ParsedRequestOf, ReplyOf } from '@cargo-ride/contract';
import type { Caller } from '../callers';
import type { Budget } from '../rate-limits';

interface Creation {
  /**
   * The id to give the new row. Every try of one Idempotency-Key gets the same,
   * so a handler that finds the row already there has met its own earlier work.
   */
  creationId: string;
}

/** What a handler receives. */
export type Call<E extends Endpoint> = ParsedRequestOf<E> &
  (E extends { open: true } ? { clientAddress: string } : Caller) &
  (E extends { creates: true } ? Creation : unknown);

export interface RouteOptions {
  /**
   * The rate limit that its calls count against. Keystrokes also skip the
   * database when their session was seen lately, so they must read no user's data.
   */
  budget?: Budget;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  handle(call: object): unknown;
}

/** A handler with nothing to tell returns nothing. */
type Answer<E extends Endpoint> =
  ReplyOf<E> extends typeof done ? void : ReplyOf<E>;

/** Pairs an endpoint of the contract with the handler that its types describe. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
  options: RouteOptions = {},
): Route => ({ endpoint, handle, ...options });

export const done = { ok: true } as const;
