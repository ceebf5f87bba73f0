import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import * as schema from './schema';

/** The database or a transaction in it, on either engine. */
export type Db = PgDatabase<PgQueryResultHKT, typeof schema>;

/** An open, migrated database. */
export interface Database {
  db: Db;
  /** Clears deleted rows out of the files, where those are ours to manage. */
  wipeDeletedRows?(): Promise<void>;
  close(): Promise<void>;
}

export const drizzleConfig = { schema, casing: 'snake_case' } as const;
