import type { Place, Point } from '@cargo-ride/contract';

/** What a map shows before anything is known of where the customer is. */
export const bothCountries = { centre: { lat: 59, lng: 24.5 }, zoom: 4 };

/** Close enough to tell a place's doors apart, or else wide enough to find it. */
export function openingView(place?: Place, near?: Point): typeof bothCountries {
  if (place)
    return { centre: place, zoom: place.precision === 'area' ? 13 : 16.5 };
  return near ? { centre: near, zoom: 15 } : bothCountries;
}
