import type { Point } from '@cargo-ride/contract';
import { decode } from '@mapbox/polyline';
import { fitBounds } from '@math.gl/web-mercator';
import type { Camera, DrawnRoute, RouteLines, Viewpoint } from './map.types';

export interface Size {
  width: number;
  height: number;
}

const closestFitZoom = 16;
/** The strip along the bottom that holds the credit or Google's logo. */
const creditHeight = 20;

export const linesOf = (route?: Partial<DrawnRoute>): RouteLines => ({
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

/** For a camera that fits points, the closest view of them and the road. On a small map the padding gives way. */
export function viewpointOf(
  camera: Camera,
  road: Point[],
  { width, height }: Size,
  padding: number,
): Viewpoint {
  if (!('fit' in camera)) return camera;
  const points = [...camera.fit, ...road];
  const room = Math.min(padding, width / 5, height / 6);
  const { latitude, longitude, zoom } = fitBounds({
    width,
    height,
    bounds: [corner(points, Math.min), corner(points, Math.max)],
    padding: {
      top: room,
      left: room,
      right: room,
      bottom: room + Math.min(creditHeight, height / 4),
    },
    maxZoom: camera.maxZoom ?? closestFitZoom,
  });
  return { centre: { lat: latitude, lng: longitude }, zoom };
}
