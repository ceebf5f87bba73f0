import {
  metresBetween,
  type Place,
  type SavedPlace,
} from '@cargo-ride/contract';
import { nameOf } from './address-text';
import type { Choice } from './choice';

/** Further apart than this, two shops or villages of one name are two places. */
const namesakeM = 150;

/** Street and number, whichever language the label is in. A shop goes by its name. */
export const numberedName = (place: Place): string | undefined =>
  place.typedAddress ??
  (place.precision !== 'place' && place.street && place.houseNumber
    ? `${place.street} ${place.houseNumber}`
    : undefined);

const identityOf = (place: Place): string =>
  `${numberedName(place) ?? nameOf(place)}, ${place.town}`.toLowerCase();

const agree = (one?: string, other?: string): boolean =>
  !one || !other || one === other;

/** Whatever the flat. A numbered address stays itself however far its pin was moved. */
export const isSameAddress = (one: Place, other: Place): boolean =>
  identityOf(one) === identityOf(other) &&
  (metresBetween(one, other) < namesakeM ||
    (!!numberedName(one) &&
      (one.precision !== 'house' || other.precision !== 'house') &&
      agree(one.postcode, other.postcode) &&
      agree(one.municipality, other.municipality)));

export const isSameFlat = (one: Place, other: Place): boolean =>
  isSameAddress(one, other) && (one.unit ?? '') === (other.unit ?? '');

export const savedAt = (
  saved: SavedPlace[],
  door: Place,
): SavedPlace | undefined => saved.find(({ place }) => isSameFlat(place, door));

/** The map's own point gives way to the new flat's staircase. One that the customer chose does not. */
const followsFlat = ({ precision, entrance }: Place, found: Place): boolean =>
  precision === 'house' &&
  (entrance ? entrance.kind === 'staircase' : !!found.entrance);

/**
 * What a search row stands for in a field that held a stop. At the same address
 * the stop stays, with the row's flat. Anywhere else nothing of it is left.
 */
export function overHeld(found: Choice, held?: Choice): Choice {
  if (!held || !isSameAddress(held.place, found.place)) return found;
  const { unit } = found.place;
  const asksForPlainAddress = held.place.unit && !unit;
  const details = asksForPlainAddress ? undefined : held;
  return {
    ...details,
    place:
      unit !== held.place.unit && followsFlat(held.place, found.place)
        ? found.place
        : { ...held.place, unit },
    note: found.note ?? details?.note,
    // Where the door is has been asked already.
    doubt:
      found.doubt?.reason === 'inexact'
        ? held.doubt
        : (found.doubt ?? held.doubt),
  };
}
