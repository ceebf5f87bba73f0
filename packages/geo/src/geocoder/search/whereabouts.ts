import type { Place } from '@cargo-ride/contract';
import type { PlaceEntry, StreetEntry } from '../catalogue/entries';
import { rowsOf } from '../catalogue/houses';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import { squaredKmFrom } from '../nearness';
import type { Token } from '../text';
import { letterCount } from './match-names';
import type { Mention } from './mentions';
import { isMentioned, isTown } from './mentions';
import type { Reading } from './reading';
import { isFiller } from './reading';

/** What some words cost a result, and those of them that are still unexplained. */
export interface Fit {
  cost: number;
  unexplained: Token[];
}

/** A result, with the municipality around it. */
export interface Site {
  place: Place;
  municipality?: string;
}

/** Areas are points on our map, and people are vague about their edges. */
const radiusKm = { town: 8, other: 2.5 };
const besideStreetKm = 0.15;
/** Postcodes that share this many digits belong to one town or its surroundings. */
const postalRegionDigits = 2;
const postalZoneM = 25_000;
/** "Tamp" can only be on its way to Tampere, while "Ta" may become anything. */
const lettersToTellArea = { exact: 0, unfinished: 4, misspelt: 6 };

/** Infinite when the place is not in the area. */
function costInArea({ place, municipality }: Site, area: PlaceEntry): number {
  if (area.country !== place.country) return Infinity;
  if (area.name === place.town || area.name === place.district) return 0;
  if (area.name === municipality) return costs.looselyInArea;
  if (area.municipality !== municipality) return Infinity;
  const radius = isTown(area) ? radiusKm.town : radiusKm.other;
  const share = squaredKmFrom(area)(place.lat, place.lng) / radius ** 2;
  return share <= 1
    ? Math.max(costs.looselyInArea, share * costs.otherDistrict)
    : Infinity;
}

/** A shop on a corner is on both streets, whichever its address names. */
function costOnStreet({ place }: Site, entry: StreetEntry): number {
  if (place.precision !== 'place' || entry.town !== place.town) return Infinity;
  if (entry.name === place.street) return 0;
  const { lat, lng } = entry.houses;
  const squaredKm = squaredKmFrom(place);
  const isBeside = rowsOf(entry.street).some(
    row => squaredKm(lat[row]!, lng[row]!) <= besideStreetKm ** 2,
  );
  return isBeside ? costs.looselyInArea : Infinity;
}

function agreementCost(site: Site, { areas, streets }: Mention): number {
  let least = Infinity;
  for (const area of areas) least = Math.min(least, costInArea(site, area));
  for (const street of streets)
    least = Math.min(least, costOnStreet(site, street));
  return least;
}

/** Beside an unknown word, as in "Matti Salo" or "prie vartų", it may be no place at all. */
function standsAlone(
  { tokens }: Mention,
  { name, rest, mentions, text }: Reading,
): boolean {
  const first = text.tokens.indexOf(tokens[0]!);
  const known = mentions.filter(({ spelling }) => spelling === 'exact');
  const { phrase, start } = name.tokens[0]!;
  // What stands between it and the name may be a given name of the street's.
  const leadsToName = tokens[0]!.phrase === phrase && tokens[0]!.start < start;
  return [
    text.tokens[first - 1],
    leadsToName ? undefined : text.tokens[first + tokens.length],
  ].every(
    token =>
      token?.phrase !== tokens[0]!.phrase ||
      !rest.includes(token) ||
      isMentioned(token, known) ||
      isFiller(token, text),
  );
}

/** Infinite when the words are not clearly an area, and so say nothing against the place. */
function conflictCost(
  { place, municipality }: Site,
  mention: Mention,
  reading: Reading,
): number {
  const { tokens, areas, spelling } = mention;
  if (letterCount(tokens) < lettersToTellArea[spelling]) return Infinity;
  if (areas.length === 0 || isFiller(tokens[0]!, reading.text)) return Infinity;

  const isAlone = standsAlone(mention, reading);
  const followsName = tokens[0]!.start > reading.name.tokens[0]!.start;
  if (areas.some(isTown) && (isAlone || followsName)) return costs.otherTown;
  if (!isAlone || spelling !== 'exact') return Infinity;
  if (
    areas.some(
      area =>
        area.place.kind === 'district' && area.municipality === municipality,
    )
  )
    return costs.otherDistrict;
  // Among thousands of villages, some share a name with an everyday foreign word.
  return areas.some(({ country }) => country === place.country)
    ? costs.otherTown
    : Infinity;
}

function mentionCost(site: Site, mention: Mention, reading: Reading): number {
  const cost = agreementCost(site, mention);
  return (
    mention.cost +
    (cost < Infinity ? cost : conflictCost(site, mention, reading))
  );
}

export function postcodeCost(
  typed: string | undefined,
  place: Place,
  locator: Locator,
): number {
  if (!typed || place.postcode?.startsWith(typed)) return 0;
  // Without a postcode of its own, a place shares the first digit of those around.
  const region =
    place.postcode?.slice(0, postalRegionDigits) ??
    locator.houseNear(place, postalZoneM)?.postcode?.charAt(0) ??
    '';
  return typed.length <= postalRegionDigits || typed.startsWith(region)
    ? costs.otherPostcode
    : costs.distantPostcode;
}

/** Weighs a place against the areas and streets that some words of a reading name. */
export function fitWhereabouts(
  site: Site,
  words: Token[],
  reading: Reading,
): Fit {
  const verdicts = reading.mentions
    .map(mention => ({
      tokens: mention.tokens,
      // Of two mentions the longer one counts, unless it takes a typo to be longer.
      length: mention.tokens.length - (mention.spelling === 'misspelt' ? 1 : 0),
      cost: mentionCost(site, mention, reading),
    }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => b.length - a.length || a.cost - b.cost);

  const fit = {
    cost: 0,
    unexplained: words,
  };
  for (const { tokens, cost } of verdicts) {
    if (!tokens.every(token => fit.unexplained.includes(token))) continue;
    fit.cost += cost;
    fit.unexplained = fit.unexplained.filter(token => !tokens.includes(token));
  }
  return fit;
}
