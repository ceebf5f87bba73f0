import { booleanClockwise } from '@turf/boolean-clockwise';
import { type Area, polygonsOf } from '../area';
import type { Waters } from '../region';
import { LineTableWriter } from './line-table';

export class WatersWriter {
  readonly coastlines = new LineTableWriter();
  readonly #rings = new LineTableWriter();
  readonly #firstRing = [0];

  addArea(area: Area): void {
    for (const rings of polygonsOf(area)) {
      rings.forEach((ring, index) => {
        const hasLandOnLeft = booleanClockwise(ring) === (index === 0);
        this.#rings.add(hasLandOnLeft ? ring : ring.toReversed());
      });
      this.#firstRing.push(this.#rings.count);
    }
  }

  finish(): Waters {
    return {
      rings: this.#rings.finish(),
      firstRing: Uint32Array.from(this.#firstRing),
      coastlines: this.coastlines.finish(),
    };
  }
}
