import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { bytes, id } from './columns';
import { userRef } from './users';

export const photos = pgTable(
  'photos',
  {
    id: id(),
    ownerId: userRef(),
    kind: text({ enum: ['profile', 'portrait', 'vehicle'] }).notNull(),
    jpeg: bytes().notNull(),
  },
  table => [unique('photos_one_of_a_kind').on(table.ownerId, table.kind)],
);
