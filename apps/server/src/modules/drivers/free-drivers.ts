import { metresBetween, timing, type Point } from '@cargo-ride/contract';
import {
  and,
  eq,
  ne,
  notExists,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import {
  driverLocations,
  drivers,
  isBinding,
  offers,
  vehicles,
} from '../../core/db/schema';
import {
  closeByM,
  givenPoint,
  isWithinRadius,
  metresApart,
  reachM,
  searchOutwards,
} from './reach';

const isFreshFix = (now: Date | Placeholder): SQL =>
  sql`${driverLocations.at} >= (
    select ${now}::timestamptz - make_interval(secs => ${timing.fixLifetimeS})
  )`;

/** A subquery of the drivers who could take an offer now. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- its columns are inferred from the builder
export const freeDrivers = (db: Db, now: Date | Placeholder) =>
  db
    .select({
      driverId: driverLocations.driverId,
      classId: vehicles.classId,
      pinSecret: drivers.pinSecret,
      lat: driverLocations.lat,
      lng: driverLocations.lng,
      heading: driverLocations.heading,
    })
    .from(drivers)
    .innerJoin(vehicles, eq(vehicles.driverId, drivers.userId))
    .innerJoin(driverLocations, eq(driverLocations.driverId, drivers.userId))
    .where(
      and(
        drivers.approved,
        drivers.online,
        isFreshFix(now),
        notExists(
          db
            .select({ id: offers.id })
            .from(offers)
            .where(and(eq(offers.driverId, drivers.userId), isBinding(offers))),
        ),
      ),
    )
    .as('free');

interface Request {
  pickup: Point;
  classIds: string[];
  customerId: string;
  now: Date;
}

const nearestOfEachClass = builtOnce(db => {
  const free = freeDrivers(db, sql.placeholder('now'));
  return db
    .selectDistinctOn([free.classId], {
      classId: free.classId,
      lat: free.lat,
      lng: free.lng,
    })
    .from(free)
    .where(
      and(
        sql`${free.classId} = any(${sql.placeholder('classIds')})`,
        ne(free.driverId, sql.placeholder('customerId')),
        isWithinRadius(free, givenPoint),
      ),
    )
    .orderBy(free.classId, metresApart(free, givenPoint))
    .prepare('nearest_of_each_class');
});

// Classes that last had nobody close by: looking there first would only hold up a quote.
const scarceClasses = new Set<string>();

/** By class id, the position of the driver who would get the first offer. */
export async function findNearestFreeDrivers(
  db: Db,
  { pickup, ...request }: Request,
): Promise<Map<string, Point>> {
  const { classIds } = request;
  const findWithin = (radiusM: number) =>
    nearestOfEachClass(db).execute({ ...pickup, ...request, radiusM });
  const nearest = await (classIds.some(id => scarceClasses.has(id))
    ? findWithin(reachM)
    : searchOutwards(classIds.length, findWithin));

  for (const id of classIds) scarceClasses.add(id);
  for (const driver of nearest) {
    if (metresBetween(driver, pickup) <= closeByM)
      scarceClasses.delete(driver.classId);
  }
  return new Map(nearest.map(({ classId, ...point }) => [classId, point]));
}
