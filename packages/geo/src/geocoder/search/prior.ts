import type { Point } from '@cargo-ride/contract';
import type { PlaceEntry, StreetEntry } from '../catalogue/entries';
import { costs } from '../costs';
import { distanceCost, squaredKm } from '../nearness';
import { isExact } from './match-names';
import type { Reading } from './reading';
import type { Lead } from './shortlist';

/** Within a city, every door is about as likely as the next. */
const cityRadiusKm = 10;
const neighbourhoodKm = 5;

function doorPrior({ street }: StreetEntry, km2: number): number {
  // Only near the user is a street without numbers believed to have the typed one.
  const isDoubted = street.houseCount === 0 && km2 > neighbourhoodKm ** 2;
  return (
    distanceCost(km2 + cityRadiusKm ** 2) +
    (isDoubted ? costs.numberMissing - costs.numberUnmapped : 0)
  );
}

/** Whoever names an area in full means it, from however far. */
function namedAreaPrior(
  { place, obscurity }: PlaceEntry,
  { name, text, door }: Reading,
  km2: number,
): number {
  const isTownAlone =
    ['town', 'municipality'].includes(place.kind) &&
    name.tokens.length === text.tokens.length;
  const distance = distanceCost(km2);
  if (place.kind === 'postcode' && !door) return 0;
  if (isTownAlone) return obscurity + distance / 4;
  return obscurity + (door ? distance / 2 : distance);
}

/** How unlikely a place is to be meant, however well the text fits it. */
export function priorCost(
  { key: { entry, cost }, hit }: Lead,
  reading: Reading,
  near?: Point,
): number {
  const km2 = near ? squaredKm(near, entry) : 0;
  if (entry.type === 'street' && reading.door) return doorPrior(entry, km2);
  if (entry.type === 'area' && isExact(hit))
    return namedAreaPrior(entry, reading, km2);
  // A street that is typed out letter for letter is meant, however small.
  const isTypedOut =
    entry.type === 'street' && hit.isComplete && hit.cost + cost === 0;
  return (isTypedOut ? 0 : entry.obscurity) + distanceCost(km2);
}
