import { serverTimeHeader, statusOfReason } from '@cargo-ride/contract';
import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context, Hono, MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import type { Callers } from '../callers';
import { clientAddressOf } from '../client-address';
import type { Core } from '../core';
import type { Log } from '../log';
import { createRateLimit } from '../rate-limits';
import { refusalFor } from '../refusal';
import { createAnswer } from './answer';
import { serveOpenApi, successStatusOf } from './openapi';
import { limitBody, nothingHere } from './request';
import type { Route } from './route';

interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { clientAddress: string };
}

// The browser app needs inline styles, and its map and photo picker need blobs.
const securityHeaders = secureHeaders({
  xFrameOptions: 'DENY',
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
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
  const app = new OpenAPIHono<HttpEnv>();
  app.use(
    logRequests(core.log),
    securityHeaders,
    stampReplies(core),
    limitByAddress(core),
  );

  const answer = createAnswer(core, callers);
  for (const route of routes) {
    const { endpoint } = route;
    const path = endpoint.path.replaceAll(/{(\w+)}/g, ':$1');
    app.on(endpoint.method, path, limitBody(endpoint), async context => {
      const reply = await answer(
        route,
        context.req,
        context.get('clientAddress'),
      );
      return context.json(reply, successStatusOf(endpoint));
    });
  }
  serveOpenApi(
    app,
    routes.map(route => route.endpoint),
  );
  for (const fileRoutes of files) app.route('/', fileRoutes);

  app.onError((error, context) => refuse(error, context, core.log));
  app.notFound(context => refuse(nothingHere(), context, core.log));
  return app;
}
