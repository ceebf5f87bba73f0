import {
  maxLength,
  placeSchema,
  searchResultSchema,
} from '@cargo-ride/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleFacts } from '../sample/testing';
import { sampleRegions } from '../testing';
import { createGeocoder } from './create-geocoder';
import { words } from './grammar/grammar';

const geocoder = createGeocoder(await sampleRegions());
const seeded = { seed: 1, numRuns: 500 };

const pieces = [
  ...words(`Bulevardi Kirkkokadulle Mannerh Urho katu linja Lokkilahti Haukivaara Lokkimarket
    Gedimino Kryžiokų Sodų Liepiškio 9-oji pr. g. k. m. r. sav. J. ir as. bt. rappu krs PL Oy UAB
    A b K 0 1 12 15-17 999 00120 LT- 60.4 25.95 geo: https:// :ssa İ ß ﬃ ½ 😀 . , - / ( # "`),
  ...[' ', '\n', '\0', '\u0308', '\ud800'],
];
const addressLike = fc
  .tuple(
    fc.array(fc.constantFrom(...pieces), { maxLength: 12 }),
    fc.constantFrom(' ', ''),
  )
  .map(([parts, gap]) => parts.join(gap));
const anyText = fc.string({
  unit: 'binary',
  maxLength: maxLength.query / 2,
  size: 'max',
});
const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const position = fc.oneof(
  fc.constantFrom(undefined, ...Object.values(sampleFacts.centres)),
  anyPoint,
);

function expectSoundResult(query, near) {
  const { places } = searchResultSchema.parse(geocoder.search(query, near));
  expect(places.length).toBeLessThanOrEqual(8);
  expect(new Set(places.map(({ key }) => key)).size).toBe(places.length);
  for (const { label, matched } of places) {
    const offsets = [0, ...matched.flat(), label.length];
    expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
  }
}

describe('search', () => {
  it('answers any text within the contract', () => {
    fc.assert(fc.property(anyText, position, expectSoundResult), seeded);
  });

  it('answers any jumble of address parts within the contract', () => {
    fc.assert(fc.property(addressLike, position, expectSoundResult), seeded);
  });

  // Work that doubled with each repeat would never end.
  it('answers a few parts repeated up to the longest query', () => {
    const repeated = addressLike.map(text =>
      ''.padEnd(maxLength.query, text.slice(0, 20)),
    );
    fc.assert(fc.property(repeated, position, expectSoundResult), {
      ...seeded,
      numRuns: 150,
    });
  });

  it('never loses a unit, whatever becomes of the street, number and town', () => {
    const parts = fc.record({
      street: fc.constantFrom(
        'Bulevardi',
        'Bulevrdi',
        'Kirkkokadulle',
        'Linnasaari C',
        '5. linja',
      ),
      number: fc.integer({ min: 1, max: 300 }),
      stair: fc.constantFrom(...'ABCDEFGHIJK'),
      flat: fc.integer({ min: 1, max: 999 }),
      town: fc.constantFrom(
        '',
        ' Lokkilahti',
        ', 90100 Koivukoski',
        ' Haukivaara',
      ),
    });
    fc.assert(
      fc.property(parts, ({ street, number, stair, flat, town }) => {
        const { places } = geocoder.search(
          `${street} ${number} ${stair} ${flat}${town}`,
        );
        expect(places[0]).toMatchObject({
          houseNumber: `${number}`,
          unit: `${stair} ${flat}`,
        });
      }),
      seeded,
    );
  });
});

it('names any point on Earth without moving it', () => {
  fc.assert(
    fc.property(anyPoint, point => {
      expect(placeSchema.parse(geocoder.reverse(point))).toMatchObject({
        ...point,
      });
    }),
    seeded,
  );
});
