import { describe, expect, it } from 'vitest';
import { createGeocoder } from '../create-geocoder';
import { gazetteerOf } from '../testing/gazetteer';
import { searcher } from '../testing/rows';

const helsinki = { name: 'Helsinki', lat: 60.2, lng: 24.9 };
const vantaa = { name: 'Vantaa', lat: 60.35, lng: 25 };
const oulu = { name: 'Oulu', lat: 65, lng: 25.5 };
const vilnius = { name: 'Vilnius', lat: 54.7, lng: 25.3 };

const geocoder = createGeocoder([
  gazetteerOf(
    'FI',
    [
      [vantaa, 'Siilitie', []],
      [vantaa, 'Siilitie', []],
      [vantaa, 'Koulutie', []],
      [helsinki, 'Siilitie', ['9', '11', '15']],
      [oulu, 'Siilitie', ['11', '13', '17', '61']],
      [oulu, 'Koulutie', ['3']],
      [helsinki, 'Kansankuja', ['5']],
      [oulu, 'Kanankuja', ['5']],
      [helsinki, 'Allitie', ['8']],
      [helsinki, 'Hallitie', ['8']],
      [helsinki, 'Saratie', ['1']],
      [helsinki, 'Särätie', ['1']],
      [helsinki, 'Vaasankatu', ['5']],
      [helsinki, 'Kotipolku - Talin siirtolapuutarha', ['41']],
    ],
    [
      {
        name: 'Susisaari',
        kind: 'landmark',
        town: 'Helsinki',
        lat: 60.14,
        lng: 24.98,
      },
      { name: 'Vaasa', kind: 'town', lat: 63.1, lng: 21.6, population: 70_000 },
      {
        name: 'Kaskinen',
        kind: 'town',
        lat: 62.4,
        lng: 21.2,
        population: 1000,
      },
    ],
  ),
  gazetteerOf(
    'LT',
    [
      [vilnius, 'J. Zikaro g.', ['2', '6']],
      [vilnius, 'Juozo Zikaro g.', ['4']],
      [vilnius, 'Degutiškių g.', ['5']],
    ],
    [
      { name: 'Degutiškės', kind: 'village', lat: 55.7, lng: 26.1 },
      { name: 'Darius', kind: 'village', lat: 55.6, lng: 21.8 },
    ],
  ),
]);
const { places, rows, firstRow } = searcher(geocoder, helsinki);

describe('a real house far away', () => {
  it('ranks above another town’s street without numbers, which is listed once', () => {
    expect(rows('Siilitie 11')).toEqual([
      'Siilitie 11, Helsinki',
      'Siilitie 11, Oulu',
      'Siilitie 11, Vantaa (street)',
    ]);
  });

  it('is tied with a much nearer street that may have the number too', () => {
    expect(places('Koulutie 3')).toMatchObject([
      { town: 'Oulu', tied: true },
      { town: 'Vantaa', tied: true },
    ]);
    expect(places('Koulutie 3, Oulu')[0].tied).toBeUndefined();
  });

  it('ranks below a street without numbers right by the user', () => {
    expect(searcher(geocoder, vantaa).firstRow('Koulutie 3')).toBe(
      'Koulutie 3, Vantaa (street)',
    );
  });

  it('ranks below a number that the user’s own street is likely to have', () => {
    expect(firstRow('Siilitie 13')).toBe(
      'Siilitie 13, Helsinki (interpolated)',
    );
    expect(firstRow('Siilitie 17')).toBe('Siilitie 17, Helsinki (street)');
  });

  it('ranks above a number far past the end of the user’s own street', () => {
    expect(firstRow('Siilitie 61')).toBe('Siilitie 61, Oulu');
  });
});

describe('the exact spelling', () => {
  it('beats a nearer correction, which is offered next', () => {
    expect(rows('Kanankuja 5')).toEqual([
      'Kanankuja 5, Oulu',
      'Kansankuja 5, Helsinki',
    ]);
  });

  it.each(['Saratie 1', 'Särätie 1'])(
    'tells %j from its twin by the accents',
    label => {
      expect(places(label)[0]).toMatchObject({ label, tied: undefined });
    },
  );

  it('is followed by a house of the same town one typo away', () => {
    expect(rows('Allitie 8')).toEqual([
      'Allitie 8, Helsinki',
      'Hallitie 8, Helsinki',
    ]);
  });

  it('may leave out what follows a dash in the name', () => {
    expect(firstRow('Kotipolulle 41')).toBe(
      'Kotipolku - Talin siirtolapuutarha 41, Helsinki',
    );
  });
});

describe('a word beside an address', () => {
  it.each(['Vaasankatu 5 Vaasa', 'Vaasa Vaasankatu 5'])(
    'is the town in %j, though the street is named for it',
    query => {
      expect(firstRow(query)).toBe('Vaasa, Vaasa (area)');
    },
  );

  it('is a short town’s name in spite of a typo', () => {
    expect(firstRow('Siilitie 11, Oullu')).toBe('Siilitie 11, Oulu');
  });

  it('is not taken for a small town one letter away', () => {
    expect(firstRow('Vaasankatu 5 A 3, Koskinen')).toBe(
      'Vaasankatu 5 [A 3], Helsinki',
    );
  });

  it('is not taken for a distant village when the town is typed too', () => {
    expect(firstRow('Darius, Degutiškių g. 5, Vilnius')).toBe(
      'Degutiškių g. 5, Vilnius',
    );
  });

  it('tells a village from the street named for it', () => {
    expect(places('Degutiškių k. 5')[0]).toMatchObject({
      label: 'Degutiškės',
      precision: 'area',
    });
  });
});

describe('a street that the data spells both with an initial and in full', () => {
  it.each([
    'Zikaro 4',
    'J. Zikaro g. 4',
    'Juozo Zikaro g. 4',
    'Jouzo Zikaro g. 4',
  ])('gives the real house for %j', query => {
    expect(firstRow(query)).toBe('Juozo Zikaro g. 4, Vilnius');
  });
});

it.each(['Susisaari 21', 'Susisaari B 21'])(
  'lets an island stand in for the street in %j',
  typedAddress => {
    expect(places(`${typedAddress}, Helsinki`)[0]).toMatchObject({
      label: 'Susisaari',
      precision: 'area',
      typedAddress,
    });
  },
);
