import { metresBetween } from '@cargo-ride/contract';
import { describe, expect, it } from 'vitest';
import { sampleDoor, sampleFacts } from '../../sample/testing';
import { sampleRegions } from '../../testing';
import { createGeocoder } from '../create-geocoder';
import { keystrokes, searcher } from '../testing/rows';

const { centres } = sampleFacts;
const geocoder = createGeocoder(await sampleRegions());
const { places, rows, firstRow } = searcher(geocoder, centres.lokkilahti);

describe('a street in two towns', () => {
  it('is one row for each town, nearest first, until a number is typed', () => {
    expect(rows('Kirkkok')).toEqual([
      'Kirkkokatu, Lokkilahti (street)',
      'Kirkkokatu, Koivukoski (street)',
    ]);
  });

  it('is settled by nearness', () => {
    const [first] = searcher(geocoder, centres.koivukoski).places(
      'Kirkkokatu 5',
    );
    expect(first).toMatchObject({ town: 'Koivukoski', tied: undefined });
  });

  it('is a tie when the position is unknown', () => {
    expect(searcher(geocoder).places('Kirkkokatu 5')).toMatchObject([
      { tied: true },
      { tied: true },
    ]);
  });

  it.each([
    'Koivukoski',
    'Koivukoskella',
    'Björkfors',
    'Koivuk',
    'Koivukoksi',
    '90100',
  ])('follows %j over nearness', where => {
    expect(firstRow(`Kirkkokatu 5 ${where}`)).toBe('Kirkkokatu 5, Koivukoski');
  });

  it.each(['FI-00121 Lokkilahti', '90100 Lokkilahti', '99999'])(
    'is not filtered out by the postcode of %j',
    where => {
      expect(firstRow(`Kirkkokatu 5, ${where}`)).toBe(
        'Kirkkokatu 5, Lokkilahti',
      );
    },
  );
});

describe('a number that the map lacks', () => {
  it('is placed between its neighbours on its own side', () => {
    const [place] = places('Tehtaankatu 17 A 3');
    const [below, above] = ['15', '19'].map(number =>
      sampleDoor('Tehtaankatu', number),
    );
    const middle = {
      lat: (below.lat + above.lat) / 2,
      lng: (below.lng + above.lng) / 2,
    };
    expect(place).toMatchObject({
      houseNumber: '17',
      unit: 'A 3',
      precision: 'interpolated',
      between: ['15', '19'],
    });
    expect(metresBetween(place, middle)).toBeLessThan(1);
  });

  it('falls back to the nearest number past the end of the street', () => {
    const [place] = places('Bulevardi 999 B 7');
    expect(place).toMatchObject({
      label: 'Bulevardi 999',
      unit: 'B 7',
      precision: 'street',
    });
    expect(
      metresBetween(place, sampleDoor('Bulevardi', place.nearestNumber)),
    ).toBeLessThan(1);
    expect(
      places(`Bulevardi ${Number(place.nearestNumber) + 1}`)[0].precision,
    ).toBe('street');
  });
});

describe('a town whose streets the map lacks', () => {
  it.each([
    ['Kirkkokatu 5 B 7, Haukivaara', 'Haukivaara', 'Kirkkokatu 5', 'B 7'],
    [
      'Kirkkokatu 5 halli 3 Haukivaara',
      'Haukivaara',
      'Kirkkokatu 5',
      'halli 3',
    ],
    ['Haukivaara Kirkkokatu 5', 'Haukivaara', 'Kirkkokatu 5', undefined],
    ['Kirkkokatu 5 Haukivaarassa', 'Haukivaara', 'Kirkkokatu 5', undefined],
    ['Kirkkokatu 5, Haukivara', 'Haukivaara', 'Kirkkokatu 5', undefined],
    ['Kirkkokatu 5, 45100 Haukiv', 'Haukivaara', 'Kirkkokatu 5', undefined],
    ['Kirkkokatu, Haukivaara', 'Haukivaara', 'Kirkkokatu', undefined],
    [
      'Tuntemattomantie 3, Haukivaara',
      'Haukivaara',
      'Tuntemattomantie 3',
      undefined,
    ],
    [
      'Gandravoje, J. Basanavičiaus g. 5-3',
      'Gandrava',
      'J. Basanavičiaus g. 5',
      '3',
    ],
  ])(
    'is offered for %j, with the typed address',
    (query, town, typedAddress, unit) => {
      expect(places(query)[0]).toMatchObject({
        precision: 'area',
        town,
        typedAddress,
        unit,
      });
    },
  );
});

