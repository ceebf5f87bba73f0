import { expect, test } from 'vitest';
import { fold, normalise, tokenise } from './text';

test.each([
  ['Kalvarijų g. 125А', 'Kalvarijų g. 125A'],
  ['Kalvarijų g. 125 Б', 'Kalvarijų g. 125 B'],
  ['Kаlvаrijų g. 12в', 'Kalvarijų g. 12v'],
  ['Жиpмуну 12 в Вильнюсе', 'Жирмуну 12 в Вильнюсе'],
])('a letter from the other keyboard in %s is put right', (typed, meant) => {
  expect(normalise(typed)).toBe(meant);
});

test('folding keeps every offset', () => {
  expect(fold('Вильнюс, Жирмуну, Łukiska')).toBe('viljnus, zirmunu, lukiska');
});

test('a Cyrillic word is spelt as on a Latin keyboard', () => {
  const { tokens } = tokenise('Вильнюс, Жирмуну');
  expect(tokens.map(({ word }) => word)).toEqual(['vilnyus', 'zhirmunu']);
});
