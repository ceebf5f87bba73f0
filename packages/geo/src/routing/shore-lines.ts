import { memoize, minBy } from 'es-toolkit';
import type { LineTable, Waters } from '../region/region';
import { rulerAt, type LngLat } from './lng-lat';
import { boxOf, indexSegments } from './segment-index';

/** One line of a table of shores. Each has one such object, so they compare by identity. */
interface Shore {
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

/** Whether the line through `a` and `b` passes between `p` and `q`. */
const separates = (a: LngLat, b: LngLat, p: LngLat, q: LngLat): boolean =>
  leftOf(a, b, p) > 0 !== leftOf(a, b, q) > 0;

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

  return {
    crossings: (start, end) =>
      layers
        .flatMap(({ segmentsIn, shoreOf }) =>
          segmentsIn(boxOf(start, end))
            .filter(
              ({ from, to }) =>
                separates(start, end, from, to) &&
                separates(from, to, start, end),
            )
            .map(({ from, to, line }) => {
              const startSide = leftOf(from, to, start);
              return {
                along: startSide / (startSide - leftOf(from, to, end)),
                descent: startSide > 0 ? 1 : -1,
                shore: shoreOf(line),
              };
            }),
        )
        .sort((one, other) => one.along - other.along),

    nearest(position, withinM) {
      const ruler = rulerAt(position);
      const around = layers.flatMap(({ segmentsIn, shoreOf }) =>
        segmentsIn(ruler.bufferPoint(position, withinM)).map(
          ({ from, to, line }) => ({
            metres: ruler.pointToSegmentDistance(position, from, to),
            shore: shoreOf(line),
          }),
        ),
      );
      return minBy(around, ({ metres }) => metres)?.shore;
    },
  };
}
