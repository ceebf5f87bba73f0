import {
  idempotencyHeader,
  refusalSchema,
  statusOfReason,
  type Endpoint,
  type Reason,
} from '@cargo-ride/contract';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import { mapValues, uniq } from 'es-toolkit';
import type { Env } from 'hono';
import { z } from 'zod';
import { asSent } from '../input';

const creationHeadersSchema = z.object({
  [idempotencyHeader]: z.string().min(1).max(255).optional(),
});

/** A parameter that is given twice counts by its first value. */
const firstValues = (query: Record<string, string | string[]>): object =>
  mapValues(query, value => (Array.isArray(value) ? value[0] : value));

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

function refusalResponses(reasons: Reason[]): RouteConfig['responses'] {
  const statuses = new Set(reasons.map(reason => statusOfReason[reason]));
  return Object.fromEntries(
    [...statuses].map(status => {
      const own = reasons.filter(reason => statusOfReason[reason] === status);
      return [status, json(own.join(', '), namedRefusalSchema)];
    }),
  );
}

/** What the library validates a request by, and describes in OpenAPI. */
export const routeConfigOf = (endpoint: Endpoint): RouteConfig => ({
  method: endpoint.method,
  path: endpoint.path,
  summary: endpoint.summary,
  security: endpoint.open ? [] : [{ session: [] }],
  request: {
    params: endpoint.params,
    query:
      endpoint.query && z.preprocess(firstValues, endpoint.query as z.ZodType),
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
  let document: object | undefined;
  app.get('/openapi.json', context => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Cargo Transport Ride', version: '1' },
    });
    return context.json(document);
  });
}
