import polyline from '@mapbox/polyline';
import type { Actor } from '@valhallajs/valhallajs';
import { sum } from 'es-toolkit';
import type { Drive } from '../drive';
import type { LngLat } from '../lng-lat';
import type { VehicleProfile } from '../vehicle-profile';
import { engineConfig } from './config';
import { costingOf } from './costing';
import { assertSupportedPlatform } from './platform';

export interface Waypoint {
  position: LngLat;
  /** A vehicle under way may be on any road, or some way off the map's. */
  underWay?: true;
}

export interface Engine {
  /** Null where no road takes the vehicle there. */
  drive(
    from: Waypoint,
    to: Waypoint,
    profile: VehicleProfile,
    /** A point on each piece of road to keep off. */
    avoided: LngLat[],
  ): Promise<Drive | null>;
  /** How many junctions a van can both come from and leave for, up to `most`. */
  reach(position: LngLat, wayId: number, most: number): Promise<number>;
}

interface RouteReply {
  routes: [
    {
      distance: number;
      duration: number;
      geometry: string;
      legs: [{ annotation: { distance: number[]; duration: number[] } }];
    },
  ];
}

interface LocatedEdge {
  inbound_reach: number;
  outbound_reach: number;
  edge_info: { way_id: number };
}

// Unconnected regions, no road near a location, and no path.
const noRouteCodes: unknown[] = [170, 171, 442];

const onRoad = { search_cutoff: 10, minimum_reachability: 0 };

// Keeps a stop on its own road where another passes over or under it.
const atKerb = {
  ...onRoad,
  search_filter: { exclude_tunnel: true, exclude_ferry: true },
};

// A phone's fix may lie nearer to a yard or a tunnel than to the road it is on.
const atFix = {
  radius: 25,
  minimum_reachability: 0,
  search_filter: { exclude_ferry: true },
};

const locationOf = ({ position: [lon, lat], underWay }: Waypoint): object => ({
  lon,
  lat,
  ...(underWay ? atFix : atKerb),
});

// The binding finds a thread's graph by the actor's memory address. Actors are
// never let go, so that a new one cannot inherit another's address and graph.
const actors = new Map<string, Actor>();

async function actorOf(graphDir: string): Promise<Actor> {
  assertSupportedPlatform();
  const valhalla = await import('@valhallajs/valhallajs');
  const actor =
    actors.get(graphDir) ?? new valhalla.Actor(engineConfig(graphDir));
  actors.set(graphDir, actor);
  return actor;
}

function driveOf({ routes: [route] }: RouteReply): Drive {
  const { distance, duration } = route.legs[0].annotation;
  return {
    distanceM: route.distance,
    // Each segment's time is rounded, which alone makes no turn.
    turnsS: Math.max(0, Math.round(route.duration - sum(duration))),
    line: polyline.decode(route.geometry, 6).map(([lat, lng]) => [lng, lat]),
    stretches: distance.map((metres, index) => ({
      metres,
      seconds: duration[index] ?? 0,
    })),
  };
}

export async function openEngine(graphDir: string): Promise<Engine> {
  const actor = await actorOf(graphDir);
  return {
    async drive(from, to, profile, avoided) {
      try {
        const reply = await actor.route({
          locations: [locationOf(from), locationOf(to)],
          exclude_locations: avoided.map(([lon, lat]) => ({
            lon,
            lat,
            ...onRoad,
          })),
          ...costingOf(profile, from.underWay ? 'approach' : 'trip'),
          directions_type: 'none',
          format: 'osrm',
          filters: {
            action: 'include',
            attributes: [
              'shape',
              'shape_attributes.length',
              'shape_attributes.time',
            ],
          },
        });
        return driveOf(reply as RouteReply);
      } catch (error) {
        const { code } = error as { code?: unknown };
        if (noRouteCodes.includes(code)) return null;
        throw error;
      }
    },

    async reach([lon, lat], wayId, most) {
      const [{ edges }] = (await actor.locate({
        locations: [
          { lon, lat, ...atKerb, radius: 1, minimum_reachability: most },
        ],
        costing: 'auto',
        costing_options: { auto: { exclude_ferries: true } },
        verbose: true,
      })) as [{ edges: LocatedEdge[] | null }];
      const reaches = (edges ?? [])
        .filter(edge => edge.edge_info.way_id === wayId)
        .map(edge => Math.min(edge.inbound_reach, edge.outbound_reach));
      return Math.max(0, ...reaches);
    },
  };
}
