import { describe, expect, it } from 'vitest';
import { createGeocoder } from '../create-geocoder';
import { gazetteerOf } from '../testing/gazetteer';
import { searcher } from '../testing/rows';
import { LineTableWriter } from '../../region/tables/line-table';

const helsinki = { name: 'Helsinki', lat: 60.2, lng: 24.9 };
const vilnius = { name: 'Vilnius', lat: 54.7, lng: 25.3 };

/** The first road runs east. The second crosses it, the third meets it twice, and the fourth bridges it. */
function townOf(country, town, names) {
  const lines = new LineTableWriter();
  for (const line of [
    [
      [0, 0],
      [1, 0],
      [2, 0],
      [3, 0],
    ],
    [
      [1, -1],
      [1, 0],
      [1, 1],
    ],
    [
      [2, 0],
      [2.5, 1],
      [3, 0],
    ],
    [
      [0.5, -1],
      [0.5, 1],
    ],
  ])
    lines.add(line.map(([x, y]) => [town.lng + x / 100, town.lat + y / 100]));
  return {
    ...gazetteerOf(
      country,
      names.map(name => [town, name, []]),
    ),
    roads: {
      ...lines.finish(),
      name: Uint32Array.of(1, 2, 3, 4),
      texts: ['', ...names],
    },
  };
}

const geocoder = createGeocoder([
  townOf('FI', helsinki, [
    'Bulevardi',
    'Fredrikinkatu',
    'Kaarikuja',
    'Siltatie',
  ]),
  townOf('LT', vilnius, [
    'Dariaus ir Girėno g.',
    'Žirmūnų g.',
    'Lanko g.',
    'Tilto g.',
  ]),
]);

describe.each([
  [
    helsinki,
    [
      'Fredrikinkadun ja Bulevardin kulma',
      'Fredrikinkadun Bulevardin risteyksessä',
      'Bulevardi / Fredrikinkatu',
      'hörnet av Bulevardi och Fredrikinkatu',
      'at the corner of Bulevardi & Fredrikinkatu, Helsinki',
    ],
  ],
  [
    vilnius,
    [
      'Dariaus ir Girėno g. ir Žirmūnų g. sankryža',
      'Žirmūnų ir Dariaus ir Girėno gatvių kampas',
      'на углу Жирмуну и Гирено',
      'róg Zirmunu i Gireno',
    ],
  ],
])('a corner in $name', (town, queries) => {
  it.each(queries)('is found by %j', query => {
    expect(searcher(geocoder, town).places(query)).toMatchObject([
      {
        kind: 'corner',
        precision: 'place',
        lat: town.lat,
        lng: town.lng + 0.01,
      },
    ]);
  });
});

const { places } = searcher(geocoder, helsinki);

it('a corner is sure, unless the streets meet twice', () => {
  expect(places('Bulevardi / Fredrikinkatu')).toMatchObject([
    { label: 'Bulevardi / Fredrikinkatu', sure: true },
  ]);
  expect(places('Bulevardi / Kaarikuja')).toMatchObject([
    { tied: true },
    { tied: true },
  ]);
});

it.each(['Bulevardi / Siltatie', 'Bulevardi 12 / Fredrikinkatu'])(
  '%j is no corner',
  query => {
    expect(places(query)[0]).toMatchObject({
      precision: 'street',
      sure: false,
    });
  },
);
