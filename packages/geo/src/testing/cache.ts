import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ensureRegion } from '../region';

export const repoRoot = fileURLToPath(new URL('../../../..', import.meta.url));

export const cachedRegionsDir = (group: string) =>
  path.join(repoRoot, '.cache', group, 'regions');

export function once<T>(make: () => Promise<T>) {
  let made: Promise<T> | undefined;
  return () => (made ??= make());
}

/** Built by the first test process that asks, and loaded by the rest. */
export async function cachedRegion(group: string, source: string) {
  const { region } = await ensureRegion({
    source,
    regionsDir: cachedRegionsDir(group),
  });
  return region;
}
