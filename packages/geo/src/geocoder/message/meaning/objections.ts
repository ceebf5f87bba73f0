import { maxBy, takeWhile } from 'es-toolkit';
import { weigh } from '../evidence';
import type { Sense } from '../lexicon';
import { Passage } from '../text/words';
import type { Context } from './context';
import { directionOf } from './roles';

/** What speaks most against a mention being a stop. */
export interface Objection {
  why: 'refused' | 'former' | 'not_a_stop';
  weight: number;
}

/** Less only lets a rival win. */
export const enoughToSetAside = 2;
/** Less is asked about, if it leaves an end of the trip without an address. */
export const beyondDoubt = 4;

const verbs = ['pickup', 'dropoff', 'come'] as const;

/** "Älä tuo sohvaa", "not to" and "nevežkit", but not "ei hissiä" or "jos en ole kotona". */
function denies(lead: Passage): boolean {
  const after = lead.after('not');
  // "No" and "nej" are answers, and deny nothing after them.
  if (
    !after ||
    lead.has('if') ||
    lead.words.at(-after.words.length - 1)!.is('apology')
  )
    return false;
  const [verb, ...rest] = lead.words
    .slice(-after.words.length - 1)
    .filter(word => word.is(...verbs) || !word.is('not', 'filler'));
  // In "no delivery only pickup" the second verb is free of it.
  if (verb?.is(...verbs))
    return verb.is('come') || !new Passage(rest).has('pickup', 'dropoff');
  return after.isLight('old');
}

/** Whether a word of some sense comes after the last verb of the trip. */
const endsIn = (passage: Passage, sense: Sense): boolean =>
  passage.after(sense)?.has('pickup', 'dropoff') === false;

function weighRefusal(context: Context, hasRole: boolean): number {
  const { message, mention, since, opening, lead, onward, tail, sequel } =
    context;
  const isDenied = denies(lead);
  const near = [...opening.clauses, tail, ...sequel.slice(0, 1)];
  // "Bulevardi 12 ei käy tuo Siilitie 9" is about the first alone.
  const following = new Passage(
    takeWhile(onward.words, (word, at) => !onward.words[at - 1]?.is('wrong')),
  );
  const trailsPrevious =
    since.words[0]?.is('wrong') &&
    since.words[0].span[0] > 0 &&
    lead.words.length === since.words.length;
  const takesBack = (clause: Passage, at: number) =>
    clause.saysOnly('wrong') ||
    (clause.saysOnly('not') &&
      (clause.has('there') ||
        (context.isQuestion && at === 0 && !clause.words[3])));
  return weigh({
    denied: isDenied && 4,
    calledWrong:
      ((lead.governs('wrong') && !trailsPrevious) ||
        (following.saysOnly('wrong') &&
          following.last!.shares('clause', message.lastOf(mention)))) &&
      4,
    // "Älä tuo sinne", "That's wrong", and a plain "No" to a question
    takenBack: (tail.saysOnly('not') || sequel.some(takesBack)) && 3,
    contrasted:
      opening.has('not', 'cannot') &&
      context.nextInSentence &&
      onward.has('rather') &&
      2,
    hindered:
      near.some(
        each =>
          each.has('cannot') ||
          (!hasRole && each.has('not') && !each.has('access')),
      ) && 1,
    onlyTheHour:
      isDenied &&
      tail.words
        .slice(0, 2)
        .some(
          word => word.is('beforeHour', 'when') || word.figure?.kind === 'time',
        ) &&
      -3,
  });
}

const isConceded = ({ nextInSentence, onward, lead }: Context): boolean =>
  nextInSentence && onward.has('but') && !lead.has('moved', 'fresh');

