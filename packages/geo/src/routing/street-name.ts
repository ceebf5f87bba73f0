const wordsOf = (name: string): string[] =>
  name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\d]+\.?/gu) ?? [];

const shortens = (short: string, word: string): boolean =>
  short.endsWith('.') && word.startsWith(short.slice(0, -1));

const isSameWord = (one: string, other: string): boolean =>
  one === other || shortens(one, other) || shortens(other, one);

/** Address registers and maps differ in case, accents, spacing and short forms. */
export function isSameStreet(one: string, other: string): boolean {
  const words = wordsOf(one);
  const otherWords = wordsOf(other);
  if (words.length === 0) return false;
  return words.length === otherWords.length
    ? words.every((word, at) => isSameWord(word, otherWords[at]!))
    : words.join('') === otherWords.join('');
}
