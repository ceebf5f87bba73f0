import { sampleRegions } from '@cargo-ride/geo/testing';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

const configFile = join(
  import.meta.dirname,
  '../../apps/mobile/web/vite.config.mts',
);

/** Builds the app into a folder of this run's own, unless E2E_WEB_DIR names a build. */
export default async function globalSetup() {
  await sampleRegions();
  if (process.env.E2E_WEB_DIR) return;

  const outDir = await mkdtemp(join(tmpdir(), 'cargo-ride-web-'));
  await build({ configFile, build: { outDir }, logLevel: 'warn' });
  process.env.E2E_WEB_DIR = outDir;
  return () => rm(outDir, { recursive: true });
}
