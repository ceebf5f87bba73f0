import type { Region, RoadTable } from '../region/region';
import { surveyConnectivity } from './connectivity';
import type { Drive } from './drive';
import { createKerbFinder, type KerbFinder } from './kerbs';
import { midpoint, rulerAt } from './lng-lat';
import { admits, isLimited } from './road-rules';
import { indexSegments } from './segment-index';
import type { Shores } from './shores';
import { openEngine, type Engine } from './valhalla/engine';
import type { VehicleProfile } from './vehicle-profile';

/** One region's roads, ready to route on. */
export interface RoadNetwork {
  roads: RoadTable;
  drive: Engine['drive'];
  findKerb: KerbFinder;
  /** Whether no limit along another vehicle's drive shuts this one out. */
  isOpenTo(profile: VehicleProfile, drive: Drive): boolean;
}

const sameRoadM = 0.5;

export async function openRoadNetwork(
  { roads, graphDir }: Region,
  shores: Shores,
): Promise<RoadNetwork> {
  const engine = await openEngine(graphDir);
  const isConnected = await surveyConnectivity(roads, engine);
  const limitsIn = indexSegments(roads, road => isLimited(roads, road));
  return {
    roads,
    drive: engine.drive,
    findKerb: createKerbFinder(roads, isConnected, shores),
    isOpenTo(profile, { line }) {
      const ruler = rulerAt(line[0]!);
      return line.slice(1).every((end, at) => {
        const spot = midpoint(line[at]!, end);
        return limitsIn(ruler.bufferPoint(spot, sameRoadM)).every(
          ({ line: road, from, to }) =>
            admits(roads, road, profile) ||
            ruler.pointToSegmentDistance(spot, from, to) > sameRoadM,
        );
      });
    },
  };
}
