import { endpoints, type NewRating } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { refusal, untilDelivered, useFleet } from '../orders/testing/fleet';

const fleet = useFleet();

async function tripToRate(steps = untilDelivered) {
  const job = await fleet.job(steps);
  const { customer, driver, order: params } = job;
  return {
    ...job,
    rate: (body: NewRating, idempotencyKey?: string) =>
      customer.call(endpoints.rateOrder, { params, body }, { idempotencyKey }),
    edit: (body: NewRating) =>
      customer.call(endpoints.editRating, { params, body }),
    average: async () => (await driver.state()).ratingAvg,
  };
}

test('an order is rated once, though a queued request may be replayed', async () => {
  const { customer, order, rate } = await tripToRate();
  const body: NewRating = {
    stars: 4,
    tags: ['careful', 'punctual', 'careful'],
    comment: 'Kiitos 🚚',
  };
  const [rating, replay] = await Promise.all([
    rate(body, 'key'),
    rate(body, 'key'),
  ]);

  expect(rating).toMatchObject({ ...body, tags: ['careful', 'punctual'] });
  expect(replay).toEqual(rating);
  await expect(rate({ stars: 1 })).rejects.toMatchObject(
    refusal('already_rated'),
  );
  expect(await customer.read(order)).toMatchObject({
    rating,
    driver: { ratingAvg: 4, ratingCount: 1 },
  });
});

test("each rating moves the driver's average", async () => {
  const { customer, driver, rate, average } = await tripToRate();
  expect(await average()).toBeNull();
  await rate({ stars: 4 });

  const second = await customer.order();
  await driver.accept();
  for (const step of untilDelivered) await driver.step(second, step);
  await customer.call(endpoints.rateOrder, {
    params: second,
    body: { stars: 5 },
  });
  expect(await average()).toBe(4.5);
});

test('a rating can be edited for 24 h', async () => {
  const { rate, edit, average } = await tripToRate();
  await expect(edit({ stars: 2 })).rejects.toMatchObject({ status: 404 });
  await rate({ stars: 5, comment: 'Fine' });

  await fleet.wait(24 * 3600 - 1);
  expect(await edit({ stars: 2 })).toMatchObject({ stars: 2, comment: null });
  await fleet.wait(1);
  await expect(edit({ stars: 1 })).rejects.toMatchObject(
    refusal('rating_locked'),
  );
  expect(await average()).toBe(2);
});

test.each(['arrived', 'cancel'] as const)(
  'an order cannot be rated after the step %s',
  async step => {
    const { rate } = await tripToRate([step]);

    await expect(rate({ stars: 1 })).rejects.toMatchObject(
      refusal('wrong_order_status'),
    );
  },
);
