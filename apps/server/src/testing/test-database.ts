import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import { getTableName } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { drizzleConfig, type Database } from '../core/db/database';
import { poolOn } from '../core/db/pglite-pool';
import { migrationsFolder } from '../shipped-folders';
import { allTables } from './dump-database';

const clusterUrl = process.env.TEST_DATABASE_URL ?? '';
export const hasPostgres = clusterUrl !== '';

const cacheDir = new URL('../../.cache/', import.meta.url);

async function writeTemplate(file: URL) {
  const client = await PGlite.create();
  await migrate(drizzle(poolOn(client)), { migrationsFolder });
  const dump = await client.dumpDataDir('none');
  await client.close();
  const draft = new URL(randomUUID(), cacheDir);
  await mkdir(cacheDir, { recursive: true });
  await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
  await rename(draft, file);
}

/** A copy of a migrated database starts far sooner than a new one. */
async function cloneTemplate() {
  const latest = readMigrationFiles({ migrationsFolder }).at(-1);
  const template = new URL(`template-${latest?.hash}.tar`, cacheDir);
  if (!existsSync(template)) await writeTemplate(template);
  return PGlite.create({ loadDataDir: new Blob([await readFile(template)]) });
}

const emptiedClients: pg.Pool[] = [];

/** An empty database in memory. Closing it keeps it for the next borrower. */
export async function borrowEmbeddedDatabase(): Promise<Database> {
  const client = emptiedClients.pop() ?? poolOn(await cloneTemplate());
  return {
    db: drizzle(client, drizzleConfig),
    async close() {
      await client.query(
        `truncate ${allTables.map(getTableName)} restart identity`,
      );
      emptiedClients.push(client);
    },
  };
}

export async function runOnCluster(statement: string) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database in the cluster at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnCluster(`create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runOnCluster(`drop database ${name} with (force)`),
  };
}

/** The URL of an empty database that lasts for the current test. */
export async function scratchDatabaseUrl() {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return url;
}
