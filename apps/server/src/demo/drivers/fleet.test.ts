import {
  classCodes,
  endpoints,
  metresBetween,
  type Order,
  type Point,
  type QuoteRequest,
} from '@cargo-ride/contract';
import { lineAt, lineCount } from '@cargo-ride/geo/region';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import CheapRuler from 'cheap-ruler';
import { range, uniq } from 'es-toolkit';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { secondsBetween } from '../../core/clock';
import { driverLocations } from '../../core/db/schema';
import { listServedCities } from '../../modules/cities/city-directory';
import { apiClient, signInByCode } from '../../testing/api-client';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../testing/test-server';
import { createFleet } from './fleet';
import { enrolPlayableDrivers, enrolSimulatedDrivers } from './roster';

const { finnish, lithuanian, outOfTown } = sampleFacts.trips;

let server: TestServer;
let customer: TestUser;
beforeEach(async () => {
  server = await startTestServer();
  customer = await server.signIn();
});
afterEach(() => server.close());

const read = ({ id }: Order) =>
  customer.call(endpoints.getOrder, { params: { id } });

/** A fleet that acts only as the test moves the clock. */
async function startFleet(perCity: number) {
  const roster = await enrolSimulatedDrivers(
    server.core,
    await listServedCities(server.db),
    perCity,
  );
  const { jobs, close } = await createFleet(
    server.core,
    server.services,
    server.url,
    roster,
  );
  onTestFinished(close);

  async function pass(seconds: number) {
    for (let left = seconds; left > 0; left -= 2) {
      server.clock.advance(2);
      await Promise.all(jobs.map(job => job.run()));
      await server.runJobs();
    }
  }
  /** The order at each beat, up to the one where it has this status. */
  async function follow(order: Order, status: Order['status']) {
    const seen = [await read(order)];
    while (seen.at(-1)!.status !== status) {
      expect(seen.length).toBeLessThan(100);
      await pass(2);
      seen.push(await read(order));
    }
    return seen;
  }
  await pass(2);
  return { pass, follow, close };
}

async function placeOrder(
  stops: QuoteRequest,
  { classCode = 'small_van', inCash = false } = {},
) {
  const quote = await customer.call(endpoints.createQuote, { body: stops });
  const { classId } = quote.options.find(
    option => option.classCode === classCode,
  )!;
  const card = await customer.call(endpoints.addPaymentMethod, {
    body: { type: 'card', token: 'test_card_ok' },
  });
  const payment = inCash
    ? { paymentType: 'cash' as const }
    : { paymentType: 'card' as const, paymentMethodId: card.id };
  return customer.call(endpoints.createOrder, {
    body: { quoteId: quote.id, classId, ...payment },
  });
}

function metresOffRoad({ lat, lng }: Point) {
  const ruler = new CheapRuler(lat, 'meters');
  const lines = server.services.regions.flatMap(({ roads }) =>
    range(lineCount(roads)).map(at => lineAt(roads, at)),
  );
  return Math.min(
    ...lines.map(line =>
      ruler.distance([lng, lat], ruler.pointOnLine(line, [lng, lat]).point),
    ),
  );
}

test('each class of each city has a driver, who roams its roads', async () => {
  const fleet = await startFleet(classCodes.length);
  for (const stops of [finnish, lithuanian]) {
    const { options } = await customer.call(endpoints.createQuote, {
      body: stops,
    });
    expect(options.map(({ etaS }) => etaS)).toEqual(
      classCodes.map(() => expect.any(Number)),
    );
  }

  const fixes = [];
  for (const seconds of [10, 10, 10, 10]) {
    await fleet.pass(seconds);
    fixes.push(...(await server.db.select().from(driverLocations)));
  }
  expect(uniq(fixes.map(({ lat }) => lat)).length).toBeGreaterThan(
    fixes.length / 2,
  );
  expect(Math.max(...fixes.map(metresOffRoad))).toBeLessThan(3);
});

