import {
  endpoints,
  formatNear,
  type Point,
  type Service,
} from '@cargo-ride/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { request } from '../api/request';
import { keptOffline } from './query-client';

/** What the server offers and, given a point, which city serves it. */
export function serviceQuery(point?: Point): UseQueryOptions<Service> {
  const query = { near: point && formatNear(point) };
  return {
    // For the support phone and receipts, which must open without a connection.
    ...(!point && keptOffline),
    queryKey: ['service', query],
    queryFn: ({ signal }) =>
      request(endpoints.getService, { query }, { signal }),
    staleTime: 5 * 60_000,
  };
}
