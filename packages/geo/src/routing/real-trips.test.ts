import { beforeAll, describe, expect, test } from 'vitest';
import type { Region } from '../region';
import { centreRegion, hasSharedData, realRegions } from '../testing';
import { createRouter, type Door, type Router } from '.';
import { doorsOf } from './testing';
import { tripOn } from './testing/trips';

const helsinki = { lat: 60.1699, lng: 24.9384 };
const tampere = { lat: 61.4978, lng: 23.761 };
const oulu = { lat: 65.0121, lng: 25.4651 };
const bulevardi = { lat: 60.165, lng: 24.94 };
const katajanokka = { lat: 60.166, lng: 24.968 };
const tallinn = { lat: 59.437, lng: 24.7536 };
const vilnius = { lat: 54.6872, lng: 25.2797 };
const kaunas = { lat: 54.8985, lng: 23.9036 };

function useMap(load: () => Promise<Region[]>) {
  let router: Router;
  let doors: ReturnType<typeof doorsOf>;
  beforeAll(async () => {
    const regions = await load();
    router = await createRouter(regions);
    doors = regions.flatMap(doorsOf);
  });
  const trip = (from: Door, to: Door) => tripOn(router, from, to);

  /** Of the addresses that start so, the share that gets a route from central Helsinki. */
  async function sharePriced(start: string) {
    const named = doors.filter(({ address }) => address.startsWith(start));
    const trips = await Promise.all(named.map(door => trip(helsinki, door)));
    return trips.filter(({ van }) => van).length / named.length;
  }
  return { trip, sharePriced };
}

describe.skipIf(!hasSharedData)('on the maps of Finland and Lithuania', () => {
  const { trip, sharePriced } = useMap(realRegions);

  test.each([
    ['Helsinki to Tampere', 178, helsinki, tampere],
    ['Vilnius to Kaunas', 100, vilnius, kaunas],
  ])(
    '%s is about %i km, at under 80 km/h for a truck',
    async (_, km, from, to) => {
      const { van, truck } = await trip(from, to);

      expect(Math.abs(van.distanceM / 1000 - km)).toBeLessThan(8);
      expect((truck.distanceM / truck.durationS) * 3.6).toBeLessThan(80);
      expect(van.durationS).toBeLessThan(truck.durationS);
    },
  );

  test.each([
    ['Helsinki to Tampere', helsinki, tampere, 110, 130],
    ['Helsinki to Oulu', helsinki, oulu, 425, 455],
    ['Bulevardi to Katajanokka', bulevardi, katajanokka, 5, 10],
  ])('%s takes as long as by day', async (_, from, to, least, most) => {
    const minutes = (await trip(from, to)).van.durationS / 60;

    expect(minutes).toBeGreaterThan(least);
    expect(minutes).toBeLessThan(most);
  });

  test('Tallinn and Vilnius are refused from Helsinki', async () => {
    expect(await trip(helsinki, tallinn)).toEqual({ refused: 'dropoff' });
    expect(await trip(helsinki, vilnius)).toEqual({ refused: 'between' });
  });

  test.each([
    'Villinki ',
    'Suomenlinna ',
    'Pohjoinen Uunisaari',
    'Sirpalesaari',
    'Vartiosaari',
    'Harakka ',
  ])('no door of %s gets a route', async island =>
    expect(await sharePriced(island)).toBe(0),
  );

  test.each([
    'Korkeasaari',
    'Kuusisaarenkuja',
    'Sompasaarenlaituri',
    'Merenkulkijanlaituri',
  ])('every door of %s, over a bridge or on landfill, gets one', async street =>
    expect(await sharePriced(street)).toBe(1),
  );
});

describe.skipIf(!hasSharedData)(
  'on a stock extract of central Helsinki',
  () => {
    const { sharePriced } = useMap(async () => [await centreRegion()]);

    test.each(['Suomenlinna ', 'Pohjoinen Uunisaari', 'Harakka '])(
      'no door of %s gets a route',
      async island => expect(await sharePriced(island)).toBe(0),
    );

    test.each(['Runeberginkatu', 'Siltasaarenkatu'])(
      "every door of %s gets one, though the extract's edge cuts its one-way lanes",
      async street => expect(await sharePriced(street)).toBe(1),
    );
  },
);
