import { isApproximate } from '@cargo-ride/contract';
import { aHouse, anUnmappedAddress, details, north } from '../testing/a-place';
import { nameOf, unnamedPin } from './address-text';
import { addressAfterMove, isNudge, movedTo, pinnedAt } from './pin';

const house = aHouse('Siilitie', '9', { unit: 'B 7' });
const neighbour = north(aHouse('Siilitie', '15'), 90);
const missing = aHouse('Siilitie', '17', {
  precision: 'street',
  nearestNumber: '9',
});
const unmapped = anUnmappedAddress('Koulukatu 3');

it('takes a move of up to 50 m from a door as a nudge', () => {
  expect(isNudge(house, north(house, 49))).toBe(true);
  expect(isNudge(house, north(house, 51))).toBe(false);
  expect(isNudge(unmapped, north(unmapped, 1))).toBe(false);
});

it('a pin that the customer has placed is no longer approximate', () => {
  expect(isApproximate(missing)).toBe(true);
  expect(isApproximate(pinnedAt(missing, north(missing, 10)))).toBe(false);
});

it.each([
  [house, neighbour, 'Siilitie 15'],
  [missing, neighbour, 'Siilitie 17'],
  [missing, aHouse('Torikatu', '2'), 'Torikatu 2'],
  [unmapped, unnamedPin(unmapped), 'Koulukatu 3'],
  [unmapped, { ...neighbour, town: 'Haukivaara' }, 'Koulukatu 3'],
  [unmapped, neighbour, 'Siilitie 15'],
])(
  'an address that the map lacks is not renamed after a neighbour (%#)',
  (from, found, name) => {
    expect(nameOf(addressAfterMove(from, found))).toBe(name);
  },
);

it('leaves the flat, note and contact behind when the pin moves to another door', () => {
  const stop = { place: house, ...details };
  const yard = pinnedAt(house, north(house, 400));
  expect(movedTo(stop, yard)).toEqual({ ...stop, place: yard });
  expect(movedTo(stop, neighbour)).toEqual({ place: neighbour });
});
