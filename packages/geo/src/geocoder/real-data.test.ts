import { metresBetween } from '@cargo-ride/contract';
import { deburr } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { centreRegion, hasSharedData, realRegions } from '../testing';
import { createGeocoder } from './create-geocoder';
import {
  digitransitErrors,
  firstResult,
  hasFields,
  isHouse,
  randomAddresses,
  readCases,
  withTypo,
} from './testing';

const shareOf = (items, passes) => items.filter(passes).length / items.length;

describe.skipIf(!hasSharedData)('search on real data', () => {
  let geocoder;
  let addresses;

  beforeAll(async () => {
    const regions = await realRegions();
    geocoder = createGeocoder(regions);
    addresses = randomAddresses(regions, 2000);
  });

  const ranksOf = write =>
    addresses.map(address =>
      geocoder
        .search(write(address), address.near)
        .places.findIndex(place => isHouse(place, address)),
    );

  it('reads every address form', () => {
    const forms = readCases('address-forms.jsonl');
    expect(forms).not.toEqual([]);
    expect(
      forms.filter(form => !hasFields(firstResult(geocoder, form), form.first)),
    ).toEqual([]);
  });

  it('answers every hard search rightly, or asks where it may', () => {
    const cases = readCases('hard-searches.jsonl');
    const isRight = ({ first, at, ask }, row) =>
      (ask && !row?.sure) ||
      (row?.sure &&
        (at ? metresBetween(at, row) <= 40 : first && hasFields(row, first)));
    // The word may be a village, so the house comes first with a question.
    const named = cases.find(({ query }) => query === 'Ozo g. 25, Darius');
    expect(firstResult(geocoder, named)).toMatchObject({
      ...named.first,
      ignored: 'Darius',
    });
    expect(
      cases.filter(
        each => each !== named && !isRight(each, firstResult(geocoder, each)),
      ),
    ).toEqual([]);
  });

  it.each(['Meklininkatu 12', 'Tripla', 'Pärnu mnt 10, Tallinn'])(
    'lists no far-fetched guess for %j',
    query => {
      expect(
        firstResult(geocoder, { query, near: '60.1699,24.9384' }),
      ).toBeUndefined();
    },
  );

  it('puts 95% of the Digitransit addresses within 300 m', () => {
    expect(
      shareOf(digitransitErrors(geocoder), metres => metres <= 300),
    ).toBeGreaterThanOrEqual(0.95);
  });

  it('finds an address with one typo and no accents', () => {
    const ranks = ranksOf(
      ({ street, number }) => `${withTypo(street)} ${number}`,
    );
    expect(shareOf(ranks, rank => rank === 0)).toBeGreaterThanOrEqual(0.99);
    expect(
      shareOf(ranks, rank => rank >= 0 && rank < 3),
    ).toBeGreaterThanOrEqual(0.998);
  });

  it.each([
    [
      'as on mail',
      ({ street, number, town }) => `${street} ${number}, ${town}`,
    ],
    ['backwards', ({ street, number, town }) => `${town} ${number} ${street}`],
    [
      'in haste',
      ({ street, number, town }) =>
        deburr(`${street.replaceAll(' ', '')}${number} ${town}`).toLowerCase(),
    ],
  ])('puts an address first when it is written %s', (_, write) => {
    expect(shareOf(ranksOf(write), rank => rank === 0)).toBeGreaterThanOrEqual(
      0.998,
    );
  });

  it('never takes the district around Vilnius for the city', () => {
    const towns = addresses
      .filter(({ town }) => town === 'Vilnius')
      .map(
        ({ street, number, near }) =>
          geocoder.search(`${street} ${number}, Vilniaus r.`, near).places[0]
            .town,
      );
    expect(new Set(towns)).toEqual(new Set(['Vilniaus rajono savivaldybė']));
  });

  it('finds a door and a shop in a stock extract alone', async () => {
    const { search } = createGeocoder([await centreRegion()]);
    expect(search('Bulevarden 12 A 3').places[0]).toMatchObject({
      street: 'Bulevardi',
      town: 'Helsinki',
      precision: 'house',
    });
    expect(search('Stockmann').places[0]).toMatchObject({
      precision: 'place',
      street: 'Aleksanterinkatu',
    });
  });
});
