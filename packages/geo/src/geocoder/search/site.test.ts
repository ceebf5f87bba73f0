import { expect, it } from 'vitest';
import { tokenise } from '../text';
import { isNamedAfter } from './site';

it.each([
  ['Keski-Pasila', 'Pasilan', true],
  ['Verkių sen.', 'Verkiai', true],
  ['Naujosios Vilnios sen.', 'Naujoji Vilnia', true],
  ['Kallahti', 'Kallio', false],
  ['Myllykallio', 'Kallio', false],
  ['Munkkiniemi', 'Munkkivuori', false],
])('%s is named after %s: %s', (district, typed, verdict) => {
  expect(isNamedAfter(district, tokenise(typed).tokens)).toBe(verdict);
});
