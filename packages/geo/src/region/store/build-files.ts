import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Region } from '../region';
import { RegionError } from '../region-error';

/** The length of each file under a folder, by its path there. */
export async function measureFiles(
  dir: string,
): Promise<Record<string, number>> {
  const lengths: Record<string, number> = {};
  for (const name of (await readdir(dir, { recursive: true })).sort()) {
    const stats = await stat(path.join(dir, name));
    // A file manager may leave hidden files of its own.
    if (stats.isFile() && !path.basename(name).startsWith('.'))
      lengths[name] = stats.size;
  }
  return lengths;
}

/** A hash of some files' content, each under a label. */
export async function digestOf(
  files: [label: string, path: string][],
): Promise<string> {
  const hash = createHash('sha256');
  for (const [label, file] of files) {
    hash.update(label);
    const chunks = createReadStream(file, { highWaterMark: 2 ** 20 });
    for await (const chunk of chunks) hash.update(chunk as Buffer);
  }
  return hash.digest('hex');
}

export async function digestOfFolder(dir: string): Promise<string> {
  const names = Object.keys(await measureFiles(dir));
  return digestOf(names.map(name => [name, path.join(dir, name)]));
}

/** Valhalla reads its tiles as it needs them, so they must stay while a server runs. */
export async function assertGraphsWhole(regions: Region[]): Promise<void> {
  for (const { name, graphDir, graphFiles } of regions) {
    for (const [file, bytes] of Object.entries(graphFiles)) {
      const stats = await stat(path.join(graphDir, file)).catch(() => null);
      if (stats?.size !== bytes) {
        throw new RegionError(
          `Region ${name} has lost road tiles from ${graphDir}. Add the region again, and restart the server.`,
        );
      }
    }
  }
}
