/** West, south, east, north. */
export type Bounds = [number, number, number, number];

interface PointColumns {
  lat: ArrayLike<number>;
  lng: ArrayLike<number>;
}

export function boundsOf(
  { lat, lng }: PointColumns,
  start = 0,
  end = lat.length,
): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let row = start; row < end; row++) {
    west = Math.min(west, lng[row]!);
    south = Math.min(south, lat[row]!);
    east = Math.max(east, lng[row]!);
    north = Math.max(north, lat[row]!);
  }
  return [west, south, east, north];
}

export const joinBounds = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];
