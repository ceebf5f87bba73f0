import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { renameSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { once as onlyOnce } from 'es-toolkit';
import { buildSync } from 'esbuild';
import { expect, onTestFinished } from 'vitest';
import { dependencies } from '../../../../package.json';

const inServer = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** A bundle starts several times sooner than the sources do under a loader. */
const bundledCommand = onlyOnce(() => {
  const draft = inServer(`.cache/${randomUUID()}`);
  buildSync({
    entryPoints: [inServer('src/cli/main.ts')],
    outfile: draft,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url);",
    },
  });
  const bundle = inServer('.cache/cargo-ride.js');
  renameSync(draft, bundle);
  return bundle;
});

/** Starts `cargo-ride` with a shell's reading of `args`, and no settings but `env`. */
export function spawnCli(
  args: string,
  env: NodeJS.ProcessEnv = {},
  cwd?: string,
) {
  const child = spawn(
    'sh',
    ['-c', `exec "$0" "$1" ${args}`, process.execPath, bundledCommand()],
    {
      cwd,
      env: { PATH: process.env.PATH, PORT: '0', ...env },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => void (await stop('SIGKILL')));

  /** The address that a server prints once it is ready. */
  const ready = () =>
    new Promise<string>((resolve, reject) => {
      child.stdout.on('data', () => {
        const url = output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
        if (url) resolve(url);
      });
      void ended.then(() => reject(new Error(output)));
    });

  return { ended, ready, stop };
}

export const failureNaming = (cause: RegExp) => ({
  code: 1,
  output: expect.stringMatching(cause),
});
