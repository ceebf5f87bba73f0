import type { PlacedEntrance } from '@cargo-ride/contract';
import { aHouse, north } from '../testing/a-place';
import { atDoor, followingUnit, unitAtDoor } from './doors';

const house = aHouse('Bulevardi', '20');
const door = (metres: number, rest: Partial<PlacedEntrance>): PlacedEntrance =>
  north({ lat: house.lat, lng: house.lng, kind: 'staircase', ...rest }, metres);
const a = door(10, { ref: 'A', flats: '1-12' });
const b = door(40, { ref: 'B', flats: '13-24' });
const dock = door(70, { kind: 'dock', ref: '2' });

it.each([
  ['', b, 'B'],
  ['a14', b, 'B 14'],
  ['14', b, 'B 14'],
  ['A 4', dock, 'A 4'],
  ['25', door(0, { ref: '2', flats: '21-40' }), '25'],
  ['E 4', door(0, { ref: 'D;E' }), 'E 4'],
  ['A 4', door(0, { ref: 'D;E' }), '4'],
])('a tapped door sets the staircase of "%s" (%#)', (unit, tapped, result) => {
  expect(unitAtDoor(unit, tapped)).toBe(result);
});

it('the pin follows a typed staircase or flat, and only when its door changes', () => {
  const retyped = (from: PlacedEntrance, before: string, after: string) =>
    followingUnit(atDoor(house, from), [a, b, dock], { before, after });

  expect(retyped(a, 'A', 'b')).toEqual(atDoor(house, b));
  expect(retyped(a, '1', '14')).toEqual(atDoor(house, b));
  expect(retyped(dock, 'B 14', 'B 15')).toBeUndefined();
});

it('a stop no longer names a door that its staircase has left, also offline', () => {
  const place = atDoor(house, a);
  expect(followingUnit(place, [], { before: 'A', after: 'B' })).toEqual({
    ...place,
    entrance: undefined,
  });
});
