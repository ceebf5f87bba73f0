import type { NearbyDriver, Point } from '@cargo-ride/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { sha256 } from '../../core/hash';
import { freeDrivers } from './free-drivers';
import {
  givenPoint,
  isWithinRadius,
  metresApart,
  searchOutwards,
} from './reach';

const maxPins = 10;
const idLifetimeMs = 5 * 60_000;
/** About 100 m each way in Finland and Lithuania. */
const cellsPerDegree = { lat: 1000, lng: 500 };

const snapped = (degrees: SQLWrapper, cells: number): SQL<number> =>
  sql`(round(${degrees} * ${cells}) / ${cells})`;

const nearestPins = builtOnce(db => {
  const free = freeDrivers(db, sql.placeholder('now'));
  // Choosing or sorting by exact positions would let a caller work them out.
  const coarse = {
    lat: snapped(free.lat, cellsPerDegree.lat),
    lng: snapped(free.lng, cellsPerDegree.lng),
  };
  return db
    .select({ ...coarse, heading: free.heading, secret: free.pinSecret })
    .from(free)
    .where(isWithinRadius(coarse, givenPoint))
    .orderBy(metresApart(coarse, givenPoint), free.pinSecret)
    .limit(maxPins)
    .prepare('nearest_pins');
});

export async function listNearbyPins(
  db: Db,
  centre: Point,
  now: Date,
): Promise<NearbyDriver[]> {
  const pins = await searchOutwards(maxPins, radiusM =>
    nearestPins(db).execute({ ...centre, now, radiusM }),
  );
  const period = Math.floor(now.getTime() / idLifetimeMs);
  return pins.map(({ secret, heading, ...point }) => ({
    ...point,
    id: sha256(`${secret}:${period}`).slice(0, 12),
    heading: Math.round(heading),
  }));
}
