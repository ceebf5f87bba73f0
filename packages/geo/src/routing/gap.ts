/** The rules for the stretch between a door and its road. */
export const gapRules = {
  /** A door this near its road is reached. */
  reachedM: 150,
  longestM: 5000,
  /** More water than this is open water. Less is a ditch, a dock or the map's error. */
  widestWaterM: 100,
  detourFactor: 1.4,
  speedKmh: 30,
} as const;
