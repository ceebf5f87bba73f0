import { expect, test } from 'vitest';
import { isSameStreet } from './street-name';

test.each([
  ['Hämeentie', 'HAMEENTIE', true],
  ['Urho Kekkosen katu', 'Urho Kekkosenkatu', true],
  ['Gedimino prospektas', 'Gedimino pr.', true],
  ['J. Basanavičiaus g.', 'Jono Basanavičiaus gatvė', true],
  ['Gedimino g.', 'Gedimino pr.', false],
  ['Siilitie', 'Siilikuja', false],
  ['', '', false],
])('%j and %j are the same street: %s', (one, other, isSame) => {
  expect(isSameStreet(one, other)).toBe(isSame);
});
