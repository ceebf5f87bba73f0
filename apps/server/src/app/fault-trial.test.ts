import { beforeAll, describe, expect, test } from 'vitest';
import * as tables from '../core/db/schema';
import { billOf } from '../modules/payments/billing';
import { hasPostgres } from '../testing/test-database';
import { useTestServer } from '../testing/test-server';
import { runTrial } from './testing/fault-trial/run-trial';

const isFull = process.env.FAULT_TRIAL === 'full';
const size = isFull ? { orders: 1000, kills: 20, crowd: 24 } : { orders: 60, kills: 3, crowd: 10 };
const seed = Number(process.env.FAULT_TRIAL_SEED ?? 1);
const timeoutMs = (isFull ? 20 : 4) * 60_000;

const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);

describe.runIf(hasPostgres)(`two instances, ${size.orders} orders and ${size.kills} kills`, () => {
  const server = useTestServer();
  let trial: Awaited<ReturnType<typeof runTrial>>;
  let orders: tables.OrderRow[];
  let payments: tables.PaymentRow[];

  beforeAll(async () => {
    trial = await runTrial(server, size, seed);
    orders = await server.db.select().from(tables.orders).orderBy(tables.orders.acceptedAt);
    payments = await server.db.select().from(tables.payments);
  }, timeoutMs);

  test('every acknowledged order exists once and has ended, and no other exists', () => {
    expect(orders).toHaveLength(size.orders);
    expect(new Set(orders.map(({ id }) => id))).toEqual(new Set(trial.stories.keys()));
    expect(orders.filter(order => !order.endedAt)).toEqual([]);
  });

  test('every acknowledged accept and cancel stands', () => {
    for (const { id, driverId, cancelledBy } of orders) {
      const story = trial.stories.get(id)!;
      expect([...story.acceptedBy]).toEqual(driverId ? [driverId] : []);
      expect(cancelledBy === 'customer').toBe(story.wasCancelAcknowledged ?? false);
    }
  });

  test('no driver had two jobs at once, and none is left tied up', async () => {
    const freeFrom = new Map<string, Date | null>();
    for (const { driverId, acceptedAt, endedAt } of orders) {
      if (!driverId) continue;
      expect(Number(acceptedAt)).toBeGreaterThanOrEqual(Number(freeFrom.get(driverId) ?? 0));
      freeFrom.set(driverId, endedAt);
    }
    expect(await server.db.$count(tables.offers, tables.isBinding(tables.offers))).toBe(0);
  });

  test('each order is billed its price, once', () => {
    for (const order of orders) {
      const billed = payments.filter(({ orderId, state }) => orderId === order.id && state !== 'released');
      expect(sum(billed.map(({ amount }) => amount))).toBe(billOf(order).amount);
    }
  });

  test('the processor took exactly what shows as captured, and released every other hold', () => {
    const taken = [...trial.ledger.holds].filter(([, hold]) => hold.state !== 'released');
    const shown = payments.filter(({ holdRef, state }) => holdRef && state === 'captured');

    expect(shown).not.toEqual([]);
    expect(new Map(taken.map(([ref, hold]) => [ref, hold.captured]))).toEqual(
      new Map(shown.map(({ holdRef, amount }) => [holdRef, amount])),
    );
    expect(trial.ledger.misuses).toEqual([]);
    expect(payments.filter(({ state }) => state === 'authorized')).toEqual([]);
  });
});
