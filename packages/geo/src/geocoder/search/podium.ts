import type { Point } from '@cargo-ride/contract';
import type { NameIndex } from '../catalogue/name-index';
import { rulerNear } from '../nearness';

/** The few likeliest of thousands of keys, in order: the best known, and the nearest to a focus. */
export class Podium<T> {
  readonly items: T[] = [];
  /** What a score must be below to get on. */
  worst = Infinity;
  private readonly scores: number[] = [];
  private readonly size: number;
  private readonly index: NameIndex;
  private readonly focus: Record<'lat' | 'lng' | 'kx' | 'ky', number>;

  constructor(size: number, index: NameIndex, focus?: Point) {
    const { lat = 0, lng = 0 } = focus ?? {};
    const { kx, ky } = focus ? rulerNear(lat) : { kx: 0, ky: 0 };
    this.size = size;
    this.index = index;
    this.focus = { lat, lng, kx, ky };
  }

  scoreOf(key: number): number {
    const { index, focus } = this;
    const eastKm = (index.lng[key]! - focus.lng) * focus.kx;
    const northKm = (index.lat[key]! - focus.lat) * focus.ky;
    return index.weight[key]! * (1 + eastKm * eastKm + northKm * northKm);
  }

  add(item: T, score: number): void {
    const { items, scores, size } = this;
    let at = Math.min(items.length, size - 1);
    for (; at > 0 && scores[at - 1]! > score; at--) {
      items[at] = items[at - 1]!;
      scores[at] = scores[at - 1]!;
    }
    items[at] = item;
    scores[at] = score;
    if (items.length === size) this.worst = scores[size - 1]!;
  }
}
