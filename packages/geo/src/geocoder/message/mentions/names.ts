import type { Country } from '@cargo-ride/contract';
import { sortBy } from 'es-toolkit';
import type { Catalogue } from '../../catalogue/catalogue';
import { costs } from '../../costs';
import { matchNames, reaches, type NameMatch } from '../../search/match-names';
import { findMentions, type Mention } from '../../search/mentions';
import { spanOf, type Token } from '../../text';
import type { Located } from '../spans';

/** Words of a message that spell a street or an area of the map, by design or by chance. */
export interface KnownName extends Mention, Located {
  country: Country;
}

/** "Kryžiokų Sodų 9-oji g." */
const mostWordsInName = 5;
/** Of a long text, only this many words are tried against the map, and typos in fewer. */
const [maxWords, maxMisspelt] = [120, 6];
/** A shorter word is within a typo of too many names. */
const shortestMisspelt = 5;

function nearestToNumbers(tokens: Token[]): Token[] {
  const kept = new Set<Token>();
  const numbers = [...tokens.keys()].filter(at => tokens[at]!.isNumber);
  const byNearness = [-1, 0, -2, 1, -3, 2, -4, 3, -5, 4].flatMap(step =>
    numbers.slice(0, maxWords / 4).map(at => tokens[at + step]),
  );
  for (const token of [...byNearness, ...tokens])
    if (token && kept.size < maxWords) kept.add(token);
  // Words that stood apart must not run together into a name.
  let gaps = 0;
  return tokens.flatMap(token => {
    if (!kept.has(token)) gaps++;
    return kept.has(token) ? { ...token, phrase: token.phrase + gaps } : [];
  });
}

/** The streets that a run of words is one letter away from. */
function asMisspeltStreet({ index, tokens, hits }: NameMatch): Mention | [] {
  const [start, end] = spanOf(tokens);
  // A typo never joins a stray word to the name: "i Ozo g."
  if (end - start < shortestMisspelt || tokens[0]!.word.length < 3) return [];
  const streets = hits
    .filter(({ isComplete, typos }) => isComplete && typos === 1)
    .flatMap(hit =>
      index.keys
        .slice(hit.firstKey, hit.endKey)
        .filter(key => reaches(hit, key)),
    )
    .filter(
      key =>
        key.name.split(/[- ]/).length - key.skipped - Number(key.lacksType) >=
        tokens.length,
    )
    .flatMap(({ entry }) => (entry.type === 'street' ? entry : []));
  return streets[0]
    ? { tokens, streets, areas: [], spelling: 'misspelt', cost: costs.typo }
    : [];
}

/** The longest come first, and of those the best spelt. A typo is looked for only right before a number. */
export function findKnownNames(
  { indexes }: Catalogue,
  all: Token[],
): KnownName[] {
  const match = (words: Token[], typos: number) =>
    indexes.flatMap(index => matchNames(index, words, typos));
  const tokens = nearestToNumbers(all);
  const exact = match(tokens, 0)
    .filter(each => each.tokens.some(({ word }) => /^[a-z]{2}/.test(word)))
    .flatMap(each => findMentions([each]))
    .filter(({ spelling }) => spelling === 'exact');
  const misspelt = [...tokens.keys()]
    .filter(
      at => tokens[at]!.isNumber && /^[a-z]/.test(tokens[at - 1]?.word ?? ''),
    )
    .slice(0, maxMisspelt)
    .map(at => tokens.slice(Math.max(0, at - mostWordsInName), at))
    .flatMap(words =>
      match(words, 1).filter(each => each.tokens.at(-1) === words.at(-1)),
    )
    .flatMap(asMisspeltStreet);
  return sortBy(
    [...exact, ...misspelt],
    [name => -name.tokens.length, 'cost'],
  ).map(name => ({
    ...name,
    span: spanOf(name.tokens),
    country: (name.streets[0] ?? name.areas[0]!).country,
  }));
}
