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

/** Where the pin goes when the unit is retyped, if that changes its staircase. */
export function followingUnit(
  place: Place,
  doors: PlacedEntrance[],
  { before, after }: { before: string; after: string },
): Place | undefined {
  const door = entranceOfUnit(doors, after.trim());
  if (door === entranceOfUnit(doors, before.trim())) return undefined;
  if (door) return atDoor(place, door);
  // The driver must not be sent to the door of a staircase that is no longer meant.
  return place.entrance?.kind === 'staircase'
    ? { ...place, entrance: undefined }
    : undefined;
}
