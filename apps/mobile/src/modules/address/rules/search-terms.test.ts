import { aHouse, suggested } from '../testing/a-place';
import { afterTyping } from './draft';
import { searchFrom, searchTermsOf } from './search-terms';

const here = aHouse('Kirkkokatu', '7');
const there = aHouse('Kirkkokatu', '7', { town: 'Koivukoski' });
const field = { text: '', chosen: { place: there } };

async function search(query: string) {
  if (!query.includes('Koivukoski')) return { places: [suggested(here)] };
  const ignored = /Lokkilahti|00100/.exec(query)?.[0];
  return { places: [suggested(there, { sure: !ignored, ignored })] };
}

it.each([
  ['Kirkkokatu 7 B 12', 'Koivukoski'],
  ['Kirkkokatu 7 halli 3, ovikoodi 1234', 'Koivukoski'],
  ['Kirkkokatu 9', 'Koivukoski'],
  ['Kirkkokatu 7 Lokkilahti', 'Lokkilahti'],
  ['Kirkkokatu 7 00100', 'Lokkilahti'],
  ['Koulukatu 7', 'Lokkilahti'],
])('over an address in Koivukoski, "%s" is found in %s', async (text, town) => {
  const terms = searchTermsOf(afterTyping(field, text));
  expect((await searchFrom(terms, search)).places).toMatchObject([{ town }]);
});
