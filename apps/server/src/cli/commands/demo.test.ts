import { endpoints } from '@cargo-ride/contract';
import { writeSampleSources } from '@cargo-ride/geo/sample';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, test } from 'vitest';
import { apiClient, signInByCode } from '../../testing/api-client';
import { failureNaming, spawnCli } from '../../testing/cli-process';
import { scratchDir } from '../../testing/scratch-dir';

test(
  'a data folder takes one process, outlives a kill, and can change regions',
  { timeout: 180_000 },
  async () => {
    const env = { DATA_DIR: await scratchDir() };
    const { finnish, lithuanian } = sampleFacts.trips;

    const first = spawnCli('demo --drivers 0', env);
    const firstUrl = await first.ready();
    const { sessionToken } = await signInByCode(firstUrl, '040 123 4567');
    const before = apiClient(firstUrl, sessionToken);
    const quote = await before.call(endpoints.createQuote, { body: finnish });
    expect(quote.options).toHaveLength(3);

    for (const command of ['demo', 'driver list']) {
      expect(await spawnCli(command, env).ended).toEqual(
        failureNaming(/^error: .* in use by another process/),
      );
    }
    await before.call(endpoints.changeProfile, { body: { name: 'Aino' } });
    const { output } = await first.stop('SIGKILL');
    expect(output).toMatch(/To play the driver.* \+358\d+ \(Lokkilahti\)/);

    const [, lithuania] = await writeSampleSources(await scratchDir());
    const second = spawnCli(`demo --drivers 0 --region "${lithuania}"`, env);
    const after = apiClient(await second.ready(), sessionToken);
    expect(await after.call(endpoints.getProfile)).toMatchObject({
      name: 'Aino',
    });
    expect((await after.call(endpoints.getService)).cities).toMatchObject([
      { name: 'Liepiškis' },
    ]);
    expect(
      (await after.call(endpoints.createQuote, { body: lithuanian })).options,
    ).toHaveLength(3);
    await expect(
      after.call(endpoints.createQuote, { body: finnish }),
    ).rejects.toMatchObject({ reason: 'outside_service_area' });
    expect(await second.stop('SIGINT')).toMatchObject({ code: 0 });
  },
);

test.each([
  ['demo --drivers many', {}, /whole number/],
  ['demo', { PORT: 'eighty' }, /PORT/],
  ['serv', {}, /Did you mean serve/],
])('`%s` with %j names the mistake', async (args, env, cause) => {
  expect(await spawnCli(args, env).ended).toEqual(failureNaming(cause));
});
