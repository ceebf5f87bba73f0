import type { Point } from '@cargo-ride/contract';
import { bbox } from '@turf/bbox';
import type { MultiPolygon, Position } from 'geojson';
import { AreaIndex } from '../area-index';
import { groupBy } from '../collections';
import type { OsmFeature } from './features';

const isClosed = (line: Position[]): boolean =>
  String(line[0]) === String(line.at(-1));

/** Joins lines end to end, and drops the chains that do not close. */
function closeRings(lines: Position[][]): Position[][] {
  const unused = new Set(lines);
  const ends = groupBy(
    lines.flatMap(line => [
      { line, at: String(line[0]), isStart: true },
      { line, at: String(line.at(-1)), isStart: false },
    ]),
    ({ at }) => at,
  );
  const rings: Position[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isClosed(ring)) {
      const next = ends
        .get(String(ring.at(-1)))
        ?.find(({ line }) => unused.has(line));
      if (!next) break;
      unused.delete(next.line);
      const onward = next.isStart ? next.line : next.line.toReversed();
      for (const position of onward.slice(1)) ring.push(position);
    }
    if (isClosed(ring) && ring.length > 3) rings.push(ring);
  }
  return rings;
}

function addHoles(polygons: Position[][][], holes: Position[][]): void {
  const outlines = new AreaIndex(polygons, rings => ({
    type: 'Polygon',
    coordinates: [...rings],
  }));
  for (const hole of holes) outlines.at(middleOf(hole))?.push(hole);
}

/** The area that a feature encloses, unless the extract's edge cut it open. */
export function areaOf({
  lines,
  holes = [],
}: OsmFeature): MultiPolygon | undefined {
  const polygons = closeRings(lines).map(outline => [outline]);
  if (polygons.length === 0) return undefined;
  if (holes.length > 0) addHoles(polygons, closeRings(holes));
  return { type: 'MultiPolygon', coordinates: polygons };
}

export function centreOf({ lines }: OsmFeature): Point {
  const [west, south, east, north] = bbox({
    type: 'MultiLineString',
    coordinates: lines,
  });
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** A point on a line and away from its ends, which it shares with other roads. */
export function middleOf(line: Position[]): Point {
  const middle = Math.floor(line.length / 2);
  const [from, to] = [line[middle - 1]!, line[middle]!];
  return { lat: (from[1]! + to[1]!) / 2, lng: (from[0]! + to[0]!) / 2 };
}
