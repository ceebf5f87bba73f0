import { countries, type Country, type Point } from '@cargo-ride/contract';
import type { BBox } from 'geojson';

const extents: Record<Country, BBox> = {
  FI: [19, 59.6, 31.7, 70.2],
  LT: [20.6, 53.8, 26.9, 56.5],
};

/** Wide enough for what an extract holds from across a border. */
const surroundings: BBox = [17, 52, 34, 72];

const holds = (
  [west, south, east, north]: BBox,
  { lat, lng }: Point,
): boolean => lng >= west && lng <= east && lat >= south && lat <= north;

export const countryAt = (point: Point): Country | undefined =>
  countries.find(country => holds(extents[country], point));

export const isNearServedCountry = (point: Point): boolean =>
  holds(surroundings, point);
