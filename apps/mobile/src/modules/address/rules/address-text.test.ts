import { aHouse } from '../testing/a-place';
import { localityOf, splitUnit, writeAddress } from './address-text';

it.each([
  ['Siilitie 9 B 7', aHouse('Siilitie', '9', { unit: 'B 7' })],
  ['Siilitie 11b as. 7', aHouse('Siilitie', '11b', { unit: '7' })],
  ['Ozo g. 9-12', aHouse('Ozo g.', '9', { unit: '12', country: 'LT' })],
])('writes %s as its country does', (text, place) => {
  expect(writeAddress(place)).toBe(text);
});

it.each([
  ['B 7', { stair: 'B', flat: '7' }],
  ['Ä', { stair: 'Ä' }],
  ['12', { flat: '12' }],
  ['Dock 2', {}],
])('reads the unit %s', (unit, parts) => {
  expect(splitUnit(unit)).toEqual(parts);
});

it('gives a shop its street address', () => {
  const place = aHouse('Kauppakatu', '8', {
    label: 'Lokkimarket',
    precision: 'place',
    postcode: '00100',
  });
  expect(localityOf(place)).toBe('Kauppakatu 8 · 00100 Lokkilahti');
});

it("names a village's municipality", () => {
  const place = aHouse('Liepų g.', '3', {
    town: 'Darius',
    municipality: 'Varėnos r. sav.',
  });
  expect(localityOf(place)).toBe('Darius · Varėnos r. sav.');
});
