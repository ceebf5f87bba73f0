import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoints } from '@cargo-ride/contract';
import { writeSampleSources } from '@cargo-ride/geo/sample';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openCore } from '../../core/core';
import { requireMode } from '../../core/db/mode';
import { readSettings } from '../../core/settings';
import { apiClient, signInByCode } from '../../testing/api-client';
import { failureNaming, spawnCli } from '../../testing/cli-process';
import { freePort } from '../../testing/nginx';
import { scratchDir } from '../../testing/scratch-dir';
import { startSmsWebhook } from '../../testing/sms-webhook';
import { hasPostgres, scratchDatabaseUrl } from '../../testing/test-database';

const customerPhone = '+37061255555';

async function emptyService() {
  const sms = await startSmsWebhook();
  const env = {
    DATABASE_URL: await scratchDatabaseUrl(),
    DATA_DIR: await scratchDir(),
    SMS_WEBHOOK_URL: sms.url,
  };
  async function signIn(url: string, phone: string) {
    const session = await signInByCode(url, phone, () => sms.codes().at(-1));
    return { ...session, ...apiClient(url, session.sessionToken) };
  }
  return { sms, env, signIn };
}

test.each([
  [{}, ['DATABASE_URL', 'SMS_WEBHOOK_URL']],
  [{ DATABASE_URL: 'postgres://%2Fnowhere/cargo' }, ['SMS_WEBHOOK_URL']],
])('with %j, serve names %j as missing', async (env, missing) => {
  const { code, output } = await spawnCli('serve', env).ended;
  expect(code).toBe(1);
  expect(output.match(/\w+_URL/g)).toEqual(missing);
});

describe.runIf(hasPostgres)('on PostgreSQL', { timeout: 300_000 }, () => {
  test('123456 and the test cards fail', async () => {
    const { env, signIn } = await emptyService();
    const url = await spawnCli('serve', env).ready();
    await expect(
      signInByCode(url, customerPhone, () => '123456'),
    ).rejects.toMatchObject({ status: 401, reason: 'wrong_code' });

    const { call } = await signIn(url, customerPhone);
    expect(await call(endpoints.getService)).toMatchObject({
      demo: null,
      methodTypes: [],
    });
    for (const token of ['test_card_ok', 'test_card_declined']) {
      await expect(
        call(endpoints.addPaymentMethod, { body: { type: 'card', token } }),
      ).rejects.toMatchObject({ reason: 'payment_type_unavailable' });
    }
  });

  test('on SIGTERM it closes its sockets, answers the request in hand and exits with 0', async () => {
    const { sms, env, signIn } = await emptyService();
    const server = spawnCli('serve', env);
    const user = await signIn(await server.ready(), customerPhone);
    const disconnected = once(await user.connect(), 'disconnect');
    const outOfCoverage = await user.connect();
    outOfCoverage.io.engine.transport.ws.pause();
    onTestFinished(() => void outOfCoverage.close());

    sms.answer.mockImplementationOnce(async () => {
      void server.stop('SIGTERM');
      await disconnected;
      return 200;
    });
    await user.call(endpoints.requestCode, { body: { phone: customerPhone } });
    // Socket.IO reconnects after this reason, unlike after a server's disconnect.
    expect(await disconnected).toContain('transport close');
    expect(await server.ended).toEqual({
      code: 0,
      output: expect.not.stringMatching(/"level":[56]0/),
    });
  });

  test.skipIf(!existsSync('/dev/full'))(
    'with no room for its log, it answers and stops',
    async () => {
      const { env, signIn } = await emptyService();
      const PORT = String(await freePort());
      const url = `http://127.0.0.1:${PORT}`;
      const server = spawnCli('serve > /dev/full', { ...env, PORT });
      await expect
        .poll(() => fetch(`${url}/health`).then(it => it.status))
        .toBe(200);

      expect((await signIn(url, customerPhone)).user.phone).toBe(customerPhone);
      expect(await server.stop('SIGTERM')).toEqual({
        code: 0,
        output: expect.stringMatching(
          /^error: cannot write the output: ENOSPC.*\n$/,
        ),
      });
      expect(await spawnCli('report --csv > /dev/full', env).ended).toEqual(
        failureNaming(/ENOSPC/),
      );
    },
  );

  test('it builds a region of another release again, or names the cure if its files are gone', async () => {
    const { env } = await emptyService();
    const [source] = await writeSampleSources(await scratchDir());
    await spawnCli(`region add "${source}"`, env).ended;
    const file = join(env.DATA_DIR, 'regions/sample-finland/manifest.json');
    const manifest = { ...JSON.parse(await readFile(file, 'utf8')), format: 1 };

    await writeFile(file, JSON.stringify({ ...manifest, source: '/gone' }));
    expect(await spawnCli('serve', env).ended).toEqual(
      failureNaming(/error: .*cargo-ride region add "\/gone"\n$/),
    );

    await writeFile(file, JSON.stringify(manifest));
    const url = await spawnCli('serve', env).ready();
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test.each([
    ['serve', 'demo', /made by the demo/],
    ['demo', 'serve', /belongs to `cargo-ride serve`/],
  ])('%s refuses the database of %s', async (command, owner, cause) => {
    const { env } = await emptyService();
    const { db, close } = await openCore({
      settings: readSettings({ ...env, LOG_LEVEL: 'error' }),
    });
    await requireMode(db, owner).finally(close);
    expect(await spawnCli(command, env).ended).toEqual(failureNaming(cause));
  });
});
