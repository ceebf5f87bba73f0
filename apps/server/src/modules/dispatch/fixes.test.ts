import { EventEmitter, once } from 'node:events';
import polyline from '@mapbox/polyline';
import { afterEach, expect, test, vi } from 'vitest';
import {
  northOfPickup,
  trip,
  untilDelivered,
  useFleet,
} from '../orders/testing/fleet';

const fleet = useFleet();

const watchRouter = () =>
  vi.spyOn(fleet.server.services.router, 'routeApproach');
afterEach(() => void vi.restoreAllMocks());

test("fixes sent together each reach their own job's customer", async () => {
  const jobs = [await fleet.job(), await fleet.job()];
  await Promise.all(
    jobs.map(({ driver }, index) => driver.report(northOfPickup(index))),
  );

  for (const [index, { customer, order }] of jobs.entries()) {
    const heard = await customer.heard('driver:location');
    expect(heard).toMatchObject([
      { ...northOfPickup(index), orderId: order.id, heading: 90 },
    ]);
    expect((await customer.read(order)).driverPosition).toEqual(heard[0]);
  }
});

test('no position reaches the customer once the order has ended', async () => {
  const { customer, driver, order } = await fleet.job(untilDelivered, {
    paymentType: 'cash',
  });
  const before = await customer.heard('driver:location');
  await driver.report(trip.dropoff);

  expect(order.driverPosition).toBeNull();
  expect(await customer.heard('driver:location')).toEqual(before);
});

test("the ETA counts down along the order's own route with no routing", async () => {
  const { customer, driver, order } = await fleet.job(['arrived']);
  await driver.report(trip.pickup);
  const routing = watchRouter();
  await driver.step(order, 'picked_up');
  const line = polyline.decode(order.polyline);
  for (const [lat, lng] of [line[0]!, line[line.length >> 1]!, line.at(-1)!])
    await driver.report({ lat, lng });

  const [, waiting, start, middle, end] = (
    await customer.heard('driver:location')
  ).map(({ etaS }) => etaS);
  expect([waiting, start, end]).toEqual([null, order.durationS, 0]);
  expect(middle).toBeGreaterThan(0);
  expect(middle).toBeLessThan(order.durationS);
  expect(routing).not.toHaveBeenCalled();
});

test('a driver who leaves the route is routed again, at most every 30 s', async () => {
  const { driver } = await fleet.job();
  const routing = watchRouter();
  async function strayAfter(seconds: number) {
    await fleet.wait(seconds);
    await driver.report(trip.dropoff);
    await fleet.server.core.background.settled();
  }

  await strayAfter(29);
  expect(routing).not.toHaveBeenCalled();
  await strayAfter(1);
  await strayAfter(30);
  expect(routing).toHaveBeenCalledOnce();
});

test('a fix does not wait for a new route', async () => {
  const { customer, driver } = await fleet.job();
  const routed = new EventEmitter();
  const route = once(routed, 'done').then(() => null);
  watchRouter().mockReturnValue(route);
  await fleet.wait(30);

  await driver.report(trip.dropoff);
  routed.emit('done');
  expect(await customer.heard('driver:location')).toMatchObject([
    { etaS: expect.any(Number) },
  ]);
});

test('positions flow without an ETA when routing fails', async () => {
  const driver = await fleet.driver();
  const customer = await fleet.customer();
  await customer.order();
  watchRouter().mockRejectedValue(new Error('No router'));

  expect(await driver.accept()).toEqual({ ok: true });
  expect(await driver.report(trip.dropoff)).toEqual({ ok: true });
  expect(await customer.heard('driver:location')).toMatchObject([
    { etaS: null },
  ]);
});
