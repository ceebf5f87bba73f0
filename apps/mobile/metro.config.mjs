import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import { existsSync } from 'node:fs';
import path from 'node:path';

const appDir = import.meta.dirname;
const envFile = path.join(appDir, '.env');

if (existsSync(envFile)) process.loadEnvFile(envFile);
const serverUrl = process.env.SERVER_URL ?? '';

const defaults = getDefaultConfig(appDir);

export default mergeConfig(defaults, {
  // The contract and the hoisted packages lie outside the app's folder.
  watchFolders: ['../../node_modules', '../../packages/contract'].map(folder =>
    path.resolve(appDir, folder),
  ),
  // Babel writes the URL into the code, so a new one must miss the cache.
  cacheVersion: serverUrl,
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !serverUrl.startsWith('https://')) {
        throw new Error(`A release needs SERVER_URL=https://… in ${envFile}`);
      }
      return defaults.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
