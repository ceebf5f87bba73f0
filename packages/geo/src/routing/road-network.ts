import { sumBy } from 'es-toolkit';
import type { Region, RoadTable } from '../region/region';
import { surveyConnectivity } from './connectivity';
import type { Drive } from './drive';
import { createKerbFinder, type KerbFinder } from './kerbs';
import { indexRestrictions, type Restriction } from './restrictions';
import { isPrivateTunnel } from './road-rules';
import type { Shores } from './shores';
import { openEngine, type Waypoint } from './valhalla/engine';
import type { VehicleProfile } from './vehicle-profile';

export interface CheckedDrive extends Drive {
  restrictions: Restriction[];
}

/** One region's roads, ready to route on. */
export interface RoadNetwork {
  roads: RoadTable;
  findKerb: KerbFinder;
  /** Null where no road takes the vehicle there. */
  drive(
    from: Waypoint,
    to: Waypoint,
    profile: VehicleProfile,
  ): Promise<CheckedDrive | null>;
}

// Valhalla takes a private road where there is no other. That suits the archway
// into a yard, but not the service tunnel to an island.
const longestArchwayM = 200;

export async function openRoadNetwork(
  { roads, graphDir }: Region,
  shores: Shores,
): Promise<RoadNetwork> {
  const engine = await openEngine(graphDir);
  const isConnected = await surveyConnectivity(roads, engine);
  const restrictionsOn = indexRestrictions(roads);
  return {
    roads,
    findKerb: createKerbFinder(roads, isConnected, shores),
    async drive(from, to, profile) {
      const drive = await engine.drive(from, to, profile);
      if (!drive) return null;
      const restrictions = restrictionsOn(drive.line);
      const privateTunnelM = sumBy(restrictions, ({ road, metres }) =>
        isPrivateTunnel(roads, road) ? metres : 0,
      );
      return privateTunnelM > longestArchwayM
        ? null
        : { ...drive, restrictions };
    },
  };
}
