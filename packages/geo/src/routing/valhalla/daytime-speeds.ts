/** Leaves a road its speed limit, or Valhalla's guess where the map has none. */
const limit = null;

type Speeds = (number | typeof limit)[];

/**
 * In km/h, by class of road: motorway, trunk, primary, secondary, tertiary,
 * unclassified, residential and service. Only the first five have ramps.
 */
const speedsOf = (way: Speeds, ramps: Speeds): object => ({
  way,
  link_exiting: ramps,
  link_turning: ramps,
  roundabout: way.map(() => limit),
  driveway: limit,
  alley: limit,
  parking_aisle: limit,
  'drive-through': limit,
});

/**
 * Valhalla's `default_speeds_config`: how fast daytime traffic moves between
 * its stops, by how dense the roads are. Open country keeps its limits, but
 * for tracks, which Valhalla would drive at 2 km/h.
 */
export const daytimeSpeeds = [
  {
    rural: speedsOf(
      [limit, limit, limit, limit, limit, limit, limit, 20],
      [limit, limit, limit, limit, limit],
    ),
    suburban: speedsOf(
      [80, 70, 40, limit, limit, limit, limit, 18],
      [55, 52, 35, limit, limit],
    ),
    urban: speedsOf([60, 46, 30, 27, 25, 22, 20, 15], [42, 38, 25, 25, 22]),
  },
];
