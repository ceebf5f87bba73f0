import { LRUCache } from 'lru-cache';
import type { RoadTable } from '../region/region';
import { midpoint } from './lng-lat';
import { segmentAt, type Segment } from './segment-index';
import { fullReach } from './valhalla/config';
import type { Engine } from './valhalla/engine';

/** Whether a van can get to a piece of road from the network, and back. */
export type Connectivity = (segment: Segment) => Promise<boolean>;

const surveyedRoads = 40;
const rememberedSegments = 100_000;

export async function surveyConnectivity(
  roads: RoadTable,
  engine: Engine,
): Promise<Connectivity> {
  const reachOf = (
    { line, from, to }: Segment,
    most: number,
  ): Promise<number> =>
    engine.reach(midpoint(from, to), roads.wayId[line]!, most);

  // A village's whole network is smaller than a port's fenced yard, so a
  // fragment is told by comparing it with roads from all over the region.
  const roadCount = roads.wayId.length;
  const length = Math.min(surveyedRoads, roadCount);
  const survey = Array.from({ length }, (_, at) =>
    reachOf(segmentAt(roads, Math.floor((at * roadCount) / length)), fullReach),
  );
  const networkReach = Math.max(0, ...(await Promise.all(survey)));
  const enough = Math.floor(networkReach / 2) + 1;

  const verdicts = new LRUCache<number, Promise<boolean>, Segment>({
    max: rememberedSegments,
    memoMethod: async (_vertex, _stale, { context: segment }) =>
      (await reachOf(segment, enough)) >= enough,
  });
  return segment => verdicts.memo(segment.vertex, { context: segment });
}
