import { randomUUID } from 'node:crypto';
import { endpoints, maxActiveOrders } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, test, vi } from 'vitest';
import { idempotencyKeys } from '../../core/db/schema';
import { unclaimedHoldLifetimeS } from '../payments/holds';
import { pageSize } from './paging';
import { maxActiveOrdersAtFirst } from './place-order';
import { refusal, untilDelivered, useFleet } from './testing/fleet';

const fleet = useFleet();

/** Runs `meanwhile` after the processor has made the next hold, and before it answers. */
function duringAuthorisation(meanwhile: () => Promise<unknown>) {
  const { processor } = fleet.ledger;
  const spy = vi
    .spyOn(processor, 'authorize')
    .mockImplementation(async call => {
      spy.mockRestore();
      const answer = await processor.authorize(call);
      await meanwhile();
      return answer;
    });
}

test.each(['card', 'paypal', 'apple_pay'] as const)(
  'an order by %s holds a fifth more than its quote',
  async paymentType => {
    const customer = await fleet.customer();
    const order = await customer.order({ paymentType });
    const amount = Math.ceil((order.quoteAmount * 6) / 5);

    expect(order).toMatchObject({
      status: 'matching',
      paymentType,
      payments: [{ kind: 'fare', state: 'authorized', amount }],
    });
    expect(fleet.holds()).toMatchObject([{ state: 'held', amount }]);
    expect(await customer.heard('order:update')).toEqual([order]);
  },
);

test('a decline creates no order and does not use the quote up', async () => {
  const customer = await fleet.customer();
  const draft = await customer.draft({ token: 'test_card_declined' });

  await expect(customer.place(draft, 'key')).rejects.toMatchObject(
    refusal('payment_declined', 402),
  );
  expect(await customer.orders()).toEqual([]);
  expect(await customer.place({ ...draft, paymentType: 'cash' })).toMatchObject(
    { paymentMethodId: null, payments: [] },
  );
});

test('a hold whose answer was lost backs the one order that the retry makes', async () => {
  const customer = await fleet.customer();
  const draft = await customer.draft();
  fleet.ledger.faults = { authorize: 'unanswered' };
  await expect(customer.place(draft, 'key')).rejects.toMatchObject(
    refusal('payment_unavailable', 503),
  );

  fleet.ledger.faults = {};
  await customer.place(draft, 'key');
  await fleet.wait(0);

  expect(await customer.orders()).toHaveLength(1);
  expect(fleet.holds()).toMatchObject([{ state: 'held' }]);
});

test('no order is made on a hold that the sweeper has released', async () => {
  const customer = await fleet.customer();
  duringAuthorisation(() => fleet.wait(unclaimedHoldLifetimeS));

  await expect(customer.order()).rejects.toMatchObject(
    refusal('payment_unavailable', 503),
  );
  expect(await customer.orders()).toEqual([]);
  expect(fleet.holds()).toMatchObject([{ state: 'released' }]);
});

test('a profile deleted during authorisation gets no order and keeps no hold', async () => {
  const customer = await fleet.customer();
  duringAuthorisation(() => customer.call(endpoints.deleteProfile));

  await expect(customer.order()).rejects.toMatchObject({ status: 401 });
  await fleet.wait(0);
  expect(fleet.holds()).toMatchObject([{ state: 'released' }]);
});

test('a repeated key replays the first reply after the quote is gone, but not for another body', async () => {
  const customer = await fleet.customer();
  const draft = await customer.draft();
  const first = await customer.place(draft, 'key');
  await fleet.wait(3600);

  expect(await customer.place(draft, 'key')).toEqual(first);
  await expect(
    customer.place({ ...draft, goodsNote: 'Sofa' }, 'key'),
  ).rejects.toMatchObject(refusal('idempotency_key_reused'));
  expect(fleet.holds()).toHaveLength(1);
});

test('a retry finds its order when a crash lost the stored reply', async () => {
  const customer = await fleet.customer();
  const draft = await customer.draft();
  const { id } = await customer.place(draft, 'key');
  await fleet.server.db.update(idempotencyKeys).set({ reply: null });
  await fleet.wait(3600);

  expect(await customer.place(draft, 'key')).toMatchObject({ id });
  expect(fleet.holds()).toHaveLength(1);
});

