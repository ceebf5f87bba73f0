import { dropRightWhile, groupBy } from 'es-toolkit';
import { grammars } from '../../grammar';
import { pattern } from '../../grammar/grammar';
import { fits, scale } from '../evidence';
import { anyOf } from '../lexicon';
import {
  around,
  findAll,
  inTextOrder,
  overlap,
  strikeOut,
  withoutOverlaps,
  type Located,
} from '../spans';
import type { Figure } from '../text/figures';
import type { Message } from '../text/message';

/** Something that the driver needs at one of the stops. */
export interface Detail extends Omit<Figure, 'kind'> {
  kind: Figure['kind'] | 'unit' | 'instruction' | 'name';
}

/** Of each kind, far more than fit in a note. */
const maxDetails = 16;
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
  return looseUnits
    .flatMap(unit => findAll(prose, unit).slice(0, maxDetails))
    .filter(
      unit =>
        /[a-z]{2}/.test(prose.slice(...unit.span)) ||
        fits(
          message.around(unit),
          '^ correction|apology|rather|filler|be* @ $',
        ),
    );
}

/** A longer clause is a story that happens to have a gate in it. */
const longestInstruction = 80;
/** "Not before 6" is kept whole. The goods have a past and a price, and the way in has neither. */
const isInstruction =
  /^(?!.* sale )(?:.* access |(?=.* call ).* when |(?=.* aTime ).* (?:not|cannot|work) )/;

/** The clauses that say how to get in: lifts, gates, buzzers and docks. A question says nothing. */
function findInstructions(
  { text, words }: Message,
  taken: Located[],
): Located[] {
  const prose = strikeOut(text.plain, taken);
  let cuts = 0;
  const runs = groupBy(words, ({ span: [start], of }) => {
    if (prose[start] === '|' || prose[start - 1] === '(') cuts++;
    return prose[start] === '|' ? 0 : 1 + of.clause + cuts;
  });
  return Object.entries(runs).flatMap(([key, run]) => {
    const tags = run
      .flatMap(word => [...word.senses, ...word.shapes])
      .join(' ');
    if (
      key === '0' ||
      !isInstruction.test(` ${tags} `) ||
      prose[run.at(-1)!.span[1]] === '?'
    )
      return [];
    const opened = run.slice(
      Number(/\b(?:and|but|rather)\b/.test(run[0]!.senses.join())),
    );
    const span = around(
      dropRightWhile(opened, ({ senses }) =>
        /^(?!.*\b(?:access|when|be)\b).*(?:light|other)/.test(senses.join()),
      ),
    );
    return opened[0] && span[1] - span[0] <= longestInstruction ? { span } : [];
  });
}

const wordedAsContact = scale(`
  introduced     3     (contact|named ~light&!at|from|to / contact|named unknown / call) @!area   -- ovessa lukee Virtanen
  introduced     3     contact|named&!be @
  introduced     4.5   _ @ contact                                    -- det står Berg på dörren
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
  place         -9     (^ / !contact|named) @area
  place         -9     be @area
  company       -9     company @
  company       -9     @ company
`);

/** Up to three capitalised words, or the word after "ask for" in small letters. */
function findNames(
  message: Message,
  places: Located[],
  areas: Located[],
): Located[] {
  const { words } = message;
  const isName = (at: number) => {
    const [word, last] = [words[at], words[at - 1]];
    const isMarked =
      word?.shapes.includes('capital') || last?.senses.includes('named');
    return (
      isMarked &&
      word!.shapes.includes('unknown') &&
      word!.text[1] &&
      !places.some(each => overlap(each, word!))
    );
  };
  return [...words.keys()]
    .filter(isName)
    .slice(0, 2 * maxDetails)
    .flatMap(at => {
      const length = [1, 2, 3].find(
        step => step === 3 || !isName(at + step) || words[at + step]!.end,
      )!;
      const name = { span: around(words.slice(at, at + length)) };
      const area =
        areas.some(each => overlap(each, words[at]!)) ||
        /^.{5,}(?:ssa|lla|oje)$/.test(words[at]!.text);
      return wordedAsContact(
        message.around(name, places, { area, full: length > 1 }),
      ) >= 3
        ? name
        : [];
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
  const all = inTextOrder([...places, ...waysIn]);
  const numbered = withoutOverlaps([
    ...(['code', 'floor', 'phone'] as const).flatMap(figures),
    ...as('unit', findUnits(message, all)),
  ]);
  const instructions = findInstructions(message, [...places, ...numbered]);
  return inTextOrder([
    ...numbered,
    ...withoutOverlaps([
      ...as('instruction', instructions),
      ...figures('time'),
    ]),
    ...as('name', withoutOverlaps(findNames(message, all, areas))),
  ]);
}
