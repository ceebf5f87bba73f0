/** What decides the roads a vehicle may take, and how fast. */
export interface VehicleProfile {
  heightM: number;
  widthM: number;
  lengthM: number;
  /** Gross weight. */
  weightT: number;
  topSpeedKmh: number;
  /** Multiplies its driving times, but changes no route. */
  timeFactor?: number;
}

/** Signs for heavy goods vehicles apply above 3.5 tonnes. */
export const isTruck = ({ weightT }: VehicleProfile): boolean => weightT > 3.5;

/** Whether `one` can take every road that `other` can, at least as fast. */
export const isAtLeastAsNimble = (
  one: VehicleProfile,
  other: VehicleProfile,
): boolean =>
  one.heightM <= other.heightM &&
  one.widthM <= other.widthM &&
  one.lengthM <= other.lengthM &&
  one.weightT <= other.weightT &&
  one.topSpeedKmh >= other.topSpeedKmh;
