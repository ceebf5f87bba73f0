import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import lockfile from 'proper-lockfile';

/** A killed process frees its lock after this long. */
const staleAfterMs = 30_000;

/** Runs `work` once no other process is working on `target`, which need not exist. */
export async function withLock<T>(
  target: string,
  work: () => Promise<T>,
): Promise<T> {
  await mkdir(path.dirname(target), { recursive: true });
  const release = await acquire(target);
  try {
    return await work();
  } finally {
    await release();
  }
}

async function acquire(target: string): Promise<() => Promise<void>> {
  for (;;) {
    try {
      return await lockfile.lock(target, {
        realpath: false,
        stale: staleAfterMs,
      });
    } catch (error) {
      // The library's own retries would also wait out a folder that cannot be written.
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      await setTimeout(200);
    }
  }
}
