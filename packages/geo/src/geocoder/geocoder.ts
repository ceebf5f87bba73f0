import type {
  ParsedMessage,
  Place,
  Point,
  SearchResult,
} from '@cargo-ride/contract';

/** Turns what a person types, pastes or points at into places. */
export interface Geocoder {
  search(query: string, near?: Point): SearchResult;
  reverse(point: Point): Place;
  parseMessage(text: string, near?: Point): ParsedMessage;
}
