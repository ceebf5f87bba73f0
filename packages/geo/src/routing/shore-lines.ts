import { memoize, minBy } from 'es-toolkit';
import type { LineTable, Waters } from '../region/region';
import type { Bounds } from '../region/tables/bounds';
import { rulerAt, type LngLat } from './lng-lat';
import { boxOf, indexSegments, type Segment } from './segment-index';

/** One line of a table of shores. Each has one such object, so they compare by identity. */
export interface Shore {
  isIsland: boolean;
}

export interface Crossing {
  /** From 0 at the start of the line to 1 at its end. */
  along: number;
  /** 1 into the water, -1 out of it. */
  descent: number;
  shore: Shore;
}

interface ShoreIndex {
  /** In their order along the line. */
  crossings(start: LngLat, end: LngLat): Crossing[];
  nearest(position: LngLat, withinM: number): Shore | undefined;
}

const leftOf = (a: LngLat, b: LngLat, p: LngLat): number =>
  (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);

const straddles = (a: number, b: number): boolean => a > 0 !== b > 0;

function cross(
  start: LngLat,
  end: LngLat,
  { from, to, shore }: Segment & { shore: Shore },
): Crossing | undefined {
  const startSide = leftOf(from, to, start);
  const endSide = leftOf(from, to, end);
  if (!straddles(startSide, endSide)) return;
  if (!straddles(leftOf(start, end, from), leftOf(start, end, to))) return;
  return {
    along: startSide / (startSide - endSide),
    descent: startSide > 0 ? 1 : -1,
    shore,
  };
}

/** With land on its left, a shore that closes anticlockwise goes round an island. */
function isIsland({ lng, lat, firstVertex }: LineTable, line: number): boolean {
  const first = firstVertex[line]!;
  const last = firstVertex[line + 1]! - 1;
  let area = 0;
  for (let at = first; at < last; at++) {
    area += (lng[at]! - lng[at + 1]!) * (lat[at]! + lat[at + 1]!);
  }
  return area > 0 && lng[first] === lng[last] && lat[first] === lat[last];
}

export function indexShoreLines(waters: Waters[]): ShoreIndex {
  const layers = waters
    .flatMap(({ rings, coastlines }) => [rings, coastlines])
    .map(table => ({
      segmentsIn: indexSegments(table),
      shoreOf: memoize((line: number): Shore => ({
        isIsland: isIsland(table, line),
      })),
    }));

  const shoresIn = (box: Bounds) =>
    layers.flatMap(({ segmentsIn, shoreOf }) =>
      segmentsIn(box).map(segment => ({
        ...segment,
        shore: shoreOf(segment.line),
      })),
    );

  return {
    crossings: (start, end) =>
      shoresIn(boxOf(start, end))
        .flatMap(segment => cross(start, end, segment) ?? [])
        .sort((one, other) => one.along - other.along),

    nearest(position, withinM) {
      const ruler = rulerAt(position);
      const metresTo = ({ from, to }: Segment): number =>
        ruler.pointToSegmentDistance(position, from, to);
      return minBy(shoresIn(ruler.bufferPoint(position, withinM)), metresTo)
        ?.shore;
    },
  };
}
