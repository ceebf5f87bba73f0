import { tryLockFolder } from '@cargo-ride/geo/folder-lock';

/** Keeps other processes out of a folder until the returned function is called. */
export async function lockFolder(dir: string): Promise<() => Promise<void>> {
  const unlock = await tryLockFolder(dir);
  if (unlock) return unlock;
  throw new Error(
    `${dir} is in use by another process, and its embedded database takes one at a time. ` +
      'Stop that process, or set another DATA_DIR.',
  );
}
