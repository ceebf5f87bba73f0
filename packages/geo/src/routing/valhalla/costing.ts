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

/** The part of a Valhalla request that describes the vehicle. */
export function costingOf(profile: VehicleProfile): Record<string, unknown> {
  const options = {
    height: profile.heightM,
    width: profile.widthM,
    length: profile.lengthM,
    weight: profile.weightT,
    top_speed: profile.topSpeedKmh,
    // Or else a slow vehicle is steered off roads that allow more.
    speed_penalty_factor: 0,
    exclude_ferries: true,
  };
  return {
    costing: isTruck(profile) ? 'truck' : 'auto',
    costing_options: { auto: options, truck: { ...townTruck, ...options } },
  };
}
