import type { Point } from '@cargo-ride/contract';
import type { NameIndex } from '../catalogue/name-index';
import { squaredKmFrom } from '../nearness';

/** Scores a key by how little known and how far off it is. Lower is likelier. */
export function scorer(
  { lat, lng, weight }: NameIndex,
  focus?: Point,
): (key: number) => number {
  if (!focus) return key => weight[key]!;
  const squaredKm = squaredKmFrom(focus);
  return key => weight[key]! * (1 + squaredKm(lat[key]!, lng[key]!));
}

/** The few lowest-scoring of thousands, in order. */
export class Podium<T> {
  readonly items: T[] = [];
  /** What a score must be below to get on. */
  worst = Infinity;
  readonly #scores: number[] = [];
  readonly #size: number;

  constructor(size: number) {
    this.#size = size;
  }

  add(item: T, score: number): void {
    const { items } = this;
    const scores = this.#scores;
    let at = Math.min(items.length, this.#size - 1);
    for (; at > 0 && scores[at - 1]! > score; at--) {
      items[at] = items[at - 1]!;
      scores[at] = scores[at - 1]!;
    }
    items[at] = item;
    scores[at] = score;
    this.worst = scores[this.#size - 1] ?? Infinity;
  }
}
