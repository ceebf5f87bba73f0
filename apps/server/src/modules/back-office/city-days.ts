import { and, eq, gte, lt, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Core } from '../../core/core';
import { cities, orders, type CityRow } from '../../core/db/schema';

/** A date as 2027-01-31, or days from today. */
export type Day = string | number;

/** Whole days, from midnight to midnight on one city's clocks. */
export interface CityDays {
  city: Pick<CityRow, 'id' | 'name' | 'currency' | 'served'>;
  from: string;
  to: string;
  start: Date;
  end: Date;
}

export function daysInCities(
  { db, clock }: Core,
  from: Day,
  to: Day = from,
): Promise<CityDays[]> {
  const { id, name, currency, served, timeZone } = cities;
  const today = sql`(${clock.now().toISOString()}::timestamptz at time zone ${timeZone})::date`;
  const dateOf = (day: Day): SQL =>
    typeof day === 'string' ? sql`${day}::date` : sql`(${today} + ${day}::int)`;
  const midnightOf = (date: SQL): SQL<Date> =>
    sql`(${date})::timestamp at time zone ${timeZone}`.mapWith(
      orders.requestedAt,
    );
  return db
    .select({
      city: { id, name, currency, served },
      from: sql<string>`to_char(${dateOf(from)}, 'YYYY-MM-DD')`,
      to: sql<string>`to_char(${dateOf(to)}, 'YYYY-MM-DD')`,
      start: midnightOf(dateOf(from)),
      end: midnightOf(sql`${dateOf(to)} + 1`),
    })
    .from(cities)
    .orderBy(name);
}

/** Whether an instant falls on the days of its order's city. The bounds are constants, for the indexes' sake. */
export function isWithin(days: CityDays[], instant: Column): SQL {
  if (days.length === 0) return sql`false`;
  const earliest = new Date(Math.min(...days.map(({ start }) => +start)));
  const latest = new Date(Math.max(...days.map(({ end }) => +end)));
  const between = (start: Date, end: Date): SQL | undefined =>
    and(gte(instant, start), lt(instant, end));
  const inOwnCity = days.map(({ city, start, end }) =>
    and(eq(orders.cityId, city.id), between(start, end)),
  );
  return sql`(${between(earliest, latest)} and ${or(...inOwnCity)})`;
}
