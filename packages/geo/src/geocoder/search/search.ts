import type { Place, Point, Suggestion } from '@cargo-ride/contract';
import { maxLength, metresBetween } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { spanOf } from '../text';
import { verdictOn, type Doubts } from '../verdict';
import { matchedSpans } from './highlight';
import { ignoredText } from './ignored';
import { rank } from './rank';
import type { Reading } from './reading';
import { withStrayNumber } from './stray-number';
import { isTie } from './ties';

/** A row of results, with how the text led to it. */
export interface Finding {
  suggestion: Suggestion;
  /** The row's place and reasons, apart. */
  place: Place;
  doubts: Doubts;
  /** The typed words that were taken as its name. */
  typedName: string;
  typos: number;
  /** The name was typed to its end. */
  isComplete: boolean;
  /** Typed words, folded, that have nothing to do with it. */
  unexplained: string[];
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
    const { id, lead, reading, unexplained, textCost } = candidate;
    const place = withStrayNumber(candidate);
    const doubts: Doubts = {
      tied: (tied.length > 1 && tied.includes(candidate)) || undefined,
      ignored: ignoredText(candidate, catalogue),
    };
    return {
      suggestion: {
        key: id,
        matched: matchedSpans(candidate),
        distanceM: near && Math.round(metresBetween(near, place)),
        note: noteOf(reading),
        ...place,
        ...verdictOn(place, doubts),
      },
      place,
      doubts,
      typedName: reading.text.written.slice(...spanOf(reading.name.tokens)),
      typos: lead.hit.typos,
      isComplete: lead.hit.isComplete,
      unexplained: unexplained.map(({ word }) => word),
      textCost,
    };
  });
}
