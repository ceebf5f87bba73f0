import type { StopRole } from '@cargo-ride/contract';
import { maxBy } from 'es-toolkit';
import { weigh, type Evidence } from '../evidence';
import type { Sense } from '../lexicon';
import { roleOfEndings } from '../profiles';
import type { Message } from '../text/message';
import {
  governs,
  has,
  is,
  isLight,
  wordsAfter,
  type Word,
} from '../text/words';
import type { Context } from './context';

export const opposite = { pickup: 'dropoff', dropoff: 'pickup' } as const;
const roles = ['pickup', 'dropoff'] as const;
const prepositions = { pickup: 'from', dropoff: 'to' } as const;
const parties = { pickup: 'sender', dropoff: 'recipient' } as const;

/** The role of the last word that is a verb of the trip, or one of some other senses. */
function lastRole(
  words: Word[],
  sensesOf: (role: StopRole, word: Word) => Sense[] = role => [role],
): StopRole | undefined {
  const roleOf = (word: Word) =>
    roles.find(role => is(word, ...sensesOf(role, word)));
  return words.map(roleOf).findLast(Boolean);
}

/** What "from" and "to" say, as words or as endings: "from our shop at", "osoitteeseen", "Siilitielle". */
export function directionOf({
  mention,
  opening,
  lead,
}: Context): StopRole | undefined {
  const after = wordsAfter(opening, 'from', 'to') ?? [];
  const reaches =
    !has(after, ...roles, 'come', 'be') &&
    (after.every(isLight) ||
      (after.length <= 4 &&
        (lead.length === 0 || is(after.at(-1), 'at', 'address'))));
  const places = lead
    .slice(-2)
    .filter(word => is(word, 'address', 'home', 'work'));
  const role =
    mention.direction ??
    roleOfEndings(
      mention.country,
      places.map(({ text }) => text),
    ) ??
    (reaches ? lastRole(opening, each => [prepositions[each]]) : undefined);
  const isInvitation =
    role === 'dropoff' && has(lead, 'come') && !has(lead, 'dropoff');
  return isInvitation || has(lead, 'moved') ? undefined : role;
}

/** Old and new addresses are the ends of the trip when somebody is moving house. */
export const isAboutMoving = ({ words }: Message): boolean =>
  has(words, 'moving') ||
  words.some(
    (word, at) =>
      is(word, 'old') &&
      words
        .slice(Math.max(0, at - 3), at)
        .some(each => is(each, 'pickup') && each.clause === word.clause),
  );

const isHeading = ({ plain }: Message, { span }: Word): boolean =>
  plain[span[1]] === ':';

interface Casting extends Context {
  role: StopRole;
  previousRole?: StopRole;
}

const hasRole: Evidence<Casting> = {
  direction: [4, each => directionOf(each) === each.role],
  // "Vie Bulevardi 12 -> Siilitie 9"
  leadsOn: [
    3,
    ({ role, onward, next, nextShares }) =>
      role === 'pickup' &&
      nextShares.clause &&
      (has(onward, 'to', 'toward') || next?.direction === 'dropoff') &&
      onward.every(word => is(word, 'to', 'toward', 'address')),
  ],
  verb: [
    2,
    ({ role, preface, tail }) =>
      (lastRole(preface) ?? (has(tail, 'not') ? undefined : lastRole(tail))) ===
      role,
  ],
  heading: [
    2,
    ({ role, approach, lead, message }) =>
      !lastRole(lead) &&
      lastRole(approach, (each, word) =>
        isHeading(message, word) ? [each, prepositions[each]] : [],
      ) === role,
  ],
  sentThere: [
    2,
    ({ role, sequel }) =>
      sequel.some(
        clause =>
          has(clause, 'there') &&
          !has(clause, 'not', 'cannot') &&
          lastRole(clause) === role,
      ),
  ],
  endOfMove: [
    2,
    ({ role, lead, message }) =>
      governs(lead, role === 'pickup' ? 'old' : 'fresh') &&
      isAboutMoving(message),
  ],
  listed: [
    2,
    ({ role, since, previousRole }) =>
      role === previousRole && since.length === 1 && is(since[0], 'and', 'or'),
  ],
  goodsThere: [
    1.75,
    ({ role, preface }) =>
      role === 'pickup' &&
      !lastRole(preface) &&
      (has(preface, 'lies') ||
        (has(preface, 'goods') && has(preface, 'be', 'at', 'home'))),
  ],
  earlierVerb: [
    1.5,
    ({ role, approach, preface }) =>
      !lastRole(preface) &&
      lastRole(
        approach.filter(
          word =>
            !approach.some(
              each => each.clause === word.clause && is(each, 'not', 'cannot'),
            ),
        ),
      ) === role,
  ],
  party: [
    1.25,
    ({ role, turn, approach, isQuestion }) =>
      !isQuestion &&
      lastRole([...turn.slice(0, 1), ...approach], each => [parties[each]]) ===
        role,
  ],
  laterVerb: [
    1,
    ({ role, sequel, first, nextShares }) =>
      !nextShares.sentence &&
      lastRole(
        sequel.flat().filter(word => word.sentence === first.sentence),
      ) === role,
  ],
  // "Where shall I bring it?" "Siilitie 9"
  askedFor: [
    1,
    ({ role, since, first, approach }) =>
      !lastRole(approach) &&
      lastRole(since.filter(({ turn }) => turn === first.turn - 1)) === role,
  ],
  toward: [
    1,
    ({ role, lead }) =>
      role === 'dropoff' &&
      governs(lead, 'toward') &&
      !has(lead, 'home', 'work', 'be', 'come'),
  ],
};

export interface Role {
  role?: StopRole;
  /** The sum of its evidence. */
  roleWeight: number;
}

/** From this weight on, the words themselves state the role, and it is no guess. */
export const statedRole = 1.75;

export function roleOf(context: Context, previousRole?: StopRole): Role {
  const weighed = roles.map(role => ({
    role,
    roleWeight: weigh(hasRole, { ...context, role, previousRole }),
  }));
  return weighed[0]!.roleWeight === weighed[1]!.roleWeight
    ? { roleWeight: 0 }
    : maxBy(weighed, ({ roleWeight }) => roleWeight)!;
}
