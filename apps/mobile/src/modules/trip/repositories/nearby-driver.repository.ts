import { endpoints, type NearbyDriver, type Point } from '@cargo-ride/contract';
import { request } from '../../../core/api/request';

export async function listNearbyDrivers(
  { lat, lng }: Point,
  signal: AbortSignal,
): Promise<NearbyDriver[]> {
  const query = { lat: lat.toFixed(5), lng: lng.toFixed(5) };
  const reply = await request(
    endpoints.listNearbyDrivers,
    { query },
    { signal },
  );
  return reply.drivers;
}
