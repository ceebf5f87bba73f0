import { metresBetween, timing, type StopRole } from '@cargo-ride/contract';
import { secondsBetween } from '../../core/clock';
import type { Db } from '../../core/db/database';
import type { OrderRow } from '../../core/db/schema';
import { RefusalError } from '../../core/refusal';
import { readLastFix } from '../orders/last-fix';
import { pointsOf } from '../orders/route-progress';

const radiusM = 150;
const maxErrorM = 100;

/** The refusal for an order whose driver has no fresh fix at the stop, or else null. */
export async function absenceFrom(
  db: Db,
  order: OrderRow,
  role: StopRole,
  now: Date,
): Promise<RefusalError | null> {
  const refusal = (message: string): RefusalError =>
    new RefusalError(`too_far_from_${role}`, message);
  const fix = await readLastFix(db, order);
  if (!fix || secondsBetween(fix.at, now) > timing.fixLifetimeS)
    return refusal(
      `No position has come in the last ${timing.fixLifetimeS} s.`,
    );

  // A door may lie far from its road, so the route's end counts as the stop too.
  const kerb = pointsOf(order.route).at(role === 'pickup' ? 0 : -1);
  const awayM = Math.min(
    metresBetween(fix, order[role]),
    metresBetween(fix, kerb ?? order[role]),
  );
  return awayM <= radiusM + Math.min(fix.accuracyM, maxErrorM)
    ? null
    : refusal(
        `The last position is ${Math.round(awayM)} m from the stop, and must be within ${radiusM} m.`,
      );
}
