import { maxBy } from 'es-toolkit';
import { weigh, type Evidence } from '../evidence';
import {
  governs,
  has,
  is,
  isLight,
  saysOnly,
  wordsAfter,
  type Word,
} from '../text/words';
import type { Context } from './context';
import { isAboutMoving, statedRole, type Role } from './roles';

type Subject = Context & Role;

const verbs = ['pickup', 'dropoff', 'come'] as const;

/** "Älä tuo sohvaa", "not to" and "nevežkit", but not "ei hissiä". */
function denies(lead: Word[]): boolean {
  const at = lead.findLastIndex(word => is(word, 'not'));
  if (at < 0) return false;
  const [verb, ...rest] = lead
    .slice(at)
    .filter(word => is(word, ...verbs) || !is(word, 'not', 'filler'));
  // In "no delivery, only pickup" the second verb is free of it.
  if (is(verb, ...verbs))
    return !(has(rest, 'pickup', 'dropoff') && !is(verb, 'come'));
  return lead.slice(at + 1).every(word => isLight(word) || is(word, 'old'));
}

/** Whether one of some senses is the last thing said, with no verb of the trip after it. */
const isLast = (
  words: Word[],
  sense: 'aside' | 'billing' | 'closing' | 'formerly',
): boolean =>
  !has(
    wordsAfter(words, sense) ?? [{ senses: ['pickup'] } as Word],
    'pickup',
    'dropoff',
  );

const isStated = ({ roleWeight }: Subject): boolean => roleWeight >= statedRole;

const objections = {
  refused: {
    denied: [4, ({ lead }) => denies(lead)],
    calledWrong: [
      4,
      ({ lead, since, onward, first }) =>
        (governs(lead, 'wrong') &&
          (since.length > lead.length ||
            lead[0]?.span[0] === 0 ||
            !is(lead[0], 'wrong'))) ||
        saysOnly(
          onward
            .slice(0, onward.findIndex(word => is(word, 'wrong')) + 1)
            .filter(
              word =>
                word.clause === onward[0]?.clause &&
                word.sentence === first.sentence,
            ),
          'wrong',
        ),
    ],
    // "Älä tuo sinne", "That's wrong", and a plain "No" to a question
    takenBack: [
      3,
      ({ tail, sequel, isQuestion }) =>
        saysOnly(tail, 'not') ||
        sequel.some(
          (clause, at) =>
            saysOnly(clause, 'wrong') ||
            (saysOnly(clause, 'not') &&
              (has(clause, 'there') ||
                (isQuestion && at === 0 && clause.length <= 3))),
        ),
    ],
    contrasted: [
      2,
      ({ opening, onward, nextShares }) =>
        has(opening, 'not', 'cannot') &&
        nextShares.sentence &&
        governs(onward, 'rather'),
    ],
    hindered: [
      1,
      ({ opening, tail, sequel }) =>
        has([...opening, ...tail, ...(sequel[0] ?? [])], 'cannot'),
    ],
    onlyTheHour: [
      -3,
      ({ lead, tail }) =>
        denies(lead) &&
        tail
          .slice(0, 2)
          .some(
            word => is(word, 'beforeHour', 'when') || word.text.startsWith('|'),
          ),
    ],
  },
  former: {
    past: [
      4,
      ({ lead }) =>
        has(lead, 'formerly') &&
        !has(wordsAfter(lead, 'formerly') ?? [], 'fresh'),
    ],
    movedOut: [
      4,
      ({ lead, mention }) =>
        has(lead, 'moved') &&
        (mention.direction === 'pickup' || governs(lead, 'from')) &&
        !has(lead, 'pickup'),
    ],
    calledOld: [
      3,
      ({ lead, tail, sequel, message }) =>
        !isAboutMoving(message) &&
        ((governs(lead, 'old') &&
          !has(
            lead.slice(
              0,
              lead.findLastIndex(word => is(word, 'old')),
            ),
            ...verbs,
            'goods',
            'lies',
          )) ||
          [tail, ...sequel].some(
            clause => saysOnly(clause, 'old') && !has(clause, ...verbs),
          )),
    ],
  },
  not_a_stop: {
    aside: [4, ({ lead }) => isLast(lead, 'aside') || governs(lead, 'nearby')],
    billed: [4, ({ approach }) => isLast(approach, 'billing')],
    signed: [
      4,
      ({ turn, lead }) => isLast(turn, 'closing') && !has(lead, 'be', 'home'),
    ],
    calledAside: [
      2,
      ({ tail }) => saysOnly(tail, 'aside', 'nearby', 'billing'),
    ],
    atWork: [
      2,
      each => has([...each.preface, ...each.tail], 'work') && !isStated(each),
    ],
    // "Asun Bulevardi 12, mutta sohva on Siilitie 9"
    conceded: [
      2,
      each =>
        !isStated(each) && each.nextShares.sentence && has(each.onward, 'but'),
    ],
    unprompted: [
      1,
      each =>
        !isStated(each) &&
        (has(each.opening, 'home', 'bought') || has(each.approach, 'company')),
    ],
  },
} satisfies Record<string, Evidence<Subject>>;

/** What speaks against a mention being a stop. */
export interface Objection {
  why: keyof typeof objections;
  weight: number;
}

/** Less only lets a rival win. */
export const enoughToSetAside = 2;
/** Less is asked about, if it leaves an end of the trip without an address. */
export const beyondDoubt = 4;

export function objectionTo(subject: Subject): Objection {
  const weighed = (Object.keys(objections) as Objection['why'][]).map(why => ({
    why,
    weight: weigh<Subject>(objections[why], subject),
  }));
  return maxBy(weighed, ({ weight }) => weight)!;
}

/** That the writer is unsure of an address, or changes it in a way that was not understood. */
const unclear: Evidence<Context> = {
  hedged: [
    1,
    ({ lead, tail, sequel, first }) =>
      (has(lead, 'unsure') && !has(lead, ...verbs)) ||
      [tail, ...sequel.slice(0, 2)].some(
        clause =>
          has(clause, 'unsure') &&
          (has(clause, 'number', 'address') ||
            (clause[0]!.sentence === first.sentence &&
              saysOnly(clause, 'unsure'))),
      ),
  ],
  changedSomehow: [
    1,
    ({ sequel, next }) =>
      !next &&
      sequel.some(
        clause =>
          has(clause, 'moved') ||
          (has(clause, 'correction', 'wrong', 'fresh') &&
            has(clause, 'address') &&
            has(clause, 'correction', 'wrong', 'also')),
      ),
  ],
};

export const isUnclear = (context: Context): boolean =>
  weigh(unclear, context) > 0;
