import type { Device } from '@cargo-ride/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from './columns';
import { userRef } from './users';

const hashedCode = () => ({
  salt: text().notNull(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** A code has two rows: one as its asker's, and one as its number's latest. */
export const signInCodes = pgTable('sign_in_codes', {
  key: text('phone_hash').primaryKey(),
  ...hashedCode(),
  asker: text(),
  /** Set once it is used, to the hash of the key that may use it again. */
  usedWith: text(),
});

/** The one standing code, for an app store's reviewer. */
export const reviewCodes = pgTable('review_codes', {
  phone: text().primaryKey(),
  ...hashedCode(),
});

/** The askers that have signed in to a number. */
export const knownAskers = pgTable(
  'known_askers',
  {
    asker: text().primaryKey(),
    userId: userRef(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Counts of codes sent and tried, which all instances share. */
export const signInAttempts = pgTable('sign_in_attempts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  { id: id(), userId: userRef(), createdAt: instant().notNull() },
  table => [index().on(table.userId)],
);

const sessionRef = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' });

/** Each pair of tokens that a session was given. Rotated ones stay, to show reuse. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text().primaryKey(),
    expiresAt: instant().notNull(),
    refreshHash: text().notNull().unique('session_tokens_refresh_hash_unique'),
    refreshExpiresAt: instant().notNull(),
    sessionId: sessionRef(),
    rotatedAt: instant(),
    /** Of the request that rotated it, while that is the session's latest. */
    retryKeyHash: text(),
  },
  table => [index().on(table.sessionId), index().on(table.refreshExpiresAt)],
);

/** A device goes with its session, so a signed-out phone gets no news. */
export const devices = pgTable('devices', {
  id: id(),
  userId: userRef(),
  sessionId: sessionRef().unique('devices_session_id_unique'),
  pushToken: text().notNull(),
  platform: text().$type<Device['platform']>().notNull(),
});
