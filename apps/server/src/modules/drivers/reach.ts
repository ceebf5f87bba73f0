import type { Point } from '@cargo-ride/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

type SqlPoint = Record<keyof Point, SQLWrapper>;

/** How far from a pickup its driver may be. */
export const reachM = 30_000;
export const closeByM = 1500;
const metresPerDegree = sql`111195`;

/** The `lat` and `lng` that a statement is run with. */
export const givenPoint: SqlPoint = {
  lat: sql.placeholder('lat'),
  lng: sql.placeholder('lng'),
};

/** The straight line on a flat map, which is true enough within a driver's reach. */
export const metresApart = (a: SqlPoint, b: SqlPoint): SQL<number> =>
  sql`${metresPerDegree} * (point(0, 0) <-> point(
    ${a.lat} - ${b.lat},
    (${a.lng} - ${b.lng}) * cosd((${a.lat} + ${b.lat}) / 2)
  ))`;

/** Within the `radiusM` that the statement is run with. Latitude alone rules most rows out cheaply. */
export function isWithinRadius(a: SqlPoint, b: SqlPoint): SQL {
  const radiusM = sql`${sql.placeholder('radiusM')}::float8`;
  const degrees = sql`${radiusM} / ${metresPerDegree}`;
  return sql`${a.lat} between ${b.lat} - ${degrees} and ${b.lat} + ${degrees}
    and ${metresApart(a, b)} <= ${radiusM}`;
}

/** A large fleet has the `wanted` drivers close by, and a small one is quick to search whole. */
export async function searchOutwards<Found>(
  wanted: number,
  findWithin: (radiusM: number) => Promise<Found[]>,
): Promise<Found[]> {
  const closeBy = await findWithin(closeByM);
  return closeBy.length >= wanted ? closeBy : findWithin(reachM);
}
