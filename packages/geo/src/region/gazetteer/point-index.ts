import type { Point } from '@cargo-ride/contract';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

const metresPerDegree = 111_000;

/** Latitude alone settles most pairs, and cheaply. */
export const isWithin = (metres: number, a: Point, b: Point): boolean =>
  Math.abs(a.lat - b.lat) * metresPerDegree <= metres &&
  distance(a.lng, a.lat, b.lng, b.lat) * 1000 <= metres;

/** Lists the items nearest to a point, nearest first. */
export type NearestFinder<T> = (
  point: Point,
  count: number,
  withinM: number,
) => T[];

export function indexPoints<T extends Point>(items: T[]): NearestFinder<T> {
  if (items.length === 0) return () => [];
  const tree = new KDBush(items.length, 16);
  for (const { lat, lng } of items) tree.add(lng, lat);
  tree.finish();
  return ({ lat, lng }, count, withinM) =>
    around(tree, lng, lat, count, withinM / 1000).map(row => items[row]!);
}
