import { Option } from 'commander';
import type { RunningServer } from '../app/start-server';
import { openCore, type Core } from '../core/core';
import type { Settings } from '../core/settings';

const shutdownDeadlineMs = 25_000;

export const hostOption = (): Option =>
  new Option(
    '--host <address>',
    'the address to listen on; 0.0.0.0 for all',
  ).default('127.0.0.1');

// The listeners stay, since Ctrl-C under npm arrives more than once.
const stopSignal = (): Promise<unknown> =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** Serves until a signal asks it to stop, then finishes the work in hand and exits. */
export async function runServer(
  settings: Settings,
  start: (core: Core) => Promise<RunningServer>,
): Promise<never> {
  const core = await openCore({ settings });
  try {
    const server = await start(core);
    // Node's own report would print a failed query's values.
    process.on('uncaughtException', err => {
      core.log.fatal({ err }, 'Crashed');
      process.exit(1);
    });
    await stopSignal();
    core.log.info('Stopping');
    setTimeout(() => {
      core.log.error('Stopped with work unfinished');
      process.exit(1);
    }, shutdownDeadlineMs);
    await server.close();
  } finally {
    await core.close();
  }
  process.exit(0);
}
