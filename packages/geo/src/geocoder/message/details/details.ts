import { dropRightWhile, partition } from 'es-toolkit';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import { scale } from '../evidence';
import { anyOf } from '../lexicon';
import { around, distinct, findAll, strikeOut, type Located } from '../spans';
import type { Figure } from '../text/figures';
import type { Message } from '../text/message';
import type { Word } from '../text/words';

/** Something that the driver needs at one of the stops. */
export interface Detail extends Omit<Figure, 'kind'> {
  kind: Figure['kind'] | 'unit' | 'instruction' | 'name';
}

/** Of each kind, far more than fit in a note. */
const most = 16;
const looseUnits = Object.values(grammars).flatMap(each => each.looseUnits);
/** "Rappu on C", "Rappu: C" */
const copula = pattern(
  'g',
  `(?<=[a-z])(?::| ${anyOf('be')})(?= (?:[a-z]|\\d{1,3})\\b)`,
);
const standsAlone = '^ correction|apology|rather|filler|be* @ $';

/** Staircases and flats that are called so or stand alone, since an "A 4" within a sentence may be anything. */
function findUnits(message: Message, places: Located[]): Located[] {
  const rest = strikeOut(message.text.rest, places);
  const prose = rest.replace(copula, word => ' '.repeat(word.length));
  const isNamed = ({ span }: Located) => /[a-z]{2}/.test(prose.slice(...span));
  return looseUnits
    .flatMap(unit => findAll(prose, unit).slice(0, most))
    .filter(unit => isNamed(unit) || message.says(unit, standsAlone));
}

/** The runs of neighbouring words, within a clause, that are none of `taken` and whose tags pass a test. */
function runsOf(message: Message, taken: Located[], passes: RegExp): Word[][] {
  const prose = strikeOut(message.text.plain, taken);
  const runs: Word[][] = [[]];
  for (const word of message.words) {
    const isIn = prose[word.span[0]] !== '|' && passes.test(word.tags);
    if (word.end || !isIn || prose[word.span[0] - 1] === '(') runs.push([]);
    if (isIn) runs.at(-1)!.push(word);
  }
  return runs.filter(run => run[0]);
}

/** "Not before 6" is kept whole. The goods have a past and a price, and the way in has neither. */
const isInstruction =
  /^(?!.* sale )(?:.* access |(?=.* call ).* when |(?=.* aTime ).* (?:not|cannot|work) )/;
const isLoose = ({ tags }: Word) =>
  /^(?!.* (?:access|when|be) ).* (?:light|other) /.test(tags);
/** A longer clause is a story that happens to have a gate in it. */
const longestInstruction = 80;

/** The clauses that say how to get in: lifts, gates, buzzers and docks. A question says nothing. */
const findInstructions = (message: Message, taken: Located[]): Located[] =>
  runsOf(message, taken, /^(?!.* (?:and|but|rather) )/)
    .filter(run => isInstruction.test(run.map(({ tags }) => tags).join('')))
    .filter(run => message.text.plain[run.at(-1)!.span[1]] !== '?')
    .map(run => ({ span: around(dropRightWhile(run, isLoose)) }))
    .filter(({ span }) => span[1] - span[0] <= longestInstruction);

const placeCase = /.{5}(?:ssa|lla|oje)$|...(?:lle|lta)$/;
const isContact = scale(`
  smallLetters -20     (^ / !named) @!capital
  introduced     3     (contact|named ~light&!at|from|to / contact|named !verb ) @!area    -- ask for Anna
  introduced     3     contact|named|call&!be @
  introduced     4.5   _ @ contact                                            -- det står Berg på dörren
  byPhone        2.5   aPhone ~~other|number|call @
  byPhone        2.5   @ ~~other|number|call aPhone
  signs          2.5   closing $? @
  saysWho        2     be @full
  byAddress      1.5   # (, / .)? @
  byAddress      1.5   @ (, / . / at)? from|to? #
  party          1.5   sender|recipient|verb|from|to @
  standsAlone    1.5   (^ / aFigure|digits) @ ($ / # / aFigure|digits|other|at)
  fullName       1     @full
  runsOn        -1.5   @ !aFigure|digits|other|at
  opensSentence -1     . @!full
  place         -9     (^ / be / !contact|named|call) @area
  company       -9     company @
  company       -9     @ company
`);

/** Up to three unknown words that are capitalised alike. A name is seldom in the case of a place. */
const findContacts = (message: Message, places: Located[]): Located[] =>
  [/unknown(?!.*letter).*capital/, /unknown(?!.*(?:letter|capital))/]
    .flatMap(shape => runsOf(message, places, shape).slice(0, 2 * most))
    .flatMap(run => {
      const [name, first] = [{ span: around(run) }, run[0]!];
      const area = message.isArea(first) || placeCase.test(first.text);
      const wording = message.around(name, places, { area, full: run[1] });
      return !run[3] && isContact(wording) >= 3 ? name : [];
    });

/** `waysIn` are addresses that belong in a note: "entrance from Annankatu 14". */
export function findDetails(
  message: Message,
  places: Located[],
  waysIn: Located[],
): Detail[] {
  const as = (kind: Detail['kind'], found: Located[]) =>
    found.map(each => ({ ...each, kind }));
  const all = distinct([...places, ...waysIn]);
  const figures = message.text.figures.filter(({ kind }) => kind !== 'other');
  const [times, numbers] = partition(figures, ({ kind }) => kind === 'time');
  const numbered = [...numbers, ...as('unit', findUnits(message, all))];
  const instructions = findInstructions(message, [...places, ...numbered]);
  const remarks = [numbered, as('instruction', instructions), times];
  const details = distinct(remarks.flatMap(each => each.slice(0, 2 * most)));
  return [...details, ...distinct(as('name', findContacts(message, all)))];
}
