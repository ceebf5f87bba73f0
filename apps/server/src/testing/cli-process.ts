import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { bundleOf } from './bundle';

/** Starts `cargo-ride` with a shell's reading of `args`, and no settings but `env`. */
export function spawnCli(
  args: string,
  env: NodeJS.ProcessEnv = {},
  cwd?: string,
) {
  const child = spawn(
    'sh',
    ['-c', `exec "$0" "$1" ${args}`, process.execPath, bundleOf('cli/main')],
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
