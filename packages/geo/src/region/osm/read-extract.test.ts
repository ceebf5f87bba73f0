import { metresBetween } from '@cargo-ride/contract';
import { keyBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { centreRegion, hasSharedData, realRegions } from '../../testing';
import { roadFlags } from '../region';
import { lineAt, lineCount } from '../tables/line-table';
import {
  compile,
  housesOf,
  origins,
  OsmSketch,
  polygonAt,
  type Spot,
  squareAround,
} from '../testing';

const eastwards: Spot[] = range(5).map(step => [step * 100, 0]);

test('addresses come from nodes, buildings, courtyard blocks and corners', async () => {
  const osm = new OsmSketch();
  const at = (number: string) => ({
    'addr:street': 'Tie',
    'addr:housenumber': number,
  });
  osm.house([0, 0], 'Tie 1 B, Kotila', {
    'addr2:street': 'Kuja',
    'addr2:street:sv': 'Gränden',
    'addr2:housenumber': '9',
  });
  osm.way(squareAround([100, 0], 10), { building: 'yes', ...at('3a') });
  osm.relation(
    { outer: [squareAround([200, 0], 20)] },
    { type: 'multipolygon', ...at('5') },
  );
  const streetless = osm.node([300, 0], { 'addr:housenumber': '7' });

  const region = await compile(osm);
  expect(region.addresses).toEqual([
    'Kuja 9, Kotila',
    'Tie 1, Kotila',
    'Tie 3a, Kotila',
    'Tie 5, Kotila',
  ]);
  expect(region.streets[0]).toMatchObject({ name: 'Kuja', altName: 'Gränden' });
  expect(housesOf(region)[2].lng).toBeCloseTo(osm.pointAt([100, 0]).lng, 6);
  expect(region.report.skipped).toMatchObject([
    { locations: [`node ${streetless}`] },
  ]);
});

test('a Lithuanian village with no streets lends its name to its houses', async () => {
  const osm = new OsmSketch(origins.LT);
  osm.node([0, 0], { 'addr:city': 'Salos', 'addr:housenumber': '7a' });
  expect((await compile(osm)).addresses).toEqual(['Salos 7A, Salos']);
});

test('a shop keeps its address and Swedish name, and a bench is no place', async () => {
  const osm = new OsmSketch();
  osm.house([0, 0], 'Tie 1, Kotila', {
    shop: 'bakery',
    name: 'Leipomo',
    'name:sv': 'Bageriet',
  });
  osm.node([5, 0], { amenity: 'bench', name: 'Tie' });
  expect((await compile(osm)).places).toMatchObject([
    {
      name: 'Leipomo',
      altName: 'Bageriet',
      kind: 'bakery',
      street: 'Tie',
      houseNumber: '1',
      town: 'Kotila',
    },
  ]);
});

test.each([
  [{ bridge: 'viaduct' }, roadFlags.bridge, 0, 0],
  [
    { tunnel: 'yes', maxheight: '3,5 m', 'maxheight:physical': '4' },
    roadFlags.tunnel,
    3.5,
    0,
  ],
  [{ maxheight: 'default', maxweight: '3500 kg' }, 0, 0, 3.5],
  [{ access: 'no', goods: 'yes' }, roadFlags.closedToTrucks, 0, 0],
  [{ access: 'private' }, roadFlags.private, 0, 0],
])('a road tagged %j keeps its rules', async (tags, ...rules) => {
  const osm = new OsmSketch();
  osm.way(eastwards, { highway: 'service', ...tags });
  const { roads } = await compile(osm);
  expect([roads.flags[1], roads.maxHeightM[1], roads.maxWeightT[1]]).toEqual(
    rules,
  );
});

test('a footway is no road', async () => {
  const osm = new OsmSketch();
  osm.way(eastwards, { highway: 'footway' });
  expect(lineCount((await compile(osm)).roads)).toBe(1);
});

test('a lake is joined from its pieces, and keeps its island', async () => {
  const osm = new OsmSketch();
  const shore = squareAround([0, 1000], 500);
  osm.relation(
    {
      outer: [shore.slice(0, 3), shore.slice(2).reverse()],
      inner: [squareAround([0, 1000], 50)],
    },
    { type: 'multipolygon', natural: 'water' },
  );
  const { waters } = await compile(osm);
  expect(polygonAt(waters, 0).map(ring => ring.length)).toEqual([5, 5]);
});

test("what the extract's edge cut open is never closed by a guess", async () => {
  const osm = new OsmSketch();
  const road = osm.way(eastwards, { highway: 'primary' });
  const outline = squareAround([0, 0], 900);
  osm.border([outline.slice(0, 4)], { name: 'Kotila' });
  osm.way(outline.slice(1, 4), { natural: 'coastline' });
  osm.way(outline.slice(0, 2), { natural: 'coastline' });
  osm.data.nodes.splice(osm.data.ways[road - 1].refs[2] - 1, 1);

  const { roads, municipalities, waters } = await compile(osm);
  expect([...roads.wayId]).toEqual([1, road, road]);
  expect(municipalities).toEqual([]);
  expect(
    lineAt(waters.coastlines, 0).map(([lng, lat]) => ({ lat, lng })),
  ).toEqual(outline.slice(0, 4).map(spot => osm.pointAt(spot)));
});

test('roads find their nodes across many blocks', async () => {
  const osm = new OsmSketch();
  for (const y of range(9000))
    osm.way(
      [
        [0, y],
        [50, y],
      ],
      { highway: 'service', name: `Tie ${y}` },
    );
  const { roads } = await compile(osm);
  expect([...roads.wayId]).toEqual(range(1, 9002));
  for (const y of [0, 4500, 8999]) {
    expect(roads.texts[roads.name[y + 1]]).toBe(`Tie ${y}`);
    expect(lineAt(roads, y + 1)[0]).toEqual([25, osm.pointAt([0, y]).lat]);
  }
});

function spoilt(change: (data: OsmSketch['data']) => unknown) {
  const osm = new OsmSketch();
  change(osm.data);
  return osm.encode();
}
const whole = new OsmSketch().encode();

test.each([
  ['is truncated', whole.subarray(0, -5)],
  ['is empty', ''],
  [
    "is not in OpenStreetMap's PBF format",
    '<!doctype html><title>404 Not Found</title>',
  ],
  ['is damaged', Buffer.from(whole).fill(7, whole.length - 12)],
  ['is not sorted', spoilt(({ nodes }) => nodes.reverse())],
  ['holds no roads', spoilt(({ ways }) => ways.pop())],
  [
    'are outside Finland and Lithuania',
    new OsmSketch({ lat: 48, lng: 2 }).encode(),
  ],
])('an extract is refused with "%s"', async (cause, content) => {
  await expect(compile({ 'roads.osm.pbf': content })).rejects.toThrow(
    `roads.osm.pbf ${cause}`,
  );
});

test('an extract cut at any byte is refused as truncated', async () => {
  for (const length of range(16, whole.length)) {
    await expect(
      compile({ 'roads.osm.pbf': whole.subarray(0, length) }),
    ).rejects.toThrow('truncated');
  }
});

test.skipIf(!hasSharedData)(
  "a stock extract alone puts central Helsinki's houses where the city's register does",
  { timeout: 300_000 },
  async () => {
    const region = await centreRegion();
    expect(region).toMatchObject({ name: 'centre', country: 'FI' });
    expect(region.streets.filter(({ town }) => !town)).toEqual([]);

    const [finland] = await realRegions();
    const register = keyBy(housesOf(finland), ({ address }) => address);
    const known = housesOf(region).filter(({ address }) => address in register);
    const near = known.filter(
      house => metresBetween(house, register[house.address]) < 50,
    );
    expect(known.length).toBeGreaterThan(2500);
    expect(near.length / known.length).toBeGreaterThan(0.95);
  },
);
