import {
  refusalSchema,
  statusOfReason,
  type Endpoint,
  type Reason,
} from '@cargo-ride/contract';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import type { Env } from 'hono';
import type { z } from 'zod';
import { creationHeadersSchema } from './request';

const namedRefusalSchema = refusalSchema.meta({ id: 'Refusal' });

export const successStatusOf = (endpoint: Endpoint): 200 | 201 =>
  endpoint.creates ? 201 : 200;

/** Every reason that a call to the endpoint can be refused for. */
export function reasonsOf(endpoint: Endpoint): Reason[] {
  const { open, creates, query, body, refusals = [] } = endpoint;
  const reasons: Reason[] = [...refusals];
  if (query || body) reasons.push('invalid_request');
  if (body) reasons.push('payload_too_large');
  if (!open) reasons.push('unauthenticated');
  if (creates) reasons.push('idempotency_key_reused');
  return [...reasons, 'rate_limited', 'internal_error', 'database_unavailable'];
}

const json = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema } },
});

function refusalResponses(reasons: Reason[]): RouteConfig['responses'] {
  const statuses = new Set(reasons.map(reason => statusOfReason[reason]));
  return Object.fromEntries(
    [...statuses].map(status => {
      const own = reasons.filter(reason => statusOfReason[reason] === status);
      return [status, json(own.join(', '), namedRefusalSchema)];
    }),
  );
}

const describe = (endpoint: Endpoint): RouteConfig => ({
  method: endpoint.method,
  path: endpoint.path,
  summary: endpoint.summary,
  security: endpoint.open ? [] : [{ session: [] }],
  request: {
    params: endpoint.params,
    query: endpoint.query,
    headers: endpoint.creates && creationHeadersSchema,
    body: endpoint.body && { ...json('', endpoint.body), required: true },
  },
  responses: {
    [successStatusOf(endpoint)]: json('Done', endpoint.reply),
    ...refusalResponses(reasonsOf(endpoint)),
  },
});

export function serveOpenApi<E extends Env>(
  app: OpenAPIHono<E>,
  endpoints: Endpoint[],
): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const endpoint of endpoints) {
    app.openAPIRegistry.registerPath(describe(endpoint));
  }
  let document: object | undefined;
  app.get('/openapi.json', context => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Cargo Transport Ride', version: '1' },
    });
    return context.json(document);
  });
}
