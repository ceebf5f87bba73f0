import Flatbush from 'flatbush';
import type { LineTable } from '../region/region';
import { boundsOf, type Bounds } from '../region/tables/bounds';
import type { LngLat } from './lng-lat';

/** The straight piece of a line that starts at one of its vertices. */
export interface Segment {
  line: number;
  vertex: number;
  from: LngLat;
  to: LngLat;
}

/** Finds the segments whose bounds meet a box. */
type SegmentIndex = (box: Bounds) => Segment[];

// Indexing runs keeps a country's index small and a long shore quick to search.
const segmentsInRun = 16;

export const boxOf = (one: LngLat, other: LngLat): Bounds => [
  Math.min(one[0], other[0]),
  Math.min(one[1], other[1]),
  Math.max(one[0], other[0]),
  Math.max(one[1], other[1]),
];

/** Whether the segment that starts at a vertex meets a range of one coordinate. */
const meets = (
  axis: Float64Array,
  vertex: number,
  min: number,
  max: number,
): boolean =>
  Math.min(axis[vertex]!, axis[vertex + 1]!) <= max &&
  Math.max(axis[vertex]!, axis[vertex + 1]!) >= min;

const vertexAt = (table: LineTable, vertex: number): LngLat => [
  table.lng[vertex]!,
  table.lat[vertex]!,
];

export const segmentAt = (
  table: LineTable,
  line: number,
  vertex = table.firstVertex[line]!,
): Segment => ({
  line,
  vertex,
  from: vertexAt(table, vertex),
  to: vertexAt(table, vertex + 1),
});

export function indexSegments(
  table: LineTable,
  includes: (line: number) => boolean = () => true,
): SegmentIndex {
  const runs: Record<'line' | 'first' | 'last', number[]> = {
    line: [],
    first: [],
    last: [],
  };
  for (let line = 0; line < table.firstVertex.length - 1; line++) {
    if (!includes(line)) continue;
    const end = table.firstVertex[line + 1]! - 1;
    for (let at = table.firstVertex[line]!; at < end; at += segmentsInRun) {
      runs.line.push(line);
      runs.first.push(at);
      runs.last.push(Math.min(at + segmentsInRun, end));
    }
  }
  if (runs.line.length === 0) return () => [];

  const tree = new Flatbush(runs.line.length);
  runs.first.forEach((first, run) =>
    tree.add(...boundsOf(table, first, runs.last[run]! + 1)),
  );
  tree.finish();

  return ([west, south, east, north]) => {
    const found: Segment[] = [];
    for (const run of tree.search(west, south, east, north)) {
      for (let at = runs.first[run]!; at < runs.last[run]!; at++) {
        if (
          meets(table.lng, at, west, east) &&
          meets(table.lat, at, south, north)
        ) {
          found.push(segmentAt(table, runs.line[run]!, at));
        }
      }
    }
    return found;
  };
}
