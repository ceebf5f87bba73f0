import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { bbox } from '@turf/bbox';
import type CheapRuler from 'cheap-ruler';
import { interpolateBasis, quantize } from 'd3-interpolate';
import type { Polygon } from 'geojson';
import { type LngLat, lngLatOf, rulerAt } from '../routing/lng-lat';
import type { Path, SamplePlan } from './plan';

/** A place on a line, and the way the line runs there. */
export interface Station {
  position: LngLat;
  bearing: number;
}

const curveStepM = 40;
const riverWidthM = 70;

/** The ground that a plan is drawn on: its coordinates and its water. */
export class Terrain {
  readonly ruler: CheapRuler;
  readonly waters: Polygon[];
  private readonly origin: LngLat;

  constructor({ origin, river, waters }: SamplePlan) {
    this.origin = lngLatOf(origin);
    this.ruler = rulerAt(this.origin);
    this.waters = [
      [this.banksOf(this.curve(this.trace(river)))],
      ...waters.map(shores =>
        shores.map(shore => this.curve(closed(this.trace(shore))).slice(0, -1)),
      ),
    ].map(toPolygon);
  }

  locate(spot: string): LngLat {
    const [east = 0, north = 0] = spot.split(',').map(Number);
    return this.ruler.offset(this.origin, east, north);
  }

  trace(path: Path): LngLat[] {
    return path.split(' ').map(spot => this.locate(spot));
  }

  /** A smooth line from the first guide to the last, drawn towards the others. */
  curve(guides: LngLat[]): LngLat[] {
    const lngAt = interpolateBasis(guides.map(([lng]) => lng));
    const latAt = interpolateBasis(guides.map(([, lat]) => lat));
    const steps = Math.ceil(this.ruler.lineDistance(guides) / curveStepM);
    return quantize((share): LngLat => [lngAt(share), latAt(share)], steps + 1);
  }

  /** Evenly spread along a line, half a gap in from each end. */
  stations(line: LngLat[], count: number): Station[] {
    const gapM = this.ruler.lineDistance(line) / count;
    return Array.from({ length: count }, (_, index) => {
      const alongM = (index + 0.5) * gapM;
      const position = this.ruler.along(line, alongM);
      const ahead = this.ruler.along(line, alongM + 1);
      return { position, bearing: this.ruler.bearing(position, ahead) };
    });
  }

  stationsEvery(line: LngLat[], gapM: number): Station[] {
    return this.stations(line, Math.ceil(this.ruler.lineDistance(line) / gapM));
  }

  /** To the right of a station, or to its left for negative metres. */
  beside({ position, bearing }: Station, metres: number): LngLat {
    return this.ruler.destination(position, metres, bearing + 90);
  }

  isWater(position: LngLat): boolean {
    return this.waters.some(water => booleanPointInPolygon(position, water));
  }

  private banksOf(river: LngLat[]): LngLat[] {
    const stations = this.stationsEvery(river, curveStepM);
    const bank = (side: number) =>
      stations.map(station => this.beside(station, (side * riverWidthM) / 2));
    return [...bank(1), ...bank(-1).reverse()];
  }
}

const closed = (ring: LngLat[]): LngLat[] => [...ring, ...ring.slice(0, 1)];

export function toPolygon(openRings: LngLat[][]): Polygon {
  const polygon: Polygon = {
    type: 'Polygon',
    coordinates: openRings.map(closed),
  };
  return { ...polygon, bbox: bbox(polygon) };
}
