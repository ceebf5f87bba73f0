import { describe, expect, it } from 'vitest';
import { range } from 'es-toolkit';
import { createGeocoder } from '../create-geocoder';
import { gazetteerOf } from '../testing/gazetteer';
import { searcher } from '../testing/rows';

const helsinki = { name: 'Helsinki', lat: 60.2, lng: 24.9 };
const vantaa = { name: 'Vantaa', lat: 60.35, lng: 25 };
const oulu = { name: 'Oulu', lat: 65, lng: 25.5 };
const vilnius = { name: 'Vilnius', lat: 54.7, lng: 25.3 };
const siauliai = { name: 'Šiauliai', lat: 55.9, lng: 23.3 };
const akmene = { name: 'Akmenė', lat: 56.25, lng: 22.75 };
const grigiskes = {
  name: 'Grigiškės',
  municipality: 'Vilnius',
  lat: 54.67,
  lng: 25.09,
};
const village = (name, municipality, lat, lng) => ({
  name,
  municipality,
  town: municipality,
  kind: 'village',
  lat,
  lng,
});
const villages = [
  village('Dainava', 'Varėnos rajono savivaldybė', 54.15, 24.7),
  village('Šiauliai', 'Širvintų rajono savivaldybė', 54.95, 25),
  village('Rudnia', 'Varėnos rajono savivaldybė', 54.05, 24.6),
  village('Darius', 'Klaipėdos rajono savivaldybė', 55.6, 21.8),
  village('Gilaičiai', 'Plungės rajono savivaldybė', 56, 21.9),
  village('Dovainiai', 'Plungės rajono savivaldybė', 56.005, 21.83),
  ...range(40).map(i =>
    village(
      `Kaimas${'abcdefghij'[i % 10]}${'klmn'[i % 4]}`,
      'Vilniaus rajono savivaldybė',
      54.6 + i / 200,
      25,
    ),
  ),
];
const [dainava, smallSiauliai, rudnia, , , dovainiai, ...others] = villages;
const shop = (name, lng) => ({
  name,
  kind: 'supermarket',
  town: 'Helsinki',
  lat: 60.2,
  lng,
});
const square = (name, { lat, lng }) => ({
  name,
  border: {
    type: 'Polygon',
    coordinates: [
      [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, -1],
      ].map(([x, y]) => [lng + x / 5, lat + y / 10]),
    ],
  },
});

const geocoder = createGeocoder([
  {
    ...gazetteerOf(
      'FI',
      [
        [helsinki, 'Kivalterintie', ['4']],
        [helsinki, 'Köysikuja', ['2']],
        [helsinki, 'Fleminginkatu', ['12a', '12b']],
        [helsinki, 'Vanha Sahatie', ['11']],
        [helsinki, 'Urho Kekkosen katu', ['1']],
        [helsinki, 'Suomenlinna B', ['17']],
        [helsinki, 'Hämeentie', ['1', '12']],
        [helsinki, 'Kansankuja', ['5']],
        [vantaa, 'Ruokopolku', ['4']],
        [oulu, 'Kanankuja', ['5']],
        [oulu, 'Mäkelininkatu', ['12']],
      ],
      [
        { name: 'Turku', kind: 'town', lat: 60.45, lng: 22.27 },
        shop('Jumbowl', 24.9),
        ...[24.9, 24.95, 25, 25.05].map(lng => shop('Lidl', lng)),
      ],
    ),
    municipalities: [square('Helsinki', helsinki)],
  },
  {
    ...gazetteerOf(
      'LT',
      [
        [vilnius, 'Justiniškių g.', ['62A']],
        [vilnius, 'Savanorių pr.', ['16']],
        [vilnius, 'Ozo g.', ['25']],
        [vilnius, 'Pašto g.', ['30']],
        [grigiskes, 'Pašto g.', ['1', '3']],
        [grigiskes, 'Šviesos g.', ['1']],
        [akmene, 'Stoties g.', ['4']],
        [siauliai, 'Vilniaus g.', ['16']],
        [smallSiauliai, 'Vilniaus g.', ['16']],
        [dainava, 'Miško g.', ['11']],
        [rudnia, 'Rudnios k.', ['6']],
        [dovainiai, 'Vingio g.', ['30']],
        ...others.map(other => [other, 'Miško g.', ['11']]),
      ],
      [
        ...villages,
        { ...siauliai, kind: 'town', population: 100_000 },
        { name: 'Varėna', kind: 'town', lat: 54.21, lng: 24.57 },
        { name: 'Naujoji Akmenė', kind: 'town', lat: 56.32, lng: 23.3 },
        { name: 'Kaunas', kind: 'town', lat: 54.9, lng: 23.9 },
      ],
    ),
    municipalities: [square('Varėnos rajono savivaldybė', dainava)],
  },
]);
const inHelsinki = searcher(geocoder, helsinki);
const inVilnius = searcher(geocoder, vilnius);

