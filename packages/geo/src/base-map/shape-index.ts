import { setImmediate as nextTurn } from 'node:timers/promises';
import Flatbush from 'flatbush';
import type { Bounds } from '../region';
import type { Tile } from './tile';

/** Things to draw, numbered from 0. */
export interface Shapes {
  count: number;
  boundsOf(shape: number): Bounds;
  minZoomOf(shape: number, bounds: Bounds): number;
}

/** Lists, in order, the shapes that show in a tile. */
export type ShapeFinder = (tile: Tile) => number[];

const shapesPerTree = 16_384;

/** One tree over a country would stall other requests, so this builds many small ones in turns. */
export async function indexShapes(shapes: Shapes): Promise<ShapeFinder> {
  const minZooms = new Uint8Array(shapes.count);
  const trees: { first: number; tree: Flatbush }[] = [];
  for (let first = 0; first < shapes.count; first += shapesPerTree) {
    const tree = new Flatbush(
      Math.min(shapesPerTree, shapes.count - first),
      16,
      Float32Array,
    );
    for (let shape = first; shape < first + tree.numItems; shape++) {
      const bounds = shapes.boundsOf(shape);
      tree.add(...bounds);
      minZooms[shape] = shapes.minZoomOf(shape, bounds);
    }
    tree.finish();
    trees.push({ first, tree });
    await nextTurn();
  }

  return ({ z, bounds }) =>
    trees.flatMap(({ first, tree }) =>
      tree
        .search(...bounds, offset => minZooms[first + offset]! <= z)
        .sort((a, b) => a - b)
        .map(offset => first + offset),
    );
}
