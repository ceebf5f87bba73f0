import type { Point } from '@cargo-ride/contract';
import type { Span } from '../text';
import { allMatches, blank } from '../text';

/** Something found in a message. */
export interface Located {
  span: Span;
}

/** Coordinates, and where the text gives them. */
export interface Pin extends Located {
  point: Point;
}

export const spansOf = (text: string, pattern: RegExp): Span[] =>
  allMatches(text, pattern).map(({ index, 0: found }) => [
    index,
    index + found.length,
  ]);

export const overlap = (a: Span, b: Span): boolean =>
  a[0] < b[1] && b[0] < a[1];

export const around = (spans: Span[]): Span => [
  Math.min(...spans.flat()),
  Math.max(...spans.flat()),
];

export const inTextOrder = <T extends Located>(items: T[]): T[] =>
  items.toSorted((a, b) => a.span[0] - b.span[0]);

/** Keeps each item that overlaps none kept before it. */
export function withoutOverlaps<T extends Located>(items: T[]): T[] {
  const kept: T[] = [];
  for (const item of items) {
    if (!kept.some(({ span }) => overlap(span, item.span))) kept.push(item);
  }
  return kept;
}

/** Strikes out what has been read with bars, which end a phrase as a comma does. */
export const strikeOut = (text: string, spans: Span[]): string =>
  spans.reduce((rest, span) => blank(rest, span, '|'), text);

/** Enough of what precedes an offset to test with a pattern that ends in `$`. */
export const textBefore = (text: string, offset: number, chars = 60): string =>
  text.slice(Math.max(0, offset - chars), offset);
