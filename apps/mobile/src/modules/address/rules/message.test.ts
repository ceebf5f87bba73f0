import type { OtherAddress } from '@cargo-ride/contract';
import { aHouse, details } from '../testing/a-place';
import { castOf, mayBePastedMessage, withOther } from './message';

it.each([
  ['', 'Nouto Siilitie 9, puh 040 1234567', true],
  ['Kauppakartanonkatu 17 B 24', 'Siilitie 9, ovikoodi 4821', true],
  ['Siilitie 9 A 4, ovikoodi 1111', 'Siilitie 9, puh 040 1234567', true],
  ['Kauppakartanonkatu 17', 'Kauppakartanonkatu 17 B 24', false],
  ['Kauppakartanonkatu 17 B 24', 'Kauppakartanonkatu 1 B 24', false],
  ['', 'Kauppakartanonkatu', false],
])('from "%s" to "%s" may be a pasted message: %s', (before, after, is) => {
  expect(mayBePastedMessage(before, after)).toBe(is);
});

it('an address set aside replaces the unsure stop, and a second tap undoes it', () => {
  const pickup = { place: aHouse('Torikatu', '2'), sure: false, ...details };
  const dropoff = { place: aHouse('Siilitie', '9'), sure: true };
  const other: OtherAddress = {
    place: aHouse('Torikatu', '4'),
    sure: true,
    why: 'alternative',
  };
  const read = castOf({ stops: [pickup, dropoff], others: [other] }, 'dropoff');

  const changed = withOther(read, other, 'dropoff');
  expect([changed.pickup, changed.dropoff]).toEqual([other, dropoff]);
  expect(withOther(changed, changed.others[0]!, 'dropoff')).toMatchObject({
    pickup,
    dropoff,
    others: [{ place: other.place }],
  });
});
