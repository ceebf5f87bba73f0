import { systemClock, type Clock } from './clock';
import type { Database } from './db/database';
import { openEmbedded } from './db/embedded';
import { openPostgres } from './db/postgres';
import { createBackground, type Background } from './jobs';
import { createLog, type Log } from './log';
import { openRealtime, type Realtime } from './realtime/realtime';
import type { Settings } from './settings';

/** What every module and operator command works with. */
export interface Core extends Database {
  settings: Settings;
  clock: Clock;
  log: Log;
  realtime: Realtime;
  background: Background;
}

export interface CoreOptions {
  settings: Settings;
  clock?: Clock;
  log?: Log;
  database?: Database;
  queryTimeoutMs?: number;
}

const openDatabase = (
  { settings, queryTimeoutMs }: CoreOptions,
  log: Log,
): Promise<Database> =>
  settings.databaseUrl
    ? openPostgres(settings.databaseUrl, log, queryTimeoutMs)
    : openEmbedded(settings.dataDir, log);

export async function openCore(options: CoreOptions): Promise<Core> {
  const { settings, clock = systemClock } = options;
  const log = options.log ?? createLog(settings.logLevel);
  const database = options.database ?? (await openDatabase(options, log));
  const realtime = await openRealtime(settings.databaseUrl, log);
  const background = createBackground(log);
  return {
    ...database,
    settings,
    clock,
    log,
    realtime,
    background,
    async close() {
      await background.settled();
      await realtime.close();
      await database.close();
    },
  };
}
