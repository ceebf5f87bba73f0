import { minBy, sumBy, zip } from 'es-toolkit';
import type { Waters } from '../region/region';
import { gapRules } from './gap';
import { rulerAt, type LngLat } from './lng-lat';
import { indexShoreLines, type Crossing } from './shore-lines';

/** What lies on the straight line from a road to a door. */
interface Passage {
  waterM: number;
  /** The door takes a boat to reach. */
  isOpenWater: boolean;
}

export type Shores = (road: LngLat, door: LngLat) => Passage;

/** A part of the line, from 0 at the road to 1 at the door. */
type Span = [start: number, end: number];

const lookoutM = 1000;

/** Waters may overlap, so land is where the line is inside the fewest. */
function wetSpans(crossings: Crossing[]): Span[] {
  const marks = [0, ...crossings.map(({ along }) => along), 1];
  const depths = [0];
  for (const { descent } of crossings) depths.push(depths.at(-1)! + descent);
  const land = Math.min(...depths);
  const isWet = (at: number): boolean => (depths[at] ?? land) > land;
  const starts = marks.filter((_, at) => isWet(at) && !isWet(at - 1));
  const ends = marks.filter((_, at) => !isWet(at) && isWet(at - 1));
  return zip(starts, ends);
}

const landsOnIsland = (crossings: Crossing[]): boolean =>
  crossings.some(
    ({ shore }) =>
      shore.isIsland &&
      sumBy(crossings, it => (it.shore === shore ? it.descent : 0)) < 0,
  );

export function indexShores(waters: Waters[]): Shores {
  const shores = indexShoreLines(waters);

  // A clipped coastline encloses nothing, so the nearest shore has to tell.
  function isOverWater(position: LngLat): boolean {
    const ruler = rulerAt(position);
    const around = [0, 90, 180, 270].flatMap(bearing =>
      shores.crossings(
        position,
        ruler.destination(position, lookoutM, bearing),
      ),
    );
    return minBy(around, ({ along }) => along)?.descent === -1;
  }

  /** A door in the water belongs to its nearest shore. */
  function landingOf(door: LngLat, crossings: Crossing[]): Crossing[] {
    const isOffshore = crossings.at(-1)?.descent === 1;
    const shore =
      isOffshore && shores.nearest(door, gapRules.furthestOffshoreM);
    return shore ? [{ shore, along: 1, descent: -1 }] : [];
  }

  return (road, door) => {
    const lengthM = rulerAt(door).distance(road, door);
    const metresOf = ([start, end]: Span): number => (end - start) * lengthM;
    const crossings = shores.crossings(road, door);
    const isAllWet = crossings.length === 0 && isOverWater(road);
    const spans: Span[] = isAllWet ? [[0, 1]] : wetSpans(crossings);
    const channels = spans.filter(([start, end]) => start > 0 && end < 1);
    const waterM = sumBy(spans, metresOf);
    return {
      waterM,
      isOpenWater:
        waterM > gapRules.furthestOffshoreM ||
        channels.some(span => metresOf(span) > gapRules.widestDitchM) ||
        landsOnIsland([...crossings, ...landingOf(door, crossings)]),
    };
  };
}
