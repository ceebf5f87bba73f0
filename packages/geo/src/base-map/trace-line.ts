import type { Position } from 'geojson';
import type { LineTable } from '../region';
import { maxTileZoom, type Tile } from './tile';

/** Detail finer than this share of a tile's width cannot be seen. */
const finestDetail = 1 / 1024;

/**
 * The vertices of a line that matter to a tile. Of a lake's million, that leaves
 * out those that crowd together and those that run along outside one edge.
 */
export function traceLine(
  { firstVertex, lat, lng }: LineTable,
  line: number,
  { z, bounds: [west, south, east, north] }: Tile,
): Position[] {
  const detail = z < maxTileZoom ? finestDetail : 0;
  const areClose = (a: number, b: number): boolean =>
    Math.abs(lng[a]! - lng[b]!) < (east - west) * detail &&
    Math.abs(lat[a]! - lat[b]!) < (north - south) * detail;
  const edgesPassed = (row: number): number =>
    (lng[row]! < west ? 1 : 0) |
    (lng[row]! > east ? 2 : 0) |
    (lat[row]! < south ? 4 : 0) |
    (lat[row]! > north ? 8 : 0);

  const last = firstVertex[line + 1]! - 1;
  let previous = firstVertex[line]!;
  const kept = [previous];
  for (let row = previous + 1; row < last; row++) {
    const isOutOfSight =
      edgesPassed(previous) & edgesPassed(row) & edgesPassed(row + 1);
    if (isOutOfSight || areClose(previous, row)) continue;
    kept.push(row);
    previous = row;
  }
  return [...kept, last].map(row => [lng[row]!, lat[row]!]);
}
