import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Client, Pool } from 'pg';
import type { Server } from 'socket.io';
import { createClient, createPool } from '../db/postgres';
import type { Log } from '../log';

/**
 * The connection that the adapter listens on. Given a pool, it would keep each
 * broken one for ever, and listen twice after a LISTEN that failed.
 */
function createListener(databaseUrl: string) {
  const progress = new EventEmitter();
  let current: Client | undefined;
  const hangUp = () => void current?.removeAllListeners('end').end();

  async function connect() {
    hangUp();
    const client = (current = createClient(databaseUrl));
    await client.connect();
    // The adapter reports no readiness, but its only query is the LISTEN.
    client.once('drain', () => progress.emit('listening'));
    return Object.assign(client, { release() {} });
  }
  return { connect, hangUp, listening: once(progress, 'listening') };
}

/** Carries `io`'s messages between the instances on one PostgreSQL, until the returned function is called. */
export async function linkInstances(
  io: Server,
  databaseUrl: string,
  log: Log,
): Promise<() => Promise<void>> {
  const pool = createPool(databaseUrl, 3, log);
  const { connect, hangUp, listening } = createListener(databaseUrl);
  const connections = { connect, query: pool.query.bind(pool) };
  io.adapter(
    createAdapter(connections as unknown as Pool, {
      errorHandler: err => log.warn({ err }, 'Could not reach other instances'),
    }),
  );
  await listening;

  return async () => {
    await io.sockets.adapter.close();
    hangUp();
    // An ending pool drops the messages that are still on their way.
    do await setTimeout(10);
    while (pool.idleCount < pool.totalCount);
    await pool.end();
  };
}
