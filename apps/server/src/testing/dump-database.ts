import { is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../core/db/database';
import * as schema from '../core/db/schema';

export const allTables = Object.values(schema).filter(it => is(it, PgTable));

const asText = (value: unknown) =>
  value instanceof Uint8Array
    ? Buffer.from(value).toString()
    : JSON.stringify(value);

/** Every value in every table, as text to search. */
export async function dumpDatabase(db: Db) {
  const rows = await Promise.all(
    allTables.map(table => db.select().from(table)),
  );
  return rows.flat().flatMap(Object.values).map(asText).join('\n');
}
