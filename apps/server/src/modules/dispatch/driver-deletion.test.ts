import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { hasPostgres } from '../../testing/test-database';
import { eraseDriver } from '../orders/erasure';
import { northOfPickup, useFleet } from '../orders/testing/fleet';

// The embedded database runs one transaction at a time, so it has no such race.
describe.runIf(hasPostgres)("while a driver's profile is being deleted", () => {
  const fleet = useFleet();

  /** Commits the deletion only once `work` is waiting for its locks. */
  async function duringDeletion<Result>(
    driverId: string,
    work: () => Promise<Result>,
  ) {
    const { db } = fleet.server;
    const countWaiting = () =>
      db.$count(
        sql`pg_stat_activity`,
        sql`datname = current_database() and wait_event_type = 'Lock'`,
      );
    const { working } = await db.transaction(async tx => {
      await eraseDriver(tx, driverId);
      const working = work();
      await vi.waitUntil(async () => countWaiting(), { timeout: 30_000 });
      return { working };
    });
    return working;
  }

  test('an order that would have been theirs goes to the next driver', async () => {
    const leaving = await fleet.driver();
    const next = await fleet.driver({ awayM: 900 });
    const customer = await fleet.customer();

    const order = await duringDeletion(leaving.id, customer.order);
    expect(await next.offer()).toMatchObject({ orderId: order.id });
  });

  test("their last fix does not take other drivers' fixes with it", async () => {
    const drivers = [await fleet.driver(), await fleet.driver()];

    const replies = await duringDeletion(drivers[0]!.id, () =>
      Promise.all(drivers.map(driver => driver.report(northOfPickup(0)))),
    );
    expect(replies).toMatchObject([{ reason: 'not_a_driver' }, { ok: true }]);
  });
});
