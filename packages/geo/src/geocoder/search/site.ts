import type { Place, Point } from '@cargo-ride/contract';
import { maxBy, minBy } from 'es-toolkit';
import type { Entry, PlaceEntry, StreetEntry } from '../catalogue/entries';
import { rowsOf } from '../catalogue/houses';
import { costs } from '../costs';
import { squaredKm } from '../nearness';
import { tokenise, type Token } from '../text';
import type { Mention } from './mentions';
import { isTown } from './mentions';

/** A result, with the municipality around it. */
export interface Site {
  place: Place;
  municipality?: string;
}

/** Areas are points on our map, and people are vague about their edges. */
const radiusKm = { town: 8, other: 2.5, wide: 20, hinterland: 40 };
/** Whoever names a town this large means it, and not a village or a surname like it. */
export const wellKnownPopulation = 15_000;
const besideStreetKm = 0.15;
const shortestStem = 5;
const longestEnding = 3;

const isWithin = (place: Point, area: PlaceEntry, km: number): boolean =>
  squaredKm(area, place) <= km ** 2;

/** Many villages share a name, so the name alone does not tell. */
export const isOwnTown = (site: Site, area: PlaceEntry): boolean =>
  area.name === site.place.town &&
  area.country === site.place.country &&
  (area.municipality === site.municipality ||
    isWithin(site.place, area, radiusKm.hinterland));

/** False when no house of a street can be in the area. This is quick to know. */
export function mayHold(area: PlaceEntry, street: Entry): boolean {
  if (area.name === street.town || area.name === street.municipality)
    return true;
  const isSameMunicipality = area.municipality === street.municipality;
  return area.place.kind === 'village'
    ? isSameMunicipality && isWithin(street, area, radiusKm.wide)
    : isSameMunicipality || isWithin(street, area, radiusKm.hinterland);
}

const populationOf = ({ place }: PlaceEntry): number => place.population ?? 0;

/** "Biržai" is likely the town, and "Biržų k." is the village beside it. */
function namesakeCost({ place }: Site, { areas, reach }: Mention): number {
  const namesakes = areas.filter(({ name }) => name === place.town);
  const town = maxBy(namesakes.filter(isTown), populationOf);
  if (!town || namesakes.length < 2) return 0;
  const own = minBy(
    namesakes,
    area =>
      squaredKm(place, area) /
      (area === town ? radiusKm.town : radiusKm.other) ** 2,
  );
  if (reach === 'village') return own === town ? costs.otherNamesake : 0;
  if (own === town) return 0;
  return populationOf(town) >= wellKnownPopulation
    ? costs.otherNamesake
    : costs.lesserNamesake;
}

function costInArea(
  site: Site,
  area: PlaceEntry,
  mention: Mention,
  ownTown?: PlaceEntry,
): number {
  const { place, municipality } = site;
  if (area.country !== place.country) return Infinity;
  if (isOwnTown(site, area)) return namesakeCost(site, mention);
  if (area.name === place.district) return 0;
  if (area.name === municipality && area.place.kind !== 'village')
    return costs.looselyInArea;
  // A village is written with the town that it lies by: "Avižieniai, Vilnius".
  if (ownTown && isTown(area) && area.obscurity < ownTown.obscurity)
    return isWithin(site.place, area, radiusKm.hinterland)
      ? costs.hinterland
      : Infinity;
  // A town is not within its own districts.
  if (area.municipality !== municipality || place.kind === 'town')
    return Infinity;
  const ownRadius = isTown(area) ? radiusKm.town : radiusKm.other;
  const radius = mention.reach === 'wide' ? radiusKm.wide : ownRadius;
  const share = squaredKm(area, place) / radius ** 2;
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
  if (entry.town !== place.town) return Infinity;
  if (entry.name === place.street) return 0;
  const { lat, lng } = entry.houses;
  const isBeside = rowsOf(entry.street).some(
    row =>
      squaredKm(place, { lat: lat[row]!, lng: lng[row]! }) <=
      besideStreetKm ** 2,
  );
  return isBeside ? costs.looselyInArea : Infinity;
}

/** Infinite when the site is in none of the areas and on none of the streets. */
export function agreementCost(
  site: Site,
  mention: Mention,
  ownTown?: PlaceEntry,
): number {
  const { areas, streets } = mention;
  let least = Infinity;
  for (const area of areas)
    least = Math.min(least, costInArea(site, area, mention, ownTown));
  if (site.place.precision !== 'place') return least;
  for (const street of streets)
    least = Math.min(least, costOnStreet(site, street));
  return least;
}
