import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, symlink } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import {
  cachedRegionsDir,
  repoRoot,
  sampleRegions,
} from '@cargo-ride/geo/testing';
import { expect } from '@playwright/test';
import { openCore } from '../../apps/server/src/core/core';
import { requireMode } from '../../apps/server/src/core/db/mode';
import { readSettings } from '../../apps/server/src/core/settings';
import { seedDemoCities } from '../../apps/server/src/demo/demo-cities';
import { startMockPayPal } from '../../apps/server/src/modules/payments/paypal/testing/mock-paypal';
import { createPostgresDatabase } from '../../apps/server/src/testing/test-database';
import { peopleOf } from './demo-server';

const run = promisify(execFile);
const command = join(repoRoot, 'apps/server/dist/cargo-ride.js');

/** PUBLIC_URL must be known before the server starts. */
async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The built `cargo-ride serve`, on PostgreSQL and the sample towns, with a mock for PayPal. */
export async function startRealService(dataDir: string) {
  await run(process.execPath, ['scripts/build.js'], { cwd: repoRoot });
  const [payPal, database, port] = await Promise.all([
    startMockPayPal(),
    createPostgresDatabase(),
    freePort(),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...payPal.settingsFor(url),
    PORT: String(port),
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    SMS_WEBHOOK_URL: `${payPal.url}/unused`,
    LOG_LEVEL: 'debug',
  };
  const core = await openCore({ settings: readSettings(env) });
  await requireMode(core.db, 'serve');
  await seedDemoCities(core.db, await sampleRegions());
  await mkdir(dataDir, { recursive: true });
  await symlink(cachedRegionsDir('sample'), core.settings.regionsDir);

  const child = spawn(process.execPath, [command, 'serve'], { env });
  const ended = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (log += text));
  await expect.poll(() => log, { timeout: 120_000 }).toContain('Serving');

  return {
    ...peopleOf(core, url),
    url,
    payPal,
    log: () => log,
    /** Runs an operator's command, and returns what it prints. */
    operate: async (...args: string[]) =>
      (await run(process.execPath, [command, ...args], { env })).stdout,
    async close() {
      child.kill('SIGKILL');
      await ended;
      payPal.close();
      await core.close();
      await database.drop();
    },
  };
}
export type RealService = Awaited<ReturnType<typeof startRealService>>;
