import {
  idempotencyHeader,
  maxPhotoBytes,
  photoUploadSchema,
  type Endpoint,
} from '@cargo-ride/contract';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import { parseInput } from '../input';
import { RefusalError } from '../refusal';

const maxBodyKb = 64;
const maxPhotoBodyKb = Math.ceil((maxPhotoBytes * 4) / 3 / 1024) + maxBodyKb;

export const creationHeadersSchema = z.object({
  [idempotencyHeader]: z.string().min(1).max(255).optional(),
});

export const nothingHere = (): RefusalError =>
  new RefusalError('not_found', 'Nothing is at this address.');

export function limitBody({ body }: Endpoint): MiddlewareHandler {
  const limitKb = body === photoUploadSchema ? maxPhotoBodyKb : maxBodyKb;
  const maxSize = limitKb * 1024;
  const limit = bodyLimit({
    maxSize,
    onError() {
      throw new RefusalError(
        'payload_too_large',
        `The body is over ${limitKb} kB.`,
      );
    },
  });
  // Hono's check opens the body as a web stream, which costs more than the rest of a request.
  return (context, next) =>
    !body || Number(context.req.header('Content-Length')) <= maxSize
      ? next()
      : limit(context, next);
}

/** An empty body reads as an empty object. */
async function readJson(request: HonoRequest): Promise<unknown> {
  try {
    const bytes = await request.arrayBuffer();
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return JSON.parse(text || '{}');
  } catch {
    throw new RefusalError('invalid_request', 'The body is not JSON in UTF-8.');
  }
}

/** A path with a malformed id leads to nothing, like one with an unknown id. */
function parsePath(schema: z.ZodObject, params: object): object {
  const { data } = schema.safeParse(params);
  if (!data) throw nothingHere();
  return data;
}

/** The validated parts of a request that its endpoint names. */
export const readParts = async (
  { params, query, body }: Endpoint,
  request: HonoRequest,
): Promise<object> => ({
  params: params && parsePath(params, request.param()),
  query: query && parseInput(query, request.query()),
  body: body && parseInput(body, await readJson(request)),
});

export const bearerTokenOf = (request: HonoRequest): string =>
  request.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';

export const idempotencyKeyOf = (request: HonoRequest): string | undefined =>
  parseInput(creationHeadersSchema, {
    [idempotencyHeader]: request.header(idempotencyHeader),
  })[idempotencyHeader];
