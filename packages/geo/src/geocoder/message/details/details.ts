import { dropRightWhile } from 'es-toolkit';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import { fits, scale } from '../evidence';
import { anyOf } from '../lexicon';
import {
  around,
  distinct,
  findAll,
  overlap,
  strikeOut,
  type Located,
} from '../spans';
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
  return looseUnits
    .flatMap(unit => findAll(prose, unit).slice(0, most))
    .filter(
      unit =>
        /[a-z]{2}/.test(prose.slice(...unit.span)) ||
        fits(message.around(unit), standsAlone),
    );
}

/** The runs of neighbouring words, within a clause, that are none of `taken` and pass a test. */
function runsOf(
  { text, words }: Message,
  taken: Located[],
  passes: (word: Word, at: number) => unknown,
): Word[][] {
  const prose = strikeOut(text.plain, taken);
  const runs: Word[][] = [];
  words.forEach((word, at) => {
    if (prose[word.span[0]] === '|' || !passes(word, at)) return;
    const goesOn =
      !word.end &&
      prose[word.span[0] - 1] !== '(' &&
      runs.at(-1)?.at(-1) === words[at - 1];
    if (at > 0 && goesOn) runs.at(-1)!.push(word);
    else runs.push([word]);
  });
  return runs;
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
  runsOf(message, taken, ({ tags }) => !/ (?:and|but|rather) /.test(tags))
    .filter(run => isInstruction.test(run.map(({ tags }) => tags).join('')))
    .filter(run => message.text.plain[run.at(-1)!.span[1]] !== '?')
    .map(run => ({ span: around(dropRightWhile(run, isLoose)) }))
    .filter(({ span }) => span[1] - span[0] <= longestInstruction);

const isContact = scale(`
  introduced     3     (contact|named ~light&!at|from|to / contact|named !verb / call) @!area    -- ask for Anna
  introduced     3     contact|named&!be @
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
  place         -9     (^ / be / !contact|named) @area
  company       -9     company @
  company       -9     @ company
`);

/** Up to three capitalised words, or the word after "ask for" in small letters. */
function findNames(
  message: Message,
  places: Located[],
  areas: Located[],
): Located[] {
  const isName = ({ tags, text }: Word, at: number) =>
    text[1] &&
    tags.includes('unknown') &&
    (tags.includes('capital') || message.words[at - 1]?.tags.includes('named'));
  return runsOf(message, places, isName)
    .slice(0, 2 * most)
    .flatMap(run => {
      const [name, first] = [{ span: around(run) }, run[0]!];
      const area =
        areas.some(each => overlap(each, first)) ||
        /.{5}(?:ssa|lla|oje)$|...(?:lle|lta)$/.test(first.text);
      const surroundings = message.around(name, places, { area, full: run[1] });
      return !run[3] && isContact(surroundings) >= 3 ? name : [];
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
    found.slice(0, most).map(each => ({ ...each, kind }));
  const figures = (kind: Figure['kind']) =>
    as(
      kind,
      message.text.figures.filter(each => each.kind === kind),
    );
  const all = distinct([...places, ...waysIn]);
  const units = as('unit', findUnits(message, all));
  const numbered = [
    figures('code'),
    figures('floor'),
    figures('phone'),
    units,
  ].flat();
  const instructions = findInstructions(message, [...places, ...numbered]);
  return [
    ...distinct([
      ...numbered,
      ...as('instruction', instructions),
      ...figures('time'),
    ]),
    ...as('name', findNames(message, all, areas)),
  ];
}
