import { execFile } from 'node:child_process';
import { mkdir, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { assertSupportedPlatform } from './valhalla/platform';

const run = promisify(execFile);

// Run directly, since the package's launcher reports a crash as success.
const tileBuilder = path.join(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  `../${process.platform}/${process.arch}/valhalla_build_tiles`,
);

const buildConfig = {
  logging: { type: '' },
  mjolnir: {
    tile_dir: '.',
    include_bicycle: false,
    include_pedestrian: false,
    // Left on with no database of borders, this makes traffic keep left.
    data_processing: { use_admin_db: false },
  },
};

export interface GraphBuild {
  /** An `.osm.pbf` or `.osm` file, sorted by id. */
  osmFile: string;
  graphDir: string;
}

/** Builds Valhalla's graph of the roads that motor vehicles may use. */
export async function buildGraph({
  osmFile,
  graphDir,
}: GraphBuild): Promise<void> {
  assertSupportedPlatform();
  await mkdir(graphDir, { recursive: true });
  // The builder splits paths at commas, so it gets a link with a plain name.
  const link = /\.pbf$/i.test(osmFile) ? 'source.osm.pbf' : 'source.osm';
  await symlink(path.resolve(osmFile), path.join(graphDir, link));
  try {
    const args = ['--inline-config', JSON.stringify(buildConfig), link];
    await run(tileBuilder, args, { cwd: graphDir });
  } catch (cause) {
    const { stderr, message } = cause as Error & { stderr: string };
    throw new Error(
      `Could not build roads from ${osmFile}: ${stderr.trim() || message}`,
      { cause },
    );
  } finally {
    await rm(path.join(graphDir, link));
  }
}
