import { openCore, type Core } from '../core/core';
import { settleMode, type Mode } from '../core/db/mode';
import { readSettings } from '../core/settings';

// A year's report takes longer than a server would wait.
const queryTimeoutMs = 600_000;

export interface CommandCore extends Core {
  mode: Mode;
}

/** Makes an action that runs on the database. A new PostgreSQL one becomes `serve`'s. */
export function withCore<Args extends unknown[]>(
  command: (core: CommandCore, ...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  return async (...args) => {
    const settings = readSettings();
    const { databaseUrl, dataDir } = settings;
    const core = await openCore({ settings, queryTimeoutMs });
    if (!databaseUrl) {
      console.error(
        `DATABASE_URL is not set: using the demo's database in ${dataDir}.`,
      );
    }
    try {
      const mode = await settleMode(core.db, databaseUrl ? 'serve' : 'demo');
      await command({ ...core, mode }, ...args);
    } finally {
      await core.close();
    }
  };
}
