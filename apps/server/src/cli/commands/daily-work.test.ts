import { endpoints } from '@cargo-ride/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import type { Core } from '../../core/core';
import { orders } from '../../core/db/schema';
import {
  refusal,
  trip,
  untilDelivered,
  useFleet,
} from '../../modules/orders/testing/fleet';
import { signInByCode } from '../../testing/api-client';
import { customerCommand } from './customer';
import { operatorCommand } from './operator';
import { orderCommand } from './order';
import { runCommand } from './testing/run-command';

const fleet = useFleet();

vi.mock('../with-core', () => ({
  withCore:
    (command: (core: Core, ...args: unknown[]) => unknown) =>
    (...args: unknown[]) =>
      command(fleet.server.core, ...args),
}));

const listed = async (...filter: string[]) =>
  [
    ...(await runCommand(orderCommand, 'list', ...filter)).matchAll(
      /^\| (\d+) /gm,
    ),
  ].map(([, number]) => Number(number));
const change = ({ id }: { id: string }, values: object) =>
  fleet.server.db.update(orders).set(values).where(eq(orders.id, id));

describe('order', () => {
  test('list puts what needs a look first, and keeps it for a week', async () => {
    const plain = (await fleet.job(untilDelivered)).order;
    const afar = (await fleet.job(untilDelivered)).order;
    const active = (await fleet.job()).order;
    const stuck = (await fleet.job(['arrived', 'picked_up'])).order;
    await change(afar, { deliveredFromAfar: true });
    await change(stuck, { problem: 'nobody_there' });
    const numbers = (...all: { number: number }[]) => all.map(it => it.number);

    expect(await listed()).toEqual(numbers(stuck, afar, active, plain));
    expect(await listed('--status', 'active')).toEqual(numbers(stuck, active));
    expect(await listed('--status', 'delivered')).toEqual(numbers(afar, plain));
    fleet.server.clock.advance(2 * 86_400);
    expect(await listed()).toEqual(numbers(stuck, afar, active));
    fleet.server.clock.advance(6 * 86_400);
    expect(await listed()).toEqual(numbers(stuck, active));
  });

  test("list goes by either party's phone, and by the city's own day", async () => {
    const { customer, driver, order } = await fleet.job(untilDelivered);
    const only = [order.number];
    expect(
      await listed('--phone', customer.phone.replace('+358', '0')),
    ).toEqual(only);
    expect(await listed('--phone', driver.phone, '--day', 'today')).toEqual(
      only,
    );
    expect(await listed('--phone', driver.phone, '--day', 'yesterday')).toEqual(
      [],
    );
    expect(await listed('--phone', '050 999 9999')).toEqual([]);

    const halfPastMidnight = new Date('2026-06-30T21:30Z');
    await change(order, {
      requestedAt: halfPastMidnight,
      endedAt: halfPastMidnight,
    });
    expect(await listed('--day', '2026-06-30')).toEqual([]);
    expect(await listed('--day', '1.7.2026')).toEqual(only);
    await expect(listed('--day', '2026-02-30')).rejects.toThrow(
      'Expected a date',
    );
  });

  test('an ended order stays listed while its driver has the goods', async () => {
    const { order } = await fleet.job(['arrived', 'picked_up']);
    await runCommand(orderCommand, 'end', order.id);
    await change(order, { endedAt: new Date('2026-06-01') });
    expect(await runCommand(orderCommand, 'list')).toMatch(
      new RegExp(`job not closed .*${order.id}`),
    );

    await runCommand(orderCommand, 'end', order.id);
    expect(await runCommand(orderCommand, 'list')).not.toContain(order.id);
  });

  test('show names an earlier debt that the driver collects', async () => {
    const { customer, order } = await fleet.job(['arrived'], {
      paymentType: 'cash',
    });
    await customer.cancel(order, 800);
    const next = await customer.order({ paymentType: 'cash' });
    expect(await runCommand(orderCommand, 'show', next.id)).toMatch(
      /Earlier debts with it +€8.00/,
    );
  });

  test('show tells the whole story, by number or by id', async () => {
    const stops = {
      ...trip,
      dropoff: { ...trip.dropoff, note: 'Gate\n\x1b[2J', contactName: 'Ona' },
    };
    const { customer, driver, order } = await fleet.job(untilDelivered, {
      stops,
    });
    await customer.call(endpoints.rateOrder, {
      params: { id: order.id },
      body: { stars: 2, tags: ['damaged_goods'], comment: 'A leg broke' },
    });
    await change(order, {
      problem: 'nobody_there',
      problemAt: new Date(order.pickedUpAt),
    });

    const shown = await runCommand(orderCommand, 'show', `#${order.number}`);
    expect(await runCommand(orderCommand, 'show', order.id)).toBe(shown);
    for (const fact of [
      trip.pickup.address,
      'Gate\\n\\u001b[2J',
      'Ona',
      customer.phone,
      driver.phone,
      order.driver.vehicle.plate,
      '2 of 5, damaged_goods',
      'A leg broke',
      'reported nobody_there',
      '| picked up',
      `| fare    | €${(order.finalAmount / 100).toFixed(2)}`,
    ]) {
      expect(shown).toContain(fact);
    }

    await customer.call(endpoints.deleteProfile);
    expect(await runCommand(orderCommand, 'show', order.id)).toMatch(
      /Customer +a deleted profile/,
    );
  });
});

