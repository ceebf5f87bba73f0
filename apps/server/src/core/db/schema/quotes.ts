import type {
  PaymentType,
  QuoteOption,
  Stop,
  Tariff,
} from '@cargo-ride/contract';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { cities } from './cities';
import { id, instant } from './columns';
import { userRef } from './users';

export const quotes = pgTable(
  'quotes',
  {
    id: id(),
    userId: userRef(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    pickup: jsonb().$type<Stop>().notNull(),
    dropoff: jsonb().$type<Stop>().notNull(),
    currency: text().notNull(),
    tariff: jsonb().$type<Tariff>().notNull(),
    paymentTypes: jsonb().$type<PaymentType[]>().notNull(),
    options: jsonb().$type<QuoteOption[]>().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index('quotes_by_expiry').on(table.expiresAt)],
);
