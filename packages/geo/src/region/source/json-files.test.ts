import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { compile, origins, OsmSketch, polygonAt } from '../testing';

const ring = [
  [24, 60],
  [26, 60],
  [26, 62],
  [24, 62],
  [24, 60],
];
const area = (properties: object, corners = ring) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Polygon', coordinates: [corners] },
});
const collection = (...features: object[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });
const names = { name: 'Järvelä', name_alt: 'Sjöby' };

test.each(
  Object.entries({
    'a collection': collection(area(names)),
    'a lone feature, after a BOM': `\ufeff${JSON.stringify(area(names))}`,
    'properties in capitals': collection(
      area({ NAME: 'Järvelä', NAME_ALT: 'Sjöby' }),
    ),
    'an open ring with heights': collection(
      area(
        names,
        ring.slice(0, -1).map(corner => [...corner, 12]),
      ),
    ),
  }),
)('a border is read from %s', async (_, content) => {
  const { municipalities } = await compile({
    'municipalities.geojson': content,
  });
  expect(municipalities).toEqual([
    { name: 'Järvelä', altName: 'Sjöby', border: area(names).geometry },
  ]);
});

test('bad features are reported by their number', async () => {
  const { report } = await compile({
    'municipalities.geojson': collection(area(names), area({}), {
      ...area(names),
      geometry: null,
    }),
  });
  expect(report.skipped).toMatchObject([
    { reason: 'the "name" property is missing', locations: ['feature 2'] },
    {
      reason: 'the geometry is not a polygon of number pairs',
      locations: ['feature 3'],
    },
  ]);
});

test('water is stored with land on its left, whichever way it was drawn', async () => {
  const { waters } = await compile({
    'water.geojson': collection(area({}), area({}, ring.toReversed())),
  });
  expect([0, 1].flatMap(lake => polygonAt(waters, lake))).toEqual([
    ring.toReversed(),
    ring.toReversed(),
  ]);
});

test('region.json may name a demo city in any case or language', async () => {
  const region = await compile({
    'municipalities.geojson': collection(area(names)),
    'region.json':
      '{"name": "Etelä", "country": "fi", "attribution": "Ours", "demoCities": ["SJÖBY"]}',
  });
  expect(region).toMatchObject({
    name: 'Etelä',
    country: 'FI',
    attribution: 'Ours',
    demoCities: ['Järvelä'],
  });
});

test('region.json has its texts tidied, and a blank value left to its default', async () => {
  const settings = { name: ' Etelä\nSuomi\0', country: null, attribution: '' };
  expect(
    await compile({ 'region.json': JSON.stringify(settings) }),
  ).toMatchObject({
    name: 'Etelä Suomi',
    country: 'FI',
    attribution: '© OpenStreetMap contributors',
  });
});

test.each(['FI', 'LT'] as const)(
  'the country %s is told from the coordinates',
  async country => {
    expect(await compile(new OsmSketch(origins[country]))).toMatchObject({
      country,
      attribution: '© OpenStreetMap contributors',
      demoCities: [],
    });
  },
);

test.each([
  [
    'water.geojson',
    'swapped',
    collection(
      area(
        {},
        ring.map(corner => corner.toReversed()),
      ),
    ),
  ],
  [
    'water.geojson',
    'projected',
    collection(
      area(
        {},
        ring.map(corner => corner.map(degrees => degrees * 1e5)),
      ),
    ),
  ],
  ['water.geojson', 'truncated', collection(area({})).slice(0, -20)],
  ['water.geojson', 'packed with gzip', gzipSync(collection(area({})))],
  ['water.geojson', 'not a GeoJSON', '{"type": "Topology"}'],
  [
    'municipalities.geojson',
    'not UTF-8',
    Buffer.from(collection(area(names)), 'latin1'),
  ],
  [
    'municipalities.geojson',
    '"name" property is missing',
    collection(area({ nimi: 'Järvelä' })),
  ],
  ['region.json', 'not valid JSON', "{name: 'Etelä'}"],
  ['region.json', 'country', '{"country": "SE"}'],
  ['region.json', 'no border of that name', '{"demoCities": ["Atlantis"]}'],
])('%s is refused with "%s"', async (file, cause, content) => {
  await expect(compile({ [file]: content })).rejects.toThrow(
    new RegExp(`${file}.*${cause}`, 's'),
  );
});

test('a misspelt setting and a file with no entries are pointed out', async () => {
  const { report } = await compile({
    'region.json': '{"name": "Test", "demo_cities": []}',
    'water.geojson': '{"features": []}',
  });
  expect(report.notes).toEqual(
    expect.arrayContaining([
      'region.json: settings not used: demo_cities.',
      'water.geojson: holds no entries.',
    ]),
  );
});
