/** Numbers the distinct texts of a table. The empty text is 0. */
export class TextPool {
  readonly texts = [''];
  readonly #ids = new Map([['', 0]]);

  idOf(text = ''): number {
    let id = this.#ids.get(text);
    if (id === undefined) {
      id = this.texts.push(text) - 1;
      this.#ids.set(text, id);
    }
    return id;
  }
}
