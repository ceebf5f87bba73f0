import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import { createCallers } from '../core/callers';
import type { Core } from '../core/core';
import { createHttpApp } from '../core/http/http-app';
import { createHttpServer, type HttpServer } from '../core/http/http-server';
import { forgetOldKeys } from '../core/http/idempotency';
import { startJob, type Job } from '../core/jobs';
import type { ServerModule } from '../core/module';
import { serveSocketEvents } from '../core/realtime/socket-events';
import { admitSockets } from '../core/realtime/socket-sessions';

export interface RunningServer {
  url: string;
  /** Finishes the work in hand, and leaves the core open. */
  close(): Promise<void>;
}

export const jobsOf = (core: Core, modules: ServerModule[]): Job[] => [
  ...modules.flatMap(module => module.jobs ?? []),
  { name: 'old idempotency keys', everyS: 600, run: () => forgetOldKeys(core) },
];

function assemble(core: Core, modules: ServerModule[]): HttpServer {
  const callers = createCallers(core);
  const app = createHttpApp(core, callers, {
    routes: modules.flatMap(module => module.routes),
    files: modules.flatMap(module => module.files ?? []),
  });
  const http = createHttpServer(app.fetch);
  core.realtime.io.attach(http.server);
  admitSockets(core, callers);
  serveSocketEvents(
    core,
    Object.assign({}, ...modules.map(module => module.events)),
  );
  return http;
}

/** Answers requests and sockets, but runs no jobs. */
export async function listen(
  core: Core,
  modules: ServerModule[],
  host = '127.0.0.1',
): Promise<RunningServer> {
  const { server, drain } = assemble(core, modules);
  await once(server.listen(core.settings.port, host), 'listening').catch(
    (cause: Error) => {
      throw new Error(`Cannot ${cause.message}. Set another PORT or --host.`, {
        cause,
      });
    },
  );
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
