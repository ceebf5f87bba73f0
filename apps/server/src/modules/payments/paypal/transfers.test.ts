import { endpoints, type Order } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { repayments } from '../../../core/db/schema';
import { refundOrder, refundRetryS } from '../refunds';
import { completedCents } from './testing/books';
import { usePayPalFleet } from './testing/paypal-fleet';

const fleet = usePayPalFleet();
const keyForgottenS = 7 * 3600;

const taken = () => fleet.atPayPal().map(it => completedCents(it.captures));
const refunded = () => fleet.atPayPal().map(it => completedCents(it.refunds));

const refund = ({ id }: Order, amount?: number) =>
  refundOrder(
    { ...fleet.server.core, processor: fleet.ledger.processor },
    { orderId: id, amount },
  );

test('what is above the hold is a second payment, made without the payer', async () => {
  const { order } = await fleet.delivery({}, 7200);
  const [hold, rest] = fleet.atPayPal();

  expect(taken()).toEqual([hold.cents, order.finalAmount! - hold.cents]);
  expect([hold.initiator, rest.initiator]).toEqual(['CUSTOMER', 'MERCHANT']);
  expect(order.payments).toMatchObject(
    Array(2).fill({ state: 'captured', methodLabel: 'Visa 1111' }),
  );
});

test('captures whose replies were lost are looked up, not made again, once their keys are forgotten', async () => {
  const { order, payments } = await fleet.delivery(
    { capture: 'unanswered' },
    7200,
  );
  fleet.mock.faults = {};
  await fleet.wait(keyForgottenS);

  expect(taken()).toEqual((await payments()).map(({ amount }) => amount));
  expect(taken()[0] + taken()[1]).toBe(order.finalAmount);
  expect(await payments()).toMatchObject(Array(2).fill({ state: 'captured' }));
});

test('a capture waits for its twin at PayPal to end', async () => {
  const turns = ['busy' as const];
  fleet.mock.faultOf = name => (name === 'capture' ? turns.pop() : undefined);

  expect((await fleet.delivery()).order.payments).toMatchObject([
    { state: 'captured' },
  ]);
  expect(turns).toEqual([]);
});

test('a failed capture frees the hold, and is owed until a card pays it', async () => {
  const { customer, order, payments } = await fleet.delivery({
    capture: 'declined',
  });
  expect(order).toMatchObject({
    status: 'delivered',
    payments: [{ state: 'failed', isOwed: true }],
  });

  fleet.mock.faults = {};
  const debtIds = [order.payments[0].id];
  await customer.call(endpoints.payDebts, {
    body: { debtIds, paymentType: 'card' },
  });
  await fleet.server.core.background.settled();

  expect(await payments()).toMatchObject([
    { state: 'captured', isOwed: false },
  ]);
  expect(fleet.atPayPal()[0].hold!.status).toBe('VOIDED');
  expect(taken()).toEqual([0, order.finalAmount]);
});

test.each([
  ['a webhook tells', true, 'captured', () => fleet.deliverEvents()],
  ['no webhook comes', true, 'captured', () => fleet.wait(3600)],
  ['it is declined', false, 'failed', () => fleet.deliverEvents()],
])('a pending capture ends when %s', async (_, isAccepted, state, hear) => {
  const { payments } = await fleet.delivery({ capture: 'pending' });
  await fleet.deliverEvents();
  expect(await payments()).toMatchObject([{ state: 'authorized' }]);

  fleet.mock.decide(isAccepted);
  await hear();
  expect(await payments()).toMatchObject([{ state }]);
});

test('refunds in parts never pass what was paid, and their webhooks add nothing', async () => {
  const { order, payments } = await fleet.delivery();
  await refund(order, 300);
  await expect(refund(order, order.finalAmount!)).rejects.toThrow('At most');
  await fleet.deliverEvents();
  expect(await payments()).toMatchObject([
    { state: 'captured', refunded: 300 },
  ]);

  await refund(order);
  await expect(refund(order)).rejects.toThrow('Nothing');
  expect(refunded()).toEqual([order.finalAmount]);
  expect(await payments()).toMatchObject([{ state: 'refunded' }]);
});

test.each([
  ['unanswered', keyForgottenS],
  ['down', refundRetryS],
  ['pending', refundRetryS],
] as const)(
  'a refund that is %s is finished later, once',
  async (fault, laterS) => {
    const { order, payments } = await fleet.delivery({ refund: fault });
    expect(await refund(order, 100)).toMatchObject([{ state: 'pending' }]);
    fleet.mock.faults = {};
    fleet.mock.decide();
    await fleet.wait(laterS);

    expect(refunded()).toEqual([100]);
    expect(await payments()).toMatchObject([{ refunded: 100 }]);
  },
);

test('a refund that PayPal refuses can be asked for again, and one made at PayPal counts', async () => {
  const { order, payments } = await fleet.delivery({ refund: 'declined' });
  expect(await refund(order)).toMatchObject([{ state: 'failed' }]);

  const byHand = { id: 'BYHAND', status: 'COMPLETED', cents: 200 };
  fleet.atPayPal()[0].refunds.push(byHand);
  fleet.mock.announce(fleet.atPayPal()[0], byHand);
  await fleet.deliverEvents([...fleet.mock.outbox, ...fleet.mock.outbox]);
  expect(await payments()).toMatchObject([{ refunded: 200 }]);
  fleet.mock.faults = {};
  expect(await refund(order)).toMatchObject([
    { state: 'done', amount: order.finalAmount! - 200 },
  ]);
});

test.each([
  [[0], 'pending'],
  [[2, 0], 'failed'],
  [[0, 1, 1, 2], 'done'],
  [[2, 1, 0, 2], 'done'],
])(
  'the events %j of a dispute leave one chargeback, %s',
  async (sequence, state) => {
    const { order } = await fleet.delivery();
    const events = fleet.mock.chargeBack(fleet.atPayPal()[0]);
    const forge = (body: string) => body.replace('"-', '"1');
    expect(await fleet.mock.deliver(fleet.server.url, events[1], forge)).toBe(
      400,
    );
    await fleet.deliverEvents(sequence.map(index => events[index]));

    expect(
      await fleet.server.db
        .select()
        .from(repayments)
        .where(eq(repayments.paymentId, order.payments[0].id)),
    ).toMatchObject([{ kind: 'chargeback', state, amount: order.finalAmount }]);
  },
);
