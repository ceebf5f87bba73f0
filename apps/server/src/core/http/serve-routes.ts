import { randomUUID } from 'node:crypto';
import { idempotencyHeader } from '@cargo-ride/contract';
import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import { memoize } from 'es-toolkit';
import type { Context, Input, MiddlewareHandler } from 'hono';
import type { Caller, Callers } from '../callers';
import type { Core } from '../core';
import { createRateLimit, type Budget } from '../rate-limits';
import { createOnce } from './idempotency';
import { routeConfigOf, successStatusOf } from './openapi';
import {
  bearerTokenOf,
  bodyLimitKbOf,
  limitBody,
  takeBodyAsJson,
} from './request';
import { done, type Route } from './route';

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: { clientAddress: string; caller: Caller };
}

interface Validated extends Input {
  out: Record<'param' | 'query' | 'json', object>;
}

function answer(
  core: Core,
  { endpoint, handle }: Route,
  { req, get }: Context<HttpEnv, string, Validated>,
): unknown {
  const parts = {
    params: req.valid('param'),
    query: req.valid('query'),
    body: req.valid('json'),
  };
  if (endpoint.open)
    return handle({ ...parts, clientAddress: get('clientAddress') });
  const call = { ...parts, ...get('caller') };
  if (!endpoint.creates) return handle(call);

  const create = (creationId: string) => handle({ ...call, creationId });
  const key = req.header(idempotencyHeader);
  if (key === undefined) return create(randomUUID());
  const content = [endpoint.path, parts];
  return createOnce(core, { userId: call.userId, key, content }, create);
}

/** Takes each request through what its endpoint asks for: session, rate limit, validation and idempotency. */
export function serveRoutes(
  app: OpenAPIHono<HttpEnv>,
  core: Core,
  callers: Callers,
  routes: Route[],
): void {
  const limitOf = memoize((budget: Budget) =>
    createRateLimit(budget, core.settings),
  );

  const admit =
    ({ endpoint, budget }: Route): MiddlewareHandler<HttpEnv> =>
    async ({ req, get, set }, next) => {
      if (endpoint.open) {
        if (budget) await limitOf(budget)(get('clientAddress'));
        return next();
      }
      const identify =
        budget === 'keystrokesByUser' ? callers.recall : callers.identify;
      const caller = await identify(bearerTokenOf(req));
      await limitOf(budget ?? 'callsByUser')(caller.userId);
      set('caller', caller);
      return next();
    };

  for (const route of routes) {
    const { endpoint } = route;
    const middleware = endpoint.body
      ? [limitBody(bodyLimitKbOf(endpoint)), admit(route), takeBodyAsJson]
      : [admit(route)];
    app.openapi({ ...routeConfigOf(endpoint), middleware }, async context =>
      context.json(
        (await answer(core, route, context)) ?? done,
        successStatusOf(endpoint),
      ),
    );
  }
}