describe('a town or postcode that the map does not know', () => {
  it.each(['Tampere', '33100', '33100 Tampere'])(
    'is reported when %j is ignored',
    ignored => {
      expect(places(`Bulevardi 12 A 3, ${ignored}`)[0]).toMatchObject({
        town: 'Lokkilahti',
        ignored,
      });
    },
  );

  it.each([
    'Bulevardi 12',
    'Bulevardi 12, 00121',
    'Virtanen, Bulevardi 12, Lokkilahti',
    'Bulevardi 12 sisäpiha 00120',
  ])('is not suspected in %j', query => {
    expect(places(query)[0]).toMatchObject({
      label: 'Bulevardi 12',
      ignored: undefined,
    });
  });
});

describe('a name that is only partly right', () => {
  it.each([
    ['Hämeenkatu 3', 'Hämeentie 3', 'Hämeenkatu'],
    ['Gedimino al. 9', 'Gedimino pr. 9', 'Gedimino al'],
    ['Ankkuri Outlet, Lokkilahti', 'Kalustetalo Ankkuri', 'Outlet'],
    ['Kokkimarket', 'Lokkimarket', 'Kokkimarket'],
  ])('is reported in %j', (query, label, ignored) => {
    expect(places(query)[0]).toMatchObject({ label, ignored });
  });

  it('is reported when the town is typed too', () => {
    expect(places('Hämeenkatu 3, Lokkilahti')[0].ignored).toBe('Hämeenkatu');
  });
});

describe('a typed district', () => {
  it.each([
    ['Lokkimarket Sahanmäki', 'Lokkimarket', 'Sahanmäki'],
    ['Länsimäki Lokkimarket, Lokkilahti', 'Lokkimarket', 'Länsimäki'],
    ['Punavuoren rautakauppa', 'Rautakauppa Vasara', 'Punavuoren'],
    ['Baldų namai Žirmūnai', 'Baldų namai', 'Žirmūnai'],
    ['Bulevardi 12, Sahanmäki', 'Bulevardi 12', 'Sahanmäki'],
  ])(
    'is reported when the row for %j is elsewhere',
    (query, label, ignored) => {
      expect(places(query)[0]).toMatchObject({ label, ignored });
    },
  );

  it.each(['Lokkimarket Itäranta', 'Bulevardi 12, Keskusta'])(
    'fits the row for %j',
    query => {
      expect(places(query)[0]).toMatchObject({ ignored: undefined });
    },
  );
});

it.each([
  ['Bulevardi 12 B 7, 3. krs ovikoodi 1234#', '3. krs, ovikoodi 1234#'],
  ['Bulevardi 12 koodi 1234 00120 Lokkilahti', 'koodi 1234'],
  ['Ozo g. 25-4, 2 laiptinė, kodas 4K7788', '2 laiptinė, kodas 4K7788'],
  ['Esimerkki Oy, PL 45, Bulevardi 12', undefined],
])('keeps what a driver needs from %j', (query, note) => {
  expect(places(query)[0]).toMatchObject({ precision: 'house', note });
});

