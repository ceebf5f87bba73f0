import {
  driverStateSchema,
  endpoints,
  orderSchema,
} from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { dumpDatabase } from '../../testing/dump-database';
import { relayPhone, vehicle } from './testing/enrol-driver';
import {
  northOfPickup,
  refusal,
  trip,
  untilDelivered,
  useFleet,
} from './testing/fleet';

const fleet = useFleet();

const details = {
  unit: 'B 7',
  note: 'Gate code 4711',
  contactPhone: '+37061234567',
};
const stops = { ...trip, dropoff: { ...trip.dropoff, ...details } };

test("another user's order does not exist", async () => {
  const { driver, order } = await fleet.job();
  const stranger = await fleet.driver();
  await driver.report(northOfPickup(50));
  await driver.step(order, 'arrived');
  const params = { id: order.id };

  const replies = await Promise.all([
    stranger.send(endpoints.getOrder, { params }),
    stranger.send(endpoints.getCancelFee, { params }),
    stranger.send(endpoints.cancelOrder, { params, body: {} }),
    stranger.send(endpoints.rateOrder, { params, body: { stars: 1 } }),
    stranger.send(endpoints.takeJobStep, { params, body: { step: 'cancel' } }),
    driver.send(endpoints.getOrder, { params }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
  expect(await stranger.heard('order:update')).toEqual([]);
  expect(await stranger.heard('driver:location')).toEqual([]);
});

test('replies hold nothing beyond the contract', async () => {
  const { driver, order } = await fleet.job();
  const state = await driver.state();

  expect(order).toEqual(orderSchema.parse(order));
  expect(state).toEqual(driverStateSchema.parse(state));
});

test('the driver sees flat, note and contact only from acceptance until the job is closed', async () => {
  const { driver, order } = await fleet.job([], { stops, paymentType: 'cash' });
  const { lat, lng, address } = stops.dropoff;
  const [offer] = await driver.heard('offer');
  expect(offer!.dropoff).toEqual({ lat, lng, address });
  expect((await driver.state()).job!.dropoff).toMatchObject(details);

  for (const step of untilDelivered) await driver.step(order, step);
  expect((await driver.state()).job!.dropoff).toMatchObject(details);
  expect((await driver.step(order, 'cash_received')).job).toBeNull();
});

test('the offer shows the goods, and the job makes the customer the contact of a stop without one', async () => {
  const driver = await fleet.driver();
  const customer = await fleet.customer();
  await customer.call(endpoints.changeProfile, { body: { name: 'Ona' } });
  await customer.place({
    ...(await customer.draft({ stops })),
    goodsNote: '1 sofa',
  });
  const offer = await driver.offer();
  expect(offer!.goodsNote).toBe('1 sofa');
  expect(JSON.stringify(offer)).not.toContain(customer.phone);

  await driver.accept();
  const { job } = await driver.state();
  expect(job!.pickup).toMatchObject({
    contactName: 'Ona',
    contactPhone: customer.phone,
  });
  expect(job!.dropoff).toEqual(stops.dropoff);
});

test("the customer gets the relay number until 24 h after the end, and never the driver's own", async () => {
  const { customer, driver, order } = await fleet.job(untilDelivered);
  expect(JSON.stringify(order)).not.toContain(driver.phone);

  await fleet.wait(24 * 3600 - 1);
  expect((await customer.read(order)).driver).toMatchObject({
    relayPhone,
    vehicle,
  });
  await fleet.wait(1);
  expect((await customer.read(order)).driver).not.toHaveProperty('relayPhone');
});

test('an active order blocks the deletion of its customer and of its driver', async () => {
  const { customer, driver } = await fleet.job();

  for (const user of [customer, driver]) {
    await expect(user.call(endpoints.deleteProfile)).rejects.toMatchObject(
      refusal('active_order'),
    );
  }
});

test("deletion erases a customer's words and places, and keeps the amounts", async () => {
  const pickup = {
    ...northOfPickup(12.345),
    address: 'Private pickup',
    note: 'Private note',
    contactName: 'Private name',
    town: 'Private town',
  };
  const dropoff = { ...trip.dropoff, address: 'Private drop-off' };
  const driver = await fleet.driver();
  const customer = await fleet.customer();
  const draft = await customer.draft({ stops: { pickup, dropoff } });
  const order = await customer.place(
    { ...draft, goodsNote: 'Private goods' },
    'key',
  );
  await driver.accept();
  for (const step of untilDelivered) await driver.step(order, step);
  await customer.call(endpoints.rateOrder, {
    params: order,
    body: { stars: 4, tags: ['Private tag'], comment: 'Private comment' },
  });
  expect(await dumpDatabase(fleet.server.db)).toContain('Private');

  await customer.call(endpoints.deleteProfile);

  const dump = await dumpDatabase(fleet.server.db);
  for (const trace of ['Private', String(pickup.lat), draft.paymentMethodId])
    expect(dump).not.toContain(trace);
  const kept = await fleet.server.db.query.orders.findFirst({
    where: (row, { eq }) => eq(row.id, order.id),
  });
  expect(kept).toMatchObject({
    finalAmount: order.quoteAmount,
    route: { polyline: '', distanceM: order.distanceM },
  });
});

test('a deleted driver leaves past orders with the vehicle, but without a name', async () => {
  const { customer, driver, order } = await fleet.job(untilDelivered);
  await driver.call(endpoints.deleteProfile);

  expect(await customer.read(order)).toEqual({ ...order, driver: null });
  expect(order.vehicle).toMatchObject(vehicle);
});
