import type { Place } from '@cargo-ride/contract';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';

/** Postcodes that share this many digits belong to one town or its surroundings. */
const postalRegionDigits = 2;
const postalZoneM = 25_000;

/** Either may be only the start of a postcode. */
export const isOtherRegion = (typed: string, own: string): boolean =>
  typed.length > postalRegionDigits &&
  !typed.startsWith(own.slice(0, postalRegionDigits));

export function postcodeCost(
  typed: string | undefined,
  place: Place,
  locator: Locator,
): number {
  if (!typed || place.postcode?.startsWith(typed)) return 0;
  // Without a postcode of its own, a place shares the first digit of those around.
  const own =
    place.postcode ??
    locator.houseNear(place, postalZoneM)?.postcode?.charAt(0) ??
    '';
  return isOtherRegion(typed, own)
    ? costs.distantPostcode
    : costs.otherPostcode;
}
