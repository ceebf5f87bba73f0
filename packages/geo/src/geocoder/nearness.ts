import type { Point } from '@cargo-ride/contract';
import CheapRuler from 'cheap-ruler';
import { minBy, range } from 'es-toolkit';

const rulers = range(901).map(tenths => new CheapRuler(tenths / 10));

export const rulerNear = (lat: number): CheapRuler =>
  rulers[Math.round(Math.abs(lat) * 10)]!;

/** A fast measure, for ranking many. */
export function squaredKm(from: Point, to: Point): number {
  const { kx, ky } = rulerNear(from.lat);
  return ((to.lng - from.lng) * kx) ** 2 + ((to.lat - from.lat) * ky) ** 2;
}

export const nearestTo = <T extends Point>(
  origin: Point,
  points: T[],
): T | undefined => minBy(points, point => squaredKm(origin, point));

const costPerLog = 0.06;

/** Grows with the logarithm of distance: the first kilometres matter most. */
export const distanceCost = (km2: number): number =>
  costPerLog * Math.log1p(km2);

/**
 * `weightOf(cost) * (1 + km2)` sorts as `cost + distanceCost(km2)`
 * does, and spares a logarithm for each of the thousands of names under a letter.
 */
export const weightOf = (cost: number): number => Math.exp(cost / costPerLog);
