import type { Gazetteer } from '../region/region';
import { createCatalogue } from './catalogue/catalogue';
import type { Geocoder } from './geocoder';
import { reverse } from './reverse';
import { search } from './search/search';

export function createGeocoder(gazetteers: Gazetteer[]): Geocoder {
  const catalogue = createCatalogue(gazetteers);
  return {
    search: (query, near) => ({
      places: search(catalogue, query, near).map(
        ({ suggestion }) => suggestion,
      ),
    }),
    reverse: point => reverse(catalogue, point),
    parseMessage: (text, near) => ({
      stops: search(catalogue, text, near)
        .slice(0, 1)
        .map(({ suggestion }) => ({ place: suggestion })),
    }),
  };
}
