import { endpoints } from '@cargo-ride/contract';
import { isNotNull } from 'drizzle-orm';
import type { Db } from '../../../core/db/database';
import { isBinding, offers, payments } from '../../../core/db/schema';
import { changeCity } from '../../../modules/cities/city-changes';
import {
  cityAt,
  listServedCities,
} from '../../../modules/cities/city-directory';
import { enrolDriver } from '../../../modules/orders/testing/enrol-driver';
import { startTestServer, type TestServer } from '../../../testing/test-server';
import { keepTime, playCustomer, playDriver, trip, type Stage } from './actors';
import { audit } from './audit';
import { seededChance } from './chance';
import { startCluster, type Cluster } from './cluster';
import { stubbornClient, type StubbornClient } from './stubborn-client';
import { trialClock } from './trial-clock';

interface TrialPlan {
  orders: number;
  kills: number;
  /** How many customers there are, and how many drivers. */
  crowd: number;
  seed: number;
}

async function castPeople(server: TestServer, crowd: number) {
  const city = cityAt(await listServedCities(server.db), trip.pickup)!;
  // A fee above the hold brings second payments into play.
  await changeCity(server.db, city.id, { tariff: { cancelFeeArrived: 5000 } });

  const signInCrowd = () =>
    Promise.all(Array.from({ length: crowd }, () => server.signIn()));
  const [customers, drivers] = [await signInCrowd(), await signInCrowd()];
  for (const { call } of customers) {
    await call(endpoints.addPaymentMethod, {
      body: { type: 'card', token: 'test_card_ok' },
    });
  }
  for (const { phone } of drivers)
    await enrolDriver(server.core, phone, city.classes[0]!.id);
  return { customers, drivers };
}

/** Spreads the kills evenly over the orders. Customers wait when they get a whole round ahead. */
async function playCustomers(
  stage: Stage,
  cluster: Cluster,
  clients: StubbornClient[],
  plan: TrialPlan,
) {
  const kills: Promise<void>[] = [];
  let started = 0;
  await Promise.all(
    clients.map(async client => {
      while (started < plan.orders) {
        const round = Math.floor((started++ * (plan.kills + 1)) / plan.orders);
        if (round > kills.length) {
          kills.push(
            Promise.resolve(kills.at(-1)).then(() => cluster.kill(round)),
          );
        }
        await kills[round - 2];
        await playCustomer(stage, client);
      }
    }),
  );
  await Promise.all(kills);
}

const isAtRest = async (db: Db) =>
  (await db.$count(payments, isNotNull(payments.goal))) +
    (await db.$count(offers, isBinding(offers))) ===
  0;

/** Puts orders through two instances that keep being killed, and audits what is left. */
export async function runTrial(plan: TrialPlan) {
  // It serves no order: it only sets up and reads the database that the instances share.
  const server = await startTestServer();
  const stage: Stage = {
    clock: trialClock(),
    chance: seededChance(plan.seed),
    stories: new Map(),
    isOver: false,
  };
  const cluster = startCluster(
    server.core.settings.databaseUrl!,
    stage.clock,
    stage.chance,
  );
  const clientOf = ({ token }: { token: string }) =>
    stubbornClient(cluster, stage.chance, token);

  try {
    const { customers, drivers } = await castPeople(server, plan.crowd);
    const people = Promise.all([
      playCustomers(stage, cluster, customers.map(clientOf), plan)
        .then(() => stage.clock.poll(() => isAtRest(server.db)))
        .then(() => (stage.isOver = true)),
      ...drivers.map(driver => playDriver(stage, driver.id, clientOf(driver))),
    ]);
    await Promise.race([
      people,
      keepTime(stage.clock, clientOf(customers[0]!)),
    ]);
    return await audit(server.db, stage.stories, cluster.ledger);
  } finally {
    await cluster.stop();
    await server.close();
  }
}
