/** A word to spell, and the typos that it may hold. */
interface Walk {
  word: string;
  mostTypos: number;
  /** The last of them comes no earlier than this letter. */
  lastFrom: number;
  /** All of them come before this letter. */
  before: number;
  /** Told of each node that the word leads to. */
  arrive(node: number, typos: number, strayLetters: number): void;
}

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

  /** Spells a word onwards from a node. A typo is a dropped, stray, wrong or swapped letter, never a digit. */
  spell(from: number, walk: Walk): void {
    // Two numbers in a row are not one longer number.
    if (!isDigit(this.letter[from]!) || !isDigit(walk.word.charCodeAt(0)))
      this.step(walk, from, 0, 0, 0);
  }

  private step(
    walk: Walk,
    node: number,
    at: number,
    typos: number,
    strayLetters: number,
  ): void {
    if (node < 0) return;
    const { word, mostTypos, lastFrom, before } = walk;
    if (at === word.length) return walk.arrive(node, typos, strayLetters);
    const typed = word.charCodeAt(at);
    this.step(walk, this.child(node, typed), at + 1, typos, strayLetters);
    const allowed = mostTypos - (at < lastFrom ? 1 : 0);
    if (typos >= allowed || at >= before) return;

    const { letter, after } = this;
    const isLetter = !isDigit(typed);
    if (isLetter) this.step(walk, node, at + 1, typos + 1, strayLetters + 1);
    for (let child = node + 1; child < after[node]!; child = after[child]!) {
      const meant = letter[child]!;
      if (meant === typed || isDigit(meant)) continue;
      this.step(walk, child, at, typos + 1, strayLetters);
      if (!isLetter) continue;
      this.step(walk, child, at + 1, typos + 1, strayLetters + 1);
      if (at + 1 < word.length && meant === word.charCodeAt(at + 1))
        this.step(
          walk,
          this.child(child, typed),
          at + 2,
          typos + 1,
          strayLetters,
        );
    }
  }

  private child(node: number, code: number): number {
    const { letter, after } = this;
    for (let child = node + 1; child < after[node]!; child = after[child]!)
      if (letter[child]! >= code) return letter[child] === code ? child : -1;
    return -1;
  }
}
