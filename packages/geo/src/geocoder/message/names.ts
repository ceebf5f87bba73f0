import type { Country } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import type { PlaceEntry } from '../catalogue/entries';
import type { Key } from '../catalogue/keys';
import { costs } from '../costs';
import {
  letterCount,
  matchNames,
  reaches,
  type Hit,
  type NameMatch,
} from '../search/match-names';
import { findMentions, isTown, type Mention } from '../search/mentions';
import { spanOf, tokenise, type Token } from '../text';
import type { Message } from './message';
import type { Located } from './spans';

/** Words of a message that spell a street or an area of the map, by design or by chance. */
export interface KnownName extends Mention, Located {
  country: Country;
}

/** Of names as long, the best spelt comes first. */
export const longestFirst = (a: KnownName, b: KnownName): number =>
  b.tokens.length - a.tokens.length || a.cost - b.cost;

export function findKnownNames(
  { indexes }: Catalogue,
  tokens: Token[],
): KnownName[] {
  return indexes
    .flatMap(index => matchNames(index, tokens, 0))
    .filter(match =>
      match.tokens.some(({ word, isNumber }) => !isNumber && word.length > 1),
    )
    .flatMap(match => findMentions([match]))
    .flatMap(mention => {
      const entry = mention.streets[0] ?? mention.areas[0];
      return entry && mention.spelling === 'exact'
        ? { ...mention, span: spanOf(mention.tokens), country: entry.country }
        : [];
    });
}

/** A shorter word is within a typo of too many streets. */
const shortestMisspelt = 5;
/** "Kryžiokų Sodų 9-oji g." */
const mostWordsInName = 5;
const maxNumbersTried = 24;

/** Only the larger towns are worth a guess. */
const leastMisspeltPopulation = 10_000;

export const populationOf = (areas: PlaceEntry[]): number =>
  Math.max(0, ...areas.map(({ place }) => place.population ?? 0));

/** The streets and areas that some words are one letter away from. */
function asMisspelt({ index, tokens, hits }: NameMatch): KnownName | [] {
  const letters = letterCount(tokens);
  // A typo never joins a stray word to the name: "i Ozo g.", "yra Kiškių g."
  if (letters < shortestMisspelt || tokens[0]!.word.length < 3) return [];
  const hasWordsEnough = ({ name, skipped, lacksType }: Key) =>
    tokenise(name).tokens.length - skipped - Number(lacksType) >= tokens.length;
  const isOneOff = (
    { isComplete, typos, needsWholeName }: Hit,
    { entry, text }: Key,
  ) =>
    isComplete
      ? typos === 1 && (entry.type === 'street' || !needsWholeName)
      : typos === 0 && text.length === letters + 1;

  const entries = hits
    .flatMap(hit =>
      index.keys
        .slice(hit.firstKey, hit.endKey)
        .filter(
          key => isOneOff(hit, key) && reaches(hit, key) && hasWordsEnough(key),
        ),
    )
    .map(({ entry }) => entry);
  if (!entries[0]) return [];
  return {
    tokens,
    streets: entries.filter(entry => entry.type === 'street'),
    areas: entries.flatMap(entry => (entry.type === 'area' ? entry : [])),
    spelling: 'misspelt',
    cost: costs.typo,
    span: spanOf(tokens),
    country: entries[0].country,
  };
}

/** A typo is looked for only where a street is expected: right before a number. */
export const findMisspeltStreets = (
  { indexes }: Catalogue,
  tokens: Token[],
): KnownName[] =>
  tokens
    .flatMap((token, at) =>
      token.isNumber
        ? [
            tokens
              .slice(Math.max(0, at - mostWordsInName), at)
              .filter(({ phrase }) => phrase === token.phrase),
          ]
        : [],
    )
    .filter(words => words.at(-1)?.isNumber === false)
    .slice(0, maxNumbersTried)
    .flatMap(words =>
      indexes
        .flatMap(index => matchNames(index, words, 1))
        .filter(match => match.tokens.at(-1) === words.at(-1)),
    )
    .flatMap(asMisspelt)
    .filter(({ streets }) => streets.length > 0);

const capitalisedLastWord =
  /^(?:,? |,?\n)(?:\d{5} )?\p{Lu}\p{L}+(?= ?(?:[,.)\n]|$))/u;

/** A typo is believed only where a town is expected: alone, right after a street and its number. */
export const findMisspeltTowns = (
  { indexes }: Catalogue,
  { written }: Message,
  tokens: Token[],
  phrases: (Located & { country: Country })[],
): KnownName[] =>
  phrases.flatMap(({ span: [, end], country }) => {
    const tail = capitalisedLastWord.exec(written.slice(end));
    const word =
      tail && tokens.find(token => token.end === end + tail[0].length);
    if (!word || word.word.length <= shortestMisspelt) return [];
    return indexes
      .flatMap(index => matchNames(index, [word], 1))
      .flatMap(asMisspelt)
      .filter(
        name =>
          name.country === country &&
          populationOf(name.areas.filter(isTown)) >= leastMisspeltPopulation,
      );
  });
