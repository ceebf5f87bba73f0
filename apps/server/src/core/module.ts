import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Hono } from 'hono';
import type { Db } from './db/database';
import type { Route } from './http/route';
import type { Job } from './jobs';
import type { EventHandlers } from './realtime/socket-events';

/** Runs in the transaction that deletes a profile. A refusal blocks the deletion. */
export type EraseUser = (tx: Db, userId: string) => Promise<unknown>;

/** What one feature adds to the server. */
export interface ServerModule {
  routes: Route[];
  /** Open routes outside the contract: files, pages and webhooks. */
  files?: Hono;
  events?: EventHandlers;
  jobs?: Job[];
  /** Rows are deleted soon after the instant in such a column has passed. */
  expiring?: PgColumn[];
  eraseUser?: EraseUser;
}
