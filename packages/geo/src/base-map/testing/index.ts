import type { Point } from '@cargo-ride/contract';

/** The column and row of the tile that holds a point. */
export function tileOf({ lat, lng }: Point, z: number) {
  const northing = Math.atanh(Math.sin((lat * Math.PI) / 180)) / 2 / Math.PI;
  return {
    x: Math.floor((0.5 + lng / 360) * 2 ** z),
    y: Math.floor((0.5 - northing) * 2 ** z),
  };
}
