import { sortBy } from 'es-toolkit';
import { weigh, type Evidence } from '../evidence';
import { mistakenNumber } from '../mentions/numbers';
import { wordsIn } from '../text/message';
import { governs, has, is, isLight, saysOnly, type Word } from '../text/words';
import type { Address } from './addresses';
import { isAboutMoving, statedRole } from './roles';

interface Pair {
  older: Address;
  newer: Address;
  /** The words from the one to the other. */
  between: Word[];
}

const speakerOf = ({ context: { message, first } }: Address) =>
  message.turns[first.turn]?.speaker;
const isSameStreet = ({ older, newer }: Pair): boolean =>
  older.found?.place.street !== undefined &&
  older.found.place.street === newer.found?.place.street;
const isSameRole = ({ older, newer }: Pair): boolean =>
  older.role !== undefined && older.role === newer.role;
const isWithdrawn = ({ why }: Address): boolean =>
  why === 'refused' || why === 'former';

/** A cue stands right by the address: "eiku", "sorry", "no,", "the new one is", "instead". */
function isCued({
  context: { since, lead, tail, sequel, message, mention, first },
}: Address): boolean {
  const own = since.filter(({ turn }) => turn === first.turn);
  return (
    governs(own, 'correction', 'apology', 'wrong') ||
    (governs(own, 'not') &&
      !has(lead, 'not') &&
      saysOnly(
        own.filter(
          ({ clause }) =>
            clause === own.findLast(word => is(word, 'not'))?.clause,
        ),
        'not',
      )) ||
    (governs(lead, 'fresh', 'moved') && !isAboutMoving(message)) ||
    [tail, sequel[0] ?? []].some(
      clause =>
        saysOnly(clause, 'correction') &&
        clause[0]!.sentence === first.sentence &&
        !sequel[1],
    ) ||
    (mention.kind === 'number' && !governs(lead, 'or'))
  );
}

/** That a later address takes an earlier one's place. */
const replaces: Evidence<Pair> = {
  cued: [3, ({ newer }) => isCued(newer)],
  cueEarlier: [
    1.5,
    pair =>
      !isCued(pair.newer) &&
      has(
        isSameRole(pair) ? pair.between : pair.newer.context.since,
        'correction',
        'apology',
        'moved',
      ),
  ],
  namesItsNumber: [
    3,
    ({ older, newer: { context } }) =>
      context.mention.kind === 'number' &&
      older.query?.door
        .split(/\D+/)
        .includes(mistakenNumber(context.message, context.mention) ?? '-'),
  ],
  // "Älä tuo Bulevardi 12, vaan Siilitie 9"
  fillsItsPlace: [
    3,
    ({ older, newer }) =>
      isWithdrawn(older) &&
      older.mentions.some(each =>
        [each.next, newer.context.next].some(
          (next, at) => next === [newer.context.mention, each.mention][at],
        ),
      ),
  ],
  answersIt: [
    1.5,
    ({ older, newer }) =>
      older.context.isQuestion &&
      older.context.first.turn < newer.context.first.turn,
  ],
  sameStreet: [1, isSameStreet],
  sameRole: [1, isSameRole],
  sameRoleStated: [
    0.5,
    pair =>
      isSameRole(pair) &&
      Math.min(pair.older.roleWeight, pair.newer.roleWeight) >= statedRole,
  ],
  laterTurn: [
    1,
    pair =>
      pair.older.context.first.turn < pair.newer.context.first.turn &&
      (isSameRole(pair) || isSameStreet(pair)),
  ],
  rightAfter: [
    1,
    ({ older, newer, between }) =>
      isCued(newer) &&
      older.context.first.turn === newer.context.first.turn &&
      between.every(
        word =>
          isLight(word) ||
          is(word, 'correction', 'apology', 'not', 'rather', 'wrong'),
      ),
  ],
  otherSpeaker: [
    -1,
    pair =>
      speakerOf(pair.older) !== speakerOf(pair.newer) &&
      !pair.older.context.isQuestion &&
      !isSameRole(pair),
  ],
  otherRole: [
    -9,
    ({ older, newer }) =>
      older.role &&
      newer.role &&
      older.role !== newer.role &&
      !(
        newer.context.mention.kind === 'number' && newer.roleWeight < statedRole
      ),
  ],
  added: [
    -9,
    ({ older, newer: { context } }) =>
      !isWithdrawn(older) &&
      (has([...context.opening, ...context.tail], 'also', 'if') ||
        governs(context.lead, 'or')) &&
      !has(context.opening, 'correction'),
  ],
};
const enough = 2;
const beyondDoubt = 2.5;
const clearLead = 1;

/** The address that a later one replaces, if any. It is `certain` if the evidence is strong, and for that one alone. */
export function replacedBy(
  newer: Address,
  candidates: Address[],
): { older: Address; isCertain: boolean } | undefined {
  const { message, mention } = newer.context;
  const [best, second] = sortBy(
    candidates.toReversed().map(older => ({
      older,
      weight: weigh(replaces, {
        older,
        newer,
        between: wordsIn(message, [
          older.context.mention.span[1],
          mention.span[0],
        ]),
      }),
    })),
    [({ weight }) => -weight],
  );
  if (!best || best.weight < enough) return undefined;
  const isAlone =
    !second ||
    best.weight - second.weight >= clearLead ||
    isWithdrawn(best.older);
  return {
    older: best.older,
    isCertain: best.weight >= beyondDoubt && isAlone,
  };
}
