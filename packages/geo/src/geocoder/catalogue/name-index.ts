import type { Country } from '@cargo-ride/contract';
import type { Grammar } from '../grammar';
import { grammars } from '../grammar';
import { weightOf } from '../nearness';
import type { Entry } from './entries';
import type { Key } from './keys';
import { keysOf } from './keys';
import { Trie } from './trie';

/** All the names of one country. */
export interface NameIndex {
  grammar: Grammar;
  /** Sorted by text. The trie and the columns below follow this order. */
  keys: Key[];
  trie: Trie;
  lat: Float32Array;
  lng: Float32Array;
  weight: Float32Array;
  /** The keys of towns, districts and villages with streets, which are known even when half typed. */
  localityKeys: number[];
  /** The best known town of each name. */
  towns: Map<string | undefined, Entry>;
}

const isLocality = (
  { entry, skipped }: Key,
  postTowns: Set<string | undefined>,
): boolean =>
  entry.type === 'area' &&
  skipped === 0 &&
  (postTowns.has(entry.name) ||
    !['village', 'postcode'].includes(entry.place.kind));

export function indexNames(country: Country, entries: Entry[]): NameIndex {
  const grammar = grammars[country];
  const keys = entries
    .flatMap(entry => keysOf(entry, grammar))
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
  const postTowns = new Set(entries.map(({ town }) => town));
  return {
    grammar,
    keys,
    trie: new Trie(keys.map(({ text }) => text)),
    lat: new Float32Array(keys.map(({ entry }) => entry.lat)),
    lng: new Float32Array(keys.map(({ entry }) => entry.lng)),
    weight: new Float32Array(
      keys.map(({ entry, cost }) => weightOf(cost + entry.obscurity)),
    ),
    localityKeys: [...keys.keys()].filter(i => isLocality(keys[i]!, postTowns)),
    towns: new Map(
      entries
        .filter(entry => entry.type === 'area' && entry.place.kind === 'town')
        .sort((a, b) => b.obscurity - a.obscurity)
        .map(town => [town.name, town]),
    ),
  };
}
