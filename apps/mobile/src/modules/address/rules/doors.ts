import {
  entranceOfUnit,
  metresBetween,
  type Place,
  type PlacedEntrance,
} from '@cargo-ride/contract';
import { joinParts } from './address-text';
import { pinnedAt } from './pin';

export const atDoor = (
  place: Place,
  { lat, lng, ...entrance }: PlacedEntrance,
): Place => ({
  ...pinnedAt(place, { lat, lng }),
  precision: place.precision === 'place' ? 'place' : 'house',
  entrance,
});

export const isAtDoor = (place: Place, door: PlacedEntrance): boolean =>
  !!place.entrance && metresBetween(place, door) < 0.5;

/** The typed flat, behind a tapped door. Only a letter is a staircase: a door's number would read as a flat. */
export function unitAtDoor(unit: string, door: PlacedEntrance): string {
  if (door.kind !== 'staircase') return unit;
  const letter = /^\p{L}$/u.exec(door.ref ?? '')?.[0];
  const flat = unit.trim().replace(/^\p{L}(?!\p{L}) ?/u, '');
  if (letter) return joinParts([letter, flat], ' ');
  return entranceOfUnit([door], unit) ? unit : flat;
}

/** The door that `unit` means and `other` does not. */
function doorOnlyOf(
  doors: PlacedEntrance[],
  unit: string,
  other: string,
): PlacedEntrance | undefined {
  const door = entranceOfUnit(doors, unit.trim());
  return door === entranceOfUnit(doors, other.trim()) ? undefined : door;
}

/** Where the pin goes when the unit is retyped, if that changes its staircase. */
export function followingUnit(
  place: Place,
  doors: PlacedEntrance[],
  { before, after }: { before: string; after: string },
): Place | undefined {
  const door = doorOnlyOf(doors, after, before);
  if (door) return atDoor(place, door);

  // With or without the building's doors at hand, the driver must not be sent to the old staircase.
  const { lat, lng, entrance, ...address } = place;
  const wasLeft =
    entrance && doorOnlyOf([{ lat, lng, ...entrance }], before, after);
  return wasLeft && { ...address, lat, lng };
}
