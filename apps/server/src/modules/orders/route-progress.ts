import type { Point, Route } from '@cargo-ride/contract';
import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

const maxOffRouteM = 150;
const offRouteMetresPerS = 30 / 3.6;

interface Progress {
  isOnRoute: boolean;
  /** The way back to the route, and the rest of it. */
  remainingS: number;
}

export function progressOn(route: Route, { lat, lng }: Point): Progress {
  const line = polyline
    .decode(route.polyline)
    .map(([y, x]): [number, number] => [x, y]);
  if (line.length < 2) return { isOnRoute: false, remainingS: route.durationS };

  const ruler = new CheapRuler(lat, 'meters');
  const { point, index } = ruler.pointOnLine(line, [lng, lat]);
  const offRouteM = ruler.distance(point, [lng, lat]);
  const aheadM = ruler.lineDistance([point, ...line.slice(index + 1)]);
  const shareAhead = aheadM === 0 ? 0 : aheadM / ruler.lineDistance(line);
  return {
    isOnRoute: offRouteM <= maxOffRouteM,
    remainingS: Math.round(
      route.durationS * shareAhead + offRouteM / offRouteMetresPerS,
    ),
  };
}
