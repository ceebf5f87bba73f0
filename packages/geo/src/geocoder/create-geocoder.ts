import type { Gazetteer } from '../region/region';
import { createCatalogue } from './catalogue/catalogue';
import { withEntrances } from './entrances/with-entrances';
import type { Geocoder } from './geocoder';
import { parseMessage } from './message/parse-message';
import { reverse } from './reverse';
import { suggest } from './suggest';

export function createGeocoder(gazetteers: Gazetteer[]): Geocoder {
  const catalogue = createCatalogue(gazetteers);
  return withEntrances(catalogue.buildings, {
    search: (query, near) => suggest(catalogue, query, near),
    reverse: point => reverse(catalogue, point),
    parseMessage: (text, near) => parseMessage(catalogue, text, near),
  });
}
