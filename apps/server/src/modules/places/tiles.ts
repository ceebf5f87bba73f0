import { maxTileZoom, type BaseMap } from '@cargo-ride/geo/base-map';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';

/** Tiles are checked by ETag on each use, since a restart may bring other regions. */
export const tileFiles = (baseMap: BaseMap): Hono =>
  new Hono().get(
    '/tiles/:z{\\d+}/:x{\\d+}/:y{\\d+\\.pbf}',
    compress({ contentTypeFilter: /mapbox-vector-tile/ }),
    etag(),
    async context => {
      const indexOf = (axis: 'z' | 'x' | 'y') =>
        parseInt(context.req.param(axis), 10);
      const [z, x, y] = [indexOf('z'), indexOf('x'), indexOf('y')];
      if (z > maxTileZoom || Math.max(x, y) >= 2 ** z)
        return context.notFound();

      const tile = await baseMap.tile(z, x, y);
      context.header('Cache-Control', 'no-cache');
      if (tile.length === 0) return context.body(null, 204);
      return context.body(tile, 200, {
        'Content-Type': 'application/vnd.mapbox-vector-tile',
      });
    },
  );
