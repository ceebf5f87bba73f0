import { endpoints, type Order } from '@cargo-ride/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openCore } from '../core/core';
import { requireMode } from '../core/db/mode';
import { installation } from '../core/db/schema';
import { readSettings } from '../core/settings';
import { greyPhoto } from '../modules/orders/testing/enrol-driver';
import { apiClient } from '../testing/api-client';
import { dumpDatabase } from '../testing/dump-database';
import { hasPostgres, scratchDatabaseUrl } from '../testing/test-database';
import { newPhone, startTestServer } from '../testing/test-server';

async function twoInstances() {
  const env = { DATABASE_URL: await scratchDatabaseUrl() };
  const [a, b] = [
    await startTestServer({ env }),
    await startTestServer({ env }),
  ];
  onTestFinished(() => a.close().then(b.close));
  const onA = await a.signIn();
  return { a, b, onA, onB: apiClient(b.url, onA.token) };
}

describe.skipIf(!hasPostgres)('instances on one PostgreSQL', () => {
  test('several migrate an empty database at once', async () => {
    const settings = readSettings({
      DATABASE_URL: await scratchDatabaseUrl(),
      LOG_LEVEL: 'error',
    });
    async function start() {
      const { db, close } = await openCore({ settings });
      await requireMode(db, 'serve');
      return db.$count(installation).finally(close);
    }
    expect(await Promise.all([start(), start(), start(), start()])).toEqual([
      1, 1, 1, 1,
    ]);
  });

  test('they share the limit on wrong codes', async () => {
    const { a, b } = await twoInstances();
    const body = { phone: newPhone(), code: '000000' };
    const statuses = [];
    for (const instance of [a, b, a, b, a, b]) {
      statuses.push(
        (await instance.send(endpoints.verifyCode, { body })).status,
      );
    }
    expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);
  });

  test('a photo sent to one is served by the other', async () => {
    const { b, onA } = await twoInstances();
    const { photoUrl } = await onA.call(endpoints.setPhoto, {
      body: { base64: greyPhoto.toString('base64') },
    });
    expect((await fetch(b.url + photoUrl)).status).toBe(200);
  });

  test.each([1, 2000])(
    'news of %i words reaches a socket on the other, and goes with the profile',
    async words => {
      const { a, onA, onB } = await twoInstances();
      const socket = await onB.connect();
      const heard = new Promise(resolve =>
        socket.once('order:update', resolve),
      );
      const polyline = 'Private '.repeat(words);
      const order = { polyline, driver: { relayPhone: undefined } } as Order;
      a.core.realtime.emitTo(onA.id, 'order:update', order);
      expect(JSON.stringify(await heard) === JSON.stringify(order)).toBe(true);

      await onA.call(endpoints.deleteProfile);
      expect(await dumpDatabase(a.db)).not.toContain('Private');
    },
  );

  test.each(['signOut', 'deleteProfile'] as const)(
    '%s on one ends searches and sockets on the other',
    async ending => {
      const { onA, onB } = await twoInstances();
      const socket = await onB.connect();
      const search = async () =>
        (await onB.send(endpoints.searchPlaces)).status;
      expect(await search()).toBe(200);

      await onA.call(endpoints[ending]);
      expect((await onB.send(endpoints.getProfile)).status).toBe(401);
      await expect.poll(search).toBe(401);
      await expect.poll(() => socket.connected).toBe(false);
    },
  );
});
