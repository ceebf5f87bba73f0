/** A run of letters or of digits. */
export interface Token {
  /** In lower case and without accents. */
  word: string;
  start: number;
  end: number;
  isNumber: boolean;
  /** Counts the commas, brackets and line breaks before it. */
  phrase: number;
}

export interface Text {
  written: string;
  /** `written` in lower case and without accents, at the same offsets. */
  plain: string;
  tokens: Token[];
}

/** [start, end) in characters. */
export type Span = [start: number, end: number];

// A contraction such as "S:t" or "Hki:ssä" is one word.
const tokenPattern =
  /(\d+)|\p{L}{1,3}:\p{L}{1,4}(?!\p{L})|\p{L}+|([,;()|\n])/gu;
const nonAscii = /[^\n -~]/g;

/** Evens out the ways that keyboards and web pages encode the same text. */
export const normalise = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\s]/gu, ' ');

/** Drops case and accents, keeping every character at its offset. */
export const fold = (text: string): string =>
  text
    .replace(nonAscii, letter => letter.normalize('NFD').charAt(0))
    .toLowerCase();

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
  let phrase = 0;
  for (const match of allMatches(plain, tokenPattern)) {
    const [word, digits, separator] = match;
    if (separator) phrase++;
    else
      tokens.push({
        word: word.replace(':', ''),
        start: match.index,
        end: match.index + word.length,
        isNumber: digits !== undefined,
        phrase,
      });
  }
  return { written, plain, tokens };
}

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
