import type { Country } from '@cargo-ride/contract';
import { costs } from '../costs';
import type { Grammar } from '../grammar';
import { grammars } from '../grammar';
import { weightOf } from '../nearness';
import { tokenise } from '../text';
import type { Entry } from './entries';
import { Trie } from './trie';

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

/** All the names of one country. */
export interface NameIndex {
  grammar: Grammar;
  /** Sorted by text. The trie and the columns below follow this order. */
  keys: Key[];
  trie: Trie;
  lat: Float32Array;
  lng: Float32Array;
  weight: Float32Array;
  /** The keys of towns and districts, which are known even when half typed. */
  localityKeys: number[];
}

/** Keeps a long name's keys in proportion to its length. */
const maxSkippedWords = 5;
const shortestLaterWord = 3;

export const costOfLeavingOut = (word: string): number =>
  word.length > 2 ? costs.wordLeftOut : costs.initial;

function keysOfName(
  entry: Entry,
  name: string,
  { streetTypes, areaTypes }: Grammar,
): Key[] {
  const words = tokenise(name).tokens.map(({ word }) => word);
  const isType = (word: string): boolean =>
    streetTypes.has(word) || areaTypes.has(word);
  const endsInType = words.length > 1 && isType(words.at(-1)!);
  const keys: Key[] = [];
  let cost = name === entry.name ? 0 : costs.otherLanguage;
  words.slice(0, maxSkippedWords + 1).forEach((word, skipped) => {
    if (skipped === 0 || (word.length >= shortestLaterWord && !isType(word))) {
      keys.push({
        text: words.slice(skipped).join(''),
        entry,
        name,
        skipped,
        lacksType: false,
        cost,
      });
      if (endsInType)
        keys.push({
          text: words.slice(skipped, -1).join(''),
          entry,
          name,
          skipped,
          lacksType: true,
          cost: cost + costs.typeLeftOut,
        });
    }
    cost += costOfLeavingOut(word);
  });
  // "Kryžiokų Sodų 9-oji g." is also said "9-oji Kryžiokų Sodų g."
  const ordinal = words.findIndex(word => /^\d/.test(word));
  if (entry.type === 'street' && ordinal > 0) {
    const text = [
      ...words.slice(ordinal, ordinal + 2),
      ...words.toSpliced(ordinal, 2),
    ].join('');
    keys.push({ ...keys[0]!, text, cost: costs.wordLeftOut });
  }
  return keys;
}

const namesOf = ({ name, altName }: Entry): string[] =>
  altName && altName !== name ? [name, altName] : [name];

const isLocality = ({ entry, skipped }: Key): boolean =>
  entry.type === 'area' &&
  skipped === 0 &&
  !['village', 'postcode'].includes(entry.place.kind);

export function indexNames(country: Country, entries: Entry[]): NameIndex {
  const grammar = grammars[country];
  const keys = entries
    .flatMap(entry =>
      namesOf(entry).flatMap(name => keysOfName(entry, name, grammar)),
    )
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
  return {
    grammar,
    keys,
    trie: new Trie(keys.map(({ text }) => text)),
    lat: new Float32Array(keys.map(({ entry }) => entry.lat)),
    lng: new Float32Array(keys.map(({ entry }) => entry.lng)),
    weight: new Float32Array(
      keys.map(({ entry, cost }) => weightOf(cost + entry.obscurity)),
    ),
    localityKeys: [...keys.keys()].filter(i => isLocality(keys[i]!)),
  };
}
