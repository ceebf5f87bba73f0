export { createGeocoder } from './create-geocoder';
export type { Geocoder } from './geocoder';
