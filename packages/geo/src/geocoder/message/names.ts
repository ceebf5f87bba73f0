import type { Country } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { costs } from '../costs';
import { matchNames } from '../search/match-names';
import { findMentions, isTown, type Mention } from '../search/mentions';
import { spanOf, type Token } from '../text';
import type { Message } from './message';
import type { Located } from './spans';

/** Words of a message that spell a street or an area of the map, by design or by chance. */
export interface KnownName extends Mention, Located {
  country: Country;
}

/** Longest first, then best spelt. */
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
    })
    .sort((a, b) => b.tokens.length - a.tokens.length || a.cost - b.cost);
}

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
    if (!word) return [];
    return findMentions(indexes.flatMap(index => matchNames(index, [word], 1)))
      .filter(
        ({ spelling, areas, cost }) =>
          spelling === 'misspelt' &&
          cost < costs.typo + costs.inflection &&
          areas.some(area => isTown(area) && area.country === country),
      )
      .map(mention => ({ ...mention, span: spanOf([word]), country }));
  });
