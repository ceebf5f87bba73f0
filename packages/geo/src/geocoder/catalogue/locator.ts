import type { Country, Point } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import Flatbush from 'flatbush';
import { AreaIndex } from '../../region/area-index';
import type { Gazetteer, Street } from '../../region/region';
import { nearestTo } from '../nearness';
import type { House } from './houses';
import { houseAt } from './houses';

interface NearbyHouse extends House {
  street: Street;
  country: Country;
}

/** Answers what lies at a point. */
export interface Locator {
  houseNear(point: Point, withinM: number): NearbyHouse | undefined;
  municipalityAt(point: Point): { name: string; country: Country } | undefined;
}

/** A house's point may be the middle of a large building or plot. */
export const atHouseM = 100;
export const onStreetM = 250;

/** Mercator keeps shapes, so what is nearest on it is nearest on the ground. */
const mercatorY = (lat: number): number =>
  (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;

/** At least a metre in Mercator's degrees, anywhere that people live. */
const degreesPerMetre = 1 / 20_000;

function indexHouses({
  houses,
  streets,
  country,
}: Gazetteer): (point: Point, withinM: number) => NearbyHouse[] {
  const index = new Flatbush(houses.lat.length);
  houses.lat.forEach((lat, row) => index.add(houses.lng[row]!, mercatorY(lat)));
  index.finish();
  return ({ lat, lng }, withinM) =>
    index
      .neighbors(lng, mercatorY(lat), 1, withinM * degreesPerMetre)
      .map(row => ({
        ...houseAt(houses, row),
        street: streets[houses.street[row]!]!,
        country,
      }));
}

export function createLocator(gazetteers: Gazetteer[]): Locator {
  const finders = gazetteers
    .filter(({ houses }) => houses.lat.length > 0)
    .map(indexHouses);
  const municipalities = new AreaIndex(
    gazetteers.flatMap(({ municipalities, country }) =>
      municipalities.map(municipality => ({ ...municipality, country })),
    ),
    ({ border }) => border,
  );
  return {
    houseNear(point, withinM) {
      const house = nearestTo(
        point,
        finders.flatMap(find => find(point, withinM)),
      );
      return house && metresBetween(point, house) <= withinM
        ? house
        : undefined;
    },
    municipalityAt: point => municipalities.at(point),
  };
}
