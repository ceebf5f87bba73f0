import type { ClassCode } from '@cargo-ride/contract';
import {
  and,
  eq,
  getTableColumns,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { Core } from '../../core/core';
import { builtOnce } from '../../core/db/built-once';
import type { Db } from '../../core/db/database';
import { driverErrorOf } from '../../core/db/errors';
import {
  drivers,
  vehicleClasses,
  vehicles,
  type DriverRow,
  type VehicleRow,
} from '../../core/db/schema';
import { refusal } from '../../core/refusal';

export interface Driver extends DriverRow {
  vehicle: VehicleRow;
  cityId: string;
  classCode: ClassCode;
}

const foreignKeyViolation = '23503';

/** For `catch`: writing an offer or a fix fails if its driver's profile was deleted just then. */
export function unlessDriverDeleted(error: unknown): undefined {
  if (driverErrorOf(error).code !== foreignKeyViolation) throw error;
}

const isApproved = (userId: string | Placeholder): SQL | undefined =>
  and(eq(drivers.userId, userId), drivers.approved);

const approvedDriver = builtOnce(db =>
  db
    .select({
      ...getTableColumns(drivers),
      vehicle: vehicles,
      cityId: vehicleClasses.cityId,
      classCode: vehicleClasses.code,
    })
    .from(drivers)
    .innerJoin(vehicles, eq(vehicles.driverId, drivers.userId))
    .innerJoin(vehicleClasses, eq(vehicleClasses.id, vehicles.classId))
    .where(isApproved(sql.placeholder('userId')))
    .prepare('approved_driver'),
);

export async function readDriver(db: Db, userId: string): Promise<Driver> {
  const [driver] = await approvedDriver(db).execute({ userId });
  if (!driver) throw refusal('not_a_driver');
  return driver;
}

export async function setOnline(
  db: Db,
  userId: string,
  online: boolean,
): Promise<void> {
  const [driver] = await db
    .update(drivers)
    .set({ online })
    .where(isApproved(userId))
    .returning({ userId: drivers.userId });
  if (!driver) throw refusal('not_a_driver');
}

/** For when a sign-in ends. Any offer then lapses, and a user who is no driver is left alone. */
export async function takeOffline(
  { db, realtime }: Core,
  userId: string,
): Promise<void> {
  await db
    .update(drivers)
    .set({ online: false })
    .where(eq(drivers.userId, userId));
  realtime.emitTo(userId, 'driver:changed');
}

export const averageRating = ({
  ratingSum,
  ratingCount,
}: DriverRow): number | null =>
  ratingCount === 0 ? null : ratingSum / ratingCount;
