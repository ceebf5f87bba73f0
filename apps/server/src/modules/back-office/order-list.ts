import type { OrderStatus } from '@cargo-ride/contract';
import { and, desc, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { addSeconds } from '../../core/clock';
import type { Core } from '../../core/core';
import type { Db } from '../../core/db/database';
import {
  cities,
  driverLocations,
  needsAttention,
  offers,
  orders,
  users,
} from '../../core/db/schema';
import { findUser } from '../account/users';
import { drivenBy, isActive, placedBy } from '../orders/order-store';
import { daysInCities, isWithin, type Day } from './city-days';

export interface OrderFilter {
  day?: Day;
  /** The customer's or the driver's. */
  phone?: string;
  status?: OrderStatus | 'active';
}

const attentionS = 7 * 24 * 3600;
const customer = alias(users, 'customer');
const driver = alias(users, 'driver');

/** It has ended, but its driver still has the goods or awaits cash, and gets no other job. */
const holdsDriver = sql<boolean>`(${orders.endedAt} is not null and ${orders.id} = any(array(
  select ${offers.orderId} from ${offers} where ${offers.state} = 'accepted'
)))`;

const selectListed = (db: Db) =>
  db
    .select({
      id: orders.id,
      serial: orders.serial,
      status: orders.status,
      cancelledBy: orders.cancelledBy,
      problem: orders.problem,
      deliveredFromAfar: orders.deliveredFromAfar,
      holdsDriver,
      requestedAt: orders.requestedAt,
      currency: orders.currency,
      price: sql<number>`case when ${isActive} then ${orders.quoteAmount}
        else coalesce(${orders.finalAmount}, ${orders.cancelFee}) end`,
      city: cities.name,
      timeZone: cities.timeZone,
      customer: customer.phone,
      driver: driver.phone,
      // An old one tells of a driver who has gone silent.
      lastFixAt: driverLocations.at,
    })
    .from(orders)
    .innerJoin(cities, eq(cities.id, orders.cityId))
    .innerJoin(customer, eq(customer.id, orders.customerId))
    .leftJoin(driver, eq(driver.id, orders.driverId))
    .leftJoin(
      driverLocations,
      and(eq(driverLocations.driverId, orders.driverId), isActive),
    );
export type ListedOrder = Awaited<ReturnType<typeof selectListed>>[number];

async function isOpenBusiness(core: Core): Promise<SQL | undefined> {
  const lately = addSeconds(core.clock.now(), -attentionS);
  return or(
    isActive,
    holdsDriver,
    isWithin(await daysInCities(core, 0), orders.endedAt),
    and(needsAttention(orders), gte(orders.endedAt, lately)),
  );
}

async function isOnDay(core: Core, day: Day): Promise<SQL | undefined> {
  const days = await daysInCities(core, day);
  return or(isWithin(days, orders.requestedAt), isWithin(days, orders.endedAt));
}

async function involves({ db }: Core, phone: string): Promise<SQL | undefined> {
  const user = await findUser(db, phone);
  return user ? or(placedBy(user.id), drivenBy(user.id)) : sql`false`;
}

/** With no filter: the orders under way, today's, and the past week's that need a look. Those come first. */
export async function listOrders(
  core: Core,
  { day, phone, status }: OrderFilter,
): Promise<ListedOrder[]> {
  const filter = and(
    day === undefined ? undefined : await isOnDay(core, day),
    phone === undefined ? undefined : await involves(core, phone),
    status && (status === 'active' ? isActive : eq(orders.status, status)),
  );
  return selectListed(core.db)
    .where(filter ?? (await isOpenBusiness(core)))
    .orderBy(
      desc(needsAttention(orders)),
      desc(holdsDriver),
      desc(isActive),
      orders.serial,
    );
}
