import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { endpoints, formatNear } from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDir } from '../../testing/scratch-dir';
import { startTestServer } from '../../testing/test-server';

test('the service names its cities, and the one that holds a point', async () => {
  const { call, close } = await startTestServer();
  onTestFinished(close);
  const serviceAt = (near: string) =>
    call(endpoints.getService, { query: { near } });

  const { cities, cityIdHere } = await serviceAt(
    formatNear(sampleFacts.trips.finnish.pickup),
  );
  expect(cities).toMatchObject([
    { name: 'Liepiškis', country: 'LT', cashAllowed: true },
    { name: 'Lokkilahti', country: 'FI', cashAllowed: false, id: cityIdHere },
  ]);
  expect((await serviceAt('0,0')).cityIdHere).toBeNull();
});

test("the browser app's files are served, and none beside them", async () => {
  const dir = await scratchDir();
  await mkdir(join(dir, 'web/assets'), { recursive: true });
  for (const file of ['web/index.html', 'web/assets/app.js', 'other.txt']) {
    await writeFile(join(dir, file), file);
  }
  const { url, close } = await startTestServer({
    services: { webDir: join(dir, 'web') },
  });
  onTestFinished(close);
  async function get(path: string) {
    const { status, headers } = await fetch(url + path);
    return `${status} ${headers.get('Cache-Control')}`;
  }

  expect(await get('/')).toBe('200 no-cache');
  expect(await get('/assets/app.js')).toMatch(/^200 .*immutable/);
  for (const path of [
    '/assets/gone.js',
    '/..%2Fother.txt',
    '/a%00b',
    `/${'a'.repeat(5000)}`,
  ]) {
    expect(await get(path)).toBe('404 no-store');
  }
});

test('an asset goes compressed to a browser that takes that', async () => {
  const webDir = await scratchDir();
  await writeFile(join(webDir, 'app.js'), 'start()');
  await writeFile(join(webDir, 'app.js.gz'), gzipSync('start()'));
  const { url, close } = await startTestServer({ services: { webDir } });
  onTestFinished(close);
  async function get(accepted: string) {
    const reply = await fetch(`${url}/app.js`, {
      headers: { 'Accept-Encoding': accepted },
    });
    return [reply.headers.get('Content-Encoding'), await reply.text()];
  }

  expect(await get('gzip, br')).toEqual(['gzip', 'start()']);
  expect(await get('identity')).toEqual([null, 'start()']);
});
