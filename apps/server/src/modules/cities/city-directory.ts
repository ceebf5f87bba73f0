import { classCodes, type Point } from '@cargo-ride/contract';
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { onlyRow } from '../../core/db/rows';
import {
  cities,
  vehicleClasses,
  type CityRow,
  type VehicleClassRow,
} from '../../core/db/schema';

export interface City extends CityRow {
  areaM2: number;
  /** Those on offer, smallest first, each ready to be routed. */
  classes: (VehicleClassRow & Pick<CityRow, 'timeFactor'>)[];
}

// Borders are large, so each look-up reads only the revisions. A change made by
// any process has a new revision, and so counts from the very next look-up.
const citiesByRevision = new LRUCache<string, City>({ max: 1000 });

export async function readCity(db: Db, id: string): Promise<City> {
  const city = onlyRow(await db.select().from(cities).where(eq(cities.id, id)));
  const classes = await db
    .select()
    .from(vehicleClasses)
    .where(and(eq(vehicleClasses.cityId, id), vehicleClasses.offered));
  return {
    ...city,
    polygon: { ...city.polygon, bbox: bbox(city.polygon) },
    areaM2: area(city.polygon),
    classes: classCodes
      .flatMap(code => classes.filter(it => it.code === code))
      .map(row => ({ ...row, timeFactor: city.timeFactor })),
  };
}

const servedRevisions = builtOnce(db =>
  db
    .select({ id: cities.id, revision: cities.revision })
    .from(cities)
    .where(eq(cities.served, true))
    .orderBy(cities.name)
    .prepare('served_revisions'),
);

/** In the order of their names. */
export async function listServedCities(db: Db): Promise<City[]> {
  const served = await servedRevisions(db).execute();
  return Promise.all(
    served.map(async ({ id, revision }) => {
      const city = citiesByRevision.get(revision) ?? (await readCity(db, id));
      citiesByRevision.set(city.revision, city);
      return city;
    }),
  );
}

/** Where cities overlap, the smallest wins. */
export const cityAt = (among: City[], { lng, lat }: Point): City | undefined =>
  among
    .filter(({ polygon }) => booleanPointInPolygon([lng, lat], polygon))
    .sort((one, other) => one.areaM2 - other.areaM2)[0];
