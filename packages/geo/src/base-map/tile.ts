import type { Bounds } from '../region';

/** Clients enlarge the tiles of this zoom to go closer. */
export const maxTileZoom = 15;

const tilePixels = 512;
/** What is drawn past a tile's edge, as a share of its width, so that wide lines join up. */
const margin = 1 / 64;

export interface Tile {
  z: number;
  x: number;
  y: number;
  /** With the margin. */
  bounds: Bounds;
}

export function tileAt(z: number, x: number, y: number): Tile {
  const lngAt = (column: number): number => (column / 2 ** z) * 360 - 180;
  const latAt = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return {
    z,
    x,
    y,
    bounds: [
      lngAt(x - margin),
      latAt(y + 1 + margin),
      lngAt(x + 1 + margin),
      latAt(y - margin),
    ],
  };
}

/** The first zoom at which something spans this many pixels. The last zoom shows everything. */
export function zoomToSpan(
  pixels: number,
  [west, south, east, north]: Bounds,
): number {
  const height = (north - south) / Math.cos((north * Math.PI) / 180);
  const pixelsAtZoom0 = (Math.max(east - west, height) / 360) * tilePixels;
  const zoom = Math.ceil(Math.log2(pixels / pixelsAtZoom0));
  return Math.max(0, Math.min(zoom, maxTileZoom));
}
