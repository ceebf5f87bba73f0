import { metresBetween } from './geometry';
import type { PlacedEntrance } from './places';

/** A staircase may open on both the street and the yard. Further apart, they are two staircases. */
const buildingDepthM = 25;

/** `flats` is a list of numbers and ranges: "1-12;15". */
const holdsFlat = ({ flats = '' }: PlacedEntrance, flat: number): boolean =>
  [...flats.matchAll(/(\d+)(?: ?\p{Pd} ?(\d+))?/gu)].some(
    ([, first, last = first]) => flat >= Number(first) && flat <= Number(last),
  );

const isLettered = ({ ref = '' }: PlacedEntrance, letter: string): boolean =>
  ref.split(/[;, ]+/).includes(letter);

/** The doors that a staircase and flat may mean, from the closest fit to the loosest. */
function fitsOf(entrances: PlacedEntrance[], unit: string): PlacedEntrance[][] {
  const letter = /^\p{L}(?!\p{L})/u.exec(unit)?.[0].toUpperCase();
  const flat = Number(/\d+/.exec(unit)?.[0]);
  const doors = entrances.filter(({ kind }) => kind === 'staircase');
  const ofFlat = doors.filter(door => holdsFlat(door, flat));
  if (!letter) return [ofFlat];
  const lettered = doors.filter(door => isLettered(door, letter));
  return [
    lettered.filter(door => ofFlat.includes(door)),
    lettered.filter(({ flats }) => !flats),
    lettered,
    ofFlat.filter(({ ref }) => !ref),
  ];
}

/** The door of a staircase and flat such as "B 7", unless the building's doors leave it open. */
export function entranceOfUnit(
  entrances: PlacedEntrance[],
  unit: string,
): PlacedEntrance | undefined {
  const [door, ...rivals] =
    fitsOf(entrances, unit).find(fits => fits.length > 0) ?? [];
  const isSameStaircase = (rival: PlacedEntrance): boolean =>
    rival.ref === door!.ref &&
    rival.flats === door!.flats &&
    metresBetween(rival, door!) <= buildingDepthM;
  return rivals.every(isSameStaircase) ? door : undefined;
}
