import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { once } from 'es-toolkit';
import { writeSampleSources } from '../sample';
import { cachedRegion } from './cache';

/** The Finnish sample town, then the Lithuanian one. */
export const sampleRegions = once(async () => {
  const dir = await mkdtemp(path.join(tmpdir(), 'cargo-ride-sample-'));
  try {
    const sources = await writeSampleSources(dir);
    return await Promise.all(
      sources.map(source => cachedRegion('sample', source)),
    );
  } finally {
    await rm(dir, { recursive: true });
  }
});
