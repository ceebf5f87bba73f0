import type { Place } from '@cargo-ride/contract';
import { aHouse, north } from '../testing/a-place';
import { nameOf, unnamedPin } from './address-text';
import { isNudge, relabel } from './pin';

const house = aHouse('Siilitie', '9');
const town: Place = {
  lat: 60.5,
  lng: 26,
  label: 'Haukivaara',
  town: 'Haukivaara',
  precision: 'area',
  typedAddress: 'Koulukatu 3',
};

it('takes a move of up to 50 m from a door as a nudge', () => {
  expect(isNudge(house, north(house, 49))).toBe(true);
  expect(isNudge(house, north(house, 51))).toBe(false);
  expect(isNudge(town, north(town, 1))).toBe(false);
});

it('keeps a typed address that the map lacks, unless the pin lands on a house', () => {
  expect(relabel(town, unnamedPin(town))).toMatchObject({
    label: 'Koulukatu 3',
    town: 'Haukivaara',
    precision: 'pin',
  });
  expect(nameOf(relabel(town, house))).toBe('Siilitie 9');
});
