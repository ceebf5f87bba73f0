import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ensureRegion } from '../region';

export const repoRoot = fileURLToPath(new URL('../../../..', import.meta.url));

export const cachePath = (...parts: string[]) =>
  path.join(repoRoot, '.cache', ...parts);

export function once<T>(make: () => Promise<T>) {
  let made: Promise<T> | undefined;
  return () => (made ??= make());
}

/** Built by the first test process that asks, and loaded by the rest. */
export async function cachedRegion(group: string, source: string) {
  const { region } = await ensureRegion({
    source,
    regionsDir: cachePath(group, 'regions'),
  });
  return region;
}
