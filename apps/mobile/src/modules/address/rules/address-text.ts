import type { Place, PlacedStop, Point } from '@cargo-ride/contract';
import type { Format } from '../../../shared/format';

type Part = string | false | undefined;

export const joinParts = (parts: Part[], separator = ' · '): string =>
  [...new Set(parts.filter(Boolean))].join(separator);

/** Where the map lacks the street, the customer's own words name the stop. */
export const nameOf = (place: Place): string =>
  place.typedAddress ?? place.label;

export const streetOfVenue = ({
  precision,
  street,
  houseNumber,
}: Place): Part =>
  precision === 'place' && joinParts([street, houseNumber], ' ');

/** The second line of an address: "Kallio · 00530 Helsinki". */
export const localityOf = (place: Place): string =>
  joinParts(
    [
      streetOfVenue(place),
      place.district,
      joinParts([place.postcode, place.town], ' '),
      place.municipality,
    ].filter(part => part !== nameOf(place)),
  );

/** What the driver is told beside the address. */
export const detailsOf = (
  { note, contactName, contactPhone }: PlacedStop,
  format: Format,
): string =>
  joinParts([note, contactName, contactPhone && format.phone(contactPhone)]);

/** The name and unit as their country writes them, so that search reads them back. */
export function writeAddress(place: Place): string {
  const { unit, country } = place;
  if (!unit) return nameOf(place);
  if (!/^\d/.test(unit)) return `${nameOf(place)} ${unit}`;
  const flatSeparator = country ? { FI: ' as. ', LT: '-' }[country] : ', ';
  return `${nameOf(place)}${flatSeparator}${unit}`;
}

export const writeWithTown = (place: Place): string =>
  joinParts([writeAddress(place), place.town], ', ');

/** Reads "B 7" as stair B, flat 7. Free text, such as "Dock 2", has neither. */
export function splitUnit(unit = ''): { stair?: string; flat?: string } {
  const [, stair, flat] = /^([A-ZÅÄÖ])? ?(\d+[a-z]?)?$/i.exec(unit) ?? [];
  return { stair, flat };
}

export const unnamedPin = ({ lat, lng }: Point): Place => ({
  lat,
  lng,
  label: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  precision: 'pin',
});
