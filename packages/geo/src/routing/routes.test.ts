import { metresBetween } from '@cargo-ride/contract';
import { describe, expect, test } from 'vitest';
import { sampleDoor, sampleFacts } from '../sample/testing';
import { sampleRegions } from '../testing';
import { createRouter, type Door } from '.';
import { moved } from './testing';
import { smallVan, tripOn, truck } from './testing/trips';

const router = await createRouter(await sampleRegions());
const { trips, stops } = sampleFacts;
const home = trips.finnish.pickup;

const route = ({ pickup, dropoff }: Record<'pickup' | 'dropoff', Door>) =>
  tripOn(router, pickup, dropoff);
const routeTo = (dropoff: Door) => tripOn(router, home, dropoff);

describe('each class', () => {
  test.each([trips.finnish, trips.lithuanian])(
    'shares a route that is open to all, from $pickup.address',
    async trip => {
      const { smallVan, van, truck } = await route(trip);

      expect(smallVan).toMatchObject({ routeKind: 'road', gaps: [] });
      expect(smallVan.distanceM).toBeGreaterThan(
        metresBetween(trip.pickup, trip.dropoff),
      );
      expect([van, truck]).toEqual([smallVan, smallVan]);
    },
  );

  test('goes round an underpass that is too low for it', async () => {
    const { smallVan, van, truck } = await route(trips.underpass);

    expect(van).toEqual(smallVan);
    expect(truck.distanceM).toBeGreaterThan(3 * van.distanceM);
  });

  test('gets its own route, whatever the order of the classes', async () => {
    const { pickup, dropoff } = trips.underpass;
    const tallAndLight = { ...smallVan, heightM: 3.2 };
    const lowAndHeavy = { ...truck, heightM: 2 };
    const { routes } = await router.routeTrip(pickup, dropoff, [
      tallAndLight,
      lowAndHeavy,
    ]);

    expect(routes[0].distanceM).toBeGreaterThan(3 * routes[1].distanceM);
  });

  test('has no route into or out of a place that it does not fit', async () => {
    const onlyVans = { van: { routeKind: 'road' }, truck: null };

    expect(await routeTo(stops.lowYard)).toMatchObject(onlyVans);
    expect(await tripOn(router, stops.lowYard, home)).toMatchObject(onlyVans);
  });

  test('keeps to its top speed, as if it were routed alone', async () => {
    const { pickup, dropoff } = trips.outOfTown;
    const shared = await route(trips.outOfTown);
    const {
      routes: [alone],
    } = await router.routeTrip(pickup, dropoff, [truck]);

    expect(shared.truck.durationS).toBeGreaterThan(shared.van.durationS + 60);
    expect(shared.truck.durationS / alone.durationS).toBeCloseTo(1, 1);
  });

  test('goes round the block on a one-way street', async () => {
    const { pickup, dropoff } = trips.againstOneWay;
    const against = await tripOn(router, pickup, dropoff);
    const along = await tripOn(router, dropoff, pickup);

    expect(against.van.distanceM).toBeGreaterThan(2 * along.van.distanceM);
  });
});

describe('a stop joins', () => {
  test.each(['Bulevardi', 'bulevarden'])(
    'its own street %s, though another is nearer',
    async street => {
      const onBulevardi = (await routeTo(sampleDoor('Bulevardi', '4'))).van.end;
      const pin = moved(onBulevardi, 110, 347);
      const own = await routeTo({ ...pin, street });
      const nearest = await routeTo(pin);

      expect(metresBetween(own.van.end, onBulevardi)).toBeLessThan(20);
      expect(metresBetween(nearest.van.end, pin)).toBeLessThan(60);
    },
  );

  test('the nearest road when its own street is far', async () => {
    const { street, ...pin } = trips.finnish.dropoff;

    expect(await routeTo({ ...pin, street: 'Bulevardi' })).toEqual(
      await routeTo(pin),
    );
  });

  test.each([
    ['motorway', stops.besideMotorway],
    ['tunnel', stops.aboveTunnel],
    ['cut-off fragment', stops.onCutOffRoad],
  ])('no %s', async (_, stop) => {
    const { van } = await routeTo(stop);

    expect(van.routeKind).toBe('road');
    expect(metresBetween(van.end, stop)).toBeGreaterThan(60);
  });

  test('the same spot as the door across the street', async () => {
    const kerb = {
      ...(await routeTo(sampleDoor('Bulevardi', '4'))).van.end,
      street: 'Bulevardi',
    };
    const { truck } = await tripOn(
      router,
      moved(kerb, 20, 347),
      moved(kerb, 20, 167),
    );

    expect(truck.distanceM).toBeLessThan(10);
  });
});

test('a pin anywhere on the plot of a house gets the route of that house', async () => {
  const house = trips.finnish.dropoff;
  const pins = [0, 90, 180, 270].map(bearing => moved(house, 10, bearing));

  expect(await Promise.all(pins.map(routeTo))).toEqual(
    Array(4).fill(await routeTo(house)),
  );
});

describe('a door beyond reach of its road', () => {
  test('adds the gap × 1.4 at 30 km/h, at either end', async () => {
    const { lat, lng } = stops.farm;
    const { van } = await routeTo(stops.farm);
    const { van: toRoad } = await routeTo(van.end);
    const offRoadM = 1.4 * metresBetween(van.end, stops.farm);

    expect(van).toMatchObject({
      routeKind: 'estimated',
      gaps: [[{}, { lat, lng }]],
    });
    expect(van.distanceM - toRoad.distanceM).toBeCloseTo(offRoadM, -1);
    expect(van.durationS - toRoad.durationS).toBeCloseTo(
      offRoadM / (30 / 3.6),
      -1,
    );
    expect((await tripOn(router, stops.farm, home)).van.gaps).toMatchObject([
      [{ lat, lng }, {}],
    ]);
  });

  test.each([
    ['over 5 km from it', stops.wilderness],
    ['on an islet near the shore', stops.nearIslet],
    ['at the pole', { lat: 90, lng: 180 }],
  ])('is refused %s', async (_, stop) => {
    expect(await routeTo(stop)).toEqual({ refused: 'dropoff' });
    expect(await tripOn(router, stop, home)).toEqual({ refused: 'pickup' });
  });
});

test.each([
  ['a car ferry', stops.island],
  ['nothing', trips.lithuanian.dropoff],
])('stops that %s connects are refused', async (_, stop) => {
  expect(await routeTo(stop)).toEqual({ refused: 'between' });
});

describe('a vehicle under way', () => {
  test('may start on the motorway', async () => {
    const approach = await router.routeApproach(
      stops.besideMotorway,
      home,
      smallVan,
    );
    const fromStreet = await tripOn(router, stops.besideMotorway, home);

    expect(approach.distanceM).toBeGreaterThan(2 * fromStreet.van.distanceM);
  });

  test('has no route from far off the map', async () => {
    expect(
      await router.routeApproach(stops.wilderness, home, smallVan),
    ).toBeNull();
  });
});
