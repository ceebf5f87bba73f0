import type { Route } from '@cargo-ride/contract';
import polyline from '@mapbox/polyline';
import { sumBy } from 'es-toolkit';
import { gapRules } from './gap';
import { lngLatOf, pointOf, rulerAt, type LngLat } from './lng-lat';
import type { Door } from './router';
import { secondsOf, type DaytimeDrive } from './traffic';
import type { VehicleProfile } from './vehicle-profile';

const metresOf = ([from, to]: [LngLat, LngLat]): number =>
  rulerAt(from).distance(from, to);

// Classes often share a drive.
const polylines = new WeakMap<DaytimeDrive, string>();

function polylineOf(drive: DaytimeDrive): string {
  const encoded =
    polylines.get(drive) ??
    polyline.encode(drive.line.map(([lng, lat]) => [lat, lng]));
  polylines.set(drive, encoded);
  return encoded;
}

/** A drive, with an estimate for each end that lies beyond reach of its road. */
export function routeOf(
  from: Door,
  drive: DaytimeDrive,
  to: Door,
  { topSpeedKmh, timeFactor = 1 }: VehicleProfile,
): Route {
  const ends: [LngLat, LngLat][] = [
    [lngLatOf(from), drive.line[0]!],
    [drive.line.at(-1)!, lngLatOf(to)],
  ];
  const gaps = ends.filter(end => metresOf(end) > gapRules.reachedM);
  const offRoadM = sumBy(gaps, metresOf) * gapRules.detourFactor;
  const offRoadS = (offRoadM * 3.6) / gapRules.speedKmh;
  return {
    distanceM: Math.round(drive.distanceM + offRoadM),
    durationS: Math.round(
      (secondsOf(drive, topSpeedKmh) + offRoadS) * timeFactor,
    ),
    routeKind: gaps.length > 0 ? 'estimated' : 'road',
    // Written on demand, since an ETA needs only the time.
    get polyline() {
      return polylineOf(drive);
    },
    gaps: gaps.map(([start, end]) => [pointOf(start), pointOf(end)]),
  };
}
