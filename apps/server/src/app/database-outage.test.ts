import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { endpoints } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  hasPostgres,
  runOnCluster,
  scratchDatabaseUrl,
} from '../testing/test-database';
import { newPhone, startTestServer } from '../testing/test-server';

/** A loopback line to the database, which drops each connection that sends what `cut` names. */
async function cuttableLine(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const clients: Socket[] = [];
  let fatal: RegExp | null = null;
  const relay = createServer(client => {
    clients.push(client);
    client.on('data', sent => fatal?.test(String(sent)) && client.destroy());
    pipeline(client, connect(target), client, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cut(at: RegExp) {
      fatal = at;
      clients.splice(0).forEach(client => client.destroy());
    },
    mend: () => (fatal = null),
  };
}

async function serverOnLine() {
  const databaseUrl = await scratchDatabaseUrl();
  const line = await cuttableLine(databaseUrl);
  const server = await startTestServer({
    env: { DATABASE_URL: line.url, LOG_LEVEL: 'silent' },
  });
  onTestFinished(server.close);
  return { databaseUrl, line, server, user: await server.signIn() };
}

const unavailable = { reason: 'database_unavailable' };
const body = { place: { label: 'Tie 1', lat: 60, lng: 25, precision: 'pin' } };

describe.skipIf(!hasPostgres)('when the database goes away', () => {
  test('calls get 503 with a reason, then work again with no restart', async () => {
    const { databaseUrl, line, server, user } = await serverOnLine();
    const socket = await user.connect();
    const callAll = () =>
      Promise.all([
        server.send(endpoints.checkHealth),
        server.send(endpoints.requestCode, { body: { phone: newPhone() } }),
        user.send(endpoints.listOrders),
        user.send(endpoints.addRecentPlace, { body }),
        user.send(endpoints.createQuote, { body: sampleFacts.trips.finnish }),
      ]);

    line.cut(/^/);
    for (const response of await callAll()) {
      expect(response.status).toBe(503);
      expect(await response.json()).toMatchObject(unavailable);
    }
    expect(
      await socket.emitWithAck('driver:online', { online: true }),
    ).toMatchObject(unavailable);
    await expect(user.connect()).rejects.toMatchObject({ data: unavailable });

    line.mend();
    for (const response of await callAll()) expect(response.status).toBe(200);

    const other = await startTestServer({ env: { DATABASE_URL: databaseUrl } });
    onTestFinished(other.close);
    const hear = vi.fn();
    socket.on('driver:changed', hear);
    await vi.waitFor(() => {
      other.core.realtime.emitTo(user.id, 'driver:changed');
      expect(hear).toHaveBeenCalled();
    }, 15_000);
  });

  test('a database that turns connections down counts as away', async () => {
    const { databaseUrl, line, user } = await serverOnLine();
    const name = new URL(databaseUrl).pathname.slice(1);
    const readProfile = async () =>
      (await user.send(endpoints.getProfile)).status;

    await runOnCluster(`alter database ${name} allow_connections false`);
    line.cut(/^/);
    expect(await readProfile()).toBe(503);
    line.mend();
    expect(await readProfile()).toBe(503);

    await runOnCluster(`alter database ${name} allow_connections true`);
    expect(await readProfile()).toBe(200);
  });

  test.each([/begin/, /commit/])(
    'more transactions than the pool holds can fail at %s',
    async statement => {
      const { line, user } = await serverOnLine();
      line.cut(statement);
      for (let attempt = 0; attempt < 20; attempt++) {
        expect(
          (await user.send(endpoints.addRecentPlace, { body })).status,
        ).toBe(503);
      }
      line.mend();
      expect((await user.send(endpoints.addRecentPlace, { body })).status).toBe(
        200,
      );
    },
  );
});
