import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { pointOnFeature } from '@turf/point-on-feature';
import { meanBy } from 'es-toolkit';
import type { Gazetteer, Municipality, NamedPlace } from '../../region/region';
import { nearestTo } from '../nearness';
import { groupBy } from '../../region/collections';

const areaKinds = new Set([
  'town',
  'village',
  'district',
  'municipality',
  'postcode',
]);
/** Two areas of one name and rank this close together are the same area. */
const sameAreaM = 30_000;

export const isArea = ({ kind }: NamedPlace): boolean => areaKinds.has(kind);

/** A real point amid the others: their mean may lie in the sea. */
const middleOf = <T extends Point>(points: T[]): T =>
  nearestTo(
    {
      lat: meanBy(points, ({ lat }) => lat),
      lng: meanBy(points, ({ lng }) => lng),
    },
    points,
  )!;

function areasOfHouses(
  { houses, streets }: Gazetteer,
  kind: 'district' | 'postcode',
): NamedPlace[] {
  const column = houses[kind];
  // One house for each stretch of a street is enough to find the middle.
  const samples: NamedPlace[] = [];
  column.forEach((text, row) => {
    const street = houses.street[row]!;
    if (
      text === 0 ||
      (text === column[row - 1] && street === houses.street[row - 1])
    )
      return;
    samples.push({
      name: houses.texts[text]!,
      kind,
      town: streets[street]!.town,
      lat: houses.lat[row]!,
      lng: houses.lng[row]!,
    });
  });
  return [
    ...groupBy(samples, ({ name, town }) => `${name}\n${town}`).values(),
  ].map(middleOf);
}

const townsOfStreets = ({ streets, municipalities }: Gazetteer): NamedPlace[] =>
  [
    ...groupBy(
      streets.filter(({ town }) => town),
      ({ town, municipality }) => `${town}\n${municipality}`,
    ).values(),
  ].map(members => {
    const name = members[0]!.town;
    const { altName, otherNames } =
      municipalities.find(municipality => municipality.name === name) ?? {};
    const { lat, lng } = middleOf(members.map(({ centre }) => centre));
    return { name, altName, otherNames, kind: 'town', lat, lng };
  });

function areaOfMunicipality({ border, ...names }: Municipality): NamedPlace {
  const [lng = 0, lat = 0] = pointOnFeature(border).geometry.coordinates;
  return { ...names, kind: 'municipality', lat, lng };
}

/** The areas that addresses and borders name, but that the list of places lacks. */
export function impliedAreas(gazetteer: Gazetteer): NamedPlace[] {
  const implied = [
    ...townsOfStreets(gazetteer),
    ...gazetteer.municipalities.map(areaOfMunicipality),
    ...areasOfHouses(gazetteer, 'district'),
    ...areasOfHouses(gazetteer, 'postcode'),
  ];
  const namesakes = groupBy(
    [...gazetteer.places.filter(isArea), ...implied],
    ({ name }) => name,
  );
  return implied.filter(
    area =>
      namesakes
        .get(area.name)
        ?.find(other => metresBetween(area, other) < sameAreaM) === area,
  );
}
