import type {
  ParsedMessage,
  Place,
  PlacedEntrance,
  Point,
  SearchResult,
} from '@cargo-ride/contract';
import type { Address } from './entrances/buildings';

/** Turns what a person types, pastes or points at into places. */
export interface Geocoder {
  search(query: string, near?: Point): SearchResult;
  reverse(point: Point): Place;
  entrances(address: Address): PlacedEntrance[];
  parseMessage(text: string, near?: Point): ParsedMessage;
}
