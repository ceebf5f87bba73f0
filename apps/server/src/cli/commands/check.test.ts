import { sampleRegions } from '@cargo-ride/geo/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openCore } from '../../core/core';
import { readSettings } from '../../core/settings';
import { seedDemoCities } from '../../demo/demo-cities';
import { startMockPayPal } from '../../modules/payments/paypal/testing/mock-paypal';
import { spawnCli } from '../../testing/cli-process';
import { scratchDir } from '../../testing/scratch-dir';
import { startSmsWebhook } from '../../testing/sms-webhook';
import { hasPostgres, scratchDatabaseUrl } from '../../testing/test-database';

async function missing(args: string, env: NodeJS.ProcessEnv) {
  const { code, output } = await spawnCli(`check ${args}`, env).ended;
  expect(code).toBe(1);
  return Object.fromEntries(
    [...output.matchAll(/^MISSING +(.+?): (.+)/gm)].map(([, subject, text]) => [
      subject,
      text,
    ]),
  );
}

test('it goes on past a database that cannot be reached, and a webhook that refuses', async () => {
  const sms = await startSmsWebhook();
  sms.answer.mockResolvedValue(401);
  const env = {
    DATA_DIR: await scratchDir(),
    DATABASE_URL: 'postgres://%2Fnowhere/cargo',
    SMS_WEBHOOK_URL: sms.url,
  };

  expect(await missing('0401234567', env)).toEqual({
    Regions: expect.stringContaining('region add'),
    Database: expect.stringContaining('Cannot connect'),
    SMS: expect.stringContaining('401'),
  });
});

test.runIf(hasPostgres)(
  'it names a city with no map or no way to pay, and a wrong PayPal webhook',
  async () => {
    const env = {
      DATA_DIR: await scratchDir(),
      DATABASE_URL: await scratchDatabaseUrl(),
    };
    const core = await openCore({ settings: readSettings(env) });
    await seedDemoCities(core.db, await sampleRegions()).finally(core.close);

    expect(await missing('', env)).toMatchObject({
      Liepiškis: expect.stringContaining('No region has a street'),
      Lokkilahti: expect.stringContaining('takes no cash'),
      'Drivers in Lokkilahti': expect.stringContaining('driver approve'),
    });

    const paypal = await startMockPayPal();
    onTestFinished(paypal.close);
    const paying = {
      ...env,
      ...paypal.settingsFor('https://ride.example.com'),
    };
    paypal.webhook.url = 'https://old.example.com/webhooks/paypal';
    expect((await missing('', paying)).PayPal).toContain('old.example.com');
    paypal.webhook.url = 'https://ride.example.com/webhooks/paypal';
    expect(await missing('', paying)).not.toHaveProperty('PayPal');
  },
);
