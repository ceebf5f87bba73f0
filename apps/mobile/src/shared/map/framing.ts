import type { Point } from '@cargo-ride/contract';
import { decode } from '@mapbox/polyline';
import { fitBounds } from '@math.gl/web-mercator';
import type { DrawnRoute, RouteLines, Viewpoint } from './map.types';

export interface Size {
  width: number;
  height: number;
}

const closestFitZoom = 16;

export const linesOf = (route?: DrawnRoute): RouteLines => ({
  road: decode(route?.polyline ?? '').map(([lat, lng]) => ({ lat, lng })),
  gaps: route?.gaps ?? [],
});

const corner = (
  points: Point[],
  extreme: typeof Math.min,
): [number, number] => [
  extreme(...points.map(point => point.lng)),
  extreme(...points.map(point => point.lat)),
];

/** The closest view of all the points. On a small map the padding gives way. */
export function viewpointFitting(
  points: Point[],
  { width, height }: Size,
  padding: number,
): Viewpoint {
  const { latitude, longitude, zoom } = fitBounds({
    width,
    height,
    bounds: [corner(points, Math.min), corner(points, Math.max)],
    padding: Math.min(padding, width / 5, height / 5),
    maxZoom: closestFitZoom,
  });
  return { centre: { lat: latitude, lng: longitude }, zoom };
}
