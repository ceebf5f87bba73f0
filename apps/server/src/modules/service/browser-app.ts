import { existsSync } from 'node:fs';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { browserAppFolder } from '../../shipped-folders';

/** The app's browser build, where there is one. */
export function browserAppFiles(root = browserAppFolder): Hono | undefined {
  if (!existsSync(root)) return undefined;
  return new Hono().get(
    '/*',
    async (context, next) => {
      await next();
      if (!context.res.ok) return;
      // An asset's name changes with its content.
      const isAsset = context.req.path.startsWith('/assets/');
      context.res.headers.set(
        'Cache-Control',
        isAsset ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
    serveStatic({ root, precompressed: true }),
  );
}
