import { serverTimeHeader, statusOfReason } from '@cargo-ride/contract';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context, Hono, MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import type { Callers } from '../callers';
import { clientAddressOf } from '../client-address';
import type { Core } from '../core';
import { invalidInput } from '../input';
import type { Log } from '../log';
import { createRateLimit } from '../rate-limits';
import { refusalFor } from '../refusal';
import { serveOpenApi } from './openapi';
import { nothingHere, notJson } from './request';
import type { Route } from './route';
import { serveRoutes, type HttpEnv } from './serve-routes';

const securityHeaders = secureHeaders({
  xFrameOptions: 'DENY',
  crossOriginOpenerPolicy: false,
});

/** A page that needs other policies sets its own. */
const pagePolicies = Object.entries({
  'Cross-Origin-Opener-Policy': 'same-origin',
  // The browser app needs inline styles, and its map and photo picker need blobs.
  'Content-Security-Policy': [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "worker-src 'self' blob:",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
});

/** Logs the route's pattern, since a URL can hold an address or a position. */
const logRequests =
  (log: Log): MiddlewareHandler =>
  async (context, next) => {
    const startedAt = performance.now();
    await next();
    const { req, res } = context;
    const ms = Math.round(performance.now() - startedAt);
    const route = routePath(context);
    log.info({ method: req.method, route, status: res.status, ms }, 'Request');
  };

const stampReplies =
  ({ clock }: Core): MiddlewareHandler =>
  async (context, next) => {
    await next();
    const { headers } = context.res;
    for (const [name, policy] of pagePolicies) {
      if (!headers.has(name)) headers.set(name, policy);
    }
    // A cached reply would carry a stale time.
    if (headers.has('Cache-Control')) return;
    headers.set('Cache-Control', 'no-store');
    headers.set(serverTimeHeader, String(clock.now().getTime()));
  };

function limitByAddress({ settings }: Core): MiddlewareHandler<HttpEnv> {
  const limitRate = createRateLimit('requestsByAddress', settings);
  return async (context, next) => {
    const address = clientAddressOf(
      context.env.incoming,
      settings.trustedProxies,
    );
    context.set('clientAddress', address);
    await limitRate(address);
    await next();
  };
}

function refuse(error: unknown, context: Context, log: Log): Response {
  const refusal = refusalFor(error, log);
  context.header('Retry-After', refusal.retryAfterS?.toString());
  return context.json(refusal, statusOfReason[refusal.reason]);
}

export function createHttpApp(
  core: Core,
  callers: Callers,
  { routes, files }: { routes: Route[]; files: Hono[] },
): OpenAPIHono<HttpEnv> {
  const app = new OpenAPIHono<HttpEnv>({
    defaultHook(result) {
      if (result.success) return;
      // A path with a malformed id leads to nothing, like one with an unknown id.
      throw result.target === 'param'
        ? nothingHere()
        : invalidInput(result.error);
    },
  });
  app.use(
    logRequests(core.log),
    securityHeaders,
    stampReplies(core),
    limitByAddress(core),
  );

  serveRoutes(app, core, callers, routes);
  serveOpenApi(app);
  for (const fileRoutes of files) app.route('/', fileRoutes);

  app.onError((error, context) => {
    // The validator's word for a body that it cannot parse.
    const isUnparsed = error instanceof HTTPException && error.status === 400;
    return refuse(isUnparsed ? notJson() : error, context, core.log);
  });
  app.notFound(context => refuse(nothingHere(), context, core.log));
  return app;
}
