import type { Point, Suggestion } from '@cargo-ride/contract';
import { maxLength, metresBetween } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { spanOf } from '../text';
import { matchedSpans } from './highlight';
import { ignoredText } from './ignored';
import { rank } from './rank';
import type { Reading } from './reading';
import { withStrayNumber } from './stray-number';
import { isTie } from './ties';

/** A row of results, with how the text led to it. */
export interface Finding {
  suggestion: Suggestion;
  /** The typed words that were taken as its name. */
  typedName: string;
  typos: number;
  /** The name was typed to its end. */
  isComplete: boolean;
  /** Typed words, folded, that have nothing to do with it. */
  unexplained: string[];
  /** What may mean another place altogether, as typed. */
  ignored?: string;
  /** The sum of `costs` for the text alone; zero for a perfect fit. */
  textCost: number;
}

const noteOf = ({ text, remarks }: Reading): string | undefined =>
  remarks
    .map(span => text.written.slice(...span))
    .join(', ')
    .slice(0, maxLength.note) || undefined;

export function search(
  catalogue: Catalogue,
  query: string,
  near?: Point,
): Finding[] {
  const candidates = rank(catalogue, query, near);
  const tied = candidates.filter(
    (other, i) => i === 0 || isTie(candidates[0]!, other, near),
  );
  return candidates.map(candidate => {
    const { id, place, lead, reading, unexplained, textCost } = candidate;
    return {
      suggestion: {
        key: id,
        matched: matchedSpans(candidate),
        distanceM: near && Math.round(metresBetween(near, place)),
        tied: (tied.length > 1 && tied.includes(candidate)) || undefined,
        note: noteOf(reading),
        ...withStrayNumber(candidate),
      },
      typedName: reading.text.written.slice(...spanOf(reading.name.tokens)),
      typos: lead.hit.typos,
      isComplete: lead.hit.isComplete,
      unexplained: unexplained.map(({ word }) => word),
      ignored: ignoredText(candidate),
      textCost,
    };
  });
}
