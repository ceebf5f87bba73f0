import { existsSync } from 'node:fs';
import path from 'node:path';
import { cachedRegion, once, repoRoot } from './cache';

export const sharedPath = (...parts: string[]) =>
  path.resolve(
    repoRoot,
    process.env.CARGO_RIDE_SHARED ?? '../shared',
    ...parts,
  );

export const hasSharedData = existsSync(sharedPath('geodata'));

/** Finland, then Lithuania. */
export const realRegions = once(() =>
  Promise.all([
    cachedRegion('real', sharedPath('geodata/finland')),
    cachedRegion('real', sharedPath('geodata/lithuania')),
  ]),
);

/** Central Helsinki, from a stock extract alone. */
export const centreRegion = once(() =>
  cachedRegion('centre', sharedPath('geodata/helsinki-centre/centre.osm.pbf')),
);
