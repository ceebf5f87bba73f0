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

export const realSources = [
  sharedPath('geodata/finland'),
  sharedPath('geodata/lithuania'),
];

export const realRegions = once(() =>
  Promise.all(realSources.map(source => cachedRegion('real', source))),
);

/** Central Helsinki, as a stock extract alone. */
export const centreSource = sharedPath(
  'geodata/helsinki-centre/centre.osm.pbf',
);

export const centreRegion = once(() => cachedRegion('centre', centreSource));
