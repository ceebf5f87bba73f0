import {
  endpoints,
  formatNear,
  type NearbyDriver,
  type Point,
} from '@cargo-ride/contract';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { request } from '../../../core/api/request';

const refreshMs = 5_000;

async function listNearbyDrivers(
  { lat, lng }: Point,
  signal: AbortSignal,
): Promise<NearbyDriver[]> {
  const query = { lat: lat.toFixed(5), lng: lng.toFixed(5) };
  return (await request(endpoints.listNearbyDrivers, { query }, { signal }))
    .drivers;
}

export const nearbyDriversQuery = (
  point?: Point,
): UseQueryOptions<NearbyDriver[]> => ({
  queryKey: ['nearby-drivers', point && formatNear(point)],
  queryFn: point ? ({ signal }) => listNearbyDrivers(point, signal) : skipToken,
  refetchInterval: refreshMs,
  gcTime: refreshMs,
});
