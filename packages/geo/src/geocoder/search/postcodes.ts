import type { Place } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import type { NameIndex } from '../catalogue/name-index';
import { fold, type Token } from '../text';
import { matchNames, type NameMatch } from './match-names';
import { postcodeLength, type Reading } from './reading';

/** Postcodes that share this many digits belong to one town or its surroundings. */
const postalRegionDigits = 2;
const postalZoneM = 25_000;
/** A village lies at most this far from the town whose postcodes it shares. */
const hinterlandM = 50_000;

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
  if (postTowns.names.has(place.town ?? '')) return town !== place.town;
  const centre = index.towns.get(town);
  if (centre) return metresBetween(centre, place) > hinterlandM;
  const around = locator.houseNear(place, postalZoneM)?.postcode;
  return around !== undefined && around[0] !== typed[0];
}

/** A whole postcode says as much as its town's name. */
export const placedByPostcode = (
  { postcode: own, town }: Place,
  { postcode: typed, name: { index } }: Reading,
): 'town' | undefined =>
  typed?.length === postcodeLength &&
  (typed === own || (town && index.grammar.postTowns.townOf(typed) === town))
    ? 'town'
    : undefined;

/** Each postcode in the text as a name of its town, which may stand in for an address there. */
export const matchPostcodes = (
  index: NameIndex,
  tokens: Token[],
): NameMatch[] =>
  tokens
    .filter(({ isNumber, word }) => isNumber && word.length === postcodeLength)
    .slice(0, 1)
    .flatMap(token => {
      const word = fold(index.grammar.postTowns.townOf(token.word) ?? '');
      return matchNames(index, [{ ...token, word }], 0).map(({ hits }) => ({
        index,
        tokens: [token],
        hits: hits
          .filter(({ isComplete, cost }) => isComplete && cost === 0)
          .map(hit => ({
            ...hit,
            needsArea: true,
            needsWholeName: true,
            cost: costs.shortForm,
          })),
      }));
    })
    .filter(({ hits }) => hits.length > 0);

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
