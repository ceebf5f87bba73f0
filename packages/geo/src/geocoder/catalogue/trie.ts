/** Called with a node that a word leads to, and the typos that it took. */
export type Arrival = (
  node: number,
  typos: number,
  strayLetters: number,
) => void;

const isDigit = (code: number): boolean => code >= 48 && code <= 57;

export function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/**
 * A trie over sorted keys, in flat arrays. Nodes are numbered in preorder, so a
 * node's descendants, and the keys below it, are each one run.
 */
export class Trie {
  static readonly root = 0;
  private readonly letter: Uint16Array;
  /** The node after a node's last descendant. */
  private readonly after: Uint32Array;
  private readonly firstKey: Uint32Array;

  constructor(sortedKeys: string[]) {
    const shared = sortedKeys.map((key, i) =>
      sharedLength(key, sortedKeys[i - 1] ?? ''),
    );
    const size = sortedKeys.reduce(
      (sum, key, i) => sum + key.length - shared[i]!,
      1,
    );
    this.letter = new Uint16Array(size);
    this.after = new Uint32Array(size).fill(size);
    this.firstKey = new Uint32Array(size + 1);
    this.firstKey[size] = sortedKeys.length;

    const path: number[] = [];
    let node = 1;
    sortedKeys.forEach((key, i) => {
      while (path.length > shared[i]!) this.after[path.pop()!] = node;
      while (path.length < key.length) {
        this.letter[node] = key.charCodeAt(path.length);
        this.firstKey[node] = i;
        path.push(node++);
      }
    });
  }

  /** The keys from `first` up to `longer` end at the node; those from there up to `end` go on. */
  keysAt(node: number): { first: number; longer: number; end: number } {
    return {
      first: this.firstKey[node]!,
      longer: this.firstKey[node + 1]!,
      end: this.firstKey[this.after[node]!]!,
    };
  }

  /**
   * Spells a word onwards from a node. A typo is a dropped, stray, wrong or
   * swapped letter, never a digit. `typosBy(i)` allows so many up to letter `i`.
   */
  spell(
    from: number,
    word: string,
    typosBy: (at: number) => number,
    arrive: Arrival,
  ): void {
    const { letter, after } = this;
    const step = (
      node: number,
      at: number,
      typos: number,
      strays: number,
    ): void => {
      if (node < 0) return;
      if (at === word.length) return arrive(node, typos, strays);
      const typed = word.charCodeAt(at);
      step(this.child(node, typed), at + 1, typos, strays);
      if (typos >= typosBy(at) || isDigit(typed)) return;

      step(node, at + 1, typos + 1, strays + 1);
      for (let child = node + 1; child < after[node]!; child = after[child]!) {
        const meant = letter[child]!;
        if (meant === typed || isDigit(meant)) continue;
        step(child, at, typos + 1, strays);
        step(child, at + 1, typos + 1, strays + 1);
        if (at + 1 < word.length && meant === word.charCodeAt(at + 1))
          step(this.child(child, typed), at + 2, typos + 1, strays);
      }
    };
    // Two numbers in a row are not one longer number.
    if (!isDigit(letter[from]!) || !isDigit(word.charCodeAt(0)))
      step(from, 0, 0, 0);
  }

  private child(node: number, code: number): number {
    const { letter, after } = this;
    for (let child = node + 1; child < after[node]!; child = after[child]!)
      if (letter[child] === code) return child;
    return -1;
  }
}
