import anyAscii from 'any-ascii';
import { memoize } from 'es-toolkit';

/** A run of letters or of digits. */
export interface Token {
  /** In lower case, without accents, and in Latin letters: "Жирмуну" is "zhirmunu". */
  word: string;
  start: number;
  end: number;
  isNumber: boolean;
  isCyrillic?: boolean;
  /** Counts the commas, brackets and line breaks before it. */
  phrase: number;
}

export interface Text {
  written: string;
  /** `written`, folded. */
  plain: string;
  tokens: Token[];
}

/** [start, end) in characters. */
export type Span = [start: number, end: number];

// A contraction such as "S:t" or "Hki:ssä" is one word.
const tokenPattern =
  /(\d+)|\p{L}{1,3}:\p{L}{1,4}(?!\p{L})|\p{L}+|([,;()|\n])/gu;
const nonAscii = /[^\n -~]/g;

const cyrillic = /\p{Script=Cyrillic}/u;
const lookAlikes = {
  cyrillic: 'АВЕІКМНОРСТХУаеіорсху',
  latin: 'ABEIKMHOPCTXYaeiopcxy',
};
/** A word, or the letter after a number, which is no Russian preposition. */
const wordOrDoorLetter =
  /(?<=\d)\p{L}(?!\p{L})|(?<=\d )\p{Lu}(?!\p{L})|(\p{L}{2,})/gu;

const swapLetters = (word: string, from: string, to: string): string =>
  word.replace(/./g, letter => to[from.indexOf(letter)] ?? letter);

/** With two keyboards on one phone, a letter may come from the wrong one and look just the same. */
function inOneAlphabet(letters: string, word?: string): string {
  if (!cyrillic.test(letters)) return letters;
  const latin = swapLetters(letters, lookAlikes.cyrillic, lookAlikes.latin);
  if (!word) return anyAscii(latin);
  return /\p{Script=Latin}/u.test(word) && !cyrillic.test(latin)
    ? latin
    : swapLetters(word, lookAlikes.latin, lookAlikes.cyrillic);
}

/** Evens out the ways that keyboards and web pages encode the same text. */
export function normalise(text: string): string {
  const even = text
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\s]/gu, ' ');
  return cyrillic.test(even)
    ? even.replace(wordOrDoorLetter, inOneAlphabet)
    : even;
}

/** A letter that takes two Latin ones keeps the telling one: ж is z, and я is a. */
const foldLetter = memoize((letter: string): string =>
  cyrillic.test(letter) || /[łŁøØ]/.test(letter)
    ? (/^y?([a-z])/i.exec(anyAscii(letter))?.[1] ?? 'j')
    : letter.normalize('NFD').charAt(0),
);

/** Drops case and accents and spells Cyrillic in Latin, keeping every character at its offset. */
export const fold = (text: string): string =>
  text.replace(nonAscii, letter => foldLetter(letter)).toLowerCase();

/** The accented letters of a text, in order. */
export const accentsOf = (text: string): string =>
  text.toLowerCase().replace(/[\n -~\p{Script=Cyrillic}]/gu, '');

/** Cyrillic is spelt in full, as it would be typed on a Latin keyboard. */
const inLatin = (word: string): string =>
  anyAscii(word)
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** As `matchAll`, which spends most of its time copying the pattern. */
export function allMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  if (!pattern.global) throw new TypeError(`${pattern} is not global`);
  const matches: RegExpExecArray[] = [];
  for (let match; (match = pattern.exec(text));) {
    matches.push(match);
    if (match[0] === '') pattern.lastIndex++;
  }
  return matches;
}

export function tokenise(written: string): Text {
  const plain = fold(written);
  const tokens: Token[] = [];
  const hasCyrillic = cyrillic.test(written);
  let phrase = 0;
  for (const match of allMatches(plain, tokenPattern)) {
    const [word, digits, separator] = match;
    if (separator) {
      phrase++;
      continue;
    }
    const [start, end] = [match.index, match.index + word.length];
    const isCyrillic = hasCyrillic && cyrillic.test(written.slice(start, end));
    tokens.push({
      word:
        (isCyrillic && inLatin(written.slice(start, end))) ||
        word.replace(':', ''),
      start,
      end,
      isNumber: digits !== undefined,
      isCyrillic,
      phrase,
    });
  }
  return { written, plain, tokens };
}

export const spanOfMatch = (match: RegExpExecArray): Span => [
  match.index,
  match.index + match[0].length,
];

export const isInside = (token: Token, [start, end]: Span): boolean =>
  token.start >= start && token.start < end;

/** From the first token's start to the last one's end. */
export const spanOf = (tokens: Token[]): Span => [
  tokens[0]?.start ?? 0,
  tokens.at(-1)?.end ?? 0,
];

/** Overwrites a span, keeping the offsets of the rest. */
export const blank = (text: string, [start, end]: Span, filler = ' '): string =>
  text.slice(0, start) + filler.repeat(end - start) + text.slice(end);
