import { setTimeout } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Server } from 'socket.io';
import { createPool } from '../db/postgres';
import type { Log } from '../log';

/** Carries `io`'s messages between the instances on one PostgreSQL, until the returned function is called. */
export async function linkInstances(
  io: Server,
  databaseUrl: string,
  log: Log,
): Promise<() => Promise<void>> {
  const pool = createPool(databaseUrl, 4, log);
  // The adapter reports no readiness, but its first query is the LISTEN.
  const listening = new Promise(resolve =>
    pool.once('acquire', (client: PoolClient) => client.once('drain', resolve)),
  );
  io.adapter(
    createAdapter(pool, {
      errorHandler: err => log.warn({ err }, 'Could not reach other instances'),
    }),
  );
  await listening;

  return async () => {
    await io.sockets.adapter.close();
    // An ending pool drops the messages that still wait for a connection.
    while (pool.waitingCount > 0) await setTimeout(10);
    await pool.end();
  };
}
