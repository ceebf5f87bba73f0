import { readFileSync } from 'node:fs';
import { metresBetween } from '@cargo-ride/contract';
import { describe, expect, test } from 'vitest';
import { compile, origins, OsmSketch, type Spot } from '../../region/testing';
import { indexHouseDoors } from '../../routing/house-doors';
import type { OsmTags } from '../../sample';
import { capitalRegion, hasSharedData, sharedPath } from '../../testing';
import { createGeocoder } from '..';

const stair = (ref: string, tags?: OsmTags) => ({
  entrance: 'staircase',
  ref,
  ...tags,
});
const tie12 = {
  'addr:street': 'Kotitie',
  'addr:housenumber': '12',
  'addr:city': 'Kotila',
};

/** A block 200 m long, with a door every 40 m along its front, from x = 20. */
function block(tags: OsmTags, doors: OsmTags[], osm = new OsmSketch()) {
  const front = doors.map((door, index): Spot => {
    const spot: Spot = [20 + 40 * index, 0];
    osm.corner(spot, door);
    return spot;
  });
  osm.way([[0, 0], ...front, [200, 0], [200, 14], [0, 14], [0, 0]], {
    building: 'yes',
    ...tags,
  });
  return osm;
}

async function mapOf(osm: OsmSketch, ...register: [Spot, string][]) {
  const rows = register.map(
    ([spot, row]) => `${Object.values(osm.pointAt(spot))},${row}`,
  );
  const region = await compile({
    'roads.osm.pbf': osm.encode(),
    'addresses.csv': ['lat,lon,number,street,city', ...rows].join('\n'),
  });
  const geocoder = createGeocoder([region]);
  return {
    region,
    geocoder,
    find: (query: string) => geocoder.search(query).places[0]!,
  };
}

describe('a typed staircase or flat', () => {
  const osm = block(tie12, [
    stair('A', { 'addr:flats': '1-12' }),
    { entrance: 'yes', 'addr:unit': 'b', 'addr:flats': '13-20;25' },
    { entrance: 'home', ref: 'C 30' },
    { entrance: 'home', ref: 'C31' },
    stair('D;E'),
  ]);

  test.each([
    ['12 A 3', 20],
    ['12 B', 60],
    ['12 B 99', 60],
    ['12 as 25', 60],
    ['12 C 31', 140],
    ['12 E 40', 180],
  ])('%s is at its door', async (number, x) => {
    const place = (await mapOf(osm)).find(`Kotitie ${number}`);
    expect(place).toMatchObject({ houseNumber: '12', ...osm.pointAt([x, 0]) });
    expect(place.entrance?.kind).toBe('staircase');
  });

  test.each(['12', '12 F 3', '12 as 22', '12 C 32'])(
    '%s names no one door, and stays at the house',
    async number => {
      const place = (await mapOf(osm)).find(`Kotitie ${number}`);
      expect(metresBetween(place, osm.pointAt([100, 7]))).toBeLessThan(1);
      expect(place.entrance).toBeUndefined();
    },
  );

  test('is at its door in a message too', async () => {
    const { stops } = (await mapOf(osm)).geocoder.parseMessage(
      'Nouto Kotitie 12 A 3, kiitos',
    );
    expect(stops[0]!.place).toMatchObject({
      ...osm.pointAt([20, 0]),
      entrance: { kind: 'staircase', ref: 'A', flats: '1-12' },
    });
  });

  test('is in Lithuania found by the flats, and never by the number of the staircase', async () => {
    const lithuanian = block(
      { 'addr:street': 'Ozo g.', 'addr:housenumber': '5' },
      [
        stair('1', { 'addr:flats': '1-20' }),
        stair('2', { 'addr:flats': '21-40' }),
      ],
      new OsmSketch(origins.LT),
    );
    const { find } = await mapOf(lithuanian);
    expect(find('Ozo g. 5-2').entrance?.ref).toBe('1');
    expect(find('Ozo g. 5-21').entrance?.ref).toBe('2');
  });

  test("is on a sign that repeats the house's number, but not another's", async () => {
    const { find } = await mapOf(
      block(tie12, [stair('12A'), stair('12 B'), stair('5C'), stair('12d')]),
    );
    expect(
      [...'ABCD'].map(letter => find(`Kotitie 12 ${letter} 1`).entrance?.ref),
    ).toEqual(['A', 'B', undefined, undefined]);
  });

  test('stays at the house when two far doors bear its letter', async () => {
    const { find } = await mapOf(
      block(tie12, [stair('A'), stair('B'), stair('A')]),
    );
    expect(find('Kotitie 12 A 1').entrance).toBeUndefined();
  });
});

