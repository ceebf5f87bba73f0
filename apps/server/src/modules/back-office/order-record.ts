import { eq, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  cities,
  drivers,
  offers,
  orders,
  payments,
  ratings,
  repayments,
  users,
  type OrderRow,
} from '../../core/db/schema';
import { debtsWithOrder, isOwed } from '../payments/payment-views';

/** An order's id, or the number that its customer sees. */
export type OrderRef = string | number;

export async function findOrder(db: Db, ref: OrderRef): Promise<OrderRow> {
  const [order] = await db
    .select()
    .from(orders)
    .where(
      typeof ref === 'number' ? eq(orders.serial, ref) : eq(orders.id, ref),
    );
  if (!order) throw new Error(`There is no order ${ref}.`);
  return order;
}

const driverUser = alias(users, 'driver_user');

async function readRecord(db: Db, id: string) {
  const parties = await db
    .select({
      order: orders,
      city: { name: cities.name, timeZone: cities.timeZone },
      customer: users,
      driver: drivers,
      driverPhone: driverUser.phone,
      rating: ratings,
      debts: debtsWithOrder,
    })
    .from(orders)
    .innerJoin(cities, eq(cities.id, orders.cityId))
    .innerJoin(users, eq(users.id, orders.customerId))
    .leftJoin(drivers, eq(drivers.userId, orders.driverId))
    .leftJoin(driverUser, eq(driverUser.id, orders.driverId))
    .leftJoin(ratings, eq(ratings.orderId, orders.id))
    .where(eq(orders.id, id))
    .then(onlyRow);
  const billed = await db
    .select({ payment: payments, isOwed })
    .from(payments)
    .where(eq(payments.orderId, id))
    .orderBy(payments.serial);
  const paymentIds = billed.map(({ payment }) => payment.id);
  return {
    ...parties,
    offers: await db.select().from(offers).where(eq(offers.orderId, id)),
    payments: billed,
    repayments: await db
      .select()
      .from(repayments)
      .where(inArray(repayments.paymentId, paymentIds))
      .orderBy(repayments.createdAt),
  };
}

/** All that is known of an order. */
export type OrderRecord = Awaited<ReturnType<typeof readRecord>>;

export const findOrderRecord = async (
  db: Db,
  ref: OrderRef,
): Promise<OrderRecord> => readRecord(db, (await findOrder(db, ref)).id);
