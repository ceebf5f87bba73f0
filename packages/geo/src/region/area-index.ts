import type { Point } from '@cargo-ride/contract';
import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { BBox } from 'geojson';
import { type Area, polygonsOf } from './area';

interface Piece<T> {
  owner: T;
  shape: Area;
  box: BBox;
}

/** Each size divides the one before it. */
const cellSizesDeg = [1, 1 / 4, 1 / 16];
const marginDeg = 1e-6;

const overlap = (a: BBox, b: BBox): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

function clip<T>(pieces: Piece<T>[], cell: BBox): Piece<T>[] {
  return pieces
    .filter(({ box }) => overlap(box, cell))
    .map(({ owner, shape }) => {
      const cut = bboxClip(shape, cell).geometry as Area;
      const coordinates = polygonsOf(cut).filter(rings => rings.length > 0);
      return { owner, shape: { type: 'MultiPolygon', coordinates }, box: cell };
    });
}

/**
 * Finds the smallest area around a point. Areas are cut into ever finer cells
 * as points ask for them, so a long border costs no more than a short one.
 */
export class AreaIndex<T> {
  readonly #whole: Piece<T>[];
  readonly #cells = new Map<string, Piece<T>[]>();

  constructor(owners: T[], shapeOf: (owner: T) => Area) {
    this.#whole = owners
      .map(owner => {
        const shape = shapeOf(owner);
        return { owner, shape, box: bbox(shape), size: area(shape) };
      })
      .sort((a, b) => a.size - b.size);
  }

  at(point: Point): T | undefined {
    return this.#piecesAt(point, cellSizesDeg.length - 1).find(({ shape }) =>
      booleanPointInPolygon([point.lng, point.lat], shape),
    )?.owner;
  }

  #piecesAt(point: Point, level: number): Piece<T>[] {
    const size = cellSizesDeg[level];
    if (!size) return this.#whole;
    const [x, y] = [Math.floor(point.lng / size), Math.floor(point.lat / size)];
    const key = `${level}/${x}/${y}`;
    let pieces = this.#cells.get(key);
    if (!pieces) {
      pieces = clip(this.#piecesAt(point, level - 1), [
        x * size - marginDeg,
        y * size - marginDeg,
        (x + 1) * size + marginDeg,
        (y + 1) * size + marginDeg,
      ]);
      this.#cells.set(key, pieces);
    }
    return pieces;
  }
}
