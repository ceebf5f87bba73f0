import { expect, test } from 'vitest';
import { relayPhone, vehicle } from '../orders/testing/enrol-driver';
import { northOfPickup, useFleet } from '../orders/testing/fleet';

const fleet = useFleet();

const placeOrder = async () => (await fleet.customer()).order();

test('offers go to one driver at a time, nearest first, and once to each', async () => {
  const far = await fleet.driver({ awayM: 29_900 });
  const near = await fleet.driver({ awayM: 200 });
  const middle = await fleet.driver({ awayM: 900 });
  const offeredTo = () =>
    Promise.all(
      [near, middle, far].map(async driver => Boolean(await driver.offer())),
    );

  const order = await placeOrder();
  expect(await near.heard('offer')).toMatchObject([
    { orderId: order.id, pickupDistanceM: 200, amount: order.quoteAmount },
  ]);
  await fleet.wait(19);
  expect(await offeredTo()).toEqual([true, false, false]);
  await fleet.wait(1);
  expect(await offeredTo()).toEqual([false, true, false]);
  await middle.decline();
  expect(await offeredTo()).toEqual([false, false, true]);
  await far.decline();
  await fleet.wait(1);
  expect(await offeredTo()).toEqual([false, false, false]);
});

test('no offer goes to a driver who is stale, busy, offline, too far, of another class or the customer', async () => {
  const stale = await fleet.driver();
  await fleet.wait(61);
  const { driver: busy } = await fleet.job();
  const offline = await fleet.driver();
  await offline.setOnline(false);
  const tooFar = await fleet.driver({ awayM: 30_100 });
  const otherClass = await fleet.driver({ classCode: 'box_truck' });
  const self = await fleet.driver();

  await (await fleet.customer(self.phone)).order();
  await fleet.wait(1);

  for (const driver of [stale, busy, offline, tooFar, otherClass, self]) {
    expect(await driver.offer()).toBeNull();
  }
});

test('a driver who comes online late gets an offer that ends with the matching', async () => {
  const order = await placeOrder();
  await fleet.wait(110);
  const driver = await fleet.driver();
  await fleet.wait(0);

  expect(await driver.offer()).toMatchObject({
    expiresAt: order.matchingEndsAt,
  });
});

test('waiting orders share out the drivers in one sweep, oldest first', async () => {
  const orders = [await placeOrder(), await placeOrder(), await placeOrder()];
  const near = await fleet.driver({ awayM: 100 });
  const far = await fleet.driver({ awayM: 500 });
  await fleet.wait(0);

  expect(await near.heard('offer')).toMatchObject([{ orderId: orders[0]!.id }]);
  expect(await far.heard('offer')).toMatchObject([{ orderId: orders[1]!.id }]);
});

test('orders placed at once each get a driver of their own', async () => {
  const drivers = [
    await fleet.driver(),
    await fleet.driver(),
    await fleet.driver(),
  ];
  const orders = await Promise.all(drivers.map(placeOrder));
  const offers = await Promise.all(drivers.map(driver => driver.offer()));

  expect(offers.map(offer => offer?.orderId).sort()).toEqual(
    orders.map(({ id }) => id).sort(),
  );
});

test('an offer moves on when its driver goes offline', async () => {
  const near = await fleet.driver();
  const far = await fleet.driver({ awayM: 900 });
  await placeOrder();
  await near.setOnline(false);
  await fleet.wait(0);

  expect(await far.offer()).not.toBeNull();
});

test('after 120 s the order ends with no driver found, and its hold is released', async () => {
  const customer = await fleet.customer();
  const order = await customer.order();
  await fleet.wait(119);
  expect(await customer.read(order)).toMatchObject({ status: 'matching' });

  await fleet.wait(1);
  expect((await customer.heard('order:update')).at(-1)).toMatchObject({
    status: 'no_driver_found',
    payments: [{ state: 'released' }],
  });
  expect(fleet.holds()).toMatchObject([{ state: 'released' }]);
});

test('accepting is acknowledged, repeatable, and shows the driver to the customer', async () => {
  const driver = await fleet.driver();
  const customer = await fleet.customer();
  const order = await customer.order();
  const { id } = (await driver.offer())!;

  expect([await driver.accept(id), await driver.accept(id)]).toEqual([
    { ok: true },
    { ok: true },
  ]);
  expect((await customer.heard('order:update')).at(-1)).toMatchObject({
    status: 'accepted',
    version: order.version + 1,
    driver: {
      name: 'Test Driver',
      photoUrl: expect.any(String),
      relayPhone,
      vehicle,
    },
    driverPosition: { etaS: expect.any(Number) },
  });
});

test('an offer cannot be accepted by another, or after its window even before a sweep', async () => {
  const driver = await fleet.driver();
  const other = await fleet.driver({ awayM: 900 });
  await placeOrder();
  const { id } = (await driver.offer())!;

  expect(await other.accept(id)).toMatchObject({ reason: 'offer_gone' });
  expect(await other.decline(id)).toMatchObject({ reason: 'offer_gone' });
  fleet.server.clock.advance(20);
  expect(await driver.accept(id)).toMatchObject({ reason: 'offer_gone' });
});

test('a customer cannot act as a driver', async () => {
  const { socket } = await fleet.customer();
  const fix = { ...northOfPickup(0), heading: 0, speed: 0 };

  expect(
    await socket.emitWithAck('driver:online', { online: true }),
  ).toMatchObject({ reason: 'not_a_driver' });
  expect(await socket.emitWithAck('driver:location', fix)).toMatchObject({
    reason: 'not_a_driver',
  });
});
