import type { Place } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { range } from 'es-toolkit';
import type { Locator } from '../catalogue/locator';
import type { NameIndex } from '../catalogue/name-index';
import { costs } from '../costs';
import { fold, type Token } from '../text';
import { isExact, matchNames, type NameMatch } from './match-names';
import type { Mention } from './mentions';
import { postcodeLength, type Reading } from './reading';

/** Postcodes that share this many digits belong to one town or its surroundings. */
const postalRegionDigits = 2;
const postalZoneM = 25_000;
/** A village lies at most this far from the town whose postcodes it shares. */
const hinterlandM = 50_000;

/** Rather than in a village, which may have the same name. */
function isInPostTown(place: Place, { grammar, towns }: NameIndex): boolean {
  const centre = towns.get(place.town) ?? place;
  return (
    grammar.postTowns.names.has(place.town ?? '') &&
    metresBetween(centre, place) < hinterlandM
  );
}

/** Whether the typed postcode, or the start of one, belongs to another town than the place. */
export function isPostedElsewhere(
  place: Place,
  { postcode: typed, name: { index } }: Reading,
  locator: Locator,
): boolean {
  if (!typed || typed.length <= postalRegionDigits) return false;
  const { postTowns } = index.grammar;
  const town = postTowns.townOf(typed);
  if (place.postcode)
    return (
      !typed.startsWith(place.postcode.slice(0, postalRegionDigits)) &&
      (!town || town !== postTowns.townOf(place.postcode))
    );
  if (isInPostTown(place, index)) return town !== place.town;
  const centre = index.towns.get(town);
  if (centre) return metresBetween(centre, place) > hinterlandM;
  const around = locator.houseNear(place, postalZoneM)?.postcode;
  return around !== undefined && around[0] !== typed[0];
}

/** A whole postcode says as much as its town's name. */
export const isPlacedByPostcode = (
  place: Place,
  { postcode: typed, name: { index } }: Reading,
): boolean =>
  typed?.length === postcodeLength &&
  (typed === place.postcode ||
    (isInPostTown(place, index) &&
      index.grammar.postTowns.townOf(typed) === place.town));

/** The text's postcode as a name of its town, which may stand in for a street of that country. */
export function matchPostcode(
  index: NameIndex,
  tokens: Token[],
  mentions: Mention[],
): NameMatch[] {
  const { grammar, towns, keys } = index;
  const token = tokens.find(
    ({ isNumber, word }) => isNumber && word.length === postcodeLength,
  );
  const town = token && towns.get(grammar.postTowns.townOf(token.word));
  if (!town) return [];
  const namesStreet =
    tokens.some(({ word }) => grammar.endsInStreetType(word)) ||
    mentions.some(({ streets }) => streets[0]?.country === town.country);
  if (!namesStreet) return [];

  const hits = matchNames(index, [{ ...token, word: fold(town.name) }], 0)
    .flatMap(match => match.hits.filter(isExact))
    .flatMap(hit =>
      range(hit.firstKey, hit.endKey)
        .filter(at => keys[at]!.entry === town)
        .map(at => ({
          ...hit,
          firstKey: at,
          endKey: at + 1,
          cost: costs.shortForm,
        })),
    );
  return [{ index, tokens: [token], hits }];
}

export function postcodeCost(
  place: Place,
  reading: Reading,
  locator: Locator,
): number {
  const typed = reading.postcode;
  if (!typed || place.postcode?.startsWith(typed)) return 0;
  return isPostedElsewhere(place, reading, locator)
    ? costs.distantPostcode
    : costs.otherPostcode;
}
