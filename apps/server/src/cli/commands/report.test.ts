import { vatWithin } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { eq } from 'drizzle-orm';
import Papa from 'papaparse';
import { beforeAll, expect, test, vi } from 'vitest';
import { secondsBetween } from '../../core/clock';
import { drivers, orders, payments } from '../../core/db/schema';
import { seedDemoOperator } from '../../demo/demo-operator';
import { untilDelivered, useFleet } from '../../modules/orders/testing/fleet';
import { findOperator } from '../../modules/service/operator';
import type { CommandCore } from '../with-core';
import { operatorCommand } from './operator';
import { paymentCommand } from './payment';
import { reportCommand } from './report';
import { runCommand } from './testing/run-command';

const fleet = useFleet();

vi.mock('../with-core', () => ({
  withCore:
    (command: (core: CommandCore, ...args: unknown[]) => unknown) =>
    (...args: unknown[]) =>
      command({ ...fleet.server.core, mode: 'demo' }, ...args),
}));

beforeAll(() => seedDemoOperator(fleet.server.db));

const goTo = (instant: string) =>
  fleet.wait(secondsBetween(fleet.server.clock.now(), new Date(instant)));
const report = (...flags: string[]) => runCommand(reportCommand, ...flags);
const cashJob = () =>
  fleet.job([...untilDelivered, 'cash_received'], { paymentType: 'cash' });
const vatOf = (cents: number, percent: number) =>
  Math.round((cents * percent) / (100 + percent));

async function rowsOf(...flags: string[]) {
  const csv = await report('--csv', '--locale', 'en', ...flags);
  const { data } = Papa.parse(`${csv}\n`, {
    header: true,
    skipEmptyLines: true,
  });
  return data.filter(row => row.city === 'Liepiškis');
}

/** Amounts in cents, and other figures as they are. */
async function figuresOf(...flags: string[]) {
  const rows = await rowsOf(...flags);
  return Object.fromEntries(
    rows.map(({ figure, phone, amount, minutes, count }) => [
      phone ? `${figure} ${phone.slice(1)}` : figure,
      amount ? Math.round(amount * 100) : Number(minutes || count),
    ]),
  );
}

test("a day's orders, money and drivers add up", async () => {
  await goTo('2040-01-10T08:00Z');
  const card = await fleet.job(untilDelivered);
  const cash = await cashJob();
  const owing = await fleet.job(['arrived'], { paymentType: 'cash' });
  await owing.customer.cancel(owing.order, 800);
  await (await fleet.customer()).order();
  await fleet.wait(121);
  await runCommand(paymentCommand, 'refund', cash.order.id, '--amount', '300');
  await fleet.server.db
    .update(orders)
    .set({ drivenS: 600 })
    .where(eq(orders.id, card.order.id));
  const fare = card.order.finalAmount;

  expect(await figuresOf()).toEqual({
    Delivered: 2,
    'Cancelled by the customer': 1,
    'Cancelled by the driver': 0,
    'Cancelled by the system or you': 0,
    'No driver found': 1,
    'Paid by card or wallet': fare,
    'Paid in cash to drivers': fare,
    'Paid to you directly': 0,
    Refunded: -300,
    'Charged back': 0,
    Takings: 2 * fare - 300,
    'VAT at 25.5%, within takings': 2 * vatOf(fare, 25.5) - vatOf(300, 25.5),
    'In dispute': 0,
    'Owed from these days': 800,
    'Owed in all': 800,
    'Driving time, quoted': Math.round(card.order.durationS / 60),
    'Driving time, real': 10,
    [`Earnings ${card.driver.phone}`]: fare,
    [`Cash held ${card.driver.phone}`]: 0,
    [`Earnings ${cash.driver.phone}`]: fare,
    [`Cash held ${cash.driver.phone}`]: fare,
    [`Earnings ${owing.driver.phone}`]: 0,
    [`Cash held ${owing.driver.phone}`]: 0,
  });

  await (await fleet.customer()).order({ stops: sampleFacts.trips.finnish });
  await fleet.wait(121);
  expect(await report()).toMatch(
    /All cities, 2040-01-10\n[^]*?No driver found +\| 2 /,
  );
  expect(await report('--csv')).not.toContain('All cities');

  await goTo('2040-01-11T08:00Z');
  expect(await figuresOf()).toMatchObject({
    Takings: 0,
    'Owed from these days': 0,
    'Owed in all': 800,
  });
  await runCommand(paymentCommand, 'settle', owing.order.id);
  expect(await figuresOf()).toMatchObject({
    'Paid to you directly': 800,
    Takings: 800,
    'Owed in all': 0,
  });
  expect(await figuresOf('--to', 'yesterday')).toMatchObject({
    Takings: 2 * fare - 300,
  });
});

