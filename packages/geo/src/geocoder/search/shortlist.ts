import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { compact, uniqBy } from 'es-toolkit';
import type { Entry } from '../catalogue/entries';
import type { Key } from '../catalogue/keys';
import type { NameIndex } from '../catalogue/name-index';
import { weightOf } from '../nearness';
import type { Hit } from './match-names';
import { reaches } from './match-names';
import type { Mention } from './mentions';
import { Podium } from './podium';
import type { Reading } from './reading';

/** A key, and how the typed name reached it. */
export interface Lead {
  key: Key;
  /** Its place among the index's keys. */
  at: number;
  hit: Hit;
  /** Its town is among those that the text names. */
  isInNamedTown: boolean;
}

/** More are kept when the rest of the text may yet reorder them. */
const leadsKept = { nameAlone: 10, withMore: 24, besideNamed: 10 };
const maxFoci = 3;
const sameFocusM = 500;

function bestLeads(
  index: NameIndex,
  hits: Hit[],
  count: number,
  focus?: Point,
  /** One for each town that counts, by its id. */
  inTowns?: Uint8Array,
): Lead[] {
  const { keys, town, weight } = index;
  const podium = new Podium<Lead>(count, index, focus);
  // Worked out apart, or V8 moves the exponential into the inner loop.
  const weighed = hits.map(hit => ({ hit, hitWeight: weightOf(hit.cost) }));
  for (const { hit, hitWeight } of weighed) {
    const { firstKey, endKey } = hit;
    for (let at = firstKey; at < endKey; at++) {
      if (hitWeight * weight[at]! >= podium.worst) continue;
      if (inTowns && inTowns[town[at]!] === 0) continue;
      const score = hitWeight * podium.scoreOf(at);
      if (score < podium.worst && reaches(hit, keys[at]!))
        podium.add(
          { key: keys[at]!, at, hit, isInNamedTown: inTowns !== undefined },
          score,
        );
    }
  }
  return podium.items;
}

/** Half a name, or one that many streets share, points nowhere in particular. */
const fociOf = ({ spelling, areas, streets }: Mention): Entry[] => [
  ...(spelling === 'exact' || areas.length <= maxFoci ? areas : []),
  ...(streets.length <= maxFoci ? streets : []),
];

/** Every village has a Miško g., so nearness alone would miss the one in the village named. */
function leadsInNamedTowns(
  { name, mentions }: Reading,
  hits: Hit[],
  near?: Point,
): Lead[] {
  const { townIds } = name.index;
  const named = mentions.flatMap(({ areas }) =>
    areas.flatMap(area => townIds.get(area.name) ?? []),
  );
  if (named.length === 0) return [];
  const towns = new Uint8Array(townIds.size);
  for (const id of named) towns[id] = 1;
  return bestLeads(name.index, hits, leadsKept.withMore, near, towns);
}

/** The likeliest few of a reading's names: in and near each place that the text names, and near the user. */
export function shortlist(
  reading: Reading,
  ceiling: number,
  near?: Point,
): Lead[] {
  const { name, text, mentions, postcode = '' } = reading;
  const { towns, grammar } = name.index;
  // The cheapest first, which rule out most keys of the others.
  const hits = name.hits
    .filter(({ cost }) => cost < ceiling)
    .sort((a, b) => a.cost - b.cost);
  const named = compact([
    ...mentions.flatMap(fociOf),
    towns.get(grammar.postTowns.townOf(postcode)),
  ])
    .sort((a, b) => a.obscurity - b.obscurity)
    .slice(0, maxFoci)
    .filter(focus => !near || metresBetween(near, focus) > sameFocusM);
  const count =
    name.tokens.length === text.tokens.length
      ? leadsKept.nameAlone
      : leadsKept.withMore;
  return uniqBy(
    [
      ...leadsInNamedTowns(reading, hits, near),
      ...bestLeads(name.index, hits, count, near),
      ...[...new Set(named)].flatMap(focus =>
        bestLeads(name.index, hits, leadsKept.besideNamed, focus),
      ),
    ],
    ({ key }) => key,
  );
}
