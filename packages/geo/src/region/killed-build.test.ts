import { execFileSync, spawn } from 'node:child_process';
import { constants, open } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { folderWith } from './testing';

test('the graph builder dies with a process that is killed outright', async () => {
  const graphDir = await folderWith();
  // A pipe keeps the builder waiting, and tells whether anything still reads it.
  const osmFile = path.join(graphDir, 'endless.osm.pbf');
  execFileSync('mkfifo', [osmFile]);
  const parent = spawn(process.execPath, [
    ...['--import', 'tsx', '--eval'],
    `import('${new URL('../routing/build-graph.ts', import.meta.url)}').then(({ buildGraph }) =>
      buildGraph(${JSON.stringify({ osmFile, graphDir })}))`,
  ]);
  onTestFinished(() => void parent.kill());
  const pipe = await open(osmFile, 'w');
  onTestFinished(() => pipe.close());
  const isRead = () =>
    open(osmFile, constants.O_WRONLY | constants.O_NONBLOCK).then(
      probe => probe.close().then(() => true),
      () => false,
    );
  expect(await isRead()).toBe(true);

  parent.kill('SIGKILL');
  await expect.poll(isRead, { timeout: 10_000 }).toBe(false);
});
