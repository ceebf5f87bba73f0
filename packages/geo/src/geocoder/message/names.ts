import type { Country } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { matchNames } from '../search/match-names';
import { findMentions, type Mention } from '../search/mentions';
import { spanOf, type Token } from '../text';
import type { Located } from './spans';

/** Words of a message that spell a street or an area of the map, by design or by chance. */
export interface KnownName extends Mention, Located {
  country: Country;
}

/** Longest first, then best spelt. */
export function findKnownNames({ indexes }: Catalogue, tokens: Token[]): KnownName[] {
  return findMentions(indexes.flatMap(index => matchNames(index, tokens, 0)))
    .flatMap(mention => {
      const entry = mention.streets[0] ?? mention.areas[0];
      return entry && mention.spelling === 'exact'
        ? { ...mention, span: spanOf(mention.tokens), country: entry.country }
        : [];
    })
    .sort((a, b) => b.tokens.length - a.tokens.length || a.cost - b.cost);
}
