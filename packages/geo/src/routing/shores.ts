import type { LineTable, Waters } from '../region/region';
import { rulerAt, type LngLat } from './lng-lat';
import { boxOf, indexSegments, type Segment } from './segment-index';

/** What lies on the straight line from a road to a door. */
export interface Passage {
  waterM: number;
  /** The door is on an island, and the road is not. */
  endsOnIsland: boolean;
}

export type Shores = (road: LngLat, door: LngLat) => Passage;

interface Crossing {
  /** From 0 at the start of the line to 1 at its end. */
  along: number;
  /** 1 into the water, -1 out of it. */
  descent: number;
  table: LineTable;
  shore: number;
}

const lookoutM = 1000;

function cross(
  start: LngLat,
  end: LngLat,
  { from, to }: Segment,
): Pick<Crossing, 'along' | 'descent'> | undefined {
  const leftOf = (a: LngLat, b: LngLat, p: LngLat): number =>
    (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);
  const startSide = leftOf(from, to, start);
  const endSide = leftOf(from, to, end);
  const straddles = (a: number, b: number): boolean => a > 0 !== b > 0;
  if (!straddles(startSide, endSide)) return;
  if (!straddles(leftOf(start, end, from), leftOf(start, end, to))) return;
  return {
    along: startSide / (startSide - endSide),
    descent: startSide > 0 ? 1 : -1,
  };
}

/** With land on its left, a shore that closes anticlockwise goes round an island. */
function isIsland({ table, shore }: Crossing): boolean {
  const { lng, lat, firstVertex } = table;
  const first = firstVertex[shore]!;
  const last = firstVertex[shore + 1]! - 1;
  let area = 0;
  for (let at = first; at < last; at++) {
    area += (lng[at]! - lng[at + 1]!) * (lat[at]! + lat[at + 1]!);
  }
  return area > 0 && lng[first] === lng[last] && lat[first] === lat[last];
}

const landsOnIsland = (crossings: Crossing[]): boolean =>
  crossings.some(
    landing =>
      crossings
        .filter(it => it.table === landing.table && it.shore === landing.shore)
        .reduce((depth, { descent }) => depth + descent, 0) < 0 &&
      isIsland(landing),
  );

/** Waters may overlap, so land is where the line is inside the fewest. */
function wetShare(crossings: Crossing[]): number {
  const marks = [0, ...crossings.map(({ along }) => along), 1];
  const depths = [0];
  for (const { descent } of crossings) depths.push(depths.at(-1)! + descent);
  const land = Math.min(...depths);
  return depths.reduce(
    (share, depth, at) =>
      depth > land ? share + marks[at + 1]! - marks[at]! : share,
    0,
  );
}

export function indexShores(waters: Waters[]): Shores {
  const layers = waters
    .flatMap(({ rings, coastlines }) => [rings, coastlines])
    .map(table => ({ table, segmentsIn: indexSegments(table) }));

  const crossingsOf = (start: LngLat, ...ends: LngLat[]): Crossing[] =>
    ends
      .flatMap(end =>
        layers.flatMap(({ table, segmentsIn }) =>
          segmentsIn(boxOf(start, end)).flatMap(segment => {
            const crossing = cross(start, end, segment);
            return crossing ? { ...crossing, table, shore: segment.line } : [];
          }),
        ),
      )
      .sort((one, other) => one.along - other.along);

  // A clipped coastline encloses nothing, so the nearest shore has to tell.
  function isOverWater(position: LngLat): boolean {
    const ruler = rulerAt(position);
    const horizon = [0, 90, 180, 270].map(bearing =>
      ruler.destination(position, lookoutM, bearing),
    );
    return crossingsOf(position, ...horizon)[0]?.descent === -1;
  }

  return (road, door) => {
    const crossings = crossingsOf(road, door);
    const share = crossings.length
      ? wetShare(crossings)
      : Number(isOverWater(road));
    return {
      waterM: share * rulerAt(door).distance(road, door),
      endsOnIsland: landsOnIsland(crossings),
    };
  };
}
