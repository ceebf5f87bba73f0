import { metresBetween, type Point } from '@cargo-ride/contract';
import type { Gazetteer, Municipality } from '@cargo-ride/geo/region';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { maxBy, meanBy, minBy } from 'es-toolkit';
import type { CityArea } from './city-changes';

/** Whatever the case, and with or without accents. */
export const isSameName = (one: string, other = ''): boolean =>
  one.localeCompare(other, 'en', { sensitivity: 'base' }) === 0;

export const findMunicipality = (
  regions: Gazetteer[],
  typed: string,
): Municipality | undefined =>
  regions
    .flatMap(region => region.municipalities)
    .find(
      ({ name, altName }) =>
        isSameName(typed, name) || isSameName(typed, altName),
    );

function middlemost(points: Point[]): Point | undefined {
  const lat = meanBy(points, point => point.lat);
  const lng = meanBy(points, point => point.lng);
  return minBy(points, point => metresBetween({ lat, lng }, point));
}

/** Centres a border on its largest town, or else its streets, since it may be mostly sea. */
export function cityAreaOf(
  polygon: CityArea['polygon'],
  regions: Gazetteer[],
): CityArea {
  const boxed = { ...polygon, bbox: bbox(polygon) };
  const [west, south, east, north] = boxed.bbox;
  const isInside = ({ lng, lat }: Point): boolean =>
    booleanPointInPolygon([lng, lat], boxed);
  const towns = regions
    .flatMap(region => region.places)
    .filter(place => place.kind === 'town' && isInside(place));
  const town = maxBy(towns, ({ population }) => population ?? 0);
  const streets = regions.flatMap(it => it.streets.map(({ centre }) => centre));
  const middleOfBox = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const { lat, lng } =
    town ?? middlemost(streets.filter(isInside)) ?? middleOfBox;
  return { polygon, centre: { lat, lng } };
}
