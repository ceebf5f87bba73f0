import type { Place } from '@cargo-ride/contract';
import { aHouse, north, suggested } from '../testing/a-place';
import { knownOptions, rankOptions } from './place-options';

const warehouse = aHouse('Hämeentie', '20');
const flat = aHouse('Siilitie', '11', { unit: 'B 7' });
const known = knownOptions({
  saved: [
    {
      id: 'saved',
      name: 'Warehouse',
      place: north(warehouse, 30),
      note: 'Dock 2',
    },
  ],
  recent: [
    { id: 'saved too', place: warehouse },
    { id: 'recent', place: flat },
  ],
});

const rowsFor = (text: string, ...found: Place[]) =>
  rankOptions(text, known, found.map(suggested)).map(
    ({ origin, title }) => `${origin}: ${title}`,
  );

it('offers saved and then recent places for an empty field, each once', () => {
  expect(rowsFor('')).toEqual(['saved: Warehouse', 'recent: Siilitie 11']);
});

it.each(['ware', 'HAMEEN', 'hämeentie 20, lokki'])(
  'finds a saved place by "%s"',
  text => {
    expect(rowsFor(text)).toEqual(['saved: Warehouse']);
  },
);

it.each([
  'Siilitie 1',
  'Siilitie 7',
  'Siilitie 11 A',
  'Siilitie 11 B 70',
  'Siilitie 11 B 7 Koivukoski',
])('does not offer Siilitie 11 B 7 for "%s"', text => {
  expect(rowsFor(text)).toEqual([]);
});

it('ranks a known place above the search, and drops its double', () => {
  expect(rowsFor('hämeentie', aHouse('Hämeentie', '2'), warehouse)).toEqual([
    'saved: Warehouse',
    'search: Hämeentie 2',
  ]);
});

it('gives a known place found through a typo its own pin and note', () => {
  expect(
    rankOptions('hameetie 20', known, [suggested(warehouse)]),
  ).toMatchObject([
    { origin: 'saved', stop: { note: 'Dock 2', place: north(warehouse, 30) } },
  ]);
});

it('keeps the same address in another town apart', () => {
  expect(rowsFor('hämeentie 20', { ...warehouse, town: 'Koivukoski' })).toEqual(
    ['saved: Warehouse', 'search: Hämeentie 20'],
  );
});
