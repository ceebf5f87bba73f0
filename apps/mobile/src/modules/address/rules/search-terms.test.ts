import { aHouse, anUnmappedAddress, suggested } from '../testing/a-place';
import { afterTyping } from './draft';
import { pinnedAt } from './pin';
import { searchFrom, searchTermsOf } from './search-terms';

const unmapped = anUnmappedAddress('Kirkkokatu 7');
const namesake = aHouse('Kirkkokatu', '7');

/** Answers as the server does: a town that it has no streets of is second to a house that the words name. */
async function search(query: string) {
  const isNamed = /Lokkilahti|00100/.test(query);
  if (
    !query.includes('Haukivaara') ||
    (isNamed && query.endsWith('Lokkilahti'))
  )
    return { places: [suggested(namesake)] };
  const ignored = isNamed ? undefined : 'Haukivaara';
  return {
    places: [
      suggested(unmapped, { sure: false }),
      suggested(namesake, { sure: isNamed, ignored }),
    ],
  };
}

const townFound = async (held: typeof unmapped, text: string) => {
  const field = afterTyping({ text: '', chosen: { place: held } }, text);
  return (await searchFrom(searchTermsOf(field), search)).places[0]?.town;
};

it.each([
  ['Kirkkokatu 7 B 12', 'Haukivaara'],
  ['Kirkkokatu 7 rappu B, ovikoodi 1234', 'Haukivaara'],
  ['Kirkkokatu 9', 'Haukivaara'],
  ['Kirkkokatu 7 Lokkilahti', 'Lokkilahti'],
  ['Kirkkokatu 7 00100', 'Lokkilahti'],
  ['Koulukatu 7', 'Lokkilahti'],
])('over a pin in Haukivaara, "%s" is found in %s', async (text, town) => {
  expect(await townFound(pinnedAt(unmapped, unmapped), text)).toBe(town);
});

it('a typed town wins though the map lacks its streets', async () => {
  expect(await townFound(namesake, 'Kirkkokatu 7, Haukivaara')).toBe(
    'Haukivaara',
  );
});
