import { and, inArray, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../core/db/database';

const batchSize = 50;

/** For an update that takes the rows longest due, passing over those that another instance is taking. */
export const isAmongDue = (
  db: Db,
  { id, dueAt }: Record<'id' | 'dueAt', PgColumn>,
  now: Date,
  only?: SQL,
): SQL =>
  inArray(
    id,
    db
      .select({ id })
      .from(id.table)
      .where(and(lte(dueAt, now), only))
      .orderBy(dueAt)
      .limit(batchSize)
      .for('update', { skipLocked: true }),
  );
