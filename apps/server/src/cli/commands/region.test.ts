import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sourceWith } from '@cargo-ride/geo/region/testing';
import { beforeEach, expect, test, vi } from 'vitest';
import { failureNaming, spawnCli } from '../../testing/cli-process';
import { scratchDir } from '../../testing/scratch-dir';
import { regionCommand } from './region';
import { runCommand } from './testing/run-command';

const region = (...args: string[]) => runCommand(regionCommand, ...args);

const register = (...rows: string[]) => ({
  'addresses.csv': ['lon,lat,number,street,city', ...rows].join('\n'),
});
const oneHouse = register('25,61,1,Tie,Kotila');

let DATA_DIR: string;
beforeEach(async () => {
  DATA_DIR = await scratchDir();
  vi.stubEnv('DATA_DIR', DATA_DIR);
  vi.spyOn(console, 'error').mockReturnValue();
});

test('a region is added, listed and removed', async () => {
  const source = await sourceWith(oneHouse);
  const contents = '1 address, 1 street, 0 places, 0 municipalities, 1 road.';
  expect(await region('add', source)).toContain(
    `Region Test is built: ${contents}`,
  );
  expect(await region('add', source)).toContain('Region Test is up to date');
  expect(await region('list')).toContain(`Test (FI): ${contents}`);
  expect(await region('remove', 'test')).toContain('is removed');
  expect(await region('list')).toContain('holds no region');
  await expect(region('remove', 'test')).rejects.toThrow(
    'no region named "test"',
  );
});

test('of several builds at once, one does the work', async () => {
  const source = await sourceWith(oneHouse);
  const runs = await Promise.all(
    [1, 2, 3].map(() => spawnCli('region add .', { DATA_DIR }, source).ended),
  );
  expect(
    runs.map(({ output }) => /is (built|up to date)/.exec(output)?.[1]).sort(),
  ).toEqual(['built', 'up to date', 'up to date']);
});

test('what a build left out is told by file and line, and in full by the list', async () => {
  const source = await sourceWith({
    ...register(
      '25,61,1,Tie,Kotila',
      '25,61,1,Tie,Kotila',
      ...Array(12).fill('25,61,,Tie,Kotila'),
    ),
    'osoitteet.csv': '',
  });
  const added = await region('add', source);
  expect(added).toContain('Merged 1 repeated address.');
  expect(added).toMatch(
    /addresses.csv: skipped 12 entries where the house number is missing \(line 4, .*line 13, \.\.\.\)/,
  );
  expect(added).toContain('osoitteet.csv: not read.');
  expect(await region('list')).toContain('line 14, line 15).');
});

test('a region with few addresses or no border says so', async () => {
  expect(await region('add', await sourceWith())).toMatch(
    /hardly any addresses.*no border for any city/s,
  );
});

test('a misnamed file is pointed out even when the region is up to date', async () => {
  await region('add', await sourceWith());
  const added = await region('add', await sourceWith({ 'osoitteet.csv': '' }));
  expect(added).toMatch(/up to date.*osoitteet.csv: not read/s);
});

test('a bad file ends the command with its cause and no stack', async () => {
  const source = await sourceWith(register('61,25,1,Tie,Kotila'));
  expect(await spawnCli('region add .', { DATA_DIR }, source).ended).toEqual(
    failureNaming(
      /error: addresses.csv cannot be used: longitude and latitude are swapped, from line 2 on.\n$/,
    ),
  );
});

test('a killed build leaves the previous region, and the next build clears up after it', async () => {
  await region('add', await sourceWith(oneHouse));
  const builds = async () =>
    (await readdir(join(DATA_DIR, 'regions/test'))).filter(name =>
      name.startsWith('build-'),
    );

  const long = await sourceWith(
    register('25,61,2,Tie,Kotila\n'.repeat(2_000_000), '25,61,3,Tie,Kotila'),
  );
  const build = spawnCli('region add .', { DATA_DIR }, long);
  await expect.poll(builds, { timeout: 50_000 }).toHaveLength(2);
  await build.stop('SIGKILL');
  expect(await region('list')).toContain('1 address,');

  expect(await region('add', await sourceWith())).toContain(
    'is built: 0 addresses',
  );
  expect(await builds()).toHaveLength(2);
});
