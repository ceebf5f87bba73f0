import { endpoints } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { pageSize } from '../orders/paging';
import {
  northOfPickup,
  refusal,
  untilDelivered,
  useFleet,
} from '../orders/testing/fleet';
import { reviseOrder } from '../orders/order-store';

const fleet = useFleet();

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

test('arriving takes a fresh fix within 500 m', async () => {
  const { driver, order } = await fleet.job();
  const tooFar = refusal('too_far_from_pickup');
  await fleet.wait(61);
  await expect(driver.step(order, 'arrived')).rejects.toMatchObject(tooFar);
  await driver.report(northOfPickup(600));
  await expect(driver.step(order, 'arrived')).rejects.toMatchObject(tooFar);

  await driver.report(northOfPickup(490));
  expect((await driver.step(order, 'arrived')).job).toMatchObject({
    status: 'arrived',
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
  for (let count = 0; count <= pageSize; count++) {
    const order = await customer.order({ paymentType: 'cash' });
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
