import {
  isApproximate,
  metresBetween,
  type Place,
  type PlacedStop,
  type Point,
} from '@cargo-ride/contract';
import { nameOf } from './address-text';
import { stopOf } from './choice';
import { isSameAddress } from './same-door';

const nudgeM = 50;

/** A short move picks a gate or a yard, and keeps the address. An area has no address to keep. */
export const isNudge = (place: Place, point: Point): boolean =>
  place.precision !== 'area' && metresBetween(place, point) <= nudgeM;

/** The address at a point that the customer chose, so with none of the map's guesses. */
export function pinnedAt(place: Place, { lat, lng }: Point): Place {
  const { between, nearestNumber, entrance, ...address } = place;
  const precision = place.precision === 'place' ? 'place' : 'pin';
  return { ...address, lat, lng, precision, label: nameOf(place) };
}

/** Where the map lacks a door, all it can find there is a neighbour, or nothing. */
function isMissingDoorAt(place: Place, found: Place): boolean {
  const isInTown = found.town === place.town;
  if (place.typedAddress) return isInTown || !found.town;
  return (
    isApproximate(place) &&
    !!place.houseNumber &&
    isInTown &&
    (!found.street || found.street === place.street)
  );
}

/** The address after a longer move, given what the map has `found` under the pin. */
export const addressAfterMove = (place: Place, found: Place): Place =>
  isSameAddress(place, found) || isMissingDoorAt(place, found) ? place : found;

/** A whole street or area is no door yet, so it cannot be left. */
export function hasLeftDoor(from: Place, to: Place): boolean {
  const isDoor =
    !isApproximate(from) || !!(from.houseNumber ?? from.typedAddress);
  const wasKept = nameOf(from) === nameOf(to) && from.town === to.town;
  return isDoor && !wasKept && !isSameAddress(from, to);
}

/** The stop with its pin at `place`. Its flat, note and contact stay behind at another door. */
export const movedTo = (stop: PlacedStop, place: Place): PlacedStop =>
  hasLeftDoor(stop.place, place)
    ? { place: { ...place, unit: undefined } }
    : { ...stopOf(stop), place: { ...place, unit: stop.place.unit } };
