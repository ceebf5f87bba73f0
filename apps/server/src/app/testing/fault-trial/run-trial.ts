import { endpoints } from '@cargo-ride/contract';
import { isNotNull } from 'drizzle-orm';
import { vi } from 'vitest';
import { payments } from '../../../core/db/schema';
import { changeCity } from '../../../modules/cities/city-changes';
import { cityAt, listServedCities } from '../../../modules/cities/city-directory';
import { enrolDriver } from '../../../modules/orders/testing/enrol-driver';
import type { TestServer } from '../../../testing/test-server';
import { playCustomer, playDriver, trip, type Stage } from './actors';
import { seededChance } from './chance';
import { startCluster } from './cluster';
import { stubbornClient, type StubbornClient } from './stubborn-client';

export interface TrialSize {
  orders: number;
  kills: number;
  /** How many customers there are, and how many drivers. */
  crowd: number;
}

async function castPeople(server: TestServer, crowd: number) {
  const city = cityAt(await listServedCities(server.db), trip.pickup)!;
  // A fee above the hold brings second payments into play.
  await changeCity(server.db, city.id, { tariff: { cancelFeeArrived: 5000 } });

  const signInCrowd = () => Promise.all(Array.from({ length: crowd }, () => server.signIn()));
  const [customers, drivers] = [await signInCrowd(), await signInCrowd()];
  for (const { call } of customers) {
    await call(endpoints.addPaymentMethod, { body: { type: 'card', token: 'test_card_ok' } });
  }
  for (const { phone } of drivers) await enrolDriver(server.core, phone, city.classes[0]!.id);
  return { customers, drivers };
}

/** Spreads the kills evenly over the orders. Customers wait when they get a whole round ahead. */
async function playCustomers(stage: Stage, clients: StubbornClient[], size: TrialSize) {
  const kills: Promise<void>[] = [];
  let started = 0;
  await Promise.all(
    clients.map(async client => {
      while (started < size.orders) {
        const round = Math.floor((started++ * (size.kills + 1)) / size.orders);
        if (round > kills.length) {
          kills.push(Promise.resolve(kills.at(-1)).then(() => stage.cluster.kill(round)));
        }
        await kills[round - 2];
        await playCustomer(stage, client);
      }
    }),
  );
  await Promise.all(kills);
}

/** `server` only sets up and reads the database that the two instances share. */
export async function runTrial(server: TestServer, size: TrialSize, seed: number) {
  const { customers, drivers } = await castPeople(server, size.crowd);
  const chance = seededChance(seed);
  const cluster = await startCluster(server.core.settings.databaseUrl!, chance);
  const stage: Stage = { cluster, chance, stories: new Map(), isOver: false };
  const clientOf = ({ token }: { token: string }) => stubbornClient(cluster, chance, token);

  try {
    await Promise.all([
      playCustomers(stage, customers.map(clientOf), size).finally(() => (stage.isOver = true)),
      ...drivers.map(driver => playDriver(stage, driver.id, clientOf(driver))),
    ]);
    const isSettled = async () => (await server.db.$count(payments, isNotNull(payments.goal))) === 0;
    await vi.waitUntil(isSettled, { timeout: 90_000, interval: 250 });
  } finally {
    await cluster.stop();
  }
  return { stories: stage.stories, ledger: cluster.ledger };
}
