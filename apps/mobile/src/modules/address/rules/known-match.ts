import type { Suggestion } from '@cargo-ride/contract';

export type Span = Suggestion['matched'][number];

interface Word {
  folded: string;
  start: number;
}

const wordsOf = (text: string): Word[] =>
  [...text.matchAll(/[^\s.,-]+/g)].map(({ 0: word, index }) => ({
    folded: word
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase(),
    start: index,
  }));

const isNumber = (word?: Word): boolean => /\d/.test(word?.folded ?? '');

/**
 * Where typed words begin the words of a saved or recent place, in order.
 * Numbers and stairs match whole and are never skipped, since these rows rank
 * first: "Siilitie 1" must not put last week's "Siilitie 11" under Enter.
 */
export function matchKnown(typed: string, known: string): Span[] | undefined {
  const typedWords = wordsOf(typed);
  let remaining = wordsOf(known);
  const spans: Span[] = [];

  for (const [index, word] of typedWords.entries()) {
    const isStair = word.folded.length === 1 && isNumber(typedWords[index - 1]);
    const fits = ({ folded }: Word): boolean =>
      isNumber(word) || isStair
        ? folded === word.folded
        : folded.startsWith(word.folded);

    const position = remaining.findIndex(next => fits(next) || isNumber(next));
    const match = remaining[position];
    if (!match || !fits(match)) return undefined;
    spans.push([match.start, match.start + word.folded.length]);
    remaining = remaining.slice(position + 1);
  }
  return spans;
}
