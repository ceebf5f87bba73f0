import { aHouse, details, north } from '../testing/a-place';
import { doubtAboutFix, stopAtDevice } from './device-stop';

const house = aHouse('Hämeentie', '20');
const shop = { place: north({ ...house, unit: 'Dock 2' }, 40), ...details };
const flat = { place: { ...house, unit: 'B 7' } };
const nextDoor = aHouse('Hämeentie', '22');

it('a phone at a saved address, or at its pin, is that place', () => {
  expect(stopAtDevice({ place: house }, [shop])).toEqual(shop);
  expect(stopAtDevice({ place: north(nextDoor, 50) }, [shop])).toEqual(shop);
});

it.each([
  ['next door', { place: north(nextDoor, -10) }, [shop]],
  ['with a coarse fix', { place: house, doubt: doubtAboutFix(400) }, [shop]],
  ['between two saved places', { place: north(house, 20) }, [shop, flat]],
])('a phone %s takes nothing from a saved place', (_, fix, saved) => {
  expect(stopAtDevice(fix, saved)).toBe(fix);
});
