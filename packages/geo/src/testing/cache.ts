import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { withRegionsLock } from '../../../../apps/server/src/core/folder-lock';
import { ensureRegion } from '../region';

export const repoRoot = fileURLToPath(new URL('../../../..', import.meta.url));

export const cachedRegionsDir = (group: string) =>
  path.join(repoRoot, '.cache', group, 'regions');

/** Built by the first test process that asks, under the lock of the servers that tests start on it. */
export async function cachedRegion(group: string, source: string) {
  const regionsDir = cachedRegionsDir(group);
  const { region } = await withRegionsLock(regionsDir, () =>
    ensureRegion({ source, regionsDir }),
  );
  return region;
}
