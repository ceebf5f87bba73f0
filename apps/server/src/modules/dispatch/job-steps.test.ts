import { endpoints, type Order } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { closeDebt } from '../orders/owed-payments';
import { pageSize } from '../orders/paging';
import {
  northOfPickup,
  refusal,
  untilDelivered,
  useFleet,
} from '../orders/testing/fleet';
import { lockOrder, reviseOrder } from '../orders/order-store';

const fleet = useFleet();
const rowOf = ({ id }: Order) => lockOrder(fleet.server.db, id);

test('steps come in order, and a repeat changes nothing', async () => {
  const { customer, driver, order } = await fleet.job();
  const stepsAfter = async (step: Parameters<typeof driver.step>[1]) =>
    (await driver.step(order, step)).job?.nextSteps;

  expect((await driver.state()).job!.nextSteps).toEqual(['arrived', 'cancel']);
  await expect(stepsAfter('delivered')).rejects.toMatchObject(
    refusal('wrong_order_status'),
  );
  expect(await stepsAfter('arrived')).toEqual(['picked_up', 'cancel']);
  expect(await stepsAfter('picked_up')).toEqual(['delivered']);
  expect(await stepsAfter('delivered')).toBeUndefined();
  await expect(stepsAfter('cash_received')).rejects.toMatchObject(
    refusal('wrong_order_status'),
  );

  const delivered = await customer.read(order);
  await fleet.wait(5);
  for (const step of untilDelivered) await driver.step(order, step);
  expect(await customer.read(order)).toEqual(delivered);
});

test("arriving takes a fresh fix within 150 m, plus the fix's error up to 100 m", async () => {
  const { driver, order } = await fleet.job();
  const arrive = () => driver.tap(order, 'arrived');
  const tooFar = refusal('too_far_from_pickup');
  await fleet.wait(61);
  await expect(arrive()).rejects.toMatchObject(tooFar);
  await driver.report(northOfPickup(220));
  await expect(arrive()).rejects.toMatchObject(tooFar);
  await driver.report(northOfPickup(478), { accuracyM: 2000 });
  await expect(arrive()).rejects.toMatchObject(tooFar);

  await driver.report(northOfPickup(220), { accuracyM: 80 });
  expect((await arrive()).job).toMatchObject({ status: 'arrived' });
});

test('delivering from afar takes a confirmation, and marks the order', async () => {
  const { customer, driver, order } = await fleet.job(['arrived', 'picked_up']);
  await expect(driver.tap(order, 'delivered')).rejects.toMatchObject(
    refusal('too_far_from_dropoff'),
  );
  expect((await customer.read(order)).payments).toMatchObject([
    { state: 'authorized' },
  ]);

  await driver.tap(order, 'delivered', true);
  expect(await rowOf(order)).toMatchObject({
    status: 'delivered',
    deliveredFromAfar: true,
    drivenS: null,
  });
});

test('an order records its driving time, without the approach or the carrying', async () => {
  const { driver, order } = await fleet.job(['arrived', 'picked_up']);
  const stretches = [
    [100, 1],
    [20, 9],
    [200, 0],
    [220, 14],
    [5, 0],
    [280, 1.4],
  ] as const;
  for (const [seconds, speed] of stretches) {
    fleet.server.clock.advance(seconds);
    await driver.report(order.dropoff, { speed });
  }

  await driver.tap(order, 'delivered', true);
  expect(await rowOf(order)).toMatchObject({
    drivenS: 420,
    deliveredFromAfar: false,
  });
});

test("at a door far from its road, the route's start counts as the pickup", async () => {
  const { driver, order } = await fleet.job();
  await reviseOrder(fleet.server.db, order.id, {
    pickup: { ...order.pickup, ...northOfPickup(2000) },
  });

  expect((await driver.step(order, 'arrived')).job).toMatchObject({
    status: 'arrived',
  });
});

test('a cash job keeps its driver until the cash is received', async () => {
  const { customer, driver, order } = await fleet.job(untilDelivered, {
    paymentType: 'cash',
  });
  const next = await customer.order();
  expect(order.payments).toMatchObject([
    { state: 'pending', amount: order.finalAmount },
  ]);
  expect(await driver.state()).toMatchObject({
    offer: null,
    job: { nextSteps: ['cash_received'] },
  });

  await driver.step(order, 'cash_received');
  await driver.step(order, 'cash_received');
  await fleet.wait(0);
  expect((await customer.read(order)).payments).toMatchObject([
    { state: 'captured' },
  ]);
  expect(await driver.state()).toMatchObject({
    job: null,
    offer: { orderId: next.id },
  });
});

test('earnings list fares and fees, newest first and in pages', async () => {
  const { customer, driver, order: fare } = await fleet.job(untilDelivered);
  const expected = [
    { orderId: fare.id, kind: 'fare', amount: fare.quoteAmount },
  ];
  const { paymentMethodId } = fare;
  for (let count = 0; count <= pageSize; count++) {
    const order = await customer.place({
      ...(await customer.draft({ paymentType: 'cash' })),
      paymentType: 'card',
      paymentMethodId,
    });
    await driver.accept();
    if (count > 0) {
      await driver.step(order, 'arrived');
      expected.unshift({ orderId: order.id, kind: 'cancel_fee', amount: 800 });
    }
    await customer.cancel(order, 800);
  }

  const first = await driver.call(endpoints.listEarnings);
  const second = await driver.call(endpoints.listEarnings, {
    query: { cursor: first.nextCursor! },
  });
  expect([...first.earnings, ...second.earnings]).toMatchObject(expected);
  expect(second.nextCursor).toBeNull();
});

test('a fee is an earning only once it is paid', async () => {
  const { customer, driver, order } = await fleet.job(['arrived'], {
    paymentType: 'cash',
  });
  const earnings = async () =>
    (await driver.call(endpoints.listEarnings)).earnings;
  await customer.cancel(order, 800);
  expect(await earnings()).toEqual([]);

  await closeDebt(fleet.server.core, order.id, 'captured');
  expect(await earnings()).toMatchObject([
    { number: order.number, amount: 800 },
  ]);
});
