import { sumBy } from 'es-toolkit';
import type { Region, RoadTable } from '../region/region';
import { surveyConnectivity } from './connectivity';
import { createKerbFinder, type KerbFinder } from './kerbs';
import type { LngLat } from './lng-lat';
import { indexRestrictions, type Restriction } from './restrictions';
import {
  admits,
  hasUnreadSign,
  isPrivateTunnel,
  letsThrough,
} from './road-rules';
import type { Shores } from './shores';
import { indexTraffic, type DaytimeDrive } from './traffic';
import { openEngine, type Waypoint } from './valhalla/engine';
import type { VehicleProfile } from './vehicle-profile';

export interface CheckedDrive extends DaytimeDrive {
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
const mostDetours = 20;

export async function openRoadNetwork(
  { roads, graphDir }: Region,
  shores: Shores,
): Promise<RoadNetwork> {
  const engine = await openEngine(graphDir);
  const isConnected = await surveyConnectivity(roads, engine);
  const restrictionsOn = indexRestrictions(roads);
  const inTraffic = indexTraffic(roads);

  /** A drive that passes a sign which Valhalla cannot read is asked for again, without that road. */
  async function drive(
    from: Waypoint,
    to: Waypoint,
    profile: VehicleProfile,
    detours: LngLat[][] = [],
  ): Promise<CheckedDrive | null> {
    const found = await engine.drive(from, to, profile, detours.flat());
    if (!found) return null;
    const restrictions = restrictionsOn(found.line);
    const privateTunnelM = sumBy(restrictions, ({ road, metres }) =>
      isPrivateTunnel(roads, road) ? metres : 0,
    );
    if (privateTunnelM > longestArchwayM) return null;

    const signed = restrictions.filter(
      ({ road }) =>
        hasUnreadSign(roads, road) && !letsThrough(roads, road, profile),
    );
    if (signed.length > 0 && detours.length < mostDetours) {
      const avoided = signed.map(({ middle }) => middle);
      const detour = await drive(from, to, profile, [...detours, avoided]);
      if (detour) return detour;
    }
    // A road that is for deliveries only serves where there is no other.
    const isLawful = signed.every(({ road }) => admits(roads, road, profile));
    return isLawful ? { ...inTraffic(found), restrictions } : null;
  }

  return {
    roads,
    findKerb: createKerbFinder(roads, isConnected, shores),
    drive,
  };
}
