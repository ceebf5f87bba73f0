import { range } from 'es-toolkit';
import type { RoadTable } from '../region/region';
import { midpoint, rulerAt, type LngLat } from './lng-lat';
import { isRestricted } from './road-rules';
import { indexSegments } from './segment-index';
import { sieveOf } from './vertex-sieve';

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
  const { firstVertex } = roads;
  const mayBeRestricted = sieveOf(
    roads,
    range(roads.wayId.length)
      .filter(road => isRestricted(roads, road))
      .flatMap(road => range(firstVertex[road]!, firstVertex[road + 1]!)),
  );

  return line => {
    const ruler = rulerAt(line[0]!);
    const restrictions: Restriction[] = [];
    for (let at = 1; at < line.length; at++) {
      const start = line[at - 1]!;
      const end = line[at]!;
      // A line sets out from between two vertices of its road.
      if (at > 1 && !mayBeRestricted(start)) continue;
      const driven = segmentsIn(ruler.bufferPoint(start, sameRoadM)).find(
        ({ from, to }) =>
          ruler.pointToSegmentDistance(start, from, to) <= sameRoadM &&
          ruler.pointToSegmentDistance(end, from, to) <= sameRoadM,
      );
      if (!driven) continue;
      const metres = ruler.distance(start, end);
      restrictions.push({
        road: driven.line,
        metres,
        middle: midpoint(start, end),
      });
    }
    return restrictions;
  };
}
