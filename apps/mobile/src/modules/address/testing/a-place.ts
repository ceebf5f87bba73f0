import type { Place, Point, Suggestion, Verdict } from '@cargo-ride/contract';

const metresPerDegree = 111_200;

export const north = <P extends Point>(point: P, metres: number): P => ({
  ...point,
  lat: point.lat + metres / metresPerDegree,
});

export const aHouse = (
  street: string,
  houseNumber: string,
  changes?: Partial<Place>,
): Place => ({
  lat: 60.4,
  lng: 25.95,
  label: `${street} ${houseNumber}`,
  precision: 'house',
  street,
  houseNumber,
  town: 'Lokkilahti',
  country: 'FI',
  ...changes,
});

/** What search gives for an address in a town whose streets the map lacks. */
export const anUnmappedAddress = (typedAddress: string): Place => ({
  lat: 60.9,
  lng: 26,
  label: 'Haukivaara',
  town: 'Haukivaara',
  country: 'FI',
  precision: 'area',
  typedAddress,
});

export const suggested = (
  place: Place,
  verdict: Verdict = { sure: true },
): Suggestion => ({
  ...place,
  key: `${place.label}/${place.unit}/${place.town}`,
  matched: [],
  ...verdict,
});

export const details = {
  note: 'ovikoodi 1379',
  contactName: 'Virtanen',
  contactPhone: '+358451234567',
};
