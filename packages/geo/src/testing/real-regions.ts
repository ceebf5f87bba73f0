import { existsSync } from 'node:fs';
import path from 'node:path';
import { once } from 'es-toolkit';
import { cachedRegion, repoRoot } from './cache';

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

/** Helsinki, Espoo, Vantaa and Kauniainen, as a stock extract alone. */
export const capitalSource = sharedPath(
  'geodata/capital-region/capital.osm.pbf',
);

export const capitalRegion = once(() => cachedRegion('capital', capitalSource));

/** Every address in Lithuania's register. */
export const wholeLithuaniaSource = sharedPath('geodata/lithuania-whole');

export const wholeLithuaniaRegion = once(() =>
  cachedRegion('whole-lithuania', wholeLithuaniaSource),
);
