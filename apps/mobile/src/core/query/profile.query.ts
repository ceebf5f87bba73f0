import { endpoints } from '@cargo-ride/contract';
import { queryOptions } from '@tanstack/react-query';
import { request } from '../api/request';
import { keptOffline } from './query-client';

export const profileQuery = queryOptions({
  ...keptOffline,
  queryKey: ['profile'],
  queryFn: ({ signal }) => request(endpoints.getProfile, {}, { signal }),
  staleTime: 60_000,
});