describe('a building gives its doors', () => {
  test.each([
    ['that it carries, wherever the register puts it', tie12, [100, 60]],
    ['of a register that lies inside it', {}, [100, 7]],
    [
      'of its other street',
      { 'addr:street': 'Kuja', 'addr:housenumber': '1' },
      [100, 7],
    ],
  ] as [string, OsmTags, Spot][])(
    'to the address %s',
    async (_, tags, spot) => {
      const osm = block(tags, [stair('A'), stair('B')]);
      const { find } = await mapOf(osm, [spot, '12,Kotitie,Kotila']);
      expect(find('Kotitie 12')).toMatchObject(osm.pointAt(spot));
      expect(find('Kotitie 12 B 7')).toMatchObject(osm.pointAt([60, 0]));
    },
  );

  test('to no neighbour, nor to a stray point of another number', async () => {
    const { find } = await mapOf(
      block(tie12, [stair('A')]),
      [[100, 7], '14,Kotitie,Kotila'],
      [[100, 20], '1,Kuja,Kotila'],
    );
    expect(find('Kotitie 14 A 1').entrance).toBeUndefined();
    expect(find('Kuja 1 A 1').entrance).toBeUndefined();
  });

  test('each to the address that the door itself carries', async () => {
    const door = (number: string) => ({
      ...tie12,
      entrance: 'yes',
      'addr:housenumber': number,
    });
    const osm = block({}, [door('12 A'), door('12 B'), door('14 A')]);
    const { find } = await mapOf(osm);
    expect(find('Kotitie 12 B 1')).toMatchObject(osm.pointAt([60, 0]));
    expect(find('Kotitie 14 A 1')).toMatchObject(osm.pointAt([100, 0]));
    expect(find('Kotitie 14 B 1').entrance).toBeUndefined();
  });
});

describe('beside a neighbour', () => {
  const osm = block(tie12, [
    stair('A'),
    { amenity: 'loading_dock' },
    { entrance: 'service' },
    { entrance: 'emergency' },
  ]);
  osm.house([15, -10], 'Kotitie 11, Kotila');
  const doorA = osm.pointAt([20, 0]);

  test("a building's doors are listed by its address, or by a point at one", async () => {
    const { geocoder } = await mapOf(osm);
    const kindsAt = (spot: Spot, address = {}) =>
      geocoder
        .entrances({ ...osm.pointAt(spot), ...address })
        .map(({ kind }) => kind)
        .sort();
    const all = ['dock', 'service', 'staircase'];
    expect(kindsAt([20, -1])).toEqual(all);
    expect(kindsAt([15, -10])).toEqual([]);
    expect(
      kindsAt([15, -10], { street: 'Kotitie', houseNumber: '12' }),
    ).toEqual(all);
    expect(kindsAt([20, -1], { street: 'Kotitie', houseNumber: '11' })).toEqual(
      [],
    );
  });

  test('a pin on a door is named after its own building', async () => {
    expect((await mapOf(osm)).geocoder.reverse(doorA).label).toBe('Kotitie 12');
  });

  test.each([
    { street: 'Kotitie', address: 'Kotitie 12' },
    { address: 'Kotitie 12 A 11, Kotila' },
    { address: 'Kauppa Oy, KOTITIE 12' },
    { address: 'Kauppa Oy Kotitie 12' },
    { address: 'Kauppa 24 Oy,Kotitie 12 A' },
    { street: 'Kotitie', address: 'Varasto' },
  ])('a door is routed from its house, as %o', async address => {
    const { region, find } = await mapOf(osm);
    const { lat, lng } = find('Kotitie 12');
    expect(indexHouseDoors([region])({ ...doorA, ...address })).toMatchObject({
      lat,
      lng,
      street: 'Kotitie',
    });
  });

  test("a street's name may hold a comma, and end with another's", async () => {
    const hall = block({ ...tie12, 'addr:street': 'Halli, Kotitie' }, [
      stair('A'),
    ]);
    hall.house([15, -10], 'Kotitie 12, Kotila');
    const doorAt = indexHouseDoors([(await mapOf(hall)).region]);
    expect(
      doorAt({ ...doorA, address: 'Kauppa, Halli, Kotitie 12' }).street,
    ).toBe('Halli, Kotitie');
  });

  test("the neighbour's address is routed from the neighbour", async () => {
    const { region } = await mapOf(osm);
    expect(
      indexHouseDoors([region])({ ...doorA, address: 'Kotitie 11 A 12' }),
    ).toMatchObject(osm.pointAt([15, -10]));
  });
});

test.skipIf(!hasSharedData)(
  "the capital region's staircases are found within 3 m",
  async () => {
    const geocoder = createGeocoder([await capitalRegion()]);
    const cases = readFileSync(sharedPath('cases/staircases.jsonl'), 'utf8')
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    const found = cases.filter(
      door =>
        metresBetween(geocoder.search(door.query, door).places[0]!, door) <= 3,
    );
    expect(found.length / cases.length).toBeGreaterThanOrEqual(0.95);
  },
  300_000,
);

test('a driveway named for its house is no street, but a numbered road is', async () => {
  const osm = block(tie12, [stair('A')]);
  osm.way(
    [
      [0, -9],
      [90, -9],
    ],
    { highway: 'residential', name: 'Kotitie 12' },
  );
  osm.way(
    [
      [0, 40],
      [90, 40],
    ],
    { highway: 'primary', name: 'Kehä 12' },
  );
  const { region, find } = await mapOf(osm);
  expect(
    region.streets.map(({ name }) => name).filter(name => /12/.test(name)),
  ).toEqual(['Kehä 12']);
  expect(find('Kotitie 12').precision).toBe('house');
});

test.each([
  ['Kotitie 12', 'Kotitie 12, Kotila'],
  ['Valtatie 3', 'Valtatie 3 12, Kotila'],
])('house 12 with the street "%s" is %s', async (street, address) => {
  const { region } = await mapOf(
    block({ ...tie12, 'addr:street': street }, []),
  );
  expect(region.addresses).toEqual([address]);
});
