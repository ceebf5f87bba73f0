import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Region } from '../region';
import { digestOf } from './digest';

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

export async function digestOfFolder(dir: string): Promise<string> {
  const names = Object.keys(await measureFiles(dir));
  return digestOf(names.map(name => [name, path.join(dir, name)]));
}

/** Valhalla reads its tiles as it needs them, so they must stay while a server runs. */
export async function isGraphWhole({
  graphDir,
  graphFiles,
}: Region): Promise<boolean> {
  for (const [name, bytes] of Object.entries(graphFiles)) {
    const stats = await stat(path.join(graphDir, name)).catch(() => undefined);
    if (stats?.size !== bytes) return false;
  }
  return true;
}
