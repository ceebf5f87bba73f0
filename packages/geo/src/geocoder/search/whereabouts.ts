import type { Place } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import type { PlaceEntry } from '../catalogue/entries';
import { costs } from '../costs';
import type { Token } from '../text';
import type { Mention } from './mentions';
import type { Reading } from './reading';
import { isFiller, isMentioned } from './reading';

/** What some words cost a result, and those of them that are still unexplained. */
export interface Fit {
  cost: number;
  unexplained: Token[];
}

/** Areas are points on our map, and people are vague about their edges. */
const areaRadiusM = 2500;
/** Postcodes that share this many digits belong to one town or its surroundings. */
const postalRegionDigits = 2;

/** Undefined when the place is in another town altogether. */
function costInArea(
  place: Place,
  area: PlaceEntry,
  municipality?: string,
): number | undefined {
  if (area.country !== place.country) return undefined;
  if (area.name === place.town || area.name === place.district) return 0;
  if (area.name === municipality) return costs.looselyInArea;
  if (!area.municipality || area.municipality !== municipality)
    return undefined;
  if (metresBetween(area, place) <= areaRadiusM) return costs.looselyInArea;
  return area.place.kind === 'district' ? costs.otherDistrict : undefined;
}

function agreementCost(
  place: Place,
  { areas, streets, isExact }: Mention,
  municipality?: string,
): number {
  const isOnStreet =
    place.precision === 'place' &&
    streets.some(
      ({ name, town }) => name === place.street && town === place.town,
    );
  let least = isOnStreet ? 0 : Infinity;
  for (const area of areas)
    least = Math.min(least, costInArea(place, area, municipality) ?? Infinity);
  return least + (isExact ? 0 : costs.shortForm);
}

/** In "Matti Salo, Bulevardi 12" and "Nokia Oy, ...", the town is only someone's name. */
function isPartOfAddressee(
  { tokens: [first] }: Mention,
  { name, rest, mentions, text }: Reading,
): boolean {
  const known = mentions.filter(({ isExact }) => isExact);
  return (
    first!.start < name.tokens[0]!.start &&
    rest.some(
      token =>
        token.phrase === first!.phrase &&
        !isMentioned(token, known) &&
        !isFiller(token, text),
    )
  );
}

function rulesOut(place: Place, mention: Mention, reading: Reading): boolean {
  // Among thousands of villages, some share a name with an everyday foreign word.
  const isTelling = ({ place: { kind }, country }: PlaceEntry): boolean =>
    kind === 'town' ||
    (mention.isExact && kind !== 'postcode' && country === place.country);
  return (
    mention.isClear &&
    mention.areas.some(isTelling) &&
    !isPartOfAddressee(mention, reading)
  );
}

function postcodeCost(typed: string | undefined, { postcode }: Place): number {
  if (!typed || postcode?.startsWith(typed)) return 0;
  return !postcode || postcode.startsWith(typed.slice(0, postalRegionDigits))
    ? costs.otherPostcode
    : costs.distantPostcode;
}

/** Weighs a place against the towns, districts and postcode that some words of a reading name. */
export function fitWhereabouts(
  place: Place,
  municipality: string | undefined,
  words: Token[],
  reading: Reading,
): Fit {
  const verdicts = reading.mentions
    .map(mention => {
      const cost = agreementCost(place, mention, municipality);
      return {
        tokens: mention.tokens,
        cost:
          cost === Infinity && rulesOut(place, mention, reading)
            ? costs.otherTown
            : cost,
      };
    })
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => b.tokens.length - a.tokens.length || a.cost - b.cost);

  const fit = {
    cost: postcodeCost(reading.postcode, place),
    unexplained: words,
  };
  for (const { tokens, cost } of verdicts) {
    if (!tokens.every(token => fit.unexplained.includes(token))) continue;
    fit.cost += cost;
    fit.unexplained = fit.unexplained.filter(token => !tokens.includes(token));
  }
  return fit;
}
