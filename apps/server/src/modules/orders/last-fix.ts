import { silence, type Waiting } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import { addSeconds, secondsBetween } from '../../core/clock';
import type { Db } from '../../core/db/database';
import {
  driverLocations,
  type LocationRow,
  type OrderRow,
} from '../../core/db/schema';

export async function readLastFix(
  db: Db,
  { driverId }: Pick<OrderRow, 'driverId'>,
): Promise<LocationRow | undefined> {
  if (!driverId) return undefined;
  const [fix] = await db
    .select()
    .from(driverLocations)
    .where(eq(driverLocations.driverId, driverId));
  return fix;
}

/** Silences and driving are counted anew for each stage of a job. */
export async function restartCounts(
  tx: Db,
  { driverId }: LocationRow,
): Promise<void> {
  await tx
    .update(driverLocations)
    .set({ silentS: 0, firstDrivingAt: null, lastDrivingAt: null })
    .where(eq(driverLocations.driverId, driverId));
}

const silenceStart = (fix: LocationRow): Date =>
  addSeconds(fix.at, silence.allowedS);

export const isSilent = (fix: LocationRow | undefined, now: Date): boolean =>
  fix !== undefined && now >= silenceStart(fix);

/** The silences of this stage, the one that may still last included. */
export const silentSeconds = (fix: LocationRow, now: Date): number =>
  fix.silentS + Math.max(0, Math.ceil(secondsBetween(silenceStart(fix), now)));

export const drivenSeconds = ({
  firstDrivingAt,
  lastDrivingAt,
}: LocationRow): number | null =>
  (firstDrivingAt &&
    lastDrivingAt &&
    Math.round(secondsBetween(firstDrivingAt, lastDrivingAt))) ||
  null;

export const waitingAt = (
  { status, arrivedAt }: Pick<OrderRow, 'status' | 'arrivedAt'>,
  fix: LocationRow,
): Waiting | null =>
  status === 'arrived' && arrivedAt
    ? {
        since: addSeconds(arrivedAt, fix.silentS).toISOString(),
        until: silenceStart(fix).toISOString(),
      }
    : null;
