import type { Country } from '@cargo-ride/contract';
import { sortBy } from 'es-toolkit';
import type { Catalogue } from '../../catalogue/catalogue';
import { costs } from '../../costs';
import { letterCount, matchNames, reaches } from '../../search/match-names';
import { findMentions, isTown, type Mention } from '../../search/mentions';
import { spanOf, type Token } from '../../text';
import type { Located } from '../spans';

/** Words of a message that spell a street or an area of the map, by design or by chance. */
export interface KnownName extends Mention, Located {
  country: Country;
}

/** "Kryžiokų Sodų 9-oji g." */
const mostWordsInName = 5;
/** In a long text, only this many words are tried against the map: those nearest to a number. */
const maxWords = 160;
const maxMisspelt = 12;
/** A shorter word is within a typo of too many streets. */
const shortestMisspelt = 5;

function nearestToNumbers(tokens: Token[]): Token[] {
  const numbers = [...tokens.keys()]
    .filter(at => tokens[at]!.isNumber)
    .slice(0, maxWords);
  const distance = (at: number) =>
    Math.min(tokens.length, ...numbers.map(each => Math.abs(each - at)));
  const nearest = sortBy(
    [...tokens.keys()].map(at => ({ at, far: distance(at) })),
    ['far'],
  ).slice(0, maxWords);
  // Words that stood apart must not run together into a name.
  return sortBy(nearest, ['at']).map(({ at }, kept) => ({
    ...tokens[at]!,
    phrase: tokens[at]!.phrase + at - kept,
  }));
}

const namesIn = (
  { indexes }: Catalogue,
  tokens: Token[],
  spelling: 'exact' | 'misspelt',
): KnownName[] =>
  indexes
    .flatMap(index => matchNames(index, tokens, spelling === 'exact' ? 0 : 1))
    .filter(match =>
      match.tokens.some(({ word, isNumber }) => !isNumber && word.length > 1),
    )
    .flatMap(match => findMentions([match]))
    .filter(mention => mention.spelling === spelling)
    .map(mention => ({
      ...mention,
      span: spanOf(mention.tokens),
      country: (mention.streets[0] ?? mention.areas[0]!).country,
    }));

/** The streets that the words right before a number are one letter away from. */
function misspeltStreets({ indexes }: Catalogue, words: Token[]): KnownName[] {
  return indexes
    .flatMap(index => matchNames(index, words, 1))
    .flatMap(({ index, tokens, hits }) => {
      // A typo never joins a stray word to the name: "i Ozo g."
      if (
        tokens.at(-1) !== words.at(-1) ||
        letterCount(tokens) < shortestMisspelt ||
        tokens[0]!.word.length < 3
      )
        return [];
      const streets = hits
        .filter(({ isComplete, typos }) => isComplete && typos === 1)
        .flatMap(hit =>
          index.keys
            .slice(hit.firstKey, hit.endKey)
            .filter(key => reaches(hit, key)),
        )
        .filter(
          ({ name, skipped, lacksType }) =>
            name.split(/[- ]/).length - skipped - Number(lacksType) >=
            tokens.length,
        )
        .flatMap(({ entry }) => (entry.type === 'street' ? entry : []));
      return streets[0]
        ? {
            tokens,
            streets,
            areas: [],
            spelling: 'misspelt' as const,
            cost: costs.typo,
            span: spanOf(tokens),
            country: streets[0].country,
          }
        : [];
    });
}

/** The longest come first, and of those the best spelt. */
export function findKnownNames(
  catalogue: Catalogue,
  all: Token[],
): KnownName[] {
  const tokens = nearestToNumbers(all);
  const exact = namesIn(catalogue, tokens, 'exact');
  const misspeltTowns = tokens
    .filter(
      (token, at) =>
        token.word.length > shortestMisspelt &&
        tokens[at + 1]?.phrase !== token.phrase &&
        tokens[at - 1]?.isNumber,
    )
    .slice(0, maxMisspelt)
    .flatMap(token => namesIn(catalogue, [token], 'misspelt'))
    .filter(({ areas }) => areas.some(isTown));
  const misspelt = tokens
    .map((token, at) =>
      token.isNumber
        ? tokens
            .slice(Math.max(0, at - mostWordsInName), at)
            .filter(({ phrase }) => phrase === token.phrase)
        : [],
    )
    .filter(words => words.at(-1)?.isNumber === false)
    .slice(0, maxMisspelt)
    .flatMap(words => misspeltStreets(catalogue, words));
  return sortBy(
    [...exact, ...misspelt, ...misspeltTowns],
    [name => -name.tokens.length, 'cost'],
  );
}
