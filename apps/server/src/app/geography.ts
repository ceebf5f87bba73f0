import { createBaseMap, type BaseMap } from '@cargo-ride/geo/base-map';
import { createGeocoder, type Geocoder } from '@cargo-ride/geo/geocoder';
import type { Region } from '@cargo-ride/geo/region';
import { createRouter, type Router } from '@cargo-ride/geo/routing';

/** The loaded regions, ready to search, route and draw. */
export interface Geography {
  regions: Region[];
  geocoder: Geocoder;
  router: Router;
  baseMap: BaseMap;
}

export const createGeography = async (
  regions: Region[],
): Promise<Geography> => ({
  regions,
  geocoder: createGeocoder(regions),
  router: await createRouter(regions),
  baseMap: createBaseMap(regions),
});