test("days are the city's own, also the one of 25 hours", async () => {
  for (const at of ['27T20:59', '27T21:01', '28T21:59', '28T22:01']) {
    await goTo(`2040-10-${at}Z`);
    await cashJob();
  }
  const deliveredOn = async (day: string) =>
    (await figuresOf('--from', day, '--to', day)).Delivered;

  expect(await deliveredOn('2040-10-27')).toBe(1);
  expect(await deliveredOn('2040-10-28')).toBe(2);
  expect(await report()).toMatch(
    /Liepiškis, 2040-10-29\n[^]*?Delivered +\| 1 /,
  );
  await expect(report('--from', '2040-11-01')).rejects.toThrow('is after');
});

test('a trip keeps the VAT rate of its day, also when it is refunded later', async () => {
  await goTo('2041-01-31T12:00Z');
  await runCommand(
    operatorCommand,
    'set',
    '--vat',
    '21',
    '--vat-from',
    '2041-02-01',
  );
  const { order } = await cashJob();
  await goTo('2041-01-31T22:00Z');
  await cashJob();
  await runCommand(paymentCommand, 'refund', order.id);
  const fare = order.finalAmount;
  const onReceipt = vatWithin(
    fare,
    await findOperator(fleet.server.db),
    order.endedAt,
  );

  expect(onReceipt).toEqual({ percent: 25.5, amount: vatOf(fare, 25.5) });
  expect(await figuresOf('--to', 'yesterday')).toMatchObject({
    'VAT at 25.5%, within takings': onReceipt.amount,
  });
  expect(await figuresOf()).toMatchObject({
    'VAT at 21%, within takings': vatOf(fare, 21),
    'VAT at 25.5%, within takings': -onReceipt.amount,
  });
});

test('in CSV, text stays text and numbers suit the spreadsheet', async () => {
  await goTo('2042-01-10T08:00Z');
  const { driver, order } = await cashJob();
  const name = '=1+1,"Ž";\n\x1b';
  await fleet.server.db
    .update(drivers)
    .set({ name })
    .where(eq(drivers.userId, driver.id));

  expect((await rowsOf()).at(-1)).toMatchObject({
    driver: `'=1+1,"Ž";\\n\\u001b`,
    phone: `'${driver.phone}`,
  });
  const finnish = await report('--csv', '--locale', 'fi');
  expect(finnish).toMatch(/^\ufeffcity;from;/);
  expect(finnish).toContain(
    `;Takings;;;;${(order.finalAmount / 100).toFixed(2).replace('.', ',')};EUR;`,
  );
});

test('cash and fees count when a 0.1.0 instance, not yet restarted, records them', async () => {
  await goTo('2050-01-10T08:00Z');
  const { db } = fleet.server;
  const { order } = await fleet.job(untilDelivered, { paymentType: 'cash' });
  const [fare] = await db
    .update(payments)
    .set({ state: 'captured' })
    .where(eq(payments.orderId, order.id))
    .returning();
  const [fee] = await db
    .insert(payments)
    .values({
      orderId: order.id,
      kind: 'cancel_fee',
      amount: 800,
      currency: 'EUR',
    })
    .returning();
  expect(fare).toMatchObject({
    settledAt: expect.any(Date),
    paidTo: 'driver',
    cashHolderId: order.driverId,
  });
  expect(fee).toMatchObject({ owedSince: expect.any(Date), settledAt: null });
});
