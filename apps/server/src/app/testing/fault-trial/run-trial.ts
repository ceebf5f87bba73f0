import { endpoints } from '@cargo-ride/contract';
import { isNotNull } from 'drizzle-orm';
import type { Db } from '../../../core/db/database';
import {
  isBinding,
  offers,
  payments,
  repayments,
} from '../../../core/db/schema';
import { readSettings } from '../../../core/settings';
import { changeCity } from '../../../modules/cities/city-changes';
import {
  cityAt,
  listServedCities,
} from '../../../modules/cities/city-directory';
import { enrolDriver } from '../../../modules/orders/testing/enrol-driver';
import { createPayPal } from '../../../modules/payments/paypal/paypal';
import {
  startMockPayPal,
  type MockPayPal,
} from '../../../modules/payments/paypal/testing/mock-paypal';
import { refundOrder } from '../../../modules/payments/refunds';
import { startTestServer, type TestServer } from '../../../testing/test-server';
import { audit } from './audit';
import { seededChance } from './chance';
import { latestWebhookS, startCluster, type Cluster } from './cluster';
import { playCustomer } from './customer';
import { playDriver } from './driver';
import { keepTime, trip, type Stage } from './stage';
import { stubbornClient, type StubbornClient } from './stubborn-client';
import { trialClock } from './trial-clock';

interface TrialPlan {
  orders: number;
  kills: number;
  /** How many customers there are, and how many drivers. */
  crowd: number;
  seed: number;
}

async function castPeople(
  server: TestServer,
  payPal: MockPayPal,
  crowd: number,
) {
  const city = cityAt(await listServedCities(server.db), trip.pickup)!;
  // A fee above the hold brings second payments into play.
  await changeCity(server.db, city.id, { tariff: { cancelFeeArrived: 5000 } });

  const signInCrowd = () =>
    Promise.all(Array.from({ length: crowd }, () => server.signIn()));
  const [customers, drivers] = [await signInCrowd(), await signInCrowd()];
  for (const { call } of customers) {
    for (const type of ['card', 'paypal'] as const) {
      const { token } = await call(endpoints.beginMethodSetup, {
        body: { type },
      });
      payPal.approve(token);
      await call(endpoints.addPaymentMethod, { body: { type, token } });
    }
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
    (await db.$count(repayments, isNotNull(repayments.dueAt))) +
    (await db.$count(offers, isBinding(offers))) ===
  0;

/** Puts orders through two instances that keep being killed, and audits what is left. */
export async function runTrial(plan: TrialPlan) {
  const clock = trialClock();
  const payPal = await startMockPayPal(clock.nowMs);
  const processor = createPayPal(
    readSettings(payPal.settingsFor('http://127.0.0.1')),
    2,
  );
  // It serves no order: it only sets up and reads the database that the instances share.
  const server = await startTestServer({ services: { processor } });
  const { customers, drivers } = await castPeople(server, payPal, plan.crowd);
  const operator = {
    ...server.core,
    clock: { now: () => new Date(clock.nowMs()) },
    processor,
  };
  const stage: Stage = {
    clock,
    payPal,
    chance: seededChance(plan.seed),
    refund: orderId =>
      refundOrder(operator, { orderId, amount: 150 }).catch(error => {
        if (!error.message.startsWith('Nothing paid')) throw error;
      }),
    stories: new Map(),
    isOver: false,
  };
  const cluster = startCluster(server.core.settings.databaseUrl!, stage);
  const clientOf = ({ token }: { token: string }) =>
    stubbornClient(cluster, stage.chance, token);

  try {
    const people = Promise.all([
      playCustomers(stage, cluster, customers.map(clientOf), plan)
        .then(() => clock.poll(() => isAtRest(server.db)))
        // The last webhooks may send a server to look at a hold again.
        .then(() => clock.sleep(2 * latestWebhookS))
        .then(() => clock.poll(() => isAtRest(server.db)))
        .then(() => (stage.isOver = true)),
      ...drivers.map(({ id, phone }) =>
        playDriver(stage, id, () => server.signIn({ phone }).then(clientOf)),
      ),
    ]);
    await Promise.race([people, keepTime(clock, clientOf(customers[0]!))]);
    return await audit(server.db, stage);
  } finally {
    await cluster.stop();
    await server.close();
    payPal.close();
  }
}
