import { endpoints } from '@cargo-ride/contract';
import { describe, expect, test } from 'vitest';
import type { OrderContext } from '../orders/context';
import { endOrder } from '../orders/operator-actions';
import {
  refusal,
  trip,
  untilDelivered,
  useFleet,
} from '../orders/testing/fleet';
import { createSilenceWatch } from './deadlines';

const fleet = useFleet();
const minute = 60;

describe('a driver who falls silent', () => {
  test.each([[[]], [['arrived' as const]]])(
    'after %j, can be cancelled for free from the fifth minute',
    async steps => {
      const { customer, driver, order } = await fleet.job(steps);
      const fee = async () =>
        (await customer.call(endpoints.getCancelFee, { params: order })).fee;
      await fleet.wait(5 * minute - 1);
      expect(await fee()).toBeGreaterThan(0);
      await fleet.wait(1);
      expect(await fee()).toBe(0);

      await customer.cancel(order, 800);
      expect(await customer.cancel(order, 800)).toMatchObject({
        cancelledBy: 'driver',
        driverFellSilent: true,
        cancelFee: 0,
        payments: [{ state: 'released' }],
      });
      expect((await driver.state()).job).toBeNull();
    },
  );

  test('loses the job after 15 minutes, unless the goods are aboard', async () => {
    const before = await fleet.job(['arrived']);
    const aboard = await fleet.job(['arrived', 'picked_up']);
    await fleet.wait(15 * minute - 1);
    expect((await before.customer.read(before.order)).status).toBe('arrived');

    await fleet.wait(1);
    expect(await before.customer.read(before.order)).toMatchObject({
      cancelledBy: 'system',
      driverFellSilent: true,
      payments: [{ state: 'released' }],
    });
    expect((await aboard.customer.read(aboard.order)).status).toBe('picked_up');
  });

  test('keeps the job through the first minute after a restart', async () => {
    const { customer, order } = await fleet.job();
    fleet.server.clock.advance(20 * minute);
    await createSilenceWatch(fleet.server.core as OrderContext)();
    expect((await customer.read(order)).status).toBe('accepted');
  });

  test('is not paid for waiting past the fifth minute of each silence', async () => {
    const { customer, driver, order } = await fleet.job(['arrived']);
    await driver.stay(8 * minute);
    await fleet.wait(14 * minute);
    await driver.report(trip.pickup);

    const { waiting } = (await driver.state()).job!;
    expect(Date.parse(waiting!.since) - Date.parse(order.arrivedAt!)).toBe(
      9 * minute * 1000,
    );
    expect((await customer.heard('driver:location')).at(-1)).toMatchObject({
      waiting,
    });

    await fleet.wait(12 * minute);
    const { job } = await driver.step(order, 'picked_up');
    await driver.step(order, 'delivered');
    const amount = order.quoteAmount + (8 + 5 + 5 - 10) * order.tariff.perMin;
    expect(job!.amount).toBe(amount);
    expect((await customer.read(order)).finalAmount).toBe(amount);
  });

  test('on the way is paid for the whole wait that follows', async () => {
    const { customer, driver, order } = await fleet.job();
    await fleet.wait(10 * minute);
    await driver.step(order, 'arrived');
    await driver.stay(14 * minute);
    for (const step of untilDelivered) await driver.step(order, step);

    expect((await customer.read(order)).breakdown.at(-1)).toEqual({
      kind: 'waiting',
      amount: 80,
    });
  });
});

describe('a reported problem', () => {
  test('with goods aboard leaves the job as it is, and tells the customer', async () => {
    const { customer, driver, order } = await fleet.job(['arrived']);
    const wrong = refusal('wrong_order_status');
    await expect(
      driver.reportProblem(order, 'nobody_there'),
    ).rejects.toMatchObject(wrong);
    await driver.step(order, 'picked_up');
    await expect(driver.reportProblem(order, 'no_cash')).rejects.toMatchObject(
      wrong,
    );

    const reported = { status: 'picked_up', problem: 'nobody_there' };
    expect(
      (await driver.reportProblem(order, 'nobody_there')).job,
    ).toMatchObject({ ...reported, nextSteps: ['delivered'] });
    expect((await customer.heard('order:update')).at(-1)).toMatchObject(
      reported,
    );
  });

  test('of unpaid cash leaves it owed, frees the driver and earns nothing', async () => {
    const { customer, driver, order } = await fleet.job(untilDelivered, {
      paymentType: 'cash',
    });
    expect((await driver.state()).job).toMatchObject({
      cashToCollect: order.finalAmount,
      reportable: ['no_cash'],
    });

    await driver.reportProblem(order, 'no_cash');
    expect((await driver.reportProblem(order, 'no_cash')).job).toBeNull();
    expect(await customer.read(order)).toMatchObject({
      status: 'delivered',
      problem: 'no_cash',
      payments: [{ state: 'pending', isOwed: true, amount: order.finalAmount }],
    });
    expect((await driver.call(endpoints.listEarnings)).earnings).toEqual([]);
  });

  test('cannot take back cash that was received', async () => {
    const { driver, order } = await fleet.job(
      [...untilDelivered, 'cash_received'],
      { paymentType: 'cash' },
    );
    await expect(driver.reportProblem(order, 'no_cash')).rejects.toMatchObject(
      refusal('wrong_order_status'),
    );
  });
});

describe('an order that the operator ends with goods aboard', () => {
  const end = ({ id }: { id: string }) =>
    endOrder(fleet.server.core, id, 'system_cancel');

  test('stays with its driver, addresses and all, until the goods are returned', async () => {
    const { customer, driver, order } = await fleet.job([
      'arrived',
      'picked_up',
    ]);
    await end(order);
    await expect(customer.call(endpoints.deleteProfile)).rejects.toMatchObject(
      refusal('active_order'),
    );
    expect((await driver.state()).job).toMatchObject({
      status: 'cancelled',
      nextSteps: ['goods_returned'],
      pickup: { ...order.pickup, contactPhone: customer.phone },
      dropoff: order.dropoff,
    });

    expect((await driver.step(order, 'goods_returned')).job).toBeNull();
    await customer.call(endpoints.deleteProfile);
  });

  test('frees its driver when it is ended again', async () => {
    const { driver, order } = await fleet.job(['arrived', 'picked_up']);
    await end(order);
    await end(order);
    expect((await driver.state()).job).toBeNull();
  });
});

test('a driver who signs out is offline at once, and their offer moves on', async () => {
  const leaving = await fleet.driver();
  const next = await fleet.driver({ awayM: 900 });
  const order = await (await fleet.customer()).order();
  expect(await leaving.offer()).not.toBeNull();

  await leaving.call(endpoints.signOut);
  await fleet.wait(0);
  expect(await next.offer()).toMatchObject({ orderId: order.id });
});
