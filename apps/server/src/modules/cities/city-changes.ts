import { randomUUID } from 'node:crypto';
import { classCodes, type ClassCode, type Tariff } from '@cargo-ride/contract';
import { countryAt } from '@cargo-ride/geo/region';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import { cities, vehicleClasses, type CityRow } from '../../core/db/schema';
import { readCity, type City } from './city-directory';
import {
  standardClasses,
  standardTariff,
  type ClassTerms,
} from './standard-terms';

export type CityArea = Pick<CityRow, 'polygon' | 'centre'>;

export interface CityChange extends Partial<
  CityArea &
    Pick<
      CityRow,
      'served' | 'seeded' | 'cashAllowed' | 'timeFactor' | 'timeZone'
    >
> {
  tariff?: Partial<Tariff>;
  vehicleClass?: { code: ClassCode; offered?: boolean } & Partial<ClassTerms>;
}

const timeZones = { FI: 'Europe/Helsinki', LT: 'Europe/Vilnius' };

/** Adds a city on the standard terms unless it exists, and returns its id. */
export async function ensureCity(
  tx: Db,
  name: string,
  area: CityArea,
): Promise<string> {
  const terms = { currency: 'EUR', cashAllowed: true, tariff: standardTariff };
  const timeZone = timeZones[countryAt(area.centre) ?? 'FI'];
  const { cityId } = await tx
    .insert(cities)
    .values({ name, timeZone, ...area, ...terms })
    .onConflictDoUpdate({ target: cities.name, set: { name } })
    .returning({ cityId: cities.id })
    .then(onlyRow);
  await tx
    .insert(vehicleClasses)
    .values(
      classCodes.map(code => ({ cityId, code, ...standardClasses[code] })),
    )
    .onConflictDoNothing();
  return cityId;
}

/** Changes what is named and keeps the rest. Quotes already given keep their terms. */
export async function changeCity(
  tx: Db,
  cityId: string,
  { tariff, vehicleClass, ...change }: CityChange,
): Promise<City> {
  await tx
    .update(cities)
    .set({
      seeded: false,
      ...change,
      tariff:
        tariff && sql`${cities.tariff} || ${sql.param(tariff, cities.tariff)}`,
      revision: randomUUID(),
    })
    .where(eq(cities.id, cityId));
  if (vehicleClass) {
    await tx
      .update(vehicleClasses)
      .set(vehicleClass)
      .where(
        and(
          eq(vehicleClasses.cityId, cityId),
          eq(vehicleClasses.code, vehicleClass.code),
        ),
      );
  }
  return readCity(tx, cityId);
}
