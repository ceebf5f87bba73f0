import type { NearbyDriver, Point } from '@cargo-ride/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { sha256 } from '../../core/hash';
import { freeDrivers, isWithinReach, metresApart } from './free-drivers';

const maxPins = 10;
const idLifetimeMs = 5 * 60_000;
/** About 100 m each way in Finland and Lithuania. */
const cellsPerDegree = { lat: 1000, lng: 500 };

const snapped = (degrees: SQLWrapper, cells: number): SQL<number> =>
  sql`(round(${degrees} * ${cells}) / ${cells})`;

export async function listNearbyPins(
  db: Db,
  centre: Point,
  now: Date,
): Promise<NearbyDriver[]> {
  const free = freeDrivers(db, now);
  // Choosing or sorting by exact positions would let a caller work them out.
  const coarse = {
    lat: snapped(free.lat, cellsPerDegree.lat),
    lng: snapped(free.lng, cellsPerDegree.lng),
  };
  const pins = await db
    .select({ ...coarse, heading: free.heading, secret: free.pinSecret })
    .from(free)
    .where(isWithinReach(coarse, centre))
    .orderBy(metresApart(coarse, centre), free.pinSecret)
    .limit(maxPins);

  const period = Math.floor(now.getTime() / idLifetimeMs);
  return pins.map(({ secret, heading, ...point }) => ({
    ...point,
    id: sha256(`${secret}:${period}`).slice(0, 12),
    heading: Math.round(heading),
  }));
}
