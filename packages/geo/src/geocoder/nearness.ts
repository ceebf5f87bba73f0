import type { Point } from '@cargo-ride/contract';
import CheapRuler from 'cheap-ruler';
import { minBy } from 'es-toolkit';

/** Gives a fast measure of squared kilometres from one point, for ranking many. */
export function squaredKmFrom(
  origin: Point,
): (lat: number, lng: number) => number {
  const { kx, ky } = new CheapRuler(origin.lat);
  return (lat, lng) =>
    ((lng - origin.lng) * kx) ** 2 + ((lat - origin.lat) * ky) ** 2;
}

export function nearestTo<T extends Point>(
  origin: Point,
  points: T[],
): T | undefined {
  const squaredKm = squaredKmFrom(origin);
  return minBy(points, ({ lat, lng }) => squaredKm(lat, lng));
}

const costPerLog = 0.06;

/** Grows with the logarithm of distance: the first kilometres matter most. */
export const distanceCost = (squaredKm: number): number =>
  costPerLog * Math.log1p(squaredKm);

/**
 * `weightOf(cost) * (1 + squaredKm)` sorts as `cost + distanceCost(squaredKm)`
 * does, and spares a logarithm for each of the thousands of names under a letter.
 */
export const weightOf = (cost: number): number => Math.exp(cost / costPerLog);
