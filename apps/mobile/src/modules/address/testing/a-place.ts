import type { Place, Point, Suggestion } from '@cargo-ride/contract';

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

export const suggested = (place: Place): Suggestion => ({
  ...place,
  key: `${place.label}/${place.town}`,
  matched: [],
  sure: ['house', 'place', 'pin'].includes(place.precision),
});
