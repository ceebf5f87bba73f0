import { difference } from 'es-toolkit';
import type { PlaceEntry } from '../catalogue/entries';
import { costs } from '../costs';
import type { Token } from '../text';
import { conflictCost } from './conflicts';
import type { Mention } from './mentions';
import type { Reading } from './reading';
import type { Site } from './site';
import { agreementCost, isOwnTown } from './site';

/** What some words cost a result, and those of them that are still unexplained. */
export interface Fit {
  cost: number;
  unexplained: Token[];
}

export interface Whereabouts extends Fit {
  /** The words that name an area where the result is not. */
  contradicted: Token[];
  /** The most that the words say rightly of where it is. */
  placedBy?: 'town' | 'surroundings';
}

/** Of two mentions the longer one counts, unless it takes a typo to be longer. */
const weightOf = ({ tokens, spelling }: Mention): number =>
  spelling === 'misspelt' ? Math.max(1, tokens.length - 1) : tokens.length;

/** A bare genitive does not count, since it may be part of another name. */
const ownTownIn = (
  { areas, cost, tokens, spelling }: Mention,
  site: Site,
): PlaceEntry | undefined =>
  cost === 0 || (tokens.length > 1 && spelling === 'exact')
    ? areas.find(area => isOwnTown(site, area))
    : undefined;

/** The next village is close by, but may have a street of that name too. */
const isNextVillage = (
  { place, municipality }: Site,
  { areas, reach }: Mention,
): boolean =>
  place.precision !== 'area' &&
  place.precision !== 'place' &&
  place.town !== municipality &&
  reach !== 'wide' &&
  areas.length > 0 &&
  areas.every(
    ({ name, place: { kind } }) =>
      ['town', 'village'].includes(kind) &&
      ![place.town, place.district, municipality].includes(name),
  );

/** "Klaip" starts the name of the villages' municipality, but is likelier the town's. */
const isMaybeTown = (
  site: Site,
  { areas, tokens, spelling }: Mention,
): boolean =>
  spelling !== 'exact' &&
  tokens.length === 1 &&
  areas.some(({ name }) => name === site.municipality) &&
  !areas.some(area => isOwnTown(site, area));

/** A street is one of its name in a town, but a shop in the next district is another branch. */
const isElsewhere = ({ place }: Site, agreement: number): boolean =>
  place.precision === 'place'
    ? agreement > costs.looselyInArea
    : agreement >= costs.otherDistrict;

/** Weighs a place against the areas and streets that some words of a reading name. */
export function fitWhereabouts(
  site: Site,
  words: Token[],
  reading: Reading,
): Whereabouts {
  const fit: Whereabouts = { cost: 0, unexplained: words, contradicted: [] };
  if (reading.mentions.length === 0) return fit;

  const ownTown = reading.mentions
    .map(mention => ownTownIn(mention, site))
    .find(Boolean);
  const verdicts = reading.mentions
    .map(mention => {
      const agreement =
        agreementCost(site, mention, ownTown) +
        (!ownTown && isNextVillage(site, mention) ? costs.otherDistrict : 0);
      const cost =
        agreement < Infinity
          ? agreement
          : conflictCost(site, mention, reading, ownTown !== undefined);
      return { mention, agreement, cost: mention.cost + cost };
    })
    .filter(({ cost }) => cost < Infinity)
    .sort(
      (a, b) => weightOf(b.mention) - weightOf(a.mention) || a.cost - b.cost,
    );

  for (const { mention, agreement, cost } of verdicts) {
    if (!mention.tokens.every(token => fit.unexplained.includes(token)))
      continue;
    fit.cost += cost;
    fit.unexplained = difference(fit.unexplained, mention.tokens);
    const isExcused =
      ownTown && site.place.precision !== 'place' && cost < costs.otherTown;
    if (
      (isElsewhere(site, agreement) || isMaybeTown(site, mention)) &&
      !isExcused
    )
      fit.contradicted.push(...mention.tokens);
    else if (mention.areas.some(area => isOwnTown(site, area)))
      fit.placedBy = 'town';
    else fit.placedBy ??= 'surroundings';
  }
  return fit;
}
