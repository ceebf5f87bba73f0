import type { Point } from '@cargo-ride/contract';
import CheapRuler from 'cheap-ruler';

export type LngLat = [lng: number, lat: number];

export const lngLatOf = ({ lng, lat }: Point): LngLat => [lng, lat];

export const pointOf = ([lng, lat]: LngLat): Point => ({ lat, lng });

/** Measures in metres, around one position. */
export const rulerAt = ([, lat]: LngLat): CheapRuler =>
  new CheapRuler(lat, 'metres');

export const midpoint = (from: LngLat, to: LngLat): LngLat => [
  (from[0] + to[0]) / 2,
  (from[1] + to[1]) / 2,
];