describe('customer', () => {
  const blocked = refusal('account_blocked', 403);

  test('a block stops quotes and orders at once, and leaves an order under way alone', async () => {
    const { customer, order } = await fleet.job();
    const draft = await customer.draft();

    expect(
      await runCommand(customerCommand, 'block', customer.phone),
    ).toContain(order.id);
    await expect(customer.place(draft)).rejects.toMatchObject(blocked);
    await expect(customer.draft()).rejects.toMatchObject(blocked);
    expect(await customer.read(order)).toMatchObject({ status: 'accepted' });
    expect(await runCommand(customerCommand, 'show', customer.phone)).toMatch(
      new RegExp(`Test User[^]*Blocked +since[^]*${order.id}`),
    );

    await runCommand(customerCommand, 'unblock', customer.phone);
    expect(await customer.place(draft)).toMatchObject({ status: 'matching' });
    await expect(
      runCommand(customerCommand, 'unblock', customer.phone),
    ).rejects.toThrow('not blocked');
  });

  test('deleting the profile lifts no block', async () => {
    const { phone, call } = await fleet.customer();
    await runCommand(customerCommand, 'block', phone);
    await call(endpoints.deleteProfile);

    await expect((await fleet.customer(phone)).draft()).rejects.toMatchObject(
      blocked,
    );
  });

  test('code lets one number sign in until it is removed', async () => {
    const phone = '+358501112223';
    const signIn = () => signInByCode(fleet.server.url, phone, () => '135790');
    await expect(
      runCommand(customerCommand, 'code', phone, '135790', '--days', '31'),
    ).rejects.toThrow('1 to 30');
    await runCommand(customerCommand, 'code', phone, '135790');
    expect((await signIn()).user.phone).toBe(phone);

    await runCommand(customerCommand, 'code', '--remove');
    await expect(signIn()).rejects.toMatchObject({ reason: 'wrong_code' });
  });
});

test('operator set names what is missing, and then changes only what it is given', async () => {
  const set = (...flags: string[]) =>
    runCommand(operatorCommand, 'set', ...flags);
  const shown = async () =>
    (await fleet.server.call(endpoints.getService, { query: {} })).operator;
  await expect(set('--name', 'Kuljetus Oy')).rejects.toThrow(
    '--business-id, --support-phone, --privacy-url, --vat',
  );
  expect(await shown()).toBeUndefined();

  await set(
    ...[
      '--name',
      'Kuljetus Oy',
      '--business-id',
      '1234567-1',
      '--vat',
      '25,5 %',
    ],
    ...[
      '--support-phone',
      '+358 9 123 4567',
      '--privacy-url',
      'https://example.com/p',
    ],
  );
  await set('--name', 'Rahti Oy');
  expect(await shown()).toMatchObject({
    name: 'Rahti Oy',
    supportPhone: '+35891234567',
    vatRates: [{ percent: 25.5 }],
  });
  await expect(set('--privacy-url', 'javascript:alert(1)')).rejects.toThrow(
    'Expected a link',
  );
  await expect(set('--support-phone', '8 800 12345')).rejects.toThrow(
    'country code',
  );
  await expect(set('--vat', '0.21')).rejects.toThrow('Expected a percentage');
});
