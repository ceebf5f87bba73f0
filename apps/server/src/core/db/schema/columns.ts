import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- row types are inferred from these builders */

export const id = () => uuid().primaryKey().defaultRandom();

/** Set from the injected clock, never by the database. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Uint8Array }>({
  dataType: () => 'bytea',
});
