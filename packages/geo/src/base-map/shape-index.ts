import Flatbush from 'flatbush';
import type { Bounds } from '../region';
import { maxTileZoom, type Tile } from './tile';

/** Things to draw, numbered from 0. */
export interface Shapes {
  count: number;
  boundsOf(shape: number): Bounds;
  /** Past `maxTileZoom` for a shape that never shows. */
  minZoomOf(shape: number, bounds: Bounds): number;
}

/** Lists, in order, the shapes that show in a tile. */
type ShapeFinder = (tile: Tile) => number[];

/** With a tree for each zoom, a wide tile never looks at what is too small to show in it. */
export function indexShapes(shapes: Shapes): ShapeFinder {
  const byZoom = Array.from({ length: maxTileZoom + 1 }, (): number[] => []);
  for (let shape = 0; shape < shapes.count; shape++)
    byZoom[shapes.minZoomOf(shape, shapes.boundsOf(shape))]?.push(shape);

  const finders = byZoom.map((members): ShapeFinder => {
    if (members.length === 0) return () => [];
    const tree = new Flatbush(members.length, 16, Float32Array);
    for (const shape of members) tree.add(...shapes.boundsOf(shape));
    tree.finish();
    return ({ bounds }) => tree.search(...bounds).map(found => members[found]!);
  });

  return tile =>
    finders
      .slice(0, tile.z + 1)
      .flatMap(find => find(tile))
      .sort((a, b) => a - b);
}
