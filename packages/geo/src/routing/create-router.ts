import { noop } from 'es-toolkit';
import type { Region } from '../region/region';
import { gapRules } from './gap';
import { indexHouseDoors } from './house-doors';
import type { Kerb } from './kerbs';
import { openRoadNetwork, type RoadNetwork } from './road-network';
import { routeOf } from './route-of';
import type { Door, Router } from './router';
import { indexShores } from './shores';
import { driveEach, driveFromFix, type JoinedTrip } from './trip-drives';

/** How poorly a map serves a door. All reached doors but those on their own street are alike. */
const misfitOf = ({ onOwnStreet, gapM }: Kerb): number =>
  onOwnStreet ? 0 : Math.max(gapM, gapRules.reachedM);

const tripMisfitOf = ({ pickup, dropoff }: JoinedTrip): number =>
  misfitOf(pickup) + misfitOf(dropoff);

interface JoinedDoor {
  door: Door;
  kerbs: Map<RoadNetwork, Kerb>;
}

async function join(networks: RoadNetwork[], door: Door): Promise<JoinedDoor> {
  const kerbs = new Map<RoadNetwork, Kerb>();
  for (const network of networks) {
    const kerb = await network.findKerb(door);
    if (kerb) kerbs.set(network, kerb);
  }
  return { door, kerbs };
}

/**
 * A route stays in one region. Of overlapping ones it takes the one that serves
 * the doors best, then the largest, whose edge cuts the fewest roads.
 */
export async function createRouter(regions: Region[]): Promise<Router> {
  const shores = indexShores(regions.map(({ waters }) => waters));
  const doorAt = indexHouseDoors(regions);
  const networks = await Promise.all(
    regions
      .toSorted((a, b) => b.roads.wayId.length - a.roads.wayId.length)
      .map(region => openRoadNetwork(region, shores)),
  );

  const joinedPins = new WeakMap<Door, Promise<JoinedDoor>>();
  function joinPin(pin: Door): Promise<JoinedDoor> {
    const joined = joinedPins.get(pin) ?? join(networks, doorAt(pin));
    joinedPins.set(pin, joined);
    return joined;
  }

  return {
    // A failure is met by the route that needs the door.
    expect: pin => void joinPin(pin).catch(noop),

    async routeTrip(pickupPin, dropoffPin, profiles) {
      const [{ door: from, kerbs: pickups }, { door: to, kerbs: dropoffs }] =
        await Promise.all([joinPin(pickupPin), joinPin(dropoffPin)]);
      if (pickups.size === 0) return { reachable: false, stop: 'pickup' };
      if (dropoffs.size === 0) return { reachable: false, stop: 'dropoff' };

      const trips = [...pickups]
        .flatMap(([network, pickup]) => {
          const dropoff = dropoffs.get(network);
          return dropoff ? { network, pickup, dropoff } : [];
        })
        .sort((a, b) => tripMisfitOf(a) - tripMisfitOf(b));
      for (const trip of trips) {
        const drives = await driveEach(trip, profiles);
        const routes = drives.map(
          (drive, at) => drive && routeOf(from, drive, to, profiles[at]!),
        );
        if (routes.some(Boolean)) return { reachable: true, routes };
      }
      return { reachable: false };
    },

    async routeApproach(from, pin, profile) {
      const { door: to, kerbs } = await joinPin(pin);
      const bestFirst = [...kerbs].sort(
        ([, a], [, b]) => misfitOf(a) - misfitOf(b),
      );
      for (const [network, kerb] of bestFirst) {
        const drive = await driveFromFix(network, from, kerb, profile);
        if (drive) return routeOf(from, drive, to, profile);
      }
      return null;
    },
  };
}
