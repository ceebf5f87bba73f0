import { maxLength, type PlacedStop, type Stop } from '@cargo-ride/contract';
import { joinParts, nameOf, streetOfVenue } from './address-text';

export function toStop({ place, ...details }: PlacedStop): Stop {
  const address = joinParts(
    [nameOf(place), streetOfVenue(place), place.town],
    ', ',
  ).slice(0, maxLength.address);
  return { ...place, address, ...details };
}

/** A stop that came without its label goes by its whole address, town and all. */
export function fromStop(stop: Stop): PlacedStop {
  const { address, note, contactName, contactPhone, ...place } = stop;
  const { label, precision = 'pin' } = place;
  return {
    place: label
      ? { ...place, label, precision }
      : {
          ...place,
          label: address,
          town: undefined,
          precision: precision === 'place' ? 'pin' : precision,
        },
    note,
    contactName,
    contactPhone,
  };
}
