import type { Country } from '@cargo-ride/contract';
import { groupBy } from '../../region/collections';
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
  /** Sorted by text, then by town. The trie and the columns below follow this order. */
  keys: Key[];
  trie: Trie;
  lat: Float32Array;
  lng: Float32Array;
  weight: Float32Array;
  /** Each key's town, as in `townIds`. */
  town: Uint32Array;
  townIds: Map<string | undefined, number>;
  /** The keys of towns, districts and villages with streets, which are known even when half typed. */
  localityKeys: number[];
  /** The best known town of each name. */
  towns: Map<string | undefined, Entry>;
}

const isLocality = (
  { entry, skipped }: Key,
  townIds: NameIndex['townIds'],
): boolean =>
  entry.type === 'area' &&
  skipped === 0 &&
  (townIds.has(entry.name) ||
    !['village', 'postcode'].includes(entry.place.kind));

export function indexNames(country: Country, entries: Entry[]): NameIndex {
  const grammar = grammars[country];
  const byTown = groupBy(entries, ({ town }) => town);
  const townIds = new Map([...byTown.keys()].map((town, id) => [town, id]));
  const keys = [...byTown.values()]
    .flat()
    .flatMap(entry => keysOf(entry, grammar))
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
    town: new Uint32Array(keys.map(({ entry }) => townIds.get(entry.town)!)),
    townIds,
    localityKeys: [...keys.keys()].filter(i => isLocality(keys[i]!, townIds)),
    towns: new Map(
      entries
        .filter(entry => entry.type === 'area' && entry.place.kind === 'town')
        .sort((a, b) => b.obscurity - a.obscurity)
        .map(town => [town.name, town]),
    ),
  };
}
