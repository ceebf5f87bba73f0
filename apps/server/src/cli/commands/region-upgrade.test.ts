import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { loadRegions } from '@cargo-ride/geo/region';
import { writeSampleSources } from '@cargo-ride/geo/sample';
import { expect, test, vi } from 'vitest';
import { scratchDir } from '../../testing/scratch-dir';
import { regionCommand } from './region';
import { runCommand } from './testing/run-command';

/** What 0.1.0 wrote for the Finnish sample town. Nothing else of its build is read. */
const releasedManifest = {
  format: 1,
  build: 'build-303c3d82-b926-4111-a01e-cf49358f83a0',
  builtAt: '2027-01-10T08:30:48.808Z',
  name: 'sample-finland',
  country: 'FI',
  fingerprint:
    '865227c8c52606b14d090882299c975dbe2a591afaae8bc182a77c821eeda87a',
  report: {
    addresses: 3647,
    duplicates: 7,
    streets: 134,
    places: 17,
    municipalities: 2,
    roads: 149,
    skipped: [],
    ignoredFiles: [],
  },
};

async function releasedRegion() {
  const DATA_DIR = await scratchDir();
  const [source] = await writeSampleSources(await scratchDir());
  const folder = join(DATA_DIR, 'regions', releasedManifest.name);
  await mkdir(join(folder, releasedManifest.build, 'graph'), {
    recursive: true,
  });
  await writeFile(
    join(folder, 'manifest.json'),
    JSON.stringify({ ...releasedManifest, source }),
  );
  const cure = `Region "sample-finland" was built by another release. Add the region again: cargo-ride region add "${source}"`;
  return { DATA_DIR, source, cure };
}

test('a region of 0.1.0 is listed with its cure, and opens whole after it', async () => {
  const { DATA_DIR, source, cure } = await releasedRegion();
  vi.stubEnv('DATA_DIR', DATA_DIR);
  vi.spyOn(console, 'error').mockReturnValue();
  const regionsDir = join(DATA_DIR, 'regions');
  expect(await runCommand(regionCommand, 'list')).toContain(cure);
  await expect(loadRegions(regionsDir)).rejects.toThrow(cure);

  await runCommand(regionCommand, 'add', source);
  const [{ houses, streets, places }] = await loadRegions(regionsDir);
  expect(releasedManifest.report).toMatchObject({
    addresses: houses.lat.length,
    streets: streets.length,
    places: places.length,
  });
});
