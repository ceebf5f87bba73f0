import type { Point } from '@cargo-ride/contract';
import type { MultiPolygon, Position } from 'geojson';
import { AreaIndex } from '../area-index';
import { groupBy } from '../collections';
import type { OsmFeature } from './features';

const isClosed = (line: Position[]): boolean =>
  String(line[0]) === String(line.at(-1));

/** Joins lines end to end. Lines that agree on a direction keep it. */
export function joinLines(lines: Position[][]): Position[][] {
  if (lines.length < 2) return lines;
  const unused = new Set(lines);
  const byStart = groupBy(lines, line => String(line[0]));
  const byEnd = groupBy(lines, line => String(line.at(-1)));

  function extend(chain: Position[]): Position[] {
    while (!isClosed(chain)) {
      const tip = String(chain.at(-1));
      const onward =
        byStart.get(tip)?.find(line => unused.delete(line)) ??
        byEnd
          .get(tip)
          ?.find(line => unused.delete(line))
          ?.toReversed();
      if (!onward) break;
      for (const position of onward.slice(1)) chain.push(position);
    }
    return chain;
  }

  const chains: Position[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const forwards = extend([...first]);
    chains.push(extend(forwards.reverse()).reverse());
  }
  return chains;
}

const closeRings = (lines: Position[][]): Position[][] =>
  joinLines(lines).filter(chain => isClosed(chain) && chain.length > 3);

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

/** A point on a line and away from its ends, which it shares with other roads. */
export function middleOf(line: Position[]): Point {
  const middle = Math.floor(line.length / 2);
  const [from, to] = [line[middle - 1]!, line[middle]!];
  return { lat: (from[1]! + to[1]!) / 2, lng: (from[0]! + to[0]!) / 2 };
}
