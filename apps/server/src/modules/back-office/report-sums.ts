import { vatWithin } from '@cargo-ride/contract';
import {
  and,
  eq,
  isNotNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Db } from '../../core/db/database';
import { orders, payments, repayments } from '../../core/db/schema';
import { earnedOnOrder } from '../dispatch/earnings';
import { isOwed, isPaid } from '../payments/payment-views';
import { findOperator } from '../service/operator';
import { isWithin, type CityDays } from './city-days';

/** The rows of one city and currency that share a key. */
export interface Sum {
  cityId: string;
  currency: string;
  key: string;
  count: number;
  amount: number;
}

export interface Sums {
  /** By status, or by who cancelled. */
  endings: Sum[];
  /** By who was paid. */
  paid: Sum[];
  /** By kind and state, such as "refund done". */
  repaid: Sum[];
  /** By rate. */
  vat: Sum[];
  /** What is owed now: `own` if it dates from the days, or else `other`. */
  owed: Sum[];
  /** By driver, with the deliveries as the count. */
  earnings: Sum[];
  /** By driver. */
  cash: Sum[];
  /** Seconds, `quoted` and `driven`, over the trips that were routed and whose fixes tell. */
  driving: Sum[];
}

const { cityId, currency, endedAt } = orders;
const sumBy = (key: SQLWrapper, amount: SQLWrapper = sql`0`) => ({
  cityId,
  currency,
  key: sql<string>`${key}`,
  count: sql`count(*)`.mapWith(Number),
  amount: sql`sum(${amount})`.mapWith(Number),
});
const byKey = sql`1, 2, 3`;
const ofOrder = eq(orders.id, payments.orderId);
const ofPayment = eq(payments.id, repayments.paymentId);

const isPaidOn = (days: CityDays[]): SQL | undefined =>
  and(isPaid, isWithin(days, payments.settledAt));

/** Each order is rounded as on its receipt, and so is each sum paid back. */
async function sumVat(db: Db, days: CityDays[]): Promise<Sum[]> {
  const operator = await findOperator(db);
  if (!operator) return [];
  const selectSales = (price: SQL<number>) =>
    db
      .select({ cityId, currency, endedAt, price: price.as('price') })
      .from(payments)
      .innerJoin(orders, ofOrder);
  const sales = unionAll(
    selectSales(sql`sum(${payments.amount})::int`)
      .where(isPaidOn(days))
      .groupBy(orders.id),
    selectSales(sql`-${repayments.amount}`)
      .innerJoin(repayments, ofPayment)
      .where(
        and(eq(repayments.state, 'done'), isWithin(days, repayments.createdAt)),
      ),
  ).as('sales');
  const changes = sql.param(operator.vatRates.map(({ since }) => since));

  // Sales of one price, between two changes of the rate, hold the same VAT.
  const rateInForce = sql`width_bucket(${sales.endedAt}, ${changes}::timestamptz[])`;
  const alike = await db
    .select({
      cityId: sales.cityId,
      currency: sales.currency,
      price: sales.price,
      endedAt: sql`min(${sales.endedAt})`.mapWith(endedAt),
      count: sql`count(*)`.mapWith(Number),
    })
    .from(sales)
    .groupBy(byKey, rateInForce);
  return alike.map(({ price, endedAt, ...sum }) => {
    const vat = vatWithin(Math.abs(price), operator, endedAt.toISOString());
    const amount = Math.sign(price) * vat.amount * sum.count;
    return { ...sum, key: String(vat.percent), amount };
  });
}

async function sumDriving(db: Db, days: CityDays[]): Promise<Sum[]> {
  const { drivenS, route } = orders;
  const isTimed = sql`${drivenS} is not null and ${route} ->> 'routeKind' = 'road'`;
  const rows = await db
    .select({
      ...sumBy(sql`'driven'::text`, drivenS),
      quoted: sql`sum((${route} ->> 'durationS')::int)`.mapWith(Number),
    })
    .from(orders)
    .where(and(isWithin(days, endedAt), isTimed))
    .groupBy(byKey);
  return rows.flatMap(({ quoted, ...driven }) => [
    driven,
    { ...driven, key: 'quoted', amount: quoted },
  ]);
}

export async function readSums(db: Db, days: CityDays[]): Promise<Sums> {
  const sumEnded = (columns: ReturnType<typeof sumBy>, only?: SQL) =>
    db
      .select(columns)
      .from(orders)
      .where(and(isWithin(days, endedAt), only))
      .groupBy(byKey);
  const sumPayments = (key: SQLWrapper, where?: SQL) =>
    db
      .select(sumBy(key, payments.amount))
      .from(payments)
      .innerJoin(orders, ofOrder)
      .where(where)
      .groupBy(byKey);

  const { status, cancelledBy, driverId } = orders;
  const ending = sql`case when ${status} = 'cancelled' then ${cancelledBy} else ${status} end`;
  const deliveries = sql`count(${orders.deliveredAt})`.mapWith(Number);
  const age = sql`case when ${isWithin(days, payments.owedSince)} then 'own' else 'other' end`;
  const kindAndState = sql`${repayments.kind} || ' ' || ${repayments.state}`;
  const isCash = isNotNull(payments.cashHolderId);
  return {
    endings: await sumEnded(sumBy(ending)),
    paid: await sumPayments(payments.paidTo, isPaidOn(days)),
    repaid: await db
      .select(sumBy(kindAndState, repayments.amount))
      .from(repayments)
      .innerJoin(payments, ofPayment)
      .innerJoin(orders, ofOrder)
      .where(isWithin(days, repayments.createdAt))
      .groupBy(byKey),
    vat: await sumVat(db, days),
    owed: await sumPayments(age, isOwed),
    earnings: await sumEnded(
      { ...sumBy(driverId, earnedOnOrder), count: deliveries },
      isNotNull(driverId),
    ),
    cash: await sumPayments(payments.cashHolderId, and(isPaidOn(days), isCash)),
    driving: await sumDriving(db, days),
  };
}
