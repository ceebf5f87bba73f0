import type { RoadTable } from '../region/region';
import { midpoint, rulerAt, type LngLat } from './lng-lat';
import { isRestricted } from './road-rules';
import { indexSegments } from './segment-index';

/** A piece of a route that runs on a restricted road. */
export interface Restriction {
  road: number;
  metres: number;
  middle: LngLat;
}

const sameRoadM = 0.5;

export function indexRestrictions(
  roads: RoadTable,
): (line: LngLat[]) => Restriction[] {
  const segmentsIn = indexSegments(roads, road => isRestricted(roads, road));
  return line => {
    const ruler = rulerAt(line[0]!);
    return line.slice(1).flatMap((end, at) => {
      const start = line[at]!;
      const driven = segmentsIn(ruler.bufferPoint(start, sameRoadM)).find(
        ({ from, to }) =>
          ruler.pointToSegmentDistance(start, from, to) <= sameRoadM &&
          ruler.pointToSegmentDistance(end, from, to) <= sameRoadM,
      );
      return driven
        ? {
            road: driven.line,
            metres: ruler.distance(start, end),
            middle: midpoint(start, end),
          }
        : [];
    });
  };
}
