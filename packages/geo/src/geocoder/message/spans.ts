import type { Point } from '@cargo-ride/contract';
import { allMatches, blank, spanOfMatch, type Span } from '../text';

/** Something found in a message. */
export type Located = { span: Span };

/** Coordinates, and where the text gives them. */
export type Pin = Located & { point: Point };

export const findAll = (text: string, pattern: RegExp): Located[] =>
  allMatches(text, pattern).map(match => ({ span: spanOfMatch(match) }));

export const overlap = (a: Located, b: Located): boolean =>
  a.span[0] < b.span[1] && b.span[0] < a.span[1];

export const around = (items: Located[]): Span => [
  Math.min(...items.map(({ span }) => span[0])),
  Math.max(...items.map(({ span }) => span[1])),
];

/** Keeps each item that overlaps none kept before it, and sorts them as the text has them. */
export function distinct<T extends Located>(items: T[]): T[] {
  const kept: T[] = [];
  for (const item of items)
    if (!kept.some(other => overlap(other, item))) kept.push(item);
  return kept.sort((a, b) => a.span[0] - b.span[0]);
}

/** Strikes out what has been read with bars, which end a phrase as a comma does. */
export const strikeOut = (text: string, items: Located[]): string =>
  items.reduce((rest, { span }) => blank(rest, span, '|'), text);

/** Enough of what precedes an offset to test with a pattern that ends in `$`. */
export const textBefore = (text: string, offset: number, chars = 60): string =>
  text.slice(Math.max(0, offset - chars), offset);

/** Whether the sentence goes on to a question mark. */
export const isAsked = (text: string, span: Span): boolean =>
  /^[^.!\n]{0,80}\?/.test(text.slice(span[1]));
