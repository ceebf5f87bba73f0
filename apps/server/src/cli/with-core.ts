import { openCore, type Core } from '../core/core';
import { settleMode, type Mode } from '../core/db/mode';
import { readSettings } from '../core/settings';

// A year's report takes longer than a server would wait.
const queryTimeoutMs = 600_000;

/** Runs an operator's command on the database. A new PostgreSQL one becomes `serve`'s. */
export async function withCore(
  command: (core: Core, mode: Mode) => Promise<unknown>,
): Promise<void> {
  const settings = readSettings();
  const core = await openCore({ settings, queryTimeoutMs });
  if (!settings.databaseUrl) {
    console.error(
      `DATABASE_URL is not set: using the demo's database in ${settings.dataDir}.`,
    );
  }
  try {
    const mode = await settleMode(
      core.db,
      settings.databaseUrl ? 'serve' : 'demo',
    );
    await command(core, mode);
  } finally {
    await core.close();
  }
}
