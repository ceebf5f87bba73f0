import { endpoints, timing, type QuoteRequest } from '@cargo-ride/contract';
import { moved } from '@cargo-ride/geo/routing/testing';
import { sampleDoor, sampleFacts } from '@cargo-ride/geo/sample/testing';
import { describe, expect, test } from 'vitest';
import { changeNamedCity } from '../cities/city-setup';
import { useFleet } from '../orders/testing/fleet';
import { createQuote } from './create-quote';
import { fareOf } from './fare';
import { keptAfterExpiryS, readQuote } from './stored-quotes';

const fleet = useFleet();
const { trips, stops } = sampleFacts;
const home = trips.finnish.pickup;

const quote = async (body: QuoteRequest) =>
  (await fleet.server.signIn()).call(endpoints.createQuote, { body });

describe('a quote', () => {
  test('prices each class on its own route, smallest first', async () => {
    const { options, tariff, unreachable } = await quote(trips.underpass);
    const [, van, truck] = options;

    expect(options).toMatchObject([
      { classCode: 'small_van', ...fareOf(tariff, van, 1) },
      { classCode: 'van', ...fareOf(tariff, van, 1.5) },
      { classCode: 'box_truck', ...fareOf(tariff, truck, 2.2) },
    ]);
    expect(truck.distanceM).toBeGreaterThan(van.distanceM);
    expect(unreachable).toEqual([]);
  });

  test('names a class that cannot get there, which cannot be ordered', async () => {
    const customer = await fleet.customer();
    const body = { pickup: home, dropoff: stops.lowYard };
    const { id, options, unreachable } = await customer.call(
      endpoints.createQuote,
      { body },
    );
    const order = {
      ...(await customer.draft()),
      quoteId: id,
      classId: unreachable[0].classId,
    };

    expect(options).toHaveLength(2);
    expect(unreachable).toMatchObject([{ classCode: 'box_truck' }]);
    await expect(
      customer.call(endpoints.createOrder, { body: order }),
    ).rejects.toMatchObject({
      reason: 'class_unavailable',
    });
  });

  test('goes beyond every city, and estimates the last stretch to a farm', async () => {
    const { options } = await quote({ pickup: home, dropoff: stops.farm });

    expect(options).toMatchObject(
      Array(3).fill({ routeKind: 'estimated', gaps: [[{}, {}]] }),
    );
  });

  test('reads the street from the address of a stop that names none', async () => {
    const { street, ...pin } = moved(sampleDoor('Bulevardi', '4'), 100, 347);
    const metresTo = async dropoff =>
      (await quote({ pickup: home, dropoff })).options[0].distanceM;

    expect(await metresTo(pin)).toBe(await metresTo({ ...pin, street }));
    expect(await metresTo(pin)).not.toBe(
      await metresTo({ ...pin, address: 'Dropped pin' }),
    );
  });

  test('offers cash only where the city allows it, and cards only with a processor', async () => {
    const { core, services, signIn } = fleet.server;
    const cashOnly = { ...services, processor: null };

    expect((await quote(trips.finnish)).paymentTypes).toEqual([
      'card',
      'apple_pay',
      'paypal',
    ]);
    expect((await quote(trips.lithuanian)).paymentTypes).toContain('cash');
    expect(
      await createQuote(core, cashOnly, (await signIn()).id, trips.lithuanian),
    ).toMatchObject({
      paymentTypes: ['cash'],
    });
  });
});

test.each([
  [
    stops.farm,
    home,
    { reason: 'outside_service_area', cities: ['Liepiškis', 'Lokkilahti'] },
  ],
  [home, moved(home, 29, 90), { reason: 'same_place' }],
  [stops.nearIslet, home, { reason: 'no_road_access', stop: 'pickup' }],
  [home, stops.wilderness, { reason: 'no_road_access', stop: 'dropoff' }],
  [
    home,
    stops.island,
    { reason: 'no_road_access', message: expect.stringContaining('ferries') },
  ],
])(
  'a trip is refused with its reason (%#)',
  async (pickup, dropoff, refusal) => {
    await expect(quote({ pickup, dropoff })).rejects.toMatchObject({
      status: 409,
      ...refusal,
    });
  },
);

test("the time to pickup is the drive of the class's nearest free driver", async () => {
  const etas = async () =>
    (await quote(trips.lithuanian)).options.map(({ etaS }) => etaS);
  expect(await etas()).toEqual([null, null, null]);

  await fleet.driver({ classCode: 'van', awayM: 1500 });
  const [, farS] = await etas();
  const near = await fleet.driver({ classCode: 'van', awayM: 300 });
  const [, nearS] = await etas();
  expect(nearS).toBeGreaterThan(0);
  expect(nearS).toBeLessThan(farS);

  await (await fleet.customer()).order();
  await near.accept();
  expect(await etas()).toEqual([null, farS, null]);

  await changeNamedCity(fleet.server.db, 'Liepiškis', { timeFactor: 2 });
  expect((await etas())[1]).toBeCloseTo(farS * 2, -0.5);
  await changeNamedCity(fleet.server.db, 'Liepiškis', { timeFactor: 1 });
});

test("a quote's times follow the drivers, for its owner alone", async () => {
  const [owner, other] = [
    await fleet.server.signIn(),
    await fleet.server.signIn(),
  ];
  const { id, options } = await owner.call(endpoints.createQuote, {
    body: trips.lithuanian,
  });
  await fleet.driver({ classCode: 'box_truck', awayM: 300 });

  expect(options[2].etaS).toBeNull();
  expect(
    (await owner.call(endpoints.getQuoteEtas, { params: { id } })).etas,
  ).toContainEqual({
    classId: options[2].classId,
    etaS: expect.any(Number),
  });
  await expect(
    other.call(endpoints.getQuoteEtas, { params: { id } }),
  ).rejects.toMatchObject({ status: 404 });
});

describe('a stored quote', () => {
  test('holds what was shown, and is deleted some time after it expires', async () => {
    const { db, clock, runJobs, signIn } = fleet.server;
    const user = await signIn();
    const body = {
      ...trips.finnish,
      pickup: {
        ...home,
        town: 'Lokkilahti',
        precision: 'house',
        entrance: { kind: 'staircase', ref: 'B', flats: '1-12' },
        unit: 'B 7',
        note: 'Code "12\\34" 🔑',
        contactName: 'Aino',
        contactPhone: '+358401234567',
      },
    };
    const { id, options, tariff, expiresAt } = await user.call(
      endpoints.createQuote,
      { body },
    );
    expect(Date.parse(expiresAt) - clock.now().getTime()).toBe(5 * 60_000);

    clock.advance(timing.quoteLifetimeS);
    await runJobs();
    expect(await readQuote(db, user.id, id)).toMatchObject({
      ...body,
      options,
      tariff,
      expiresAt: new Date(expiresAt),
    });

    clock.advance(keptAfterExpiryS + 1);
    await runJobs();
    await expect(readQuote(db, user.id, id)).rejects.toThrow('no such quote');
  });

  test('is not made for a profile that was deleted meanwhile', async () => {
    const { core, services, signIn } = fleet.server;
    const user = await signIn();
    await user.call(endpoints.deleteProfile);

    await expect(
      createQuote(core, services, user.id, trips.finnish),
    ).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });
});
