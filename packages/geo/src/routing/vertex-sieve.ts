import type { LngLat } from './lng-lat';

/** Valhalla rounds a line to a millionth of a degree. */
export const rounding = 2e-6;

/** A square of some ten metres, as a small integer that a few others share. */
const cellAt = (lng: number, lat: number): number =>
  (Math.round(lng * 1e4) * 30_011 + Math.round(lat * 1e4)) | 0;

/** Rules out nearly all of a route's vertices as being among some points, far quicker than an index can. */
export function sieveOf(
  { lng, lat }: Record<'lng' | 'lat', ArrayLike<number>>,
  rows: Iterable<number>,
): (vertex: LngLat) => boolean {
  const cells = new Set<number>();
  for (const row of rows)
    for (const east of [-rounding, rounding])
      for (const north of [-rounding, rounding])
        cells.add(cellAt(lng[row]! + east, lat[row]! + north));
  return vertex => cells.has(cellAt(vertex[0], vertex[1]));
}
