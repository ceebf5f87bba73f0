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
export type SegmentIndex = (box: Bounds) => Segment[];

// Indexing runs keeps a country's index small and a long shore quick to search.
const segmentsInRun = 16;

export const boxOf = (one: LngLat, other: LngLat): Bounds => [
  Math.min(one[0], other[0]),
  Math.min(one[1], other[1]),
  Math.max(one[0], other[0]),
  Math.max(one[1], other[1]),
];

const meet = (one: Bounds, other: Bounds): boolean =>
  one[0] <= other[2] &&
  other[0] <= one[2] &&
  one[1] <= other[3] &&
  other[1] <= one[3];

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

  return box => {
    const found: Segment[] = [];
    for (const run of tree.search(...box)) {
      for (let at = runs.first[run]!; at < runs.last[run]!; at++) {
        const segment = segmentAt(table, runs.line[run]!, at);
        if (meet(box, boxOf(segment.from, segment.to))) found.push(segment);
      }
    }
    return found;
  };
}
