import { setImmediate as nextTurn } from 'node:timers/promises';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { type Feature as TileFeature, fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { LRUCache } from 'lru-cache';
import { type Drawable, layersOf } from './layers';
import { indexShapes } from './shape-index';
import { isTile, maxTileZoom, type Tile, tileAt } from './tile';

export interface BaseMap {
  /** A Mapbox vector tile, or null where there is nothing to draw. */
  tile(
    z: number,
    x: number,
    y: number,
  ): Promise<Uint8Array<ArrayBuffer> | null>;
}

const cacheBytes = 32 * 2 ** 20;
const cacheEntryBytes = 512;
const featuresPerTurn = 20;
const extent = 4096;

function* batches<T>(items: Iterable<T>, size: number): Generator<T[]> {
  let batch: T[] = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function cutToTile(
  drawn: Iterable<Feature>,
  { z, x, y }: Tile,
): Promise<TileFeature[]> {
  const options = { clip: true, maxZoom: maxTileZoom, tolerance: 2, extent };
  const cut: TileFeature[] = [];
  for (const features of batches(drawn, featuresPerTurn)) {
    cut.push(
      ...geoJSONToTile(
        { type: 'FeatureCollection', features },
        z,
        x,
        y,
        options,
      ).features,
    );
    await nextTurn();
  }
  return cut;
}

/** Draws tiles when they are first asked for, in short turns that let other requests through. */
export function createBaseMap(regions: Drawable[]): BaseMap {
  const layers = regions
    .flatMap(layersOf)
    .map(layer => ({ ...layer, findShapes: indexShapes(layer) }));

  async function render(tile: Tile): Promise<Uint8Array<ArrayBuffer>> {
    const drawn: Record<string, { features: TileFeature[] }> = {};
    for (const layer of layers) {
      for (const feature of await cutToTile(
        layer.draw(layer.findShapes(tile), tile),
        tile,
      )) {
        (drawn[layer.name] ??= { features: [] }).features.push(feature);
      }
    }
    // A copy, which frees the encoder's larger buffer.
    return new Uint8Array(fromGeojsonVt(drawn, { version: 2, extent }));
  }

  const cache = new LRUCache<string, Uint8Array<ArrayBuffer>, Tile>({
    maxSize: cacheBytes,
    sizeCalculation: bytes => bytes.length + cacheEntryBytes,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => render(context),
  });

  return {
    async tile(z, x, y) {
      if (!isTile(z, x, y)) return null;
      const bytes = await cache.fetch(`${z}/${x}/${y}`, {
        context: tileAt(z, x, y),
      });
      return bytes?.length ? bytes : null;
    },
  };
}
