import type { Point } from '@cargo-ride/contract';
import { Actor } from '@valhallajs/valhallajs';
import type { Region } from '../../region';
import { engineConfig } from '../valhalla/config';
import { isTruck, type VehicleProfile } from '../vehicle-profile';

interface Reply {
  trip: { summary: { length: number; time: number } };
}

// Never let go, like the engine's own.
const actors: Actor[] = [];

/** The benchmarks' peer: Valhalla's own snapping and search, without directions. */
export function openBareValhalla({ graphDir }: Region) {
  const thor = { source_to_target_algorithm: 'select_optimal' };
  const actor = new Actor({ ...engineConfig(graphDir), thor });
  actors.push(actor);

  return async (from: Point, to: Point, profile: VehicleProfile) => {
    const costing = isTruck(profile) ? 'truck' : 'auto';
    const request = {
      locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
      costing,
      costing_options: {
        [costing]: { height: profile.heightM, weight: profile.weightT },
      },
      directions_type: 'none',
    };
    const reply = (await actor
      .route(request)
      .catch(() => null)) as Reply | null;
    if (!reply) return null;
    const { length, time } = reply.trip.summary;
    return {
      distanceM: Math.round(length * 1000),
      durationS: Math.round(time),
    };
  };
}
