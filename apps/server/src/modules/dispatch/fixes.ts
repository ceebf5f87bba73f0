import { silence, type Fix } from '@cargo-ride/contract';
import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import { builtOnce } from '../../core/db/built-once';
import { driverLocations, drivers, orders } from '../../core/db/schema';
import { refusal } from '../../core/refusal';
import { unlessDriverDeleted } from '../drivers/drivers';
import type { OrderContext } from '../orders/context';
import { isActive } from '../orders/order-store';

const batchWindowMs = 40;
/** Faster than anyone carries goods. */
const drivingMps = 3;

type Report = Fix & { driverId: string; at: Date };

const { at, silentS, firstDrivingAt, lastDrivingAt } = driverLocations;

/** Keeps each approved driver's newest fix, and returns those drivers with their active orders. */
const storeFixes = builtOnce(db => {
  const stored = db.$with('stored').as(
    db
      .insert(driverLocations)
      .select(
        sql`select distinct on (fix."driverId") fix."driverId", lat, lng, heading, speed, at,
            coalesce("accuracyM", 0), 0, driving_at, driving_at
          from json_to_recordset(${sql.placeholder('fixes')}) as fix(
            "driverId" uuid, lat float8, lng float8, heading float8, speed float8, at timestamptz, "accuracyM" float8
          ), lateral (select case when speed >= ${drivingMps} then at end as driving_at) as motion
          where (select approved from ${drivers} where user_id = fix."driverId")
          order by fix."driverId", fix.at desc`,
      )
      .onConflictDoUpdate({
        target: driverLocations.driverId,
        set: {
          lat: sql`excluded.lat`,
          lng: sql`excluded.lng`,
          heading: sql`excluded.heading`,
          speed: sql`excluded.speed`,
          at: sql`excluded.at`,
          accuracyM: sql`excluded.accuracy_m`,
          silentS: sql`${silentS} + greatest(0, extract(epoch from excluded.at - ${at}) - ${silence.allowedS})`,
          firstDrivingAt: sql`coalesce(${firstDrivingAt}, excluded.first_driving_at)`,
          lastDrivingAt: sql`coalesce(excluded.last_driving_at, ${lastDrivingAt})`,
        },
      })
      .returning(),
  );
  const { id, status, customerId, arrivedAt } = orders;
  const job = db
    .select({ id, status, customerId, arrivedAt })
    .from(orders)
    .where(and(eq(orders.driverId, stored.driverId), isActive))
    .limit(1)
    .as('job');
  return db
    .with(stored)
    .select()
    .from(stored)
    .leftJoinLateral(job, sql`true`)
    .prepare('store_fixes');
});

/**
 * Stores a driver's fix and passes it to the job's customer. Fixes are most of
 * a fleet's traffic, so those that arrive together share one statement.
 */
export function createFixReporter({
  db,
  clock,
  realtime,
  tracker,
}: OrderContext): (driverId: string, fix: Fix) => Promise<void> {
  const batches = new DataLoader(
    async (fixes: readonly Report[]) => {
      const store = () =>
        storeFixes(db).execute({ fixes: JSON.stringify(fixes) });
      const rows =
        (await store().catch(unlessDriverDeleted)) ?? (await store());
      const byDriver = new Map(rows.map(row => [row.stored.driverId, row]));
      return fixes.map(({ driverId }) => byDriver.get(driverId));
    },
    { cache: false, batchScheduleFn: send => setTimeout(send, batchWindowMs) },
  );

  return async (driverId, fix) => {
    const row = await batches.load({ ...fix, driverId, at: clock.now() });
    if (!row) throw refusal('not_a_driver');
    const { job, stored } = row;
    if (!job) return;
    const position = await tracker.positionOn(job, stored);
    realtime.emitTo(job.customerId, 'driver:location', position);
  };
}
