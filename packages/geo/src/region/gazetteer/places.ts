import { cluster } from '../collections';
import type { NamedPlace } from '../region';
import { isWithin } from './point-index';
import {
  bestSpelling,
  gatherNames,
  groupByName,
  otherNamesOf,
} from './spellings';
import { middlemost } from './streets';
import type { Towns } from './towns';

/** How far apart two sources may put the middle of one area. */
const areaSpreadsM = new Map([
  ['town', 15_000],
  ['village', 1000],
  ['district', 2000],
]);
const premisesSpreadM = 100;

const isVague = (kind: string): boolean =>
  ['landmark', 'building', 'yes'].includes(kind);

function isSamePlace(a: NamedPlace, b: NamedPlace): boolean {
  const areaSpreadM = areaSpreadsM.get(a.kind) ?? areaSpreadsM.get(b.kind);
  if (areaSpreadM) return a.kind === b.kind && isWithin(areaSpreadM, a, b);
  // Two branches of a chain may face each other across a street.
  const addressesDiffer =
    a.street &&
    b.street &&
    (a.street !== b.street || a.houseNumber !== b.houseNumber);
  return !addressesDiffer && isWithin(premisesSpreadM, a, b);
}

function merge(twins: NamedPlace[], towns: Towns): NamedPlace {
  const first = twins[0]!;
  const firstWith = (field: keyof NamedPlace): NamedPlace =>
    twins.find(twin => twin[field]) ?? first;
  const name = bestSpelling(twins.map(twin => twin.name))!;
  const { kind } = twins.find(twin => !isVague(twin.kind)) ?? first;
  const { altName } = firstWith('altName');
  const { street, houseNumber } = firstWith('street');
  return {
    lat: first.lat,
    lng: first.lng,
    ...gatherNames(name, altName, otherNamesOf(twins)),
    kind,
    town: towns.ofPlace(firstWith('town')),
    population: firstWith('population').population,
    street,
    houseNumber,
  };
}

/** Lists each place once, with its town. */
export const distinctPlaces = (
  places: NamedPlace[],
  towns: Towns,
): NamedPlace[] =>
  [...groupByName(places, ({ name }) => name).values()]
    .flatMap(group =>
      cluster(group, (place, [first]) => isSamePlace(place, first!)),
    )
    .map(twins => merge(twins, towns));

/** The villages that addresses name, but that no list of places does. */
export function unlistedVillages(
  places: NamedPlace[],
  towns: Towns,
): NamedPlace[] {
  const listed = new Set(
    places
      .filter(({ kind }) => kind === 'town' || kind === 'village')
      .map(place =>
        towns.settlementAt(place, towns.mainName(place.name) ?? place.name),
      ),
  );
  return [...towns.villages.values()]
    .flat()
    .filter(village => !listed.has(village))
    .map(({ town, municipality, patches }) => ({
      ...middlemost(patches.flatMap(({ houses }) => houses)),
      name: town,
      kind: 'village',
      town: municipality,
    }));
}
