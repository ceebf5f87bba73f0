import type { Point } from '@cargo-ride/contract';
import { partition } from 'es-toolkit';
import { sortedIndex } from 'es-toolkit/compat';
import type { PlaceEntry, StreetEntry } from '../catalogue/entries';
import type { Key } from '../catalogue/keys';
import type { NameIndex } from '../catalogue/name-index';
import { costs } from '../costs';
import type { Grammar } from '../grammar';
import type { Token } from '../text';
import type { Hit, NameMatch } from './match-names';
import { isExact, reaches } from './match-names';
import { Podium } from './podium';

/** Words that name an area or a street, and so may say where something else is. */
export interface Mention {
  tokens: Token[];
  areas: PlaceEntry[];
  streets: StreetEntry[];
  spelling: 'exact' | 'unfinished' | 'misspelt';
  cost: number;
  /** What its last word calls the area: a village, or one with the countryside around it. */
  reach?: 'village' | 'wide';
}

const isPlainStart = ({ isComplete, typos }: Hit): boolean =>
  !isComplete && typos === 0;

function spellingOf(
  hit: Hit,
  { tokens, hits }: NameMatch,
  lastToken?: Token,
): Mention['spelling'] | undefined {
  if (isExact(hit)) return 'exact';
  if (!hit.isComplete && tokens.at(-1) !== lastToken) return undefined;
  if (hit.cost < costs.typo) return 'unfinished';
  // With a typo, the start of one name is that of hundreds of others.
  const startsAnother = !hit.isComplete && hits.some(isPlainStart);
  return hit.typos === 1 && !startsAnother ? 'misspelt' : undefined;
}

/** A first letter or two fit thousands of villages. */
const localitiesKept = 12;

function likeliestLocalities(index: NameIndex, hit: Hit, near?: Point): Key[] {
  const { keys, localityKeys } = index;
  const podium = new Podium<Key>(localitiesKept, index, near);
  const end = sortedIndex(localityKeys, hit.endKey);
  for (let i = sortedIndex(localityKeys, hit.firstKey); i < end; i++) {
    const score = podium.scoreOf(localityKeys[i]!);
    if (score < podium.worst) podium.add(keys[localityKeys[i]!]!, score);
  }
  return podium.items;
}

function reachOf({ word }: Token, grammar: Grammar): Mention['reach'] {
  if (grammar.villageTypes.has(word)) return 'village';
  return grammar.wideTypes.has(word) ? 'wide' : undefined;
}

function mentionOf(
  { index, tokens }: NameMatch,
  hit: Hit,
  spelling: Mention['spelling'],
  near?: Point,
): Mention {
  const { keys, grammar } = index;
  const named =
    spelling === 'exact'
      ? keys.slice(hit.firstKey, hit.endKey)
      : likeliestLocalities(index, hit, near);
  const areas: PlaceEntry[] = [];
  const partlyNamed: PlaceEntry[] = [];
  const streets: StreetEntry[] = [];
  for (const key of named) {
    if (!reaches(hit, key)) continue;
    if (key.entry.type === 'street') streets.push(key.entry);
    else if (key.entry.type === 'area' && key.skipped === 0)
      areas.push(key.entry);
    else if (key.entry.place.kind === 'district') partlyNamed.push(key.entry);
  }
  const cost = {
    exact: hit.cost,
    unfinished: costs.shortForm,
    misspelt: costs.typo + (hit.isComplete ? 0 : costs.shortForm),
  }[spelling];
  // "Töölö" means Etu-Töölö only because nothing is called just that.
  return {
    tokens,
    areas: areas.length > 0 ? areas : partlyNamed,
    streets,
    spelling,
    cost,
    reach: reachOf(tokens.at(-1)!, grammar),
  };
}

export const isMentioned = (token: Token, mentions: Mention[]): boolean =>
  mentions.some(({ tokens }) => tokens.includes(token));

export const isTown = ({ place }: PlaceEntry): boolean => place.kind === 'town';

export const namesTown = (name: Token[], mentions: Mention[]): boolean =>
  mentions.some(
    ({ tokens, spelling, areas }) =>
      spelling === 'exact' &&
      tokens[0] === name[0] &&
      tokens.length === name.length &&
      areas.some(isTown),
  );

const covers = (outer: Mention, inner: Mention): boolean =>
  inner.tokens.every(token => outer.tokens.includes(token));

/** "Oulu" is not half of Oulunkylä, and "Kouvola" is no slip for Kontula. */
const overrides = (exact: Mention, guess: Mention): boolean =>
  covers(exact, guess) &&
  (guess.spelling === 'misspelt' && exact.cost === 0
    ? exact.areas.length > 0
    : exact.areas.some(isTown));

/** The village of Pagrandos has no part in "Pagrandos g.", nor Akmenė in "Naujoji Akmenė". */
const swallows = (whole: Mention, part: Mention): boolean =>
  whole.cost === 0 &&
  whole.tokens.length > part.tokens.length &&
  covers(whole, part) &&
  (whole.areas.length === 0 ||
    (whole.areas.some(isTown) && whole.tokens[0] !== part.tokens[0]));

export function findMentions(
  matches: NameMatch[],
  lastToken?: Token,
  near?: Point,
): Mention[] {
  const mentions: Mention[] = [];
  for (const match of matches)
    for (const hit of match.hits) {
      const spelling = spellingOf(hit, match, lastToken);
      const mention = spelling && mentionOf(match, hit, spelling, near);
      if (mention && mention.areas.length + mention.streets.length > 0)
        mentions.push(mention);
    }
  const [exact, guesses] = partition(
    mentions,
    ({ spelling }) => spelling === 'exact',
  );
  return [
    ...exact.filter(part => !exact.some(whole => swallows(whole, part))),
    ...guesses.filter(guess => !exact.some(sure => overrides(sure, guess))),
  ];
}
