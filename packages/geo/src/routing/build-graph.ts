import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { addAbortSignal } from 'node:stream';
import { text } from 'node:stream/consumers';
import { noop } from 'es-toolkit';
import { daytimeSpeeds } from './valhalla/daytime-speeds';
import { assertSupportedPlatform } from './valhalla/platform';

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

/**
 * Runs a program until its input closes. That is the one sign which reaches
 * a child when its parent is killed outright.
 */
const tethered =
  'exec 3<&0; { read -r _ <&3; kill -s KILL 0; } 2>&- & exec "$@"';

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
  const builder = spawn(
    '/bin/sh',
    ['-c', tethered, 'sh', tileBuilder, ...args, path.resolve(osmFile)],
    // Detached, so that the process group which the tether kills is its own.
    { cwd: graphDir, detached: true, stdio: ['pipe', 'ignore', 'pipe'] },
  );
  if (signal) addAbortSignal(signal, builder.stdin).on('error', noop);

  const [stderr] = await Promise.all([
    text(builder.stderr),
    once(builder, 'close'),
  ]);
  if (builder.exitCode !== 0) {
    throw new Error(
      `Could not build roads from ${osmFile}: ${stderr.trim() || `the builder ended with ${builder.signalCode ?? builder.exitCode}`}`,
    );
  }
}