function weighPast(
  context: Context,
  hasRole: boolean,
  isMove: boolean,
): number {
  const { lead, tail, sequel, leadsOn } = context;
  const isUsed = lead.words
    .slice(0, -(lead.after('old')?.words.length ?? 0) - 1)
    .some(word => word.is(...verbs, 'goods', 'lies'));
  const isCalledOld = [tail, ...sequel].some(
    clause => clause.saysOnly('old') && !clause.has(...verbs),
  );
  return weigh({
    past:
      (lead.after('formerly')?.has('fresh') === false ||
        tail.saysOnly('formerly')) &&
      4,
    movedOut:
      (endsIn(lead, 'moved') || tail.has('moved')) &&
      directionOf(context) === 'pickup' &&
      4,
    changedFrom: lead.has('change') && leadsOn && 4,
    // "(was Bulevardi 12)"
    onlyWas: lead.has('past') && !lead.words[1] && 1,
    was: !isMove && (lead.has('past') || tail.words[0]?.is('past')) && 1,
    oldSomething:
      !isMove && !isUsed && lead.after('old')?.has('goods') === false && 1,
    // "Skelbime parašyta Ozo 25, bet iš tikrųjų Ozo 18"
    onRecord:
      (lead.has('recorded') || tail.has('recorded')) &&
      (isConceded(context) && !hasRole ? 2 : 1),
    old: !isMove && ((lead.governs('old') && !isUsed) || isCalledOld) && 3,
  });
}

function weighAside(context: Context, hasRole: boolean): number {
  const { message, mention, approach, opening, preface, lead, tail } = context;
  // A name and a title above an address, at the foot of a mail.
  const isLastBlock =
    !context.next && opening.isEmpty && approach.clauses.length > 2;
  return weigh({
    aside: (endsIn(lead, 'aside') || lead.governs('nearby')) && 4,
    billed:
      (endsIn(approach, 'billing') ||
        (lead.has('billing') && !lead.has('goods'))) &&
      4,
    signed:
      endsIn(message.before(mention, 'turn'), 'closing') &&
      !lead.has('be', 'home') &&
      4,
    calledAside: tail.saysOnly('aside', 'nearby', 'billing') && 2,
    atWork: !hasRole && (preface.has('work') || tail.has('work')) && 2,
    // "Asun Bulevardi 12, mutta sohva on Siilitie 9"
    conceded: !hasRole && isConceded(context) && 2,
    unprompted:
      !hasRole &&
      (opening.has('home', 'bought') ||
        approach.has('company') ||
        isLastBlock) &&
      1,
    workInPassing:
      hasRole && preface.has('work') && !preface.has(...verbs) && 1,
  });
}

export const objectionTo = (
  context: Context,
  hasRole: boolean,
  isMove: boolean,
): Objection =>
  maxBy<Objection>(
    [
      { why: 'refused', weight: weighRefusal(context, hasRole) },
      { why: 'former', weight: weighPast(context, hasRole, isMove) },
      { why: 'not_a_stop', weight: weighAside(context, hasRole) },
    ],
    ({ weight }) => weight,
  )!;

/** Whether the writer is unsure of an address, or changes it in a way that was not understood. */
export function isUnclear(context: Context): boolean {
  const { message, lead, tail, sequel, onward, first, next } = context;
  const hedges = (clause: Passage) =>
    clause.has('unsure') &&
    (clause.has('number', 'address') ||
      (clause.saysOnly('unsure') && clause.last!.shares('sentence', first)));
  const changes = (clause: Passage) =>
    clause.has('moved', 'cancel') ||
    clause.saysOnly('change') ||
    (clause.has('address') && clause.has('correction', 'wrong', 'also'));
  // "Nej vänta, 14 ska det nog stå"
  const isStray = onward.words.slice(0, 40).some((word, at) => {
    const before = new Passage(onward.words.slice(Math.max(0, at - 6), at));
    const sentence = before.in('sentence', word);
    const isBare =
      at < 4 &&
      !sentence.words[2] &&
      !word.shares('sentence', first) &&
      !message.after(word);
    const isOwned =
      sentence.has('flat', 'sale', 'at', 'abbreviation') ||
      sentence.words.some(each => each.isNumeric || each.text.length === 1);
    return (
      /^\d{1,3}$/.test(word.text) &&
      !isOwned &&
      (isBare || before.has('correction'))
    );
  });
  return (
    (lead.has('unsure') && !lead.has(...verbs)) ||
    [tail, ...sequel].some(hedges) ||
    (!next && sequel.some(changes)) ||
    isStray
  );
}
