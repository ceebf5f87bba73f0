import type { Point } from '@cargo-ride/contract';
import { gapRules } from './gap';
import type { Kerb } from './kerbs';
import { lngLatOf } from './lng-lat';
import type { CheckedDrive, RoadNetwork } from './road-network';
import { admits, isByway, letsThrough } from './road-rules';
import type { Waypoint } from './valhalla/engine';
import { isAtLeastAsNimble, type VehicleProfile } from './vehicle-profile';

/** Both stops of a trip, joined to one network. */
export interface JoinedTrip {
  network: RoadNetwork;
  pickup: Kerb;
  dropoff: Kerb;
}

/** The kerb, then the street outside for a vehicle that does not fit in a yard. */
async function* stoppingPlaces(
  { roads, findKerb }: RoadNetwork,
  kerb: Kerb,
  profile: VehicleProfile,
): AsyncGenerator<Kerb> {
  // Valhalla heeds no limit on the roads where a route starts and ends.
  if (admits(roads, kerb.segment.line, profile)) yield kerb;
  const outside = await findKerb(
    kerb.door,
    ({ segment: { line: road }, gapM, onOwnStreet }) =>
      gapM <= gapRules.reachedM &&
      onOwnStreet === kerb.onOwnStreet &&
      !isByway(roads, road) &&
      admits(roads, road, profile),
  );
  if (outside && outside.segment.line !== kerb.segment.line) yield outside;
}

async function driveToKerb(
  network: RoadNetwork,
  from: Waypoint,
  kerb: Kerb,
  profile: VehicleProfile,
): Promise<CheckedDrive | null> {
  for await (const to of stoppingPlaces(network, kerb, profile)) {
    const drive = await network.drive(from, to, profile);
    if (drive) return drive;
  }
  return null;
}

async function driveAlone(
  { network, pickup, dropoff }: JoinedTrip,
  profile: VehicleProfile,
): Promise<CheckedDrive | null> {
  for await (const from of stoppingPlaces(network, pickup, profile)) {
    const drive = await driveToKerb(network, from, dropoff, profile);
    if (drive) return drive;
  }
  return null;
}

/** A fix on a road that the vehicle cannot leave is astray, and counts as a stop there. */
export async function driveFromFix(
  network: RoadNetwork,
  fix: Point,
  dropoff: Kerb,
  profile: VehicleProfile,
): Promise<CheckedDrive | null> {
  const start = { position: lngLatOf(fix), underWay: true } as const;
  const drive = await driveToKerb(network, start, dropoff, profile);
  if (drive) return drive;
  const pickup = await network.findKerb(fix);
  return pickup ? driveAlone({ network, pickup, dropoff }, profile) : null;
}

/** The nimblest vehicle's drive serves every other that it is open to. */
export async function driveEach(
  trip: JoinedTrip,
  profiles: VehicleProfile[],
): Promise<(CheckedDrive | null)[]> {
  const scout = profiles.find(one =>
    profiles.every(other => isAtLeastAsNimble(one, other)),
  );
  const scouted = scout && (await driveAlone(trip, scout));
  if (scouted === null) return profiles.map(() => null);
  const { roads } = trip.network;
  return Promise.all(
    profiles.map(profile =>
      scouted &&
      (profile === scout ||
        scouted.restrictions.every(({ road }) =>
          letsThrough(roads, road, profile),
        ))
        ? scouted
        : driveAlone(trip, profile),
    ),
  );
}
