import type { Place, Point } from '@cargo-ride/contract';
import type { Geocoder } from '../geocoder';

/** A result in one line: "Siilitie 11a [B 7], Lokkilahti (interpolated)". A house has no brackets at the end. */
const rowOf = ({ label, unit, town, precision }: Place) =>
  `${label}${unit ? ` [${unit}]` : ''}, ${town}${precision === 'house' ? '' : ` (${precision})`}`;

/** Searches as a user who stands at one point. */
export function searcher(geocoder: Geocoder, near?: Point) {
  const places = (query: string) => geocoder.search(query, near).places;
  const rows = (query: string) => places(query).map(rowOf);
  return { places, rows, firstRow: (query: string) => rows(query)[0] };
}

/** What a search field holds at each keystroke, from `start` on to `whole`. */
export const keystrokes = (start: string, whole: string) =>
  [...whole.slice(start.length - 1)].map((_, i) =>
    whole.slice(0, start.length + i),
  );
