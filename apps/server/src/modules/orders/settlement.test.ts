import { expect, test } from 'vitest';
import { retryAfterS } from './settlement';
import { untilDelivered, useFleet } from './testing/fleet';

const fleet = useFleet();

async function deliverAfterWaiting(seconds: number, faults = {}) {
  const { customer, driver, order } = await fleet.job(['arrived']);
  await driver.stay(seconds);
  await driver.step(order, 'picked_up');
  fleet.ledger.faults = faults;
  await driver.step(order, 'delivered');
  return { customer, order: await customer.read(order) };
}

test('delivery captures the quote', async () => {
  const { order } = await fleet.job(untilDelivered);
  const amount = order.quoteAmount;

  expect(order).toMatchObject({
    status: 'delivered',
    finalAmount: amount,
    payments: [{ state: 'captured', amount }],
  });
  expect(fleet.holds()).toMatchObject([{ captured: amount }]);
});

test('waiting is added without the multiplier, and the lines add up', async () => {
  const { order } = await deliverAfterWaiting(600 + 239);
  const sum = order.breakdown.reduce((total, line) => total + line.amount, 0);

  expect(order.breakdown.at(-1)).toEqual({ kind: 'waiting', amount: 60 });
  expect([order.finalAmount, sum]).toEqual([
    order.quoteAmount + 60,
    order.quoteAmount + 60,
  ]);
  expect(fleet.holds()).toMatchObject([{ captured: sum }]);
});

test('a price above the hold takes the hold and a second payment', async () => {
  const { order } = await deliverAfterWaiting(7200);
  const held = fleet.holds()[0]!.amount;
  const rest = order.finalAmount! - held;

  expect(order.payments).toMatchObject([
    { state: 'captured', amount: held },
    { state: 'captured', amount: rest },
  ]);
  expect(fleet.holds()).toMatchObject([{ captured: held }, { captured: rest }]);
});

test('a declined second payment shows as failed on a delivered order', async () => {
  const { order } = await deliverAfterWaiting(7200, { authorize: 'declined' });

  expect(order).toMatchObject({
    status: 'delivered',
    payments: [
      { state: 'captured' },
      { state: 'failed', error: 'card_declined' },
    ],
  });
});

test('a declined capture shows as failed and frees the hold', async () => {
  const { order } = await deliverAfterWaiting(0, { capture: 'declined' });

  expect(order.payments).toMatchObject([{ state: 'failed' }]);
  expect(fleet.holds()).toMatchObject([{ state: 'released' }]);
});

test.each(['unsent', 'unanswered'])(
  'an %s capture is finished later, once, and announced',
  async capture => {
    const { customer, order } = await deliverAfterWaiting(0, { capture });
    expect(order).toMatchObject({
      status: 'delivered',
      payments: [{ state: 'authorized' }],
    });

    await fleet.wait(retryAfterS);
    fleet.ledger.faults = {};
    await fleet.wait(2 * retryAfterS);

    expect(fleet.holds()).toMatchObject([{ captured: order.finalAmount }]);
    expect((await customer.heard('order:update')).at(-1)).toMatchObject({
      version: order.version + 1,
      payments: [{ state: 'captured' }],
    });
  },
);
