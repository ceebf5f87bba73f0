import type { Place, Point, Suggestion } from '@cargo-ride/contract';
import { formatNear, maxLength, metresBetween } from '@cargo-ride/contract';
import { pickBy } from 'es-toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import { spanOf, type Span, type Text } from '../text';
import { verdictOn, type Doubts } from '../verdict';
import type { Candidate } from './candidates';
import { findCorners } from './corners';
import { guessedText, isFarOff } from './guesses';
import { matchedSpans } from './highlight';
import { ignoredText } from './ignored';
import { rank, textOf } from './rank';
import type { Reading } from './reading';
import { maxResults } from './standings';
import { withStrayNumber } from './stray-number';
import { findTied } from './ties';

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

const doubtsAbout = (
  candidate: Candidate,
  locator: Locator,
  near?: Point,
): Doubts => ({
  ignored: ignoredText(candidate, locator),
  guessed: guessedText(candidate, locator, near),
  farOff: isFarOff(candidate, locator, near) || undefined,
});

function findingOf(
  candidate: Candidate,
  { key, matched }: Pick<Suggestion, 'key' | 'matched'>,
  place: Place,
  doubts: Doubts,
  near?: Point,
): Finding {
  const { lead, reading, unexplained, textCost } = candidate;
  return {
    // On Node 20, a literal that adds to a leading spread leaves garbage that only a full collection frees.
    suggestion: {
      key,
      matched,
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
}

function searchCorners(
  catalogue: Catalogue,
  text: Text,
  near?: Point,
): Finding[] {
  const corners = findCorners(catalogue, text, near).slice(0, maxResults);
  return corners.map(({ place, streets }) => {
    const [a, b] = streets.map(street => doubtsAbout(street, catalogue, near));
    const doubts = {
      ...a,
      ...pickBy(b!, Boolean),
      tied: corners.length > 1 || undefined,
    };
    const matched: Span[] = [[0, place.label.length]];
    return findingOf(
      streets[0],
      { key: formatNear(place), matched },
      place,
      doubts,
      near,
    );
  });
}

export function search(
  catalogue: Catalogue,
  query: string,
  near?: Point,
): Finding[] {
  const text = textOf(query);
  const candidates = rank(catalogue, text, near);
  const [best] = candidates;
  // "Pylimo / Trakų g." also fits a shop called Pylimo on Trakų g.
  const isExplained =
    best &&
    best.place.precision !== 'place' &&
    (best.textCost < costs.typo || best.reading.door);
  const corners = isExplained ? [] : searchCorners(catalogue, text, near);
  if (corners.length > 0) return corners;

  const tied = findTied(candidates, near);
  return candidates.map(candidate =>
    findingOf(
      candidate,
      { key: candidate.id, matched: matchedSpans(candidate) },
      withStrayNumber(candidate),
      {
        tied: tied.includes(candidate) || undefined,
        // A street or a town alone is only on its way to an address.
        ...(candidate.reading.door || candidate.place.precision === 'place'
          ? doubtsAbout(candidate, catalogue, near)
          : { ignored: ignoredText(candidate, catalogue) }),
      },
      near,
    ),
  );
}
