import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import { getTableName, lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { createCallers } from '../core/callers';
import type { Core } from '../core/core';
import { idempotencyKeys } from '../core/db/schema';
import { createHttpApp } from '../core/http/http-app';
import { createHttpServer } from '../core/http/http-server';
import { startJob, type Job } from '../core/jobs';
import type { ServerModule } from '../core/module';
import { serveSocketEvents } from '../core/realtime/socket-events';
import { admitSockets } from '../core/realtime/socket-sessions';

export interface RunningServer {
  url: string;
  /** Finishes the work in hand, and leaves the core open. */
  close(): Promise<void>;
}

const expiryOf = ({ db, clock }: Core, column: PgColumn): Job => ({
  name: `old ${getTableName(column.table)}`,
  everyS: 60,
  run: () => db.delete(column.table).where(lte(column, clock.now())),
});

export const jobsOf = (core: Core, modules: ServerModule[]): Job[] => [
  ...modules.flatMap(({ jobs = [], expiring = [] }) => [
    ...jobs,
    ...expiring.map(column => expiryOf(core, column)),
  ]),
  expiryOf(core, idempotencyKeys.expiresAt),
];

/** Answers requests and sockets, but runs no jobs. */
export async function listen(
  core: Core,
  modules: ServerModule[],
  host = '127.0.0.1',
): Promise<RunningServer> {
  const callers = createCallers(core);
  const app = createHttpApp(core, callers, {
    routes: modules.flatMap(module => module.routes),
    files: modules.flatMap(module => module.files ?? []),
  });
  const { server, drain } = createHttpServer(app.fetch);
  const events = Object.assign({}, ...modules.map(module => module.events));
  core.realtime.io.attach(server);
  admitSockets(core, callers);
  serveSocketEvents(core, events);

  server.listen(core.settings.port, host);
  await once(server, 'listening').catch((cause: Error) => {
    const message = `Cannot ${cause.message}. Set another PORT or --host.`;
    throw new Error(message, { cause });
  });
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    close() {
      // Unlike a disconnect, this has clients reconnect by themselves.
      core.realtime.io.engine.close();
      return drain();
    },
  };
}

export async function startServer(
  core: Core,
  modules: ServerModule[],
  host?: string,
): Promise<RunningServer> {
  const server = await listen(core, modules, host);
  const stopJobs = jobsOf(core, modules).map(job => startJob(job, core.log));
  return {
    url: server.url,
    async close() {
      await Promise.all([server.close(), ...stopJobs.map(stop => stop())]);
    },
  };
}
