import { metresBetween, type Place, type Point } from '@cargo-ride/contract';

const nudgeM = 50;

/** A short move picks a gate or a yard, and keeps the address. An area has no address to keep. */
export const isNudge = (anchor: Place, point: Point): boolean =>
  anchor.precision !== 'area' && metresBetween(anchor, point) <= nudgeM;

/** What a pin is called after a longer move. An address that the map lacks stays as it was typed. */
export function relabel(anchor: Place | undefined, found: Place): Place {
  if (!anchor?.typedAddress || found.houseNumber) return found;
  const { lat, lng, town = anchor.town, country = anchor.country } = found;
  const { typedAddress } = anchor;
  return {
    lat,
    lng,
    town,
    country,
    typedAddress,
    label: typedAddress,
    precision: 'pin',
  };
}
