import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

const itemsPerPack = 2048;

/** Holds millions of small records compressed, outside the JavaScript heap and its limit. */
export class PackedStack<T> {
  readonly #packs: Buffer[] = [];
  #loose: T[] = [];

  push(item: T): void {
    if (this.#loose.push(item) < itemsPerPack) return;
    this.#packs.push(
      deflateRawSync(JSON.stringify(this.#loose), {
        level: constants.Z_BEST_SPEED,
      }),
    );
    this.#loose = [];
  }

  /** Empties the stack, last item first. */
  *drain(): Generator<T> {
    yield* this.#loose.splice(0).reverse();
    for (let pack; (pack = this.#packs.pop());) {
      yield* (JSON.parse(inflateRawSync(pack).toString()) as T[]).reverse();
    }
  }
}
