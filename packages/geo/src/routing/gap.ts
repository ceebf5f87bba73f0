/** The rules for the stretch between a door and its road. */
export const gapRules = {
  /** A door this near its road is reached. */
  reachedM: 150,
  longestM: 5000,
  /** Water this wide from bank to bank is a ditch or a dock, not open water. */
  widestDitchM: 30,
  /** A door this far out in the map's water is on a pier, or on landfill. */
  furthestOffshoreM: 100,
  detourFactor: 1.4,
  speedKmh: 30,
} as const;
