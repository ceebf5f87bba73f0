import type { Point } from '@cargo-ride/contract';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

const metresPerDegree = 111_000;

/** Latitude alone settles most pairs, and cheaply. */
export const isWithin = (metres: number, a: Point, b: Point): boolean =>
  Math.abs(a.lat - b.lat) * metresPerDegree <= metres &&
  distance(a.lng, a.lat, b.lng, b.lat) * 1000 <= metres;

/** Finds the items nearest to a point. The index is built when first asked. */
export class PointIndex<T extends Point> {
  #tree?: KDBush;

  constructor(private readonly items: T[]) {}

  nearest({ lat, lng }: Point, count: number, withinM: number): T[] {
    if (this.items.length === 0) return [];
    this.#tree ??= this.#buildTree();
    return around(this.#tree, lng, lat, count, withinM / 1000).map(
      index => this.items[index]!,
    );
  }

  #buildTree(): KDBush {
    const tree = new KDBush(this.items.length, 16);
    for (const { lat, lng } of this.items) tree.add(lng, lat);
    return tree.finish();
  }
}
