import type { Place } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import type { Entry, PlaceEntry, StreetEntry } from '../catalogue/entries';
import { centralHouse } from '../catalogue/houses';
import type { Locator } from '../catalogue/locator';
import { atHouseM, onStreetM } from '../catalogue/locator';
import type { Spot } from './resolve-door';

/** Many villages share a name, some of them with a town. */
const municipalityOf = ({ town, municipality }: Entry): string | undefined =>
  town === municipality ? undefined : municipality;

export function describeStreet(entry: StreetEntry, label: string): Place {
  const { lat, lng, town, country, name: street } = entry;
  const { postcode, district } = centralHouse(entry.houses, entry.street) ?? {};
  return {
    label,
    precision: 'street',
    lat,
    lng,
    street,
    town,
    municipality: municipalityOf(entry),
    postcode,
    district,
    country,
  };
}

export const describeSpot = (
  entry: StreetEntry,
  streetLabel: string,
  { house, precision, unit, between, nearestNumber }: Spot,
): Place => ({
  label: `${streetLabel} ${house.number}`,
  precision,
  lat: house.lat,
  lng: house.lng,
  street: entry.name,
  town: entry.town,
  municipality: municipalityOf(entry),
  postcode: house.postcode,
  district: house.district,
  country: entry.country,
  houseNumber: house.number,
  unit: unit || undefined,
  between,
  nearestNumber,
});

/** A shop without an address of its own takes that of the house it stands at. */
export function describePlace(
  entry: PlaceEntry,
  label: string,
  locator: Locator,
): Place {
  const { lat, lng, town, country, type: precision, place } = entry;
  const house =
    precision === 'place' ? locator.houseNear(entry, onStreetM) : undefined;
  const nearestNumber =
    house && metresBetween(entry, house) <= atHouseM ? house.number : undefined;
  return {
    label,
    precision,
    lat,
    lng,
    street: place.street ?? house?.street.name,
    town: town ?? (house?.street.town || undefined),
    municipality: municipalityOf(entry),
    postcode: place.kind === 'postcode' ? place.name : house?.postcode,
    district: house?.district,
    country,
    houseNumber: place.street ? place.houseNumber : nearestNumber,
    kind: place.kind || undefined,
  };
}
