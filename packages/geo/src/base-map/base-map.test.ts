import { pbkdf2Sync } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { range } from 'es-toolkit';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { compile, OsmSketch, type Spot, squareAround } from '../region/testing';
import { createBaseMap } from '.';
import { tileOf } from './testing';

/** Gives the features, by layer, of the tile around a spot. */
async function mapOf(...sketches: OsmSketch[]) {
  const map = createBaseMap(await Promise.all(sketches.map(compile)));
  return async (z: number, spot: Spot = [0, 0]) => {
    const { x, y } = tileOf(sketches[0].pointAt(spot), z);
    const { layers } = new VectorTile(new PbfReader(await map.tile(z, x, y)));
    return Object.fromEntries(
      Object.values(layers).map(layer => [
        layer.name,
        range(layer.length).map(index =>
          layer.feature(index).toGeoJSON(x, y, z),
        ),
      ]),
    );
  };
}

const propertiesOf = features =>
  features.map(({ properties }) => ({ ...properties }));

function town() {
  const osm = new OsmSketch();
  osm.way(
    [
      [-9000, 10],
      [9000, 10],
    ],
    { highway: 'primary', name: 'Hämeentie' },
  );
  osm.way(
    [
      [-9000, 40],
      [9000, 40],
    ],
    { natural: 'coastline' },
  );
  osm.house([0, 0], 'Hämeentie 12a, Kotila');
  osm.node([5, 5], { place: 'suburb', name: 'Kallio' });
  osm.node([9, 9], { place: 'town', name: 'Kotila', population: '30000' });
  return osm;
}

test('the closest tile has named roads, the coast, and house numbers at their doors', async () => {
  const { roads, coast, houses, areas } = await (await mapOf(town()))(15);
  expect(propertiesOf(roads)).toEqual([
    { class: 'minor' },
    { class: 'major', name: 'Hämeentie' },
  ]);
  expect(coast).toHaveLength(1);
  expect(houses).toMatchObject([
    {
      properties: { number: '12a' },
      geometry: { coordinates: [expect.closeTo(25, 5), expect.closeTo(61, 5)] },
    },
  ]);
  expect(propertiesOf(areas).map(({ name }) => name)).toEqual([
    'Kotila',
    'Kallio',
  ]);
});

test('a distant tile keeps only main roads and towns', async () => {
  const { roads, houses, areas } = await (await mapOf(town()))(7);
  expect(propertiesOf(roads)).toEqual([{ class: 'major' }]);
  expect(propertiesOf(areas)).toEqual([{ name: 'Kotila', kind: 'town' }]);
  expect(houses).toBeUndefined();
});

test('regions that overlap share a tile', async () => {
  const other = new OsmSketch();
  other.house([3, 3], 'Kuja 7, Kotila');
  const { houses } = await (await mapOf(town(), other))(15);
  expect(propertiesOf(houses)).toEqual([{ number: '12a' }, { number: '7' }]);
});

test.each([8, 12, 15])(
  'at zoom %i a large lake is water, and its island and shore are not',
  async z => {
    const osm = new OsmSketch();
    const polar = (radius: number, degrees: number): Spot => [
      Math.round(radius * Math.cos((degrees * Math.PI) / 180)),
      Math.round(radius * Math.sin((degrees * Math.PI) / 180)),
    ];
    osm.relation(
      {
        outer: [range(361).map(degrees => polar(9000, degrees))],
        inner: [squareAround([0, 0], 2000)],
      },
      { type: 'multipolygon', natural: 'water' },
    );
    const tileAround = await mapOf(osm);
    async function isWet(spot: Spot) {
      const { water = [] } = await tileAround(z, spot);
      const { lat, lng } = osm.pointAt(spot);
      return water.some(lake => booleanPointInPolygon([lng, lat], lake));
    }

    for (const degrees of range(0, 360, 45)) {
      const spots = [500, 5000, 8700, 9300].map(radius =>
        polar(radius, degrees),
      );
      expect(await Promise.all(spots.map(isWet))).toEqual([
        false,
        true,
        true,
        false,
      ]);
    }
  },
);

test('a tile with nothing to draw is empty', async () => {
  const map = createBaseMap([await compile(town())]);
  expect(await map.tile(10, 0, 0)).toHaveLength(0);
});

test('tiles give way to other work, and are drawn though it never ends', async () => {
  const osm = town();
  for (const number of range(1, 200))
    osm.house([number / 10, 0], `Kuja ${number}, Kotila`);
  const tileAround = await mapOf(osm);
  let isDrawn = false;
  const tile = tileAround(15).finally(() => (isDrawn = true));

  let busyRounds = 0;
  for (; !isDrawn; busyRounds++) {
    await setImmediate();
    pbkdf2Sync('some', 'work', 1000, 32, 'sha256');
  }
  expect((await tile).houses).toHaveLength(200);
  expect(busyRounds).toBeGreaterThan(100);
});
