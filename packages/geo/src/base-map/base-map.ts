import { setImmediate } from 'node:timers/promises';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { type Feature as TileFeature, fromGeojsonVt } from '@maplibre/vt-pbf';
import { featureCollection } from '@turf/helpers';
import { Mutex } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { type Drawable, layersOf } from './layers';
import { indexShapes } from './shape-index';
import { maxTileZoom, type Tile, tileAt } from './tile';

export interface BaseMap {
  /** A Mapbox vector tile, empty where there is nothing to draw. */
  tile(z: number, x: number, y: number): Promise<Uint8Array<ArrayBuffer>>;
}

const cacheBytes = 32 * 2 ** 20;
const cacheEntryBytes = 512;
const extent = 4096;
const cutting = { clip: true, maxZoom: maxTileZoom, tolerance: 2, extent };

const featuresPerTurn = 10;
/** A round of the event loop that takes longer did someone's work. */
const idleRoundMs = 0.03;
const mostRoundsGivenWay = 8;

function* batches<T>(items: Iterable<T>, size: number): Generator<T[]> {
  let batch: T[] = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** A request takes several rounds of the event loop, so drawing waits for an idle one, but not for ever. */
async function giveWay(): Promise<void> {
  for (let round = 0; round < mostRoundsGivenWay; round++) {
    const start = performance.now();
    await setImmediate();
    if (performance.now() - start < idleRoundMs) return;
  }
}

/** Draws tiles when they are first asked for, one at a time, in short turns that let other requests through. */
export function createBaseMap(regions: Drawable[]): BaseMap {
  const layers = regions
    .flatMap(layersOf)
    .map(layer => ({ ...layer, findShapes: indexShapes(layer) }));

  async function render(tile: Tile): Promise<Uint8Array<ArrayBuffer>> {
    const { z, x, y } = tile;
    const drawn: Record<string, { features: TileFeature[] }> = {};
    for (const layer of layers) {
      const shown = layer.draw(layer.findShapes(tile), tile);
      for (const features of batches(shown, featuresPerTurn)) {
        const batch = featureCollection(features);
        for (const cut of geoJSONToTile(batch, z, x, y, cutting).features)
          (drawn[layer.name] ??= { features: [] }).features.push(cut);
        await giveWay();
      }
    }
    // A copy, which frees the encoder's larger buffer.
    return new Uint8Array(fromGeojsonVt(drawn, { version: 2, extent }));
  }

  const drawing = new Mutex();
  const cache = new LRUCache<string, Uint8Array<ArrayBuffer>, Tile>({
    maxSize: cacheBytes,
    sizeCalculation: bytes => bytes.length + cacheEntryBytes,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
      await drawing.acquire();
      return render(context).finally(() => drawing.release());
    },
  });

  return {
    tile: (z, x, y) =>
      cache.forceFetch(`${z}/${x}/${y}`, { context: tileAt(z, x, y) }),
  };
}
