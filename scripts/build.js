// Builds the command and the browser app, each only if its sources have changed.
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import './install-if-needed.js';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

async function bundleCommand(outdir) {
  const { build } = await import('esbuild');
  await build({
    entryPoints: { 'cargo-ride': 'apps/server/src/cli/main.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Less to parse at each start, with names kept for stack traces.
    mainFields: ['module', 'main'],
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    // These hold binaries, so an operator's npm installs them.
    external: Object.keys(dependencies),
    // Bundled CommonJS libraries still `require` Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

/** Done once here, so that the server never spends a thread on it. */
function compressFilesIn(folder) {
  for (const name of readdirSync(folder)) {
    const file = join(folder, name);
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

async function bundleBrowserApp(outdir) {
  const { build } = await import('vite');
  await build({
    configFile: 'apps/mobile/web/vite.config.mts',
    logLevel: 'warn',
    build: { rolldownOptions: { checks: { bundlerTimings: false } } },
  });
  compressFilesIn(join(outdir, 'assets'));
}

const commonSources = ['package-lock.json', 'scripts', 'packages/contract/src'];
const targets = [
  {
    name: 'the command',
    sources: ['apps/server/src', 'packages/geo/src'],
    outDir: 'apps/server/dist',
    bundle: bundleCommand,
  },
  {
    name: 'the browser app',
    sources: ['apps/mobile/src', 'apps/mobile/web', 'apps/mobile/assets'],
    outDir: 'apps/mobile/dist',
    bundle: bundleBrowserApp,
  },
];

/** A folder's own time covers the files that were removed from it. */
function lastChangeIn(path) {
  const stats = statSync(path);
  const children = stats.isDirectory() ? readdirSync(path) : [];
  return Math.max(
    stats.ctimeMs,
    ...children.map(name => lastChangeIn(join(path, name))),
  );
}

for (const { name, sources, outDir, bundle } of targets) {
  const stampFile = join(outDir, '.stamp');
  const stamp = [...commonSources, ...sources].map(lastChangeIn).join();
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    continue;
  console.error(`Building ${name}`);
  rmSync(outDir, { recursive: true, force: true });
  await bundle(outDir);
  writeFileSync(stampFile, stamp);
}
