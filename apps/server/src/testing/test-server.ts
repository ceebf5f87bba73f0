import type { Region } from '@cargo-ride/geo/region';
import { sampleRegions } from '@cargo-ride/geo/testing';
import { eq } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { afterAll, beforeAll } from 'vitest';
import { createModules, type Services } from '../app/modules';
import { jobsOf, listen } from '../app/start-server';
import { openCore, type Core } from '../core/core';
import { sessionTokens } from '../core/db/schema';
import { sha256 } from '../core/hash';
import type { Log } from '../core/log';
import { readSettings } from '../core/settings';
import { seedDemoCities } from '../demo/demo-cities';
import { createDemoServices } from '../demo/demo-services';
import { findOrCreateUser } from '../modules/account/users';
import { startSession } from '../modules/auth/sessions';
import { apiClient } from './api-client';
import { movableClock } from './movable-clock';
import {
  borrowEmbeddedDatabase,
  createPostgresDatabase,
  hasPostgres,
} from './test-database';

interface TestServerOptions {
  regions?: Region[];
  services?: Partial<Services>;
  /** With DATABASE_URL or DATA_DIR, that database is used in place of a fresh one. */
  env?: NodeJS.ProcessEnv;
  log?: Log;
}

const servicesOf = memoize(createDemoServices);

let phonesMade = 0;
export const newPhone = () => `+35840${7_000_000 + phonesMade++}`;

/** A signed-in user whose token outlasts any move of the clock. */
async function signIn(
  core: Core,
  url: string,
  { phone = newPhone(), name = 'Test User' } = {},
) {
  const user = await findOrCreateUser(core.db, {
    phone,
    name,
    createdAt: core.clock.now(),
  });
  const { sessionToken: token } = await startSession(core, user);
  await core.db
    .update(sessionTokens)
    .set({ expiresAt: new Date('2999-01-01') })
    .where(eq(sessionTokens.tokenHash, sha256(token)));
  return { id: user.id, phone, token, ...apiClient(url, token) };
}
export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** The whole server on loopback, with the demo's stand-ins, a stopped clock and no timers. */
export async function startTestServer({
  env = {},
  log,
  ...options
}: TestServerOptions = {}) {
  const isFresh = !env.DATABASE_URL && !env.DATA_DIR;
  const postgres =
    isFresh && hasPostgres ? await createPostgresDatabase() : null;
  const database =
    isFresh && !postgres ? await borrowEmbeddedDatabase() : undefined;
  const settings = readSettings({
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMIT_FACTOR: '1000',
    DATABASE_URL: postgres?.url,
    ...env,
  });
  const startedAt = new Date();
  const clock = movableClock({ now: () => startedAt });
  const core = await openCore({ settings, clock, log, database });

  const regions = options.regions ?? (await sampleRegions());
  await seedDemoCities(core.db, regions);
  const shared = await servicesOf(regions);
  // A spy on the router must not outlive its server.
  const services = {
    ...shared,
    router: { ...shared.router },
    ...options.services,
  };
  const modules = createModules(core, services);
  const server = await listen(core, modules);

  return {
    ...apiClient(server.url),
    url: server.url,
    db: core.db,
    core,
    clock,
    services,
    signIn: (profile?: { phone?: string; name?: string }) =>
      signIn(core, server.url, profile),
    async runJobs() {
      for (const job of jobsOf(core, modules)) await job.run();
    },
    async close() {
      await server.close();
      await core.close();
      await postgres?.drop();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server for the tests of one file or `describe`. */
export function useTestServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}