describe('named places', () => {
  it.each([
    'Kalustetalo Ankkuri',
    'ankkuri',
    'Ankkuri Kalustetalo',
    'Ankkuri myymälä',
  ])('finds a shop with its street address by %j', query => {
    expect(places(query)[0]).toMatchObject({
      label: 'Kalustetalo Ankkuri',
      precision: 'place',
      street: 'Teollisuuskatu',
      houseNumber: '14',
    });
  });

  it('lists a chain nearest first, unless the street is typed', () => {
    expect(places('Lokkimarket').map(({ street }) => street)).toEqual([
      'Kauppakatu',
      'Siilitie',
    ]);
    expect(places('Lokkimarket Siilitie')[0]).toMatchObject({
      label: 'Lokkimarket',
      street: 'Siilitie',
    });
  });

  it.each([
    ['rautatieasema', 'Lokkilahden asema', 'station'],
    ['PC Liepa', 'Prekybos centras Liepa', 'mall'],
    ['Punavuoressa', 'Punavuori', 'district'],
    ['Punavuori, Lokkilahti', 'Punavuori', 'district'],
    ['Liepiškio senamiestis', 'Senamiestis', 'district'],
    ['Lokkilahti 00880', '00880', 'postcode'],
    ['Haukivaaraan', 'Haukivaara', 'town'],
    ['Måsvik', 'Måsvik', 'town'],
    ['00120', '00120', 'postcode'],
  ])('finds %j', (query, label, kind) => {
    expect(places(query)[0]).toMatchObject({ label, kind });
  });
});

describe('as typing goes on', () => {
  it.each([
    ['Mann', 'Mannerheimintie'],
    ['Urho', 'Urho Kekkosen katu'],
    ['J. Bas', 'J. Basanavičiaus g.'],
    ['Kryž', 'Kryžiokų Sodų 9-oji g.'],
  ])('a street stays listed from %j to %j', (start, street) => {
    const { key } = places(street)[0];
    for (const query of keystrokes(start, street))
      expect(
        places(query).map(place => place.key),
        query,
      ).toContain(key);
  });

  it.each([
    ['Bulevardi 12', 'Bulevardi 12 B 7, 00120 Lokkilahti, Finland'],
    ['Bulevardi 12', 'Bulevardi 12 as. 9 Lokkilahti'],
    ['Gedimino pr. 9', 'Gedimino pr. 9-12, LT-01103 Liepiškis'],
    ['Gedimino pr. 9', 'Gedimino pr. 9 Liepiškis'],
  ])('a house stays first from %j to %j', (start, whole) => {
    const { key } = places(start)[0];
    for (const query of keystrokes(start, whole))
      expect(places(query)[0].key, query).toBe(key);
  });
});

describe('a row', () => {
  it.each([
    ['manner', ['Manner']],
    ['kekkosen', ['Kekkosen']],
    ['Manner 12', ['Manner', '12']],
    ['Fleminginkatu 12', ['Fleminginkatu 12']],
  ])('marks what %j matched', (query, parts) => {
    const [{ label, matched }] = places(query);
    expect(matched.map(span => label.slice(...span))).toEqual(parts);
  });

  it('has its district, postcode and distance', () => {
    const distanceM = metresBetween(
      centres.lokkilahti,
      sampleDoor('Sahaajankatu', '5'),
    );
    expect(places('Sahaajankatu 5')[0]).toMatchObject({
      district: 'Sahanmäki',
      postcode: '00880',
      distanceM: expect.closeTo(distanceM, -1),
    });
  });

  it('is read by the rules of its own country, wherever the user is', () => {
    expect(firstRow('Gedimino pr. 9-12')).toBe(
      'Gedimino pr. 9 [12], Liepiškis',
    );
  });

  it('stands at typed coordinates', () => {
    const { lat, lng } = sampleDoor('Bulevardi', '12');
    expect(places(`${lat}, ${lng}`)).toMatchObject([
      { label: 'Bulevardi 12', lat, lng },
    ]);
  });

  it.each(['', '  ', ',,,', 'qqqqqqq 5'])('is not made up for %j', query => {
    expect(places(query)).toEqual([]);
  });
});
