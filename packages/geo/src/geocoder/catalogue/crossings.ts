import type { Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { meanBy, range } from 'es-toolkit';
import { groupBy } from '../../region/collections';
import { nameKey } from '../../region/gazetteer/spellings';
import type { RoadTable } from '../../region/region';
import { squaredKm } from '../nearness';
import type { StreetEntry } from './entries';

/** Where two streets meet. A crescent meets its road twice. */
export type FindCrossings = (a: StreetEntry, b: StreetEntry) => Point[];

/** Further from a street's middle, a road of its name is another town's. */
const streetRadiusKm = 10;
/** Two dual carriageways cross at four points. */
const sameCrossingM = 100;

function indexRoads({
  name,
  texts,
  firstVertex,
  lat,
  lng,
}: RoadTable): (street: StreetEntry) => Point[] {
  const named = [...name.keys()].filter(road => name[road] !== 0);
  const byName = groupBy(
    groupBy(named, road => name[road]!),
    ([text]) => nameKey(texts[text]!),
  );
  const pointAt = (vertex: number): Point => ({
    lat: lat[vertex]!,
    lng: lng[vertex]!,
  });
  return street =>
    (byName.get(nameKey(street.name)) ?? [])
      .flatMap(([, roads]) => roads)
      .filter(
        road =>
          squaredKm(street, pointAt(firstVertex[road]!)) <= streetRadiusKm ** 2,
      )
      .flatMap(road => range(firstVertex[road]!, firstVertex[road + 1]!))
      .map(pointAt);
}

function middlesOf(points: Point[]): Point[] {
  const groups: Point[][] = [];
  for (const point of points) {
    const group = groups.find(
      ([first]) => metresBetween(first!, point) <= sameCrossingM,
    );
    if (group) group.push(point);
    else groups.push([point]);
  }
  return groups.map(group => ({
    lat: meanBy(group, ({ lat }) => lat),
    lng: meanBy(group, ({ lng }) => lng),
  }));
}

/** Roads that meet share a vertex, and a bridge shares none with the road below. */
export function indexCrossings(tables: RoadTable[]): FindCrossings {
  const finders = tables.map(indexRoads);
  const verticesOf = (street: StreetEntry): Point[] =>
    finders.flatMap(find => find(street));
  return (a, b) => {
    const byLat = groupBy(verticesOf(a), ({ lat }) => lat);
    return middlesOf(
      verticesOf(b).filter(({ lat, lng }) =>
        byLat.get(lat)?.some(own => own.lng === lng),
      ),
    );
  };
}
