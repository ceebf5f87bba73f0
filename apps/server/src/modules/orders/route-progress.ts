import type { Point, Route } from '@cargo-ride/contract';
import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

const maxOffRouteM = 150;
const offRouteMetresPerS = 30 / 3.6;

export const pointsOf = (route: Route): Point[] =>
  polyline.decode(route.polyline).map(([lat, lng]) => ({ lat, lng }));

/** In the order that the ruler takes. */
export const lngLat = ({ lng, lat }: Point): [number, number] => [lng, lat];

interface Progress {
  isOnRoute: boolean;
  /** The way back to the route, and the rest of it. */
  remainingS: number;
}

export function progressOn(route: Route, van: Point): Progress {
  const line = pointsOf(route).map(lngLat);
  if (line.length < 2) return { isOnRoute: false, remainingS: route.durationS };

  const ruler = new CheapRuler(van.lat, 'meters');
  const { point, index } = ruler.pointOnLine(line, lngLat(van));
  const offRouteM = ruler.distance(point, lngLat(van));
  const aheadM = ruler.lineDistance([point, ...line.slice(index + 1)]);
  const shareAhead = aheadM === 0 ? 0 : aheadM / ruler.lineDistance(line);
  return {
    isOnRoute: offRouteM <= maxOffRouteM,
    remainingS: Math.round(
      route.durationS * shareAhead + offRouteM / offRouteMetresPerS,
    ),
  };
}
