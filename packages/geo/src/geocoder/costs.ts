/**
 * What each liberty taken with the text adds to a result's cost. The cheapest
 * result comes first. For scale, distance adds 0.3 across a city and 0.8 across
 * a country: it reorders results that fit alike, and never outweighs a typo.
 */
export const costs = {
  // The name
  otherLanguage: 0.12,
  typeLeftOut: 0.12,
  shortForm: 0.12,
  inflection: 0.15,
  initial: 0.04,
  qualifierLeftOut: 0.3,
  wordLeftOut: 0.4,
  wordOutOfPlace: 0.1,
  otherAccents: 0.35,
  unfinished: 0.5,
  typo: 1.15,
  /** Of two typos, a dropped or swapped letter is likelier than a given stray one. */
  strayLetter: 0.09,
  otherStreetType: 1.3,
  /** Dearer than any village of that name. */
  areaTypeForStreet: 2.3,

  // The number
  lessLikelyDoor: 0.06,
  unlikelyDoor: 0.2,
  interpolated: 0.3,
  /** The map lacks the number, but it may well exist: near by, this beats a house across the country. */
  numberUnmapped: 0.45,
  numberMissing: 0.8,
  numberFirst: 0.1,
  numberApart: 0.3,
  numberOfOtherWords: 1.5,
  numberIgnored: 2.6,

  // The rest of the text
  filler: 0.02,
  aside: 0.5,
  looselyInArea: 0.15,
  hinterland: 0.3,
  /** A small town's name is also a village's. This ranks the town first, but leaves a tie. */
  lesserNamesake: 0.4,
  otherNamesake: 0.8,
  otherPostcode: 0.35,
  /** Dearer than the postcode's own town, though the map lacks the street there. */
  distantPostcode: 2.2,
  otherDistrict: 1,
  otherHamlet: 1.7,
  unknownWord: 1.7,
  furtherUnknownWord: 0.4,
  /** Half a name, or a village's, among unknown words is likely a coincidence. */
  weakName: 1.5,
  otherTown: 4,

  // An area that stands in for an address which the map lacks there
  numberInArea: 1.3,
  knownStreetInArea: 1.9,
  unknownStreetInArea: 3.1,
} as const;

/** Results whose texts cost less than this apart fit equally well. */
export const tieMargin = 0.1;
