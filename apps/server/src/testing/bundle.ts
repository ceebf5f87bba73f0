import { randomUUID } from 'node:crypto';
import { renameSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { memoize } from 'es-toolkit';
import { buildSync } from 'esbuild';
import { dependencies } from '../../../../package.json';

const inServer = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** A bundle starts several times sooner than the sources do under a loader. */
export const bundleOf = memoize((entry: string) => {
  const draft = inServer(`.cache/${randomUUID()}`);
  buildSync({
    entryPoints: [inServer(`src/${entry}.ts`)],
    outfile: draft,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url);",
    },
  });
  const bundle = inServer(`.cache/${basename(entry)}.js`);
  renameSync(draft, bundle);
  return bundle;
});
