import { isUtf8 } from 'node:buffer';
import {
  maxPhotoBytes,
  photoUploadSchema,
  type Endpoint,
} from '@cargo-ride/contract';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RefusalError } from '../refusal';

const maxBodyKb = 64;
const maxPhotoBodyKb = Math.ceil((maxPhotoBytes * 4) / 3 / 1024) + maxBodyKb;

export const bodyLimitKbOf = ({ body }: Endpoint): number =>
  body === photoUploadSchema ? maxPhotoBodyKb : maxBodyKb;

export const nothingHere = (): RefusalError =>
  new RefusalError('not_found', 'Nothing is at this address.');

export function limitBody(limitKb = maxBodyKb): MiddlewareHandler {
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
    Number(context.req.header('Content-Length')) <= maxSize
      ? next()
      : limit(context, next);
}

export const notJson = (): RefusalError =>
  new RefusalError('invalid_request', 'The body is not JSON in UTF-8.');

/**
 * Lets the validator read a body as JSON whatever its Content-Type says, and an
 * empty one as an empty object. By itself it would turn stray bytes into "\uFFFD".
 */
export const takeBodyAsJson: MiddlewareHandler = async ({ req }, next) => {
  const body = await req.arrayBuffer().catch(() => Promise.reject(notJson()));
  if (!isUtf8(body)) throw notJson();
  const { headers } = req.raw;
  if (body.byteLength > 0) headers.set('Content-Type', 'application/json');
  else headers.delete('Content-Type');
  await next();
};

export const bearerTokenOf = (request: HonoRequest): string =>
  request.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
