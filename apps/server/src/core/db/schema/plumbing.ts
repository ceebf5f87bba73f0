import type { Operator } from '@cargo-ride/contract';
import {
  bigserial,
  boolean,
  index,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';
import { userRef } from './users';

/** One row, which says whether this is the demo's database or a real service's. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  mode: text({ enum: ['demo', 'serve'] }).notNull(),
});

/** One row, once the operator has given their details. */
export const operators = pgTable('operators', {
  only: boolean().primaryKey().default(true),
  details: jsonb().$type<Operator>().notNull(),
});

/** Numbers that may not order. Kept apart from profiles, so that deleting one lifts no block. */
export const blockedPhones = pgTable('blocked_phones', {
  phoneHash: bytes().primaryKey(),
  blockedAt: instant().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: userRef(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** Null until a try succeeds. */
    reply: json(),
    expiresAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.key] }),
    index().on(table.expiresAt),
  ],
);

/** Where Socket.IO's PostgreSQL adapter puts messages too long for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
