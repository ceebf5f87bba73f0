import {
  endpoints,
  formatNear,
  type ParsedMessage,
  type Place,
  type Point,
  type SearchResult,
} from '@cargo-ride/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { request } from '../../../core/api/request';
import { unnamedPin } from '../rules/address-text';
import type { SearchTerms } from '../rules/search-terms';

/** A search result, with the text that it answers. */
export type SearchAnswer = SearchResult & { text: string };

const answerLifetimeMs = 5 * 60_000;

export function searchQuery({
  text,
  query: q,
  near,
}: SearchTerms): UseQueryOptions<SearchAnswer> {
  const query = { q, near: near && formatNear(near) };
  return {
    queryKey: ['places', text, query],
    queryFn: async ({ signal }) => ({
      text,
      ...(await request(endpoints.searchPlaces, { query }, { signal })),
    }),
    ...(text.trim()
      ? { staleTime: answerLifetimeMs }
      : { initialData: { text, places: [] }, staleTime: Infinity }),
  };
}

export function messageQuery(
  text: string,
  near?: Point,
): UseQueryOptions<ParsedMessage> {
  const body = { text, near: near && formatNear(near) };
  return {
    queryKey: ['message', body],
    queryFn: ({ signal }) =>
      request(endpoints.parseMessage, { body }, { signal }),
    staleTime: answerLifetimeMs,
  };
}

/** Never fails: with no server to name it, a point is still a place, called by its coordinates. */
export const pointNameQuery = ({
  lat,
  lng,
}: Point): UseQueryOptions<Place> => ({
  queryKey: ['point-name', lat, lng],
  queryFn: ({ signal }) =>
    request(
      endpoints.namePoint,
      { query: { lat: String(lat), lng: String(lng) } },
      { signal },
    ).then(
      ({ place }) => place,
      () => unnamedPin({ lat, lng }),
    ),
  networkMode: 'always',
  refetchOnReconnect: true,
});
