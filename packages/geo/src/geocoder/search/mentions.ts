import { range } from 'es-toolkit';
import { sortedIndex } from 'es-toolkit/compat';
import type { PlaceEntry, StreetEntry } from '../catalogue/entries';
import { costs } from '../costs';
import type { Token } from '../text';
import type { Hit, NameMatch } from './match-names';
import { letterCount, reaches } from './match-names';

/** Words that name an area or a street, and so may say where something else is. */
export interface Mention {
  tokens: Token[];
  areas: PlaceEntry[];
  streets: StreetEntry[];
  /** Typed out in full, without a typo. */
  isExact: boolean;
  /** Enough of it is right to rule out other places. */
  isClear: boolean;
}

const lettersToTell = { unfinished: 4, misspelt: 6 };

function mentionOf({ index, tokens }: NameMatch, hit: Hit): Mention {
  const { firstKey, endKey, isComplete, typos } = hit;
  const isExact = isComplete && hit.cost < costs.typo;
  const positions = isExact
    ? range(firstKey, endKey)
    : index.localityKeys.slice(
        sortedIndex(index.localityKeys, firstKey),
        sortedIndex(index.localityKeys, endKey),
      );
  const areas: PlaceEntry[] = [];
  const streets: StreetEntry[] = [];
  for (const position of positions) {
    const key = index.keys[position]!;
    if (!reaches(hit, key)) continue;
    if (key.entry.type === 'street') streets.push(key.entry);
    else if (key.entry.type === 'area') areas.push(key.entry);
  }
  const letters = letterCount(tokens);
  const isClear =
    isExact ||
    (isComplete
      ? typos < 2 && letters >= lettersToTell.misspelt
      : typos === 0 && letters >= lettersToTell.unfinished);
  return { tokens, areas, streets, isExact, isClear };
}

/** Only the last word of the text may be half typed. */
export const findMentions = (
  matches: NameMatch[],
  lastToken?: Token,
): Mention[] =>
  matches
    .flatMap(match =>
      match.hits
        .filter(hit => hit.isComplete || match.tokens.at(-1) === lastToken)
        .map(hit => mentionOf(match, hit)),
    )
    .filter(({ areas, streets }) => areas.length + streets.length > 0);
