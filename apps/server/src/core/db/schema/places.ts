import type { PlacedStop } from '@cargo-ride/contract';
import { bigserial, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { id } from './columns';
import { userRef } from './users';

const placeColumns = () => ({
  id: id(),
  userId: userRef(),
  stop: jsonb().$type<PlacedStop>().notNull(),
  /** Rises with each row added. */
  position: bigserial({ mode: 'number' }),
});

export const savedPlaces = pgTable(
  'saved_places',
  { ...placeColumns(), name: text().notNull() },
  table => [index().on(table.userId)],
);

export const recentPlaces = pgTable('recent_places', placeColumns(), table => [
  index().on(table.userId),
]);
