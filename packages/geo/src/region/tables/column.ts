/** A growing list of numbers, kept off the JavaScript heap. */
export class Column {
  #values = new Float64Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.#values.length) {
      const grown = new Float64Array(this.length * 2);
      grown.set(this.#values);
      this.#values = grown;
    }
    this.#values[this.length++] = value;
  }

  /** Shares the column's memory. */
  view(start = 0, end = this.length): Float64Array {
    return this.#values.subarray(start, end);
  }
}
