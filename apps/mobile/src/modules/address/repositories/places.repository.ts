import {
  endpoints,
  formatNear,
  isApproximate,
  type ParsedMessage,
  type Place,
  type PlacedEntrance,
  type Point,
  type SearchResult,
} from '@cargo-ride/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { request } from '../../../core/api/request';
import { unnamedPin } from '../rules/address-text';
import { searchFrom, type SearchTerms } from '../rules/search-terms';

/** A search result, with the text that it answers. */
export type SearchAnswer = SearchResult & { text: string };

const answerLifetimeMs = 5 * 60_000;

export function searchQuery(terms: SearchTerms): UseQueryOptions<SearchAnswer> {
  const { text, town } = terms;
  const near = terms.near && formatNear(terms.near);
  return {
    queryKey: ['places', text, town, near],
    queryFn: async ({ signal }) => ({
      text,
      ...(await searchFrom({ text, town }, q =>
        request(endpoints.searchPlaces, { query: { q, near } }, { signal }),
      )),
    }),
    ...(text.trim()
      ? { staleTime: answerLifetimeMs }
      : { initialData: { text, places: [] }, staleTime: Infinity }),
  };
}

export function messageQuery(
  text: string,
  near?: Point,
  pauseMs = 0,
): UseQueryOptions<ParsedMessage> {
  const body = { text, near: near && formatNear(near) };
  return {
    queryKey: ['message', body],
    async queryFn({ signal }) {
      if (pauseMs > 0) await delay(pauseMs, { signal });
      return request(endpoints.parseMessage, { body }, { signal });
    },
    staleTime: answerLifetimeMs,
  };
}

/** The doors of a numbered house, wherever about it the pin is. */
export function doorsQuery(place?: Place): UseQueryOptions<PlacedEntrance[]> {
  const { lat, lng, street, houseNumber, postcode, town } = place ?? {};
  const query = { lat: String(lat), lng: String(lng), street, houseNumber };
  return {
    queryKey: ['doors', street, houseNumber, postcode, town],
    queryFn: async ({ signal }) =>
      (await request(endpoints.listEntrances, { query }, { signal })).entrances,
    enabled: !!place?.houseNumber && !isApproximate(place),
    staleTime: answerLifetimeMs,
  };
}

/** Never fails: with no server to name it, a point is still a place, called by its coordinates. */
export function pointNameQuery({ lat, lng }: Point): UseQueryOptions<Place> {
  const query = { lat: String(lat), lng: String(lng) };
  return {
    queryKey: ['point-name', query],
    // With no signal, the request is retried before it is given up.
    queryFn: () =>
      request(endpoints.namePoint, { query }).then(
        ({ place }) => place,
        () => unnamedPin({ lat, lng }),
      ),
    networkMode: 'always',
    refetchOnReconnect: true,
  };
}