test('a labelled driver drives a long trip along its roads in about two minutes', async () => {
  const fleet = await startFleet(classCodes.length);
  const seen = await fleet.follow(
    await placeOrder(outOfTown, { classCode: 'box_truck' }),
    'delivered',
  );

  expect(uniq(seen.map(({ status }) => status))).toEqual([
    'matching',
    'accepted',
    'arrived',
    'picked_up',
    'delivered',
  ]);
  const positions = seen.flatMap(order => order.driverPosition ?? []);
  expect(Math.max(...positions.map(metresOffRoad))).toBeLessThan(3);
  expect(metresBetween(positions.at(-1)!, outOfTown.dropoff)).toBeLessThan(50);

  const { driver, requestedAt, deliveredAt } = seen.at(-1)!;
  expect(
    secondsBetween(new Date(requestedAt), new Date(deliveredAt!)),
  ).toSatisfy(took => took > 60 && took < 150);
  expect(driver!.name).toBe('Simulated driver 3');
  expect(
    (await fetch(server.url + driver!.photoUrl)).headers.get('content-type'),
  ).toBe('image/jpeg');
});

test('the driver takes cash, and then the next order', async () => {
  const fleet = await startFleet(1);
  const order = await placeOrder(lithuanian, { inCash: true });
  await fleet.follow(order, 'delivered');
  await fleet.follow(await placeOrder(lithuanian), 'accepted');
  expect((await read(order)).payments).toMatchObject([
    { state: 'captured', amount: order.quoteAmount },
  ]);
});

test('a cancelled job frees its driver', async () => {
  const fleet = await startFleet(1);
  const order = await placeOrder(finnish);
  const { driverId } = (await fleet.follow(order, 'accepted')).at(-1)!;
  await customer.call(endpoints.cancelOrder, {
    params: { id: order.id },
    body: { acceptedFee: 0 },
  });
  expect(
    (await fleet.follow(await placeOrder(finnish), 'arrived')).at(-1),
  ).toMatchObject({ driverId });
});

test('after a restart the driver goes on from where the van was', async () => {
  const first = await startFleet(1);
  const order = await placeOrder(outOfTown);
  await first.follow(order, 'picked_up');
  await first.pass(30);
  first.close();
  const metresLeft = ({ driverPosition }: Order) =>
    driverPosition ? metresBetween(driverPosition, outOfTown.dropoff) : 0;
  const leftAtStop = metresLeft(await read(order));

  const second = await startFleet(1);
  const seen = await second.follow(order, 'delivered');
  expect(Math.max(...seen.map(metresLeft))).toBeCloseTo(leftAtStop, -1);
});

test('a restart without the driver cancels the job for free', async () => {
  const first = await startFleet(2);
  const order = await placeOrder(finnish);
  await first.follow(order, 'picked_up');
  first.close();

  await startFleet(0);
  expect(await read(order)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'system',
    payments: [{ state: 'released' }],
  });
  const { options } = await customer.call(endpoints.createQuote, {
    body: finnish,
  });
  expect(options.map(({ etaS }) => etaS)).toEqual([null, null, null]);
});

test('a driver comes back after the token expires and the socket drops', async () => {
  const fleet = await startFleet(1);
  server.clock.advance(2 * 3600);
  server.core.realtime.io.disconnectSockets(true);
  await expect.poll(() => server.core.realtime.io.engine.clientsCount).toBe(0);

  const seen = await fleet.follow(await placeOrder(finnish), 'arrived');
  expect(seen.at(-1)!.driver!.name).toBe('Simulated driver 1');
});

test('a person playing the driver gets the offer first, however far away', async () => {
  const fleet = await startFleet(1);
  const playable = await enrolPlayableDrivers(
    server.core,
    await listServedCities(server.db),
  );
  const { user } = playable.find(({ city }) => city.name === 'Lokkilahti')!;
  const person = apiClient(
    server.url,
    (await signInByCode(server.url, user.phone!)).sessionToken,
  );
  const socket = await person.connect();
  await socket.emitWithAck('driver:online', { online: true });
  await socket.emitWithAck('driver:location', {
    ...sampleFacts.centres.koivukoski,
    heading: 0,
    speed: 0,
  });
  await fleet.pass(4);

  const order = await placeOrder(finnish);
  await server.runJobs();
  const { offer } = await person.call(endpoints.getDriverState);
  expect(offer).toMatchObject({ orderId: order.id });

  await socket.emitWithAck('offer:decline', { offerId: offer!.id });
  expect((await fleet.follow(order, 'accepted')).at(-1)!.driver!.name).toBe(
    'Simulated driver 1',
  );
});