describe('typed in Helsinki', () => {
  it.each([
    'Kivalterintie 4',
    'Kivaltrintie 4',
    'Kivalterin 4',
    'Kekkosen katu 1',
    'Ruohopolku 4, Vantaa',
    'Kanankuja 5, Oulu',
    'Virtanen, Hämeentie 12, 00530',
    'Jumbowl',
  ])('%j is sure', query => {
    expect(inHelsinki.places(query)[0].sure).toBe(true);
  });

  it.each([
    ['Kivalterinkuja 4, Helsinki', { ignored: 'Kivalterinkuja' }],
    ['Kolvikuja 2, Helsinki', { guessed: 'Kolvikuja' }],
    ['Ruohopolku 4', { guessed: 'Ruohopolku' }],
    ['Sahatie 11', { guessed: 'Sahatie' }],
    ['Suomenlinna E 17', { guessed: 'Suomenlinna E' }],
    ['Kanankuja 5, Helsinki', { guessed: 'Kanankuja' }],
    ['Köysi 2', { guessed: 'Köysi' }],
    ['Hämeentie 1O', { guessed: '1' }],
    ['Hämeentie 1O B', { guessed: '1o' }],
    ['Jumbo', { guessed: 'Jumbo' }],
    ['Uusi Hämeentie 12, Helsinki', { ignored: 'Uusi' }],
    ['Hämeentie 12 tai 14, Helsinki', { ignored: '14' }],
    ['Hämeentie 12 ja 14', { ignored: '14' }],
    ['Jumbowl 15', { ignored: '15' }],
    ['Kanankuja 5', { town: 'Oulu', tied: true }],
    ['Lidl', { tied: true }],
    ['Mäkelininkatu 12', { farOff: true }],
    ['Hämeentie 12, 20540', { town: 'Turku', typedAddress: 'Hämeentie 12' }],
  ])('%j asks', (query, reason) => {
    expect(inHelsinki.places(query)[0]).toMatchObject({
      sure: false,
      ...reason,
    });
  });

  it('a far-fetched guess is not listed', () => {
    expect(inHelsinki.rows('Meklininkatu 12')).toEqual([]);
    expect(inHelsinki.rows('Fleminginkatu 12a')).toEqual([
      'Fleminginkatu 12a, Helsinki',
    ]);
  });
});

describe('typed in Vilnius', () => {
  it.each([
    ['Justiniškių 62-14', { houseNumber: '62A', unit: '14', guessed: '62' }],
    ['Savanorių pr. 16, LT-44253', { town: 'Kaunas', precision: 'area' }],
    ['Savanorių pr. 16, 44253 Vilnius', { ignored: '44253' }],
    ['Ozo g. 25, Darius', { label: 'Ozo g. 25', ignored: 'Darius' }],
    ['Ozo g. 25, Nežinomų k., Vilnius', { ignored: 'Nežinomų' }],
    ['Vingio g. 30, Gilaičių k.', {}],
    ['Miško g. 11, Varėn', {}],
    ['Pašto g. 1, Vilnius', {}],
    ['Stoties g. 4, Naujoji Akmenė', {}],
    ['Miško g. 11', { tied: true }],
  ])('%j asks', (query, reason) => {
    expect(inVilnius.places(query)[0]).toMatchObject({
      sure: false,
      ...reason,
    });
  });

  it.each([
    ['Varėnos r. sav., Dainavos k., Miško g. 11', dainava],
    ['Miško g. 11, Dainava', dainava],
    ['Miško g. 11, Dainava, Varėn', dainava],
    ['Šviesos g. 1, Vilnius', grigiskes],
    ['Rudnia 6, Varėnos r.', rudnia],
    ['Vilniaus g. 16, Šiaulių k.', smallSiauliai],
    ['Šiauliai, Vilniaus g. 16, 76265', siauliai],
    ['Vilniaus g. 16, Šiauliai', siauliai],
    ['Savanorių pr. 16, LT-03116', vilnius],
  ])(
    '%j is sure of its town and municipality',
    (query, { name, municipality }) => {
      expect(inVilnius.places(query)[0]).toMatchObject({
        sure: true,
        town: name,
        municipality,
      });
    },
  );
});
