import { timing, type Point } from '@cargo-ride/contract';
import {
  and,
  eq,
  gte,
  ne,
  notExists,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { addSeconds } from '../../core/clock';
import type { Db } from '../../core/db/database';
import {
  driverLocations,
  drivers,
  isBinding,
  offers,
  vehicleClasses,
  vehicles,
} from '../../core/db/schema';

type SqlPoint = Record<keyof Point, SQLWrapper | number>;

const reachM = 30_000;
const metresPerDegree = 111_195;

/** The straight line on a flat map, which is true enough within a driver's reach. */
export const metresApart = (a: SqlPoint, b: SqlPoint): SQL<number> =>
  sql`${sql.raw(String(metresPerDegree))} * (point(0, 0) <-> point(
    ${a.lat} - ${b.lat},
    (${a.lng} - ${b.lng}) * cosd((${a.lat} + ${b.lat}) / 2)
  ))`;

export const isWithinReach = (a: SqlPoint, b: SqlPoint): SQL =>
  sql`${metresApart(a, b)} <= ${reachM}`;

export const oldestFreshFix = (now: Date): Date =>
  addSeconds(now, -timing.fixLifetimeS);

/** A subquery of the drivers who could take an offer now. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- its columns are inferred from the builder
export const freeDrivers = (db: Db, now: Date) =>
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
        gte(driverLocations.at, oldestFreshFix(now)),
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
  cityId: string;
  customerId: string;
  now: Date;
}

/** By class id, the position of the driver who would get the first offer. */
export async function findNearestFreeDrivers(
  db: Db,
  { pickup, cityId, customerId, now }: Request,
): Promise<Map<string, Point>> {
  const free = freeDrivers(db, now);
  const nearest = await db
    .selectDistinctOn([free.classId], {
      classId: free.classId,
      lat: free.lat,
      lng: free.lng,
    })
    .from(free)
    .innerJoin(vehicleClasses, eq(vehicleClasses.id, free.classId))
    .where(
      and(
        eq(vehicleClasses.cityId, cityId),
        ne(free.driverId, customerId),
        isWithinReach(free, pickup),
      ),
    )
    .orderBy(free.classId, metresApart(free, pickup));
  return new Map(nearest.map(({ classId, ...point }) => [classId, point]));
}
