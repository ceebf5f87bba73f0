import { aHouse } from '../testing/a-place';
import { searchTermsOf } from './search-terms';

const anchor = aHouse('Kirkkokatu', '5', { town: 'Koivukoski' });

it.each([
  ['Kirkkokatu 7', 'Kirkkokatu 7, Koivukoski'],
  ['Kirkkokatu 7 B 12', 'Kirkkokatu 7 B 12, Koivukoski'],
  ['Kirkkokatu 7 as. 2', 'Kirkkokatu 7 as. 2, Koivukoski'],
  ['Kirkkokatu 7 Lokkilahti', 'Kirkkokatu 7 Lokkilahti'],
  ['Kirkkokatu 7 00100', 'Kirkkokatu 7 00100'],
  ['Koulukatu 7', 'Koulukatu 7'],
])('after a pick in Koivukoski, searches "%s" as "%s"', (text, query) => {
  expect(searchTermsOf({ text, anchor, source: 'customer' }).query).toBe(query);
});
