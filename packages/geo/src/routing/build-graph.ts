import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { daytimeSpeeds } from './valhalla/daytime-speeds';
import { assertSupportedPlatform } from './valhalla/platform';

const run = promisify(execFile);

// Run directly, since the package's launcher reports a crash as success.
const tileBuilder = path.join(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  `../${process.platform}/${process.arch}/valhalla_build_tiles`,
);

const speedsFile = 'speeds.json';

const buildConfig = {
  logging: { type: '' },
  mjolnir: {
    tile_dir: '.',
    default_speeds_config: speedsFile,
    include_bicycle: false,
    include_pedestrian: false,
    // Left on with no database of borders, this makes traffic keep left.
    data_processing: { use_admin_db: false },
  },
};

interface GraphBuild {
  /** An `.osm.pbf` or `.osm` file, sorted by id. */
  osmFile: string;
  graphDir: string;
  signal?: AbortSignal;
}

/** Builds Valhalla's graph of the roads that motor vehicles may use. */
export async function buildGraph({
  osmFile,
  graphDir,
  signal,
}: GraphBuild): Promise<void> {
  assertSupportedPlatform();
  await mkdir(graphDir, { recursive: true });
  await writeFile(
    path.join(graphDir, speedsFile),
    JSON.stringify(daytimeSpeeds),
  );
  const args = ['--inline-config', JSON.stringify(buildConfig)];
  try {
    await run(tileBuilder, [...args, path.resolve(osmFile)], {
      cwd: graphDir,
      signal,
    });
  } catch (cause) {
    const { stderr, message } = cause as Error & { stderr: string };
    throw new Error(
      `Could not build roads from ${osmFile}: ${stderr.trim() || message}`,
      { cause },
    );
  }
}
