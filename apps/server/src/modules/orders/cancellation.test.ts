import { endpoints } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { refusal, useFleet } from './testing/fleet';

const fleet = useFleet();

test('cancelling while matching is free, releases the hold and withdraws the offer', async () => {
  const driver = await fleet.driver();
  const customer = await fleet.customer();
  const order = await customer.order();
  const offer = await driver.offer();

  expect(await customer.cancel(order)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'customer',
    cancelFee: 0,
    payments: [{ state: 'released' }],
  });
  expect(fleet.holds()).toMatchObject([{ state: 'released' }]);
  expect(await driver.heard('driver:changed')).not.toEqual([]);
  expect(await driver.accept(offer!.id)).toMatchObject({
    reason: 'offer_gone',
  });
});

test('a fee that rose since it was shown is refused, and nothing is charged', async () => {
  const { customer, order } = await fleet.job();
  const shown = await customer.call(endpoints.getCancelFee, { params: order });
  await fleet.wait(121);

  expect(shown).toEqual({ fee: 0 });
  await expect(customer.cancel(order, shown.fee)).rejects.toMatchObject({
    ...refusal('fee_changed'),
    fee: 400,
  });
  expect(await customer.read(order)).toMatchObject({ status: 'accepted' });
  expect(fleet.holds()).toMatchObject([{ state: 'held' }]);
});

test('after arrival the fee due is taken from the hold, once', async () => {
  const { customer, driver, order } = await fleet.job(['arrived']);
  await Promise.all([
    customer.cancel(order, 9999),
    customer.cancel(order, 800),
  ]);

  expect(await customer.read(order)).toMatchObject({
    cancelFee: 800,
    finalAmount: null,
    payments: [{ kind: 'cancel_fee', state: 'captured', amount: 800 }],
  });
  expect(fleet.holds()).toMatchObject([{ captured: 800 }]);
  expect(await driver.state()).toMatchObject({ job: null });
});

test('the fee on a cash order is owed', async () => {
  const { customer, order } = await fleet.job(['arrived'], {
    paymentType: 'cash',
  });

  expect((await customer.cancel(order, 800)).payments).toMatchObject([
    { kind: 'cancel_fee', state: 'pending', amount: 800 },
  ]);
});

test("a driver's cancellation is free and final", async () => {
  const { order } = await fleet.job(['arrived', 'cancel', 'cancel']);

  expect(order).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'driver',
    cancelFee: 0,
    payments: [{ state: 'released' }],
  });
});

test('neither side can cancel after pickup', async () => {
  const { customer, driver, order } = await fleet.job(['arrived', 'picked_up']);
  const tooLate = refusal('wrong_order_status');

  await expect(customer.cancel(order, 9999)).rejects.toMatchObject(tooLate);
  await expect(driver.step(order, 'cancel')).rejects.toMatchObject(tooLate);
});

test('an accept that races a cancel leaves the driver free and the hold released', async () => {
  const driver = await fleet.driver();
  const customer = await fleet.customer();
  for (let race = 0; race < 8; race++) {
    const order = await customer.order();
    const offer = await driver.offer();
    await Promise.all([customer.cancel(order), driver.accept(offer!.id)]);

    expect(await driver.state()).toMatchObject({ offer: null, job: null });
    expect(fleet.holds().at(-1)).toMatchObject({ state: 'released' });
  }
});
