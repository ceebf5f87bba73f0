import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { compact, uniqBy } from 'es-toolkit';
import type { Entry } from '../catalogue/entries';
import type { Key } from '../catalogue/keys';
import type { NameIndex } from '../catalogue/name-index';
import { squaredKmFrom, weightOf } from '../nearness';
import type { Hit } from './match-names';
import { reaches } from './match-names';
import type { Mention } from './mentions';
import type { Reading } from './reading';

/** A key, and how the typed name reached it. */
export interface Lead {
  key: Key;
  hit: Hit;
}

/** More are kept when the rest of the text may yet reorder them. */
const leadsKept = { nameAlone: 10, withMore: 24 };
const maxFoci = 3;
const sameFocusM = 500;

function bestLeads(
  index: NameIndex,
  hits: Hit[],
  count: number,
  focus?: Point,
  isWanted?: (entry: Entry) => boolean,
): Lead[] {
  const { keys, lat, lng, weight } = index;
  const squaredKm = focus && squaredKmFrom(focus);
  const best: (Lead & { score: number })[] = [];
  let worst = Infinity;
  for (const hit of hits) {
    const hitWeight = weightOf(hit.cost);
    for (let i = hit.firstKey; i < hit.endKey; i++) {
      const score =
        hitWeight *
        weight[i]! *
        (squaredKm ? 1 + squaredKm(lat[i]!, lng[i]!) : 1);
      if (
        score >= worst ||
        !reaches(hit, keys[i]!) ||
        isWanted?.(keys[i]!.entry) === false
      )
        continue;
      const rank = best.findLastIndex(lead => lead.score <= score) + 1;
      best.splice(rank, 0, { key: keys[i]!, hit, score });
      if (best.length > count) worst = best.pop()!.score;
    }
  }
  return best;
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
  const areas = mentions
    .filter(({ spelling }) => spelling !== 'unfinished')
    .flatMap(mention => mention.areas);
  const names = new Set<string | undefined>(areas.map(area => area.name));
  return names.size === 0
    ? []
    : bestLeads(name.index, hits, leadsKept.withMore, near, ({ town }) =>
        names.has(town),
      );
}

/** The likeliest few of a reading's names: in and near each place that the text names, and near the user. */
export function shortlist(
  reading: Reading,
  ceiling: number,
  near?: Point,
): Lead[] {
  const { name, text, mentions, postcode = '' } = reading;
  const { towns, grammar } = name.index;
  const hits = name.hits.filter(({ cost }) => cost < ceiling);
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
      ...[near, ...new Set(named)].flatMap(focus =>
        bestLeads(name.index, hits, count, focus),
      ),
    ],
    ({ key }) => key,
  );
}
