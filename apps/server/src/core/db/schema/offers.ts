import { sql, type SQL } from 'drizzle-orm';
import {
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { id, instant } from './columns';
import { drivers } from './drivers';
import { orders } from './orders';

/** Whether an offer ties up its driver and its order. */
export const isBinding = (offer: { state: PgColumn }): SQL =>
  sql`${offer.state} in ('open', 'accepted')`;

/** An offer is a job while it is `accepted`, so one index covers both. */
export const offers = pgTable(
  'offers',
  {
    id: id(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    driverId: uuid()
      .notNull()
      .references(() => drivers.userId, { onDelete: 'cascade' }),
    state: text({
      enum: ['open', 'declined', 'lapsed', 'withdrawn', 'accepted', 'finished'],
    })
      .notNull()
      .default('open'),
    pickupDistanceM: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    unique('each_driver_once_an_order').on(table.orderId, table.driverId),
    uniqueIndex('one_offer_or_job_for_a_driver')
      .on(table.driverId)
      .where(isBinding(table)),
    uniqueIndex('one_driver_for_an_order')
      .on(table.orderId)
      .where(isBinding(table)),
  ],
);
export type OfferRow = typeof offers.$inferSelect;
