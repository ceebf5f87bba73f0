import { fileURLToPath } from 'node:url';

// This file lies as deep as the bundle in dist/, so these paths hold for both.
const folderAt = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

export const migrationsFolder = folderAt('../migrations');
export const browserAppFolder = folderAt('../../mobile/dist');
