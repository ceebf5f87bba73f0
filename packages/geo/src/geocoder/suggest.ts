import type { Point, SearchResult, Suggestion } from '@cargo-ride/contract';
import { formatNear, metresBetween } from '@cargo-ride/contract';
import { uniqBy } from 'es-toolkit';
import type { Catalogue } from './catalogue/catalogue';
import { findCoordinates } from './message/coordinates';
import { spellOutLinks } from './message/links';
import { spellOutPlusCodes } from './message/plus-codes';
import { reverse } from './reverse';
import { search } from './search/search';
import { fold, normalise } from './text';
import { verdictOn } from './verdict';

function pinAt(catalogue: Catalogue, point: Point, near?: Point): Suggestion {
  const place = reverse(catalogue, point);
  return {
    ...place,
    ...verdictOn(place, {}),
    key: formatNear(point),
    matched: [],
    distanceM: near && Math.round(metresBetween(near, point)),
  };
}

/** Answers whatever is in the search field: words, coordinates or a map link. */
export function suggest(
  catalogue: Catalogue,
  query: string,
  near?: Point,
): SearchResult {
  const { text, notice } = spellOutLinks(
    spellOutPlusCodes(catalogue, query, near),
  );
  const pins = findCoordinates(fold(normalise(text))).map(({ point }) =>
    pinAt(catalogue, point, near),
  );
  const places =
    pins.length > 0
      ? uniqBy(pins, ({ key }) => key)
      : search(catalogue, text, near).map(({ suggestion }) => suggestion);
  return { places, notice };
}
