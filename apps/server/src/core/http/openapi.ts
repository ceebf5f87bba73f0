import {
  idempotencyHeader,
  refusalSchema,
  statusOfReason,
  type Endpoint,
  type Reason,
} from '@cargo-ride/contract';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import { groupBy, mapValues, once, uniq } from 'es-toolkit';
import type { Env } from 'hono';
import { z } from 'zod';
import { asSent } from '../input';

const creationHeadersSchema = z.object({
  [idempotencyHeader]: z.string().min(1).max(255).optional(),
});

const namedRefusalSchema = refusalSchema.meta({ id: 'Refusal' });

export const successStatusOf = (endpoint: Endpoint): 200 | 201 =>
  endpoint.creates ? 201 : 200;

/** Every reason that a call to the endpoint can be refused for. */
export function reasonsOf(endpoint: Endpoint): Reason[] {
  const { open, creates, params, query, body, refusals = [] } = endpoint;
  const reasons: Reason[] = [...refusals];
  if (params) reasons.push('not_found');
  if (query || body) reasons.push('invalid_request');
  if (body) reasons.push('payload_too_large');
  if (!open) reasons.push('unauthenticated');
  if (creates) reasons.push('idempotency_key_reused');
  return uniq([
    ...reasons,
    'rate_limited',
    'internal_error',
    'database_unavailable',
  ]);
}

const json = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema } },
});

const refusalResponses = (reasons: Reason[]): RouteConfig['responses'] =>
  mapValues(
    groupBy(reasons, reason => statusOfReason[reason]),
    own => json(own.join(', '), namedRefusalSchema),
  );

/** What the library validates a request by, and describes in OpenAPI. */
export const routeConfigOf = (endpoint: Endpoint): RouteConfig => ({
  method: endpoint.method,
  path: endpoint.path,
  summary: endpoint.summary,
  security: endpoint.open ? [] : [{ session: [] }],
  request: {
    params: endpoint.params,
    query: endpoint.query,
    headers: endpoint.creates && creationHeadersSchema,
    body: endpoint.body && {
      ...json('', asSent(endpoint.body)),
      required: true,
    },
  },
  responses: {
    [successStatusOf(endpoint)]: json('Done', endpoint.reply),
    ...refusalResponses(reasonsOf(endpoint)),
  },
});

export function serveOpenApi<E extends Env>(app: OpenAPIHono<E>): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  const describeApi = once(() =>
    app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Cargo Transport Ride', version: '1' },
    }),
  );
  app.get('/openapi.json', context => context.json(describeApi()));
}
