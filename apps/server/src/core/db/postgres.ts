import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder } from '../../shipped-folders';
import type { Log } from '../log';
import { drizzleConfig, type Database, type Db } from './database';
import { driverErrorOf, isDatabaseAway } from './errors';

const connectionConfig = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // An instance that vanishes mid-transaction must not keep its locks.
  idle_in_transaction_session_timeout: 60_000,
});

// Unheard, the event ends the process. A query in hand fails by itself.
const ignoreErrorEvents = <Client extends pg.ClientBase>(client: Client) =>
  client.on('error', () => {});

export const createClient = (url: string): pg.Client =>
  ignoreErrorEvents(new pg.Client(connectionConfig(url)));

export const createPool = (
  url: string,
  max: number,
  log: Log,
  queryTimeoutMs = 10_000,
): pg.Pool =>
  new pg.Pool({ ...connectionConfig(url), max, query_timeout: queryTimeoutMs })
    .on('connect', ignoreErrorEvents)
    .on('error', err => log.warn({ err }, 'Lost a database connection'));

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateInTurn(url: string): Promise<void> {
  const client = createClient(url);
  await client.connect().catch((cause: unknown) => {
    const { message, code } = driverErrorOf(cause);
    throw new Error(`Cannot connect to DATABASE_URL: ${message || code}`, {
      cause,
    });
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

/** Drizzle's own never returns a connection on which BEGIN failed, so outages would drain the pool. */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const dbOfClient = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = dbOfClient.get(client) ?? drizzle(client, drizzleConfig);
    dbOfClient.set(client, db);
    try {
      const result = await db.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isDatabaseAway(error));
      throw error;
    }
  };
}

export async function openPostgres(
  url: string,
  log: Log,
  queryTimeoutMs?: number,
): Promise<Database> {
  await migrateInTurn(url);
  const pool = createPool(url, 16, log, queryTimeoutMs);
  const db: Db = drizzle(pool, drizzleConfig);
  db.transaction = transactionsOn(pool);
  return { db, close: () => pool.end() };
}
