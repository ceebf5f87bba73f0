import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoints, type Endpoint } from '@cargo-ride/contract';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { migrationsFolder } from '../shipped-folders';
import { apiClient } from '../testing/api-client';
import { scratchDir } from '../testing/scratch-dir';
import { startTestServer } from '../testing/test-server';
// The rows that 0.1.0 wrote on the sample towns, and what it answered from them.
import released from './testing/database-0.1.0.json';

// 0.1.0 counted this unpaid fee among the driver's earnings.
const unpaidFee = released.replies.driver.listEarnings.earnings.shift();

async function firstMigrationAlone() {
  const folder = await scratchDir();
  await cp(migrationsFolder, folder, { recursive: true });
  const file = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(file, 'utf8'));
  journal.entries.length = 1;
  await writeFile(file, JSON.stringify(journal));
  return folder;
}

async function releasedDataDir() {
  const dataDir = await scratchDir();
  const client = new PGlite(join(dataDir, 'database'));
  await migrate(drizzle(client), {
    migrationsFolder: await firstMigrationAlone(),
  });
  await client.exec('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(released.tables)) {
    await client.query(
      `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  await client.exec(
    "select setval(oid, 100) from pg_class where relkind = 'S'",
  );
  await client.close();
  return dataDir;
}

test("0.1.0's database opens whole, and its trip under way can be finished", async () => {
  const server = await startTestServer({
    env: { DATA_DIR: await releasedDataDir() },
  });
  onTestFinished(server.close);
  server.clock.advance(
    (Date.parse(released.now) - server.clock.now().getTime()) / 1000,
  );

  async function resume(who: 'customer' | 'driver') {
    const { sessionToken } = await server.call(endpoints.refreshSession, {
      body: { refreshToken: released.refreshTokens[who] },
    });
    const api = apiClient(server.url, sessionToken);
    for (const [name, reply] of Object.entries(released.replies[who])) {
      expect(await api.call(endpoints[name] as Endpoint), name).toMatchObject(
        reply,
      );
    }
    return api;
  }
  const [customer, driver] = [await resume('customer'), await resume('driver')];

  expect((await customer.call(endpoints.listDebts)).debts).toMatchObject([
    { kind: 'cancel_fee', amount: unpaidFee.amount },
  ]);

  const [{ id, driver: shown }] = released.replies.customer.listOrders.orders;
  expect((await fetch(server.url + shown.photoUrl)).status).toBe(200);
  await driver.call(endpoints.takeJobStep, {
    params: { id },
    body: { step: 'delivered', confirmed: true },
  });
  expect(
    await customer.call(endpoints.getOrder, { params: { id } }),
  ).toMatchObject({ status: 'delivered' });
});
