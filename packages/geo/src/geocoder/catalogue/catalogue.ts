import type { Gazetteer, RoadTable } from '../../region/region';
import { groupBy } from '../../region/collections';
import { type Buildings, indexBuildings } from '../entrances/buildings';
import { type FindCrossings, indexCrossings } from './crossings';
import type { PlaceEntry } from './entries';
import { listEntries } from './entries';
import type { Locator } from './locator';
import { createLocator } from './locator';
import type { NameIndex } from './name-index';
import { indexNames } from './name-index';

/** The loaded regions, arranged for finding things by name and by point. */
export interface Catalogue extends Locator {
  buildings: Buildings;
  crossingsOf: FindCrossings;
  /** One for each country. */
  indexes: NameIndex[];
  /** Towns and villages. */
  settlements: PlaceEntry[];
}

export function createCatalogue(
  gazetteers: (Gazetteer & { roads?: RoadTable })[],
): Catalogue {
  const locator = createLocator(gazetteers);
  const entries = gazetteers.flatMap((gazetteer, i) =>
    listEntries(gazetteer, i, locator),
  );
  return {
    ...locator,
    buildings: indexBuildings(gazetteers),
    crossingsOf: indexCrossings(gazetteers.flatMap(({ roads }) => roads ?? [])),
    indexes: [...groupBy(entries, ({ country }) => country)].map(
      ([country, own]) => indexNames(country, own),
    ),
    settlements: entries.filter(
      (entry): entry is PlaceEntry =>
        entry.type === 'area' && ['town', 'village'].includes(entry.place.kind),
    ),
  };
}
