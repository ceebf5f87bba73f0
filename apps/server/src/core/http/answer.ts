import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import type { HonoRequest } from 'hono';
import type { Caller, Callers } from '../callers';
import type { Core } from '../core';
import { createRateLimit, type Budget } from '../rate-limits';
import { createOnce } from './idempotency';
import { bearerTokenOf, idempotencyKeyOf, readParts } from './request';
import type { Route } from './route';

type Answer = (
  route: Route,
  request: HonoRequest,
  clientAddress: string,
) => Promise<unknown>;

/** Takes a request through what its endpoint asks for: session, rate limit, validation and idempotency. */
export function createAnswer(core: Core, callers: Callers): Answer {
  const limitOf = memoize((budget: Budget) =>
    createRateLimit(budget, core.settings),
  );

  async function admit(
    { budget = 'callsByUser' }: Route,
    token: string,
  ): Promise<Caller> {
    const caller = await (budget === 'keystrokesByUser'
      ? callers.recall(token)
      : callers.identify(token));
    await limitOf(budget)(caller.userId);
    return caller;
  }

  return async (route, request, clientAddress) => {
    const { endpoint, handle, budget } = route;
    if (endpoint.open) {
      if (budget) await limitOf(budget)(clientAddress);
      return handle({ ...(await readParts(endpoint, request)), clientAddress });
    }
    const caller = await admit(route, bearerTokenOf(request));
    const parts = await readParts(endpoint, request);
    const call = { ...parts, ...caller };
    if (!endpoint.creates) return handle(call);

    const create = (creationId: string) => handle({ ...call, creationId });
    const key = idempotencyKeyOf(request);
    if (key === undefined) return create(randomUUID());
    const content = [endpoint.path, parts];
    return createOnce(core, { userId: caller.userId, key, content }, create);
  };
}
