import { isTruck, type VehicleProfile } from '../vehicle-profile';

// Valhalla's truck is a semi-trailer that shuns side streets. Ours is a town
// truck that chooses roads as a van does, wherever it is let in.
const townTruck = {
  axle_count: 2,
  axle_load: 5,
  low_class_penalty: 0,
  low_class_factor: 1,
  service_penalty: 75,
  use_living_streets: 0.1,
};

/**
 * How long the search keeps to arterial roads (1) and local streets (2), before it
 * takes only larger ones. Valhalla's own 20 and 5 km cover most of a city. An
 * approach is not priced, so it may miss the best way a little more often.
 */
const searches = {
  trip: {
    1: { max_up_transitions: 400, expand_within_distance: 5000 },
    2: { max_up_transitions: 100, expand_within_distance: 1500 },
  },
  approach: {
    1: { max_up_transitions: 100, expand_within_distance: 1000 },
    2: { max_up_transitions: 30, expand_within_distance: 300 },
  },
};

/** The part of a Valhalla request that describes the vehicle and its search. */
export function costingOf(
  profile: VehicleProfile,
  purpose: keyof typeof searches,
): Record<string, unknown> {
  const options = {
    height: profile.heightM,
    width: profile.widthM,
    length: profile.lengthM,
    weight: profile.weightT,
    top_speed: profile.topSpeedKmh,
    // Or else a slow vehicle is steered off roads that allow more.
    speed_penalty_factor: 0,
    exclude_ferries: true,
    hierarchy_limits: searches[purpose],
  };
  return {
    costing: isTruck(profile) ? 'truck' : 'auto',
    costing_options: { auto: options, truck: { ...townTruck, ...options } },
  };
}
