import { expect, test } from 'vitest';
import { readHouseNumbers } from './house-numbers';

test.each([
  ['FI', '12', ['12']],
  ['FI', '012', ['12']],
  ['FI', '12.0', ['12']],
  ['FI', '12,00', ['12']],
  ['FI', '12 A', ['12a']],
  ['FI', '12 B 7', ['12']],
  ['FI', '2a B 12', ['2a']],
  ['FI', '15 – 17', ['15-17']],
  ['FI', '3, 2. krs', ['3']],
  ['FI', '1;3', ['1', '3']],
  ['FI', '1, 3a', ['1', '3a']],
  ['FI', '05-Jul', []],
  ['FI', '2026-05-07', []],
  ['FI', 'A', []],
  ['LT', '29b', ['29B']],
  ['LT', '9-12', ['9']],
  ['LT', '4 k2', ['4 K2']],
  ['LT', '4A korp. 2', ['4A K2']],
] as const)('in %s, "%s" names the houses %j', (country, text, numbers) => {
  expect(readHouseNumbers(text, country).map(({ number }) => number)).toEqual(
    numbers,
  );
});

test('a letter before the number belongs to the street', () => {
  expect(readHouseNumbers('C 31', 'FI')).toEqual([
    { number: '31', streetLetter: 'C' },
  ]);
});
