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

/** A body is JSON whatever its Content-Type says, and an empty one is an empty object. */
export const takeBodyAsJson: MiddlewareHandler = async ({ req }, next) => {
  const body = await req.raw
    .arrayBuffer()
    .then(bytes => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    .catch(() => Promise.reject(notJson()));
  req.raw.headers.set('Content-Type', 'application/json');
  // The validator reads this. A new Request would cost more than the rest of a call.
  Object.assign(req.bodyCache, { text: Promise.resolve(body || '{}') });
  await next();
};

export const bearerTokenOf = (request: HonoRequest): string =>
  request.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
