import { dropRightWhile, dropWhile, groupBy } from 'es-toolkit';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import type { Span } from '../../text';
import { anyOf } from '../lexicon';
import {
  around,
  inTextOrder,
  overlap,
  spansOf,
  strikeOut,
  withoutOverlaps,
  type Located,
} from '../spans';
import type { Figure } from '../text/figures';
import { wordsBefore, type Message } from '../text/message';
import { governs, has, is, isLight, type Word } from '../text/words';
import { findContactNames } from './contacts';

/** Something that the driver needs at one of the stops. */
export interface Detail extends Located, Pick<Figure, 'number'> {
  kind: Figure['kind'] | 'unit' | 'instruction' | 'name';
}

const looseUnits = Object.values(grammars).flatMap(
  grammar => grammar.looseUnits,
);
/** "Rappu on C" */
const copula = pattern(
  'g',
  String.raw`(?<=[a-z] )${anyOf('be')}(?= (?:[a-z]|\d{1,3})\b)`,
);

/** Staircases and flats that are called so or corrected, since a bare "A 4" in a sentence may be anything. */
function findUnits(message: Message, prose: string): Span[] {
  const bare = prose.replace(copula, word => ' '.repeat(word.length));
  return looseUnits
    .flatMap(unit => spansOf(bare, unit))
    .filter(
      span =>
        /[a-z]{2}/.test(bare.slice(...span)) ||
        governs(
          wordsBefore(message, span[0], 'turn'),
          'correction',
          'apology',
          'rather',
        ),
    );
}

/** A longer clause is a story that happens to have a gate in it. */
const longestInstruction = 80;
const isLoose = (word: Word): boolean =>
  !is(word, 'access', 'call') &&
  (isLight(word) || is(word, 'and', 'but', 'rather', 'other', 'apology'));

/** The clauses that say how to get in: lifts, gates, buzzers and docks. A question says nothing, nor does the goods' past. */
function findInstructions(message: Message, taken: Span[]): Span[] {
  let cuts = 0;
  const runs = groupBy(
    message.words.flatMap(word => {
      const isTaken = taken.some(span => overlap(span, word.span));
      if (isTaken || message.plain[word.span[0] - 1] === '(') cuts++;
      return isTaken ? [] : { ...word, run: `${word.clause} ${cuts}` };
    }),
    ({ run }) => run,
  );
  return Object.values(runs).flatMap((run): Span[] => {
    if (
      !(has(run, 'access') || (has(run, 'call') && has(run, 'when'))) ||
      has(run, 'sale')
    )
      return [];
    const words = dropRightWhile(
      dropWhile(run, word => is(word, 'and', 'but', 'rather')),
      word => isLoose(word) && !is(word, 'be'),
    );
    const span = around(words.map(word => word.span));
    return span[1] - span[0] <= longestInstruction &&
      message.plain[run.at(-1)!.span[1]] !== '?'
      ? [span]
      : [];
  });
}

/** `addresses` are the words of the places, and `waysIn` those that belong in a note. */
export function findDetails(
  message: Message,
  addresses: Span[],
  waysIn: Span[],
): Detail[] {
  const as = (kind: Detail['kind'], spans: Span[]) =>
    spans.map(span => ({ kind, span }));
  const units = as(
    'unit',
    findUnits(message, strikeOut(message.rest, addresses)),
  );
  const numbered = withoutOverlaps<Detail>([
    ...message.figures.filter(
      ({ kind }) => kind !== 'other' && kind !== 'time',
    ),
    ...units,
  ]);
  const taken = [
    ...addresses.filter(span => !waysIn.includes(span)),
    ...numbered.map(({ span }) => span),
  ];
  const isContact = ({ kind, span }: Detail) =>
    kind !== 'phone' ||
    !has(wordsBefore(message, span[0], 'sentence'), 'helpDesk');
  return inTextOrder([
    ...numbered.filter(isContact),
    ...withoutOverlaps<Detail>([
      ...as('instruction', findInstructions(message, taken)),
      ...message.figures.filter(({ kind }) => kind === 'time'),
    ]),
    ...as('name', findContactNames(message, addresses)),
  ]);
}
