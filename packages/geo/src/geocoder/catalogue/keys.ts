import { LRUCache } from 'lru-cache';
import { costs } from '../costs';
import type { Grammar } from '../grammar';
import { grammars } from '../grammar';
import type { Token } from '../text';
import { accentsOf, tokenise } from '../text';
import type { Entry } from './entries';

/** One way into an entry: a run of the words of one of its names. */
export interface Key {
  /** The words joined, so that it does not matter where a typist splits them. */
  text: string;
  entry: Entry;
  name: string;
  /** How many of the name's words come before the run. */
  skipped: number;
  /** The run stops short of a last word such as "street". */
  lacksType: boolean;
  cost: number;
}

/** Some of a name's words, in an order that people say them in. */
interface Wording extends Pick<Key, 'skipped' | 'cost'> {
  words: string[];
}

/** Keeps a long name's keys in proportion to its length. */
const maxSkippedWords = 5;
const shortestLaterWord = 3;
const terminalKinds = ['station', 'bus_station', 'aerodrome'];

interface Spelling {
  tokens: Token[];
  accents: string;
}

/** Most names are never shown, so only the recent ones keep their words. */
const spellings = new LRUCache<string, Spelling>({
  max: 5000,
  memoMethod: name => ({
    tokens: tokenise(name).tokens,
    accents: accentsOf(name),
  }),
});

export const spellingOf = ({ name }: Key): Spelling =>
  spellings.get(name) ?? spellings.memo(name);
export const tokensOf = (key: Key): Token[] => spellingOf(key).tokens;

/** The driver must find it on a sign, so a foreign name or a nickname is not shown. */
export const labelOf = ({ name, entry }: Key): string =>
  name === entry.altName ? name : entry.name;

/** What people call a place of this kind: "hotel", "mall". */
export const kindWordsOf = (entry: Entry): string[] =>
  entry.type === 'place'
    ? grammars[entry.country].kindWords(entry.place.kind)
    : [];

export function costOfLeavingOut(word: string, entry: Entry): number {
  if (word.length <= 2) return costs.initial;
  if (
    kindWordsOf(entry).includes(word) ||
    grammars[entry.country].streetTypes.has(word)
  )
    return costs.typeLeftOut;
  return entry.type === 'area' ? costs.qualifierLeftOut : costs.wordLeftOut;
}

const wordsOf = (name: string): string[] =>
  tokenise(name).tokens.map(({ word }) => word);

const isNumber = (word: string): boolean => /^\d/.test(word);

const isType = (word: string, { streetTypes, areaTypes }: Grammar): boolean =>
  streetTypes.has(word) || areaTypes.has(word);

/** "Urho Kekkosen katu" is also "Kekkosen katu". */
function endings(words: string[], entry: Entry, grammar: Grammar): Wording[] {
  const wordings: Wording[] = [];
  let cost = 0;
  words.slice(0, maxSkippedWords + 1).forEach((word, skipped) => {
    const isOrdinalEnding =
      entry.type === 'street' && isNumber(words[skipped - 1] ?? '');
    if (
      skipped === 0 ||
      (word.length >= shortestLaterWord &&
        !isType(word, grammar) &&
        !isOrdinalEnding)
    )
      wordings.push({ words: words.slice(skipped), skipped, cost });
    cost += costOfLeavingOut(word, entry);
  });
  return wordings;
}

/** "Laurų Sodų 5-oji g." is also "5-oji Laurų Sodų g.", "Laurų 5-oji Sodų g." and "Laurų 5-oji g." */
function withOrdinalMoved(words: string[], at: number): string[][] {
  const before = words.slice(0, at);
  const ordinal = words.slice(at, at + 2);
  const type = words.slice(at + 2);
  if (type.length === 0) return [];
  return [
    ...before.map((_, to) => before.toSpliced(to, 0, ...ordinal)),
    ...(at > 1 ? [before.toSpliced(-1, 1, ...ordinal)] : []),
  ].map(start => [...start, ...type]);
}

/** "Dariaus ir Girėno g." is also "Dariaus Girėno g." */
function withInnerWordLeftOut(words: string[], grammar: Grammar): string[][] {
  const inner = words.slice(1, isType(words.at(-1)!, grammar) ? -2 : -1);
  return inner.map((_, i) => words.toSpliced(i + 1, 1));
}

function rewordings(words: string[], grammar: Grammar): Wording[] {
  if (words.length < 3 || words.length > maxSkippedWords + 1) return [];
  const numberAt = words.findIndex(isNumber);
  const variants =
    numberAt < 0
      ? withInnerWordLeftOut(words, grammar)
      : withOrdinalMoved(words, numberAt);
  return variants.map(variant => ({
    words: variant,
    skipped: 0,
    cost: costs.wordLeftOut,
  }));
}

/** "Kotipolku - Talin siirtolapuutarha" is also "Kotipolku". */
function withoutQualifier(name: string, entry: Entry): Wording[] {
  if (entry.type === 'street' && entry.street.houseCount === 0) return [];
  const [head = name] = name.split(/ - | \(/);
  const words = head === name ? [] : wordsOf(head);
  return words.length > 0
    ? [{ words, skipped: 0, cost: costs.qualifierLeftOut }]
    : [];
}

/** On the map a station has only the name of its town or district. */
const asTerminal = (words: string[], name: string, entry: Entry): Wording[] =>
  entry.type === 'place' && terminalKinds.includes(entry.place.kind)
    ? kindWordsOf(entry).flatMap(word => [
        { words: [words.join('') + word], skipped: 0, cost: 0 },
        {
          words: [word],
          skipped: 0,
          cost: name === entry.town ? 0 : costs.wordLeftOut,
        },
      ])
    : [];

function keysOfName(name: string, entry: Entry, grammar: Grammar): Key[] {
  const own = wordsOf(name);
  if (own.length === 0) return [];
  const languageCost = name === entry.name ? 0 : costs.otherLanguage;
  const keys: Key[] = [];
  for (const { words, skipped, cost } of [
    ...endings(own, entry, grammar),
    ...rewordings(own, grammar),
    ...withoutQualifier(name, entry),
    ...asTerminal(own, name, entry),
  ]) {
    const endsInType = words.length > 1 && isType(words.at(-1)!, grammar);
    for (const lacksType of endsInType ? [false, true] : [false])
      keys.push({
        text: (lacksType ? words.slice(0, -1) : words).join(''),
        entry,
        name,
        skipped,
        lacksType,
        cost: languageCost + cost + (lacksType ? costs.typeLeftOut : 0),
      });
  }
  return keys;
}

export const keysOf = (entry: Entry, grammar: Grammar): Key[] =>
  [
    ...new Set([
      entry.name,
      entry.altName ?? entry.name,
      ...(entry.otherNames ?? []),
    ]),
  ].flatMap(name => keysOfName(name, entry, grammar));
