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

export const realSources = [sharedPath('geodata/finland'), sharedPath('geodata/lithuania')];

export const realRegions = once(() =>
  Promise.all(realSources.map(source => cachedRegion('real', source))),
);

/** Central Helsinki, from a stock extract alone. */
export const centreRegion = once(() =>
  cachedRegion('centre', sharedPath('geodata/helsinki-centre/centre.osm.pbf')),
);
