import { existsSync } from 'node:fs';
import { readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  ensureRegion,
  assertGraphsWhole,
  listRegions,
  loadRegions,
  removeRegion,
} from '.';
import { RegionFolder } from './store/region-folder';
import {
  compile,
  folderWith,
  housesOf,
  OsmSketch,
  sourceWith,
} from './testing';

const register = (number: number) => ({
  'addresses.csv': `lon,lat,number,street,city\n25,61,${number},Tie,Kotila\n`,
});

async function builtOnce() {
  const regionsDir = await folderWith();
  const add = async files =>
    ensureRegion({ source: await sourceWith(files), regionsDir });
  const { region } = await add(register(1));
  const buildDir = path.dirname(region.graphDir);
  return { regionsDir, add, region, buildDir };
}

test('a stored region loads as it was compiled', async () => {
  const { regionsDir, region } = await builtOnce();
  const { report, addresses, ...data } = await compile(register(1));
  expect(await loadRegions(regionsDir)).toEqual([
    { ...data, graphDir: region.graphDir, graphFiles: region.graphFiles },
  ]);
  expect(await listRegions(regionsDir)).toMatchObject([
    { name: 'Test', report },
  ]);
});

test('a lone extract is a region named after it, with progress that only rises', async () => {
  const dir = await folderWith({
    'uusimaa.osm.pbf': new OsmSketch().encode(),
    ...register(1),
  });
  const fractions: number[] = [];
  const { region, report } = await ensureRegion({
    source: path.join(dir, 'uusimaa.osm.pbf'),
    regionsDir: path.join(dir, 'regions'),
    onProgress: ({ fraction }) => fractions.push(fraction),
  });
  expect([region.name, report.addresses, report.roads]).toEqual([
    'uusimaa',
    0,
    1,
  ]);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('a region is built again only when the content of its files changes', async () => {
  const { add } = await builtOnce();
  expect(await add(register(1))).toMatchObject({ built: false });
  const changed = await add(register(2));
  expect(housesOf(changed.region)).toMatchObject([
    { address: 'Tie 2, Kotila' },
  ]);
});

test('the build before the current one is kept for running servers, and older ones go', async () => {
  const { add, buildDir } = await builtOnce();
  await add(register(2));
  expect(existsSync(buildDir)).toBe(true);
  await add(register(3));
  expect(existsSync(buildDir)).toBe(false);
});

test('a failed build leaves the previous region, and nothing of its own', async () => {
  const { add, regionsDir, region, buildDir } = await builtOnce();
  const before = await readdir(path.dirname(buildDir));
  await expect(add({ 'addresses.csv': 'x,y\n' })).rejects.toThrow('no column');
  await expect(
    add({ 'roads.osm.pbf': new OsmSketch().encode().subarray(0, -9) }),
  ).rejects.toThrow('truncated');
  expect(await loadRegions(regionsDir)).toEqual([region]);
  expect(await readdir(path.dirname(buildDir))).toEqual(before);
});

test.each([
  ['a short column', dir => truncate(path.join(dir, 'roads.lat.bin'), 8)],
  ['no graph', dir => rm(path.join(dir, 'graph'), { recursive: true })],
  ['a deleted tile', (_, tile) => rm(tile)],
  ['a short tile', (_, tile) => truncate(tile, 100)],
  [
    'an overwritten tile',
    (_, tile) => writeFile(tile, 'damage', { flag: 'r+' }),
  ],
  [
    'another format',
    async dir => {
      const file = path.join(dir, '../manifest.json');
      const manifest = JSON.parse(await readFile(file, 'utf8'));
      await writeFile(file, JSON.stringify({ ...manifest, format: 1 }));
    },
  ],
])(
  'a build with %s is refused, and adding the region again mends it',
  async (_, damage) => {
    const { add, regionsDir, region, buildDir } = await builtOnce();
    await damage(
      buildDir,
      path.join(region.graphDir, Object.keys(region.graphFiles)[0]!),
    );
    await expect(loadRegions(regionsDir)).rejects.toThrow(
      'Add the region again',
    );
    await add(register(1));
    expect(await loadRegions(regionsDir)).toHaveLength(1);
  },
);

test("a region's name is never a path", async () => {
  const regionsDir = await folderWith();
  const source = await sourceWith({
    'region.json': '{"name": "../Etelä/Suomi"}',
  });
  await ensureRegion({ source, regionsDir });
  expect(await readdir(regionsDir)).toEqual(['-etelä-suomi']);
  await expect(removeRegion(regionsDir, '..')).rejects.toThrow(
    'no region named',
  );
});

test.each([
  ['does not exist', async () => path.join(await folderWith(), 'missing')],
  [
    'neither an .osm.pbf file nor a folder that holds one',
    () => folderWith(register(1)),
  ],
  ['holds 2 .osm.pbf files', () => sourceWith({ 'more.osm.pbf': '' })],
])('a source is refused with "%s"', async (cause, makeSource) => {
  await expect(
    ensureRegion({
      source: await makeSource(),
      regionsDir: await folderWith(),
    }),
  ).rejects.toThrow(cause);
});

test('a full disk is named, and the half-written build is cleared away', async () => {
  const { regionsDir, buildDir } = await builtOnce();
  const before = await readdir(path.dirname(buildDir));
  const noSpace = Object.assign(new Error('write failed'), { code: 'ENOSPC' });
  await expect(
    RegionFolder.named(regionsDir, 'Test').publish(
      { source: '', fingerprint: '' },
      () => Promise.reject(noSpace),
    ),
  ).rejects.toThrow(/The disk that holds .* is full/);
  expect(await readdir(path.dirname(buildDir))).toEqual(before);
});

test('a loaded region tells when its tiles have gone', async () => {
  const { region } = await builtOnce();
  await assertGraphsWhole([region]);
  await truncate(
    path.join(region.graphDir, Object.keys(region.graphFiles)[0]!),
    100,
  );
  await expect(assertGraphsWhole([region])).rejects.toThrow(
    'has lost road tiles',
  );
});
