import type { Place } from '@cargo-ride/contract';
import type { PlaceEntry, StreetEntry } from '../catalogue/entries';
import { rowsOf } from '../catalogue/houses';
import { costs } from '../costs';
import { squaredKmFrom } from '../nearness';
import { tokenise, type Token } from '../text';
import type { Mention } from './mentions';
import { isTown } from './mentions';

/** A result, with the municipality around it. */
export interface Site {
  place: Place;
  municipality?: string;
}

/** Areas are points on our map, and people are vague about their edges. */
const radiusKm = { town: 8, other: 2.5 };
const besideStreetKm = 0.15;
const shortestStem = 5;
const longestEnding = 3;

function costInArea({ place, municipality }: Site, area: PlaceEntry): number {
  if (area.country !== place.country) return Infinity;
  if (area.name === place.town || area.name === place.district) return 0;
  if (area.name === municipality) return costs.looselyInArea;
  // A town is not within its own districts.
  if (area.municipality !== municipality || place.kind === 'town')
    return Infinity;
  const radius = isTown(area) ? radiusKm.town : radiusKm.other;
  const share = squaredKmFrom(area)(place.lat, place.lng) / radius ** 2;
  return share <= 1
    ? Math.max(costs.looselyInArea, share * costs.otherDistrict)
    : Infinity;
}

const stemOf = (word: string): string =>
  word.slice(0, Math.max(shortestStem, word.length - longestEnding));

/** "Keski-Pasila" is named after Pasila, and "Verkių sen." after Verkiai. */
export function isNamedAfter(district: string, name: Token[]): boolean {
  const { tokens } = tokenise(district);
  return name.every(({ word }) =>
    tokens.some(own => own.word.startsWith(stemOf(word))),
  );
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

/** Infinite when the site is in none of the areas and on none of the streets. */
export function agreementCost(site: Site, { areas, streets }: Mention): number {
  let least = Infinity;
  for (const area of areas) least = Math.min(least, costInArea(site, area));
  for (const street of streets)
    least = Math.min(least, costOnStreet(site, street));
  return least;
}
