import {
  maxLength,
  type Place,
  type PlacedStop,
  type Point,
  type Stop,
} from '@cargo-ride/contract';
import type { Format } from '../../../shared/format';

type Part = string | false | undefined;

export const joinParts = (parts: Part[], separator = ' · '): string =>
  [...new Set(parts.filter(Boolean))].join(separator);

/** Where the map lacks the street, the customer's own words name the stop. */
export const nameOf = (place: Place): string =>
  place.typedAddress ?? place.label;

const streetOfVenue = ({ precision, street, houseNumber }: Place): Part =>
  precision === 'place' && joinParts([street, houseNumber], ' ');

/** The second line of an address: "Kallio · 00530 Helsinki". */
export const localityOf = (place: Place): string =>
  joinParts(
    [
      streetOfVenue(place),
      place.district,
      joinParts([place.postcode, place.town], ' '),
    ].filter(part => part !== nameOf(place)),
  );

/** What the driver is told beside the address. */
export const detailsOf = (
  { note, contactPhone }: Partial<PlacedStop>,
  format: Format,
): string => joinParts([note, contactPhone && format.phone(contactPhone)]);

/** The name and unit as their country writes them, so that search reads them back. */
export function writeAddress(place: Place): string {
  const { unit, country } = place;
  if (!unit) return nameOf(place);
  if (!/^\d/.test(unit)) return `${nameOf(place)} ${unit}`;
  const flatSeparator = country ? { FI: ' as. ', LT: '-' }[country] : ', ';
  return `${nameOf(place)}${flatSeparator}${unit}`;
}

/** Reads "B 7" as stair B, flat 7. Free text, such as "Dock 2", has neither. */
export function splitUnit(unit: string): { stair?: string; flat?: string } {
  const [, stair, flat] = /^([A-ZÅÄÖ])? ?(\d+[a-z]?)?$/i.exec(unit) ?? [];
  return { stair, flat };
}

export const isSameAddress = (one: Place, other: Place): boolean =>
  nameOf(one) === nameOf(other) &&
  (['street', 'houseNumber', 'unit', 'town'] as const).every(
    part => one[part] === other[part],
  );

export const unnamedPin = ({ lat, lng }: Point): Place => ({
  lat,
  lng,
  label: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  precision: 'pin',
});

export function toStop({ place, ...details }: PlacedStop): Stop {
  const { lat, lng, street, unit, town } = place;
  const address = joinParts(
    [nameOf(place), streetOfVenue(place), town],
    ', ',
  ).slice(0, maxLength.address);
  return { lat, lng, address, street, unit, ...details };
}

export function fromStop({
  address,
  note,
  contactPhone,
  ...door
}: Stop): PlacedStop {
  const [, label = address, town] = /^(.+), ([^,\d]+)$/.exec(address) ?? [];
  return {
    place: { ...door, label, town, precision: 'pin' },
    note,
    contactPhone,
  };
}
