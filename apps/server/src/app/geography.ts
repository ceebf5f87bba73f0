import type { Region } from '@cargo-ride/geo/region';
import { createRouter, type Router } from '@cargo-ride/geo/routing';

/** The loaded regions, ready to search, route and draw. */
export interface Geography {
  regions: Region[];
  router: Router;
}

export const createGeography = async (
  regions: Region[],
): Promise<Geography> => ({
  regions,
  router: await createRouter(regions),
});