test.each([
  ['one key', () => 'key'],
  ['different keys', randomUUID],
])(
  'requests sent at once with %s leave one order and one hold',
  async (_, newKey) => {
    const customer = await fleet.customer();
    const draft = await customer.draft();
    const replies = await Promise.all(
      Array.from({ length: 5 }, () =>
        customer.place(draft, newKey()).catch(error => error),
      ),
    );
    await fleet.wait(0);

    const [order, ...others] = await customer.orders();
    expect(others).toEqual([]);
    for (const reply of replies)
      expect([order!.id, 'quote_used']).toContain(reply.id ?? reply.reason);
    expect(fleet.holds().filter(hold => hold.state === 'held')).toHaveLength(1);
  },
);

test('a request that cannot be met is refused before any hold is made', async () => {
  const customer = await fleet.customer();
  const draft = await customer.draft({ stops: sampleFacts.trips.finnish });
  const { quoteId, paymentMethodId } = await (await fleet.customer()).draft();
  const reasonFor = (change: object) =>
    customer.place({ ...draft, ...change }).catch(error => error.reason);

  expect(await reasonFor({ paymentType: 'cash' })).toBe(
    'payment_type_unavailable',
  );
  expect(await reasonFor({ paymentType: 'paypal' })).toBe('invalid_request');
  expect(await reasonFor({ classId: randomUUID() })).toBe('class_unavailable');
  expect(await reasonFor({ quoteId })).toBe('not_found');
  expect(await reasonFor({ paymentMethodId })).toBe('not_found');
  await fleet.wait(300);
  expect(await reasonFor({})).toBe('quote_expired');
  expect(fleet.holds()).toEqual([]);
});

test('with no method named, the default one pays', async () => {
  const customer = await fleet.customer();
  const { paymentMethodId } = await customer.draft();
  const draft = await customer.draft({ token: 'test_card_declined' });

  expect(
    await customer.place({ ...draft, paymentMethodId: undefined }),
  ).toMatchObject({ paymentMethodId });
});

test('the order names the method that holds the money, though the default changed meanwhile', async () => {
  const customer = await fleet.customer();
  const { paymentMethodId, ...draft } = await customer.draft();
  const params = {
    id: (await customer.draft({ token: 'another' })).paymentMethodId!,
  };
  duringAuthorisation(() =>
    customer.call(endpoints.setDefaultPaymentMethod, { params }),
  );

  expect(await customer.place(draft)).toMatchObject({ paymentMethodId });
});

test.each([
  [maxActiveOrdersAtFirst, () => fleet.customer()],
  [maxActiveOrders, async () => (await fleet.job(untilDelivered)).customer],
])(
  'requests sent at once cannot pass the limit of %i active orders',
  async (limit, newCustomer) => {
    const customer = await newCustomer();
    const replies = await Promise.all(
      Array.from({ length: limit + 2 }, () =>
        customer.order().catch(error => error),
      ),
    );
    await fleet.wait(0);

    expect(
      replies.filter(reply => reply.reason === 'too_many_active_orders'),
    ).toHaveLength(2);
    expect(fleet.holds().filter(hold => hold.state === 'held')).toHaveLength(
      limit,
    );
  },
);

test('orders are listed newest first, in pages', async () => {
  const customer = await fleet.customer();
  const oldest = await customer.order({ paymentType: 'cash' });
  const newestFirst = [oldest.id];
  while (newestFirst.length <= pageSize) {
    const order = await customer.order({ paymentType: 'cash' });
    newestFirst.unshift((await customer.cancel(order)).id);
  }
  const list = (query: object) =>
    customer.call(endpoints.listOrders, { query });

  const first = await list({});
  const second = await list({ cursor: first.nextCursor });
  expect([...first.orders, ...second.orders].map(({ id }) => id)).toEqual(
    newestFirst,
  );
  expect(second.nextCursor).toBeNull();
  expect((await list({ status: 'active' })).orders).toEqual([oldest]);
});
