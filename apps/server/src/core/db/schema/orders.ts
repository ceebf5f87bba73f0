import type {
  ClassCode,
  Order,
  OrderStatus,
  PaymentType,
  PriceLine,
  ProblemKind,
  Route,
  Stop,
  Tariff,
  Vehicle,
} from '@cargo-ride/contract';
import { isNull, lt, sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { cities, vehicleClasses } from './cities';
import { id, instant } from './columns';
import { userRef, users } from './users';

export const needsAttention = (
  order: Record<'problem' | 'deliveredFromAfar', PgColumn>,
): SQL => sql`(${order.problem} is not null or ${order.deliveredFromAfar})`;

export const orders = pgTable(
  'orders',
  {
    id: id(),
    /** The order's number, as people see it. */
    serial: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    version: integer().notNull().default(1),
    /** The last version sent to sockets. */
    announcedVersion: integer().notNull().default(0),
    status: text().$type<OrderStatus>().notNull().default('requested'),
    /** No foreign key, since quotes are deleted once they expire. */
    quoteId: uuid().notNull().unique('one_order_for_a_quote'),
    customerId: userRef(),
    driverId: uuid().references(() => users.id),
    /** As it was when the driver accepted. */
    vehicle: jsonb().$type<Vehicle>(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    classId: uuid()
      .notNull()
      .references(() => vehicleClasses.id),
    classCode: text().$type<ClassCode>().notNull(),
    pickup: jsonb().$type<Stop>().notNull(),
    dropoff: jsonb().$type<Stop>().notNull(),
    goodsNote: text(),
    route: jsonb().$type<Route>().notNull(),
    tariff: jsonb().$type<Tariff>().notNull(),
    multiplier: doublePrecision().notNull(),
    breakdown: jsonb().$type<PriceLine[]>().notNull(),
    quoteAmount: integer().notNull(),
    finalAmount: integer(),
    currency: text().notNull(),
    paymentType: text().$type<PaymentType>().notNull(),
    /** No foreign key, since a method may be removed once its orders end. */
    paymentMethodId: uuid(),
    cancelFee: integer().notNull().default(0),
    cancelledBy: text().$type<NonNullable<Order['cancelledBy']>>(),
    /** Whether it was cancelled because its driver's positions stopped. */
    driverFellSilent: boolean().notNull().default(false),
    /** The part of the wait at the pickup that its driver's silence made free. */
    silentS: integer().notNull().default(0),
    /** From moving off with the goods to the last stop. Null where the fixes do not tell. */
    drivenS: integer(),
    /** The driver confirmed the delivery without a fix at the drop-off. */
    deliveredFromAfar: boolean().notNull().default(false),
    /** The last that the driver reported. */
    problem: text().$type<ProblemKind>(),
    problemAt: instant(),
    pickupCorrectedAt: instant(),
    dropoffCorrectedAt: instant(),
    requestedAt: instant().notNull(),
    matchingEndsAt: instant().notNull(),
    acceptedAt: instant(),
    arrivedAt: instant(),
    pickedUpAt: instant(),
    deliveredAt: instant(),
    endedAt: instant(),
  },
  table => [
    index('orders_by_number').on(table.serial),
    index('orders_by_request').on(table.requestedAt),
    index('orders_by_end').on(table.endedAt),
    index('orders_by_status').on(table.status),
    index('orders_for_the_operator')
      .on(table.endedAt)
      .where(needsAttention(table)),
    index('orders_by_customer').on(table.customerId, table.serial),
    index('orders_by_driver').on(table.driverId, table.endedAt, table.serial),
    index('active_orders_by_customer')
      .on(table.customerId)
      .where(isNull(table.endedAt)),
    index('active_orders_by_status')
      .on(table.status)
      .where(isNull(table.endedAt)),
    index('unannounced_orders')
      .on(table.serial)
      .where(lt(table.announcedVersion, table.version)),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const ratings = pgTable('ratings', {
  id: id(),
  orderId: uuid()
    .notNull()
    .unique('one_rating_for_an_order')
    .references(() => orders.id),
  stars: integer().notNull(),
  tags: jsonb().$type<string[]>().notNull(),
  comment: text(),
  createdAt: instant().notNull(),
});
export type RatingRow = typeof ratings.$inferSelect;
