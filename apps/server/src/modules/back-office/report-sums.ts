import { vatWithin, type Operator } from '@cargo-ride/contract';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Db } from '../../core/db/database';
import { orders, payments, repayments } from '../../core/db/schema';
import { earnedOnOrder } from '../dispatch/earnings';
import { isOwed, isPaid } from '../payments/payment-views';
import { isWithin, type CityDays } from './city-days';

/** The rows of one city and currency that share a key. */
export interface Sum {
  cityId: string;
  currency: string;
  key: string;
  count: number;
  amount: number;
}

const sumBy = (key: SQL, amount: SQL = sql`0`) => ({
  cityId: orders.cityId,
  currency: orders.currency,
  key: sql<string>`${key}`,
  count: sql`count(*)`.mapWith(Number),
  amount: sql`sum(${amount})`.mapWith(Number),
});
const byKey = sql`1, 2, 3`;
const ofOrder = eq(orders.id, payments.orderId);
const ofPayment = eq(payments.id, repayments.paymentId);

export const sumEndings = (db: Db, days: CityDays[]): Promise<Sum[]> =>
  db
    .select(
      sumBy(
        sql`case when ${orders.status} = 'cancelled' then ${orders.cancelledBy} else ${orders.status} end`,
      ),
    )
    .from(orders)
    .where(isWithin(days, orders.endedAt))
    .groupBy(byKey);

const sumPayments = (db: Db, key: SQL, where?: SQL): Promise<Sum[]> =>
  db
    .select(sumBy(key, sql`${payments.amount}`))
    .from(payments)
    .innerJoin(orders, ofOrder)
    .where(where)
    .groupBy(byKey);

const isPaidOn = (days: CityDays[]): SQL | undefined =>
  and(isPaid, isWithin(days, payments.settledAt));

/** By who was paid. */
export const sumPaid = (db: Db, days: CityDays[]): Promise<Sum[]> =>
  sumPayments(db, sql`${payments.paidTo}`, isPaidOn(days));

/** By driver. */
export const sumCash = (db: Db, days: CityDays[]): Promise<Sum[]> =>
  sumPayments(
    db,
    sql`${payments.cashHolderId}`,
    and(isPaidOn(days), isNotNull(payments.cashHolderId)),
  );

/** What is owed now, by whether it dates from the days. */
export const sumOwed = (db: Db, days: CityDays[]): Promise<Sum[]> =>
  sumPayments(
    db,
    sql`case when ${isWithin(days, payments.owedSince)} then 'own' else 'other' end`,
    isOwed,
  );

/** By kind and state, such as "refund done". */
export const sumRepaid = (db: Db, days: CityDays[]): Promise<Sum[]> =>
  db
    .select(
      sumBy(
        sql`${repayments.kind} || ' ' || ${repayments.state}`,
        sql`${repayments.amount}`,
      ),
    )
    .from(repayments)
    .innerJoin(payments, ofPayment)
    .innerJoin(orders, ofOrder)
    .where(isWithin(days, repayments.createdAt))
    .groupBy(byKey);

/** By driver, with the deliveries as the count. */
export const sumEarnings = (db: Db, days: CityDays[]): Promise<Sum[]> =>
  db
    .select({
      ...sumBy(sql`${orders.driverId}`, earnedOnOrder),
      count: sql`count(${orders.deliveredAt})`.mapWith(Number),
    })
    .from(orders)
    .where(and(isWithin(days, orders.endedAt), isNotNull(orders.driverId)))
    .groupBy(byKey);

/** Seconds, `quoted` and `driven`, over the trips that were routed and whose fixes tell. */
export async function sumDriving(db: Db, days: CityDays[]): Promise<Sum[]> {
  const rows = await db
    .select({
      ...sumBy(sql`'driven'::text`, sql`${orders.drivenS}`),
      quoted: sql`sum((${orders.route} ->> 'durationS')::int)`.mapWith(Number),
    })
    .from(orders)
    .where(
      and(
        isWithin(days, orders.endedAt),
        isNotNull(orders.drivenS),
        sql`${orders.route} ->> 'routeKind' = 'road'`,
      ),
    )
    .groupBy(byKey);
  return rows.flatMap(({ quoted, ...driven }) => [
    driven,
    { ...driven, key: 'quoted', amount: quoted },
  ]);
}

/** By rate. Each order is rounded as on its receipt, and so is each sum paid back. */
export async function sumVat(
  db: Db,
  days: CityDays[],
  operator: Operator,
): Promise<Sum[]> {
  const { cityId, currency, endedAt } = orders;
  const sales = unionAll(
    db
      .select({
        cityId,
        currency,
        endedAt,
        price: sql<number>`sum(${payments.amount})::int`.as('price'),
      })
      .from(payments)
      .innerJoin(orders, ofOrder)
      .where(isPaidOn(days))
      .groupBy(orders.id),
    db
      .select({
        cityId,
        currency,
        endedAt,
        price: sql<number>`-${repayments.amount}`.as('price'),
      })
      .from(repayments)
      .innerJoin(payments, ofPayment)
      .innerJoin(orders, ofOrder)
      .where(
        and(eq(repayments.state, 'done'), isWithin(days, repayments.createdAt)),
      ),
  ).as('sales');
  const changes = sql.param(operator.vatRates.map(({ since }) => since));

  // Sales of one price, between two changes of the rate, hold the same VAT.
  const alike = await db
    .select({
      cityId: sales.cityId,
      currency: sales.currency,
      price: sales.price,
      endedAt: sql`min(${sales.endedAt})`.mapWith(endedAt),
      count: sql`count(*)`.mapWith(Number),
    })
    .from(sales)
    .groupBy(
      byKey,
      sql`width_bucket(${sales.endedAt}, ${changes}::timestamptz[])`,
    );
  return alike.map(({ price, endedAt, ...sum }) => {
    const vat = vatWithin(Math.abs(price), operator, endedAt.toISOString());
    const amount = Math.sign(price) * vat.amount * sum.count;
    return { ...sum, key: String(vat.percent), amount };
  });
}
