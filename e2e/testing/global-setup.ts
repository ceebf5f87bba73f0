import { sampleRegions } from '@cargo-ride/geo/testing';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

/** Builds the app into a folder of this run's own, so that runs can overlap. */
export default async function globalSetup() {
  const outDir = await mkdtemp(join(tmpdir(), 'cargo-ride-web-'));
  await build({
    configFile: join(
      import.meta.dirname,
      '../../apps/mobile/web/vite.config.mts',
    ),
    build: { outDir },
    logLevel: 'warn',
  });
  process.env.E2E_WEB_DIR = outDir;
  await sampleRegions();

  return () => rm(outDir, { recursive: true });
}
