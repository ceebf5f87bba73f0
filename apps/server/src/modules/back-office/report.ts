import { eq } from 'drizzle-orm';
import { groupBy, keyBy, mapValues, sumBy, uniq } from 'es-toolkit';
import type { Db } from '../../core/db/database';
import { drivers, users } from '../../core/db/schema';
import type { CityDays } from './city-days';
import { readSums, type Sum, type Sums } from './report-sums';

export interface Figure {
  figure: string;
  count?: number;
  amount?: number;
  minutes?: number;
}

interface DriverFigures {
  name: string;
  phone: string | null;
  deliveries: number;
  earnings: number;
  cash: number;
}

export interface CityReport extends Pick<CityDays, 'from' | 'to'> {
  /** Null for the cities of one currency together. */
  city: string | null;
  currency: string;
  figures: Figure[];
  drivers: DriverFigures[];
}

type Roster = Record<string, Pick<DriverFigures, 'name' | 'phone'>>;

function total(sums: Sum[] = [], key?: string): Pick<Sum, 'count' | 'amount'> {
  const own = sums.filter(sum => key === undefined || sum.key === key);
  return {
    count: sumBy(own, sum => sum.count),
    amount: sumBy(own, sum => sum.amount),
  };
}

function figuresOf(sums: Sums): Figure[] {
  const { endings, paid, repaid, vat, owed, driving } = sums;
  const ended = (figure: string, key: string): Figure => ({
    figure,
    count: total(endings, key).count,
  });
  const paidBack = (figure: string, key: string): Figure => {
    const { count, amount } = total(repaid, key);
    return { figure, count, amount: 0 - amount };
  };
  const timed = (figure: string, key: string): Figure => {
    const { count, amount } = total(driving, key);
    return { figure, count, minutes: Math.round(amount / 60) };
  };
  const money = [
    { figure: 'Paid by card or wallet', ...total(paid, 'processor') },
    { figure: 'Paid in cash to drivers', ...total(paid, 'driver') },
    { figure: 'Paid to you directly', ...total(paid, 'operator') },
    paidBack('Refunded', 'refund done'),
    paidBack('Charged back', 'chargeback done'),
  ];
  const takings = sumBy(money, ({ amount = 0 }) => amount);
  const rates = uniq(vat.map(({ key }) => key)).sort();
  return [
    ended('Delivered', 'delivered'),
    ended('Cancelled by the customer', 'customer'),
    ended('Cancelled by the driver', 'driver'),
    ended('Cancelled by the system or you', 'system'),
    ended('No driver found', 'no_driver_found'),
    ...money,
    { figure: 'Takings', amount: takings },
    ...rates.map(rate => ({
      figure: `VAT at ${rate}%, within takings`,
      amount: total(vat, rate).amount,
    })),
    { figure: 'In dispute', ...total(repaid, 'chargeback pending') },
    { figure: 'Owed from these days', ...total(owed, 'own') },
    { figure: 'Owed in all', ...total(owed) },
    timed('Driving time, quoted', 'quoted'),
    timed('Driving time, real', 'driven'),
  ];
}

function driversOf(sums: Sums, roster: Roster): DriverFigures[] {
  const earnings = groupBy(sums.earnings, ({ key }) => key);
  const cash = groupBy(sums.cash, ({ key }) => key);
  return Object.keys({ ...earnings, ...cash })
    .map(id => ({
      name: roster[id]?.name ?? 'A deleted profile',
      phone: roster[id]?.phone ?? null,
      deliveries: total(earnings[id]).count,
      earnings: total(earnings[id]).amount,
      cash: total(cash[id]).amount,
    }))
    .sort((one, other) => one.name.localeCompare(other.name));
}

async function compile(db: Db, days: CityDays[]): Promise<CityReport[]> {
  const sums = await readSums(db, days);
  const roster = keyBy(
    await db
      .select({ id: users.id, name: drivers.name, phone: users.phone })
      .from(drivers)
      .innerJoin(users, eq(users.id, drivers.userId)),
    ({ id }) => id,
  );
  const everySum = Object.values(sums).flat();

  function reportOf(
    { from, to }: Pick<CityDays, 'from' | 'to'>,
    currency: string,
    city?: CityDays['city'],
  ): CityReport {
    const own = mapValues(sums, rows =>
      rows.filter(
        sum => sum.currency === currency && (!city || sum.cityId === city.id),
      ),
    );
    return {
      city: city?.name ?? null,
      from,
      to,
      currency,
      figures: figuresOf(own),
      drivers: driversOf(own, roster),
    };
  }

  const sections = days.flatMap(period => {
    const { city } = period;
    const used = everySum.filter(sum => sum.cityId === city.id);
    const sources = city.served ? [city, ...used] : used;
    return uniq(sources.map(it => it.currency)).map(currency =>
      reportOf(period, currency, city),
    );
  });
  const totals = Object.values(groupBy(sections, it => it.currency)).flatMap(
    ([first, second]) =>
      first && second ? reportOf(first, first.currency) : [],
  );
  return [...sections, ...totals];
}

/** One for each city that is served, or has figures, then their total. All are of the same moment, so they add up. */
export const compileReports = (
  db: Db,
  days: CityDays[],
): Promise<CityReport[]> =>
  db.transaction(tx => compile(tx, days), {
    isolationLevel: 'repeatable read',
  });
