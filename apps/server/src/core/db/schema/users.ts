import type { Language, User } from '@cargo-ride/contract';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from './columns';

export const users = pgTable('users', {
  id: id(),
  /** Null once deleted, which frees the number. */
  phone: text().unique(),
  name: text().notNull().default(''),
  company: text(),
  photoUrl: text(),
  language: text().$type<Language>().notNull().default('en'),
  roles: text().array().$type<User['roles']>().notNull().default(['customer']),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});
export type UserRow = typeof users.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- row types are inferred from the builder
export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id);
