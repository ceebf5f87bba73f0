import { dropRightWhile, dropWhile, groupBy } from 'es-toolkit';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import { anyOf } from '../lexicon';
import {
  around,
  findAll,
  inTextOrder,
  strikeOut,
  withoutOverlaps,
  type Located,
} from '../spans';
import type { Figure } from '../text/figures';
import type { Message } from '../text/message';
import { Passage } from '../text/words';
import { findContactNames } from './contacts';

/** Something that the driver needs at one of the stops. */
export interface Detail extends Omit<Figure, 'kind'> {
  kind: Figure['kind'] | 'unit' | 'instruction' | 'name';
}

/** Of each kind, far more than fit in a note. */
const maxDetails = 24;
const looseUnits = Object.values(grammars).flatMap(each => each.looseUnits);
/** "Rappu on C", "Rappu: C" */
const copula = pattern(
  'g',
  `(?<=[a-z])(?::| ${anyOf('be')})(?= (?:[a-z]|\\d{1,3})\\b)`,
);

/** Staircases and flats that are called so or stand alone, since an "A 4" within a sentence may be anything. */
function findUnits(message: Message, places: Located[]): Located[] {
  const prose = strikeOut(message.text.rest, places).replace(copula, word =>
    ' '.repeat(word.length),
  );
  const standsAlone = (unit: Located) =>
    !message.after(unit) &&
    message
      .before(unit, 'clause')
      .words.every(word =>
        word.is('correction', 'apology', 'rather', 'filler', 'be'),
      );
  return looseUnits
    .flatMap(unit => findAll(prose, unit).slice(0, maxDetails))
    .filter(
      unit => /[a-z]{2}/.test(prose.slice(...unit.span)) || standsAlone(unit),
    );
}

/** A longer clause is a story that happens to have a gate in it. */
const longestInstruction = 80;

/** The clauses that say how to get in: lifts, gates, buzzers and docks. A question says nothing, nor does the goods' past. */
function findInstructions(message: Message, taken: Located[]): Located[] {
  const { plain } = message.text;
  const prose = strikeOut(plain, taken);
  let cuts = 0;
  const runs = groupBy(message.words, ({ span: [start], of }) => {
    if (prose[start] === '|' || plain[start - 1] === '(') cuts++;
    return prose[start] === '|' ? 0 : 1 + of.clause + cuts;
  });
  return Object.values(runs).flatMap(words => {
    const run = new Passage(words);
    const isAboutAccess =
      run.has('access') || (run.has('call') && run.has('when'));
    // "Not before 6" must not become "before 6".
    const limitsTime =
      run.has('not', 'cannot', 'work') &&
      words.some(word => word.figure?.kind === 'time');
    if (
      !(isAboutAccess || limitsTime) ||
      run.has('sale') ||
      prose[words[0]!.span[0]] === '|' ||
      plain[run.last!.span[1]] === '?'
    )
      return [];
    const opened = dropWhile(words, word => word.is('and', 'but', 'rather'));
    const span = around(
      dropRightWhile(
        opened,
        word =>
          !word.is('access', 'call', 'when', 'be') &&
          new Passage([word]).isLight('other'),
      ),
    );
    return span[1] - span[0] <= longestInstruction ? { span } : [];
  });
}

/** `waysIn` are addresses that belong in a note: "entrance from Annankatu 14". */
export function findDetails(
  message: Message,
  places: Located[],
  waysIn: Located[],
  areas: Located[],
): Detail[] {
  const as = (kind: Detail['kind'], found: Located[]) =>
    found.slice(0, maxDetails).map(each => ({ ...each, kind }));
  const figures = (kind: Figure['kind']) =>
    as(
      kind,
      message.text.figures.filter(each => each.kind === kind),
    );
  const all = [...places, ...waysIn];
  const numbered = withoutOverlaps([
    ...figures('code'),
    ...figures('floor'),
    ...figures('phone'),
    ...as('unit', findUnits(message, all)),
  ]);
  const instructions = findInstructions(message, [...places, ...numbered]);
  return inTextOrder([
    ...numbered.filter(
      each =>
        !(
          each.kind === 'phone' &&
          message.before(each, 'sentence').has('helpDesk')
        ),
    ),
    ...withoutOverlaps([
      ...as('instruction', instructions),
      ...figures('time'),
    ]),
    ...as('name', withoutOverlaps(findContactNames(message, all, areas))),
  ]);
}
