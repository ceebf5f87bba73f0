import { sortBy } from 'es-toolkit';
import { weigh } from '../evidence';
import { mistakenNumber } from '../mentions/numbers';
import type { Address } from './addresses';
import type { Context } from './context';
import { statedRole } from './roles';

export const speakerOf = ({ message, first }: Context): string | undefined =>
  message.text.turns[first.of.turn]?.speaker;

const isWithdrawn = ({ why }: Address) => why === 'refused' || why === 'former';

/** A cue stands right by the address: "eiku", "sorry", "no,", "the new one is", "instead". */
function isCued(
  { since, lead, tail, sequel, mention, first }: Context,
  isMove: boolean,
): boolean {
  const own = since.in('turn', first);
  const isAnswer =
    own.governs('not') &&
    !lead.has('not') &&
    own.clauses.findLast(clause => clause.has('not'))!.saysOnly('not');
  const closing = sequel.length === 1 ? sequel[0]!.in('sentence', first) : tail;
  return (
    isAnswer ||
    own.governs('correction', 'apology', 'wrong') ||
    (!isMove && (lead.governs('fresh', 'moved') || tail.saysOnly('fresh'))) ||
    [tail, closing].some(clause => clause.saysOnly('correction')) ||
    (mention.kind === 'number' && !lead.governs('or'))
  );
}

/** That a later address takes an earlier one's place. */
function weighReplacing(newer: Address, older: Address, cued: boolean): number {
  const { message, mention, first, since, opening, lead, tail, next } =
    newer.context;
  const between = message.between(
    older.context.mention.span[1],
    mention.span[0],
  );
  const isLoneNumber = mention.kind === 'number';
  const street = older.found?.place.street;
  const isSameStreet =
    street !== undefined && street === newer.found?.place.street;
  const isSameRole = older.role !== undefined && older.role === newer.role;
  const isLaterTurn = older.context.first.of.turn < first.of.turn;
  const isNeighbour = older.mentions.some(
    each => each.next === mention || each.mention === next,
  );
  const isHinted =
    (isSameRole ? between : since).has('correction', 'apology', 'moved') ||
    lead.after('fresh')?.has('goods') === false;
  const isAdded =
    opening.has('also', 'if') || tail.has('also') || lead.governs('or');
  return weigh({
    cued: cued && 3,
    namesItsNumber:
      isLoneNumber &&
      older.query?.door
        ?.split(/\D+/)
        .includes(mistakenNumber(message, mention) ?? '-') &&
      3,
    // "Älä tuo Bulevardi 12, vaan Siilitie 9"
    fillsItsPlace: isWithdrawn(older) && isNeighbour && 3,
    cueEarlier: isHinted && !cued && 1.5,
    objectedTo:
      (isHinted || cued) &&
      older.objection.weight > 0 &&
      older.objection.why !== 'not_a_stop' &&
      1,
    // "The order says Bulevardi 12, but I want it at Siilitie 9"
    contrasts:
      isNeighbour &&
      opening.has('but', 'rather') &&
      (isSameRole || !older.role) &&
      !opening.has('not') &&
      1,
    answersIt: isLaterTurn && older.context.isQuestion && 1.5,
    sameStreet: isSameStreet && (cued ? 2.5 : 1),
    // "Bulevardin numero onkin 14"
    namesItsStreet:
      isLoneNumber &&
      older.mentions.some(
        each => each.mention.kind === 'street' && each.next === mention,
      ) &&
      3,
    sameRole: isSameRole && 1,
    sameRoleStated:
      isSameRole &&
      Math.min(older.roleWeight, newer.roleWeight) >= statedRole &&
      0.5,
    laterTurn: isLaterTurn && (isSameRole || isSameStreet) && 1,
    rightAfter:
      cued &&
      !isLaterTurn &&
      between.isLight('correction', 'apology', 'not', 'rather', 'wrong') &&
      1,
    otherSpeaker:
      speakerOf(older.context) !== speakerOf(newer.context) &&
      !older.context.isQuestion &&
      !isSameRole &&
      -1,
    otherRole:
      older.role &&
      newer.role &&
      !isSameRole &&
      !(isLoneNumber && newer.roleWeight < statedRole) &&
      -9,
    added: isAdded && !isWithdrawn(older) && !opening.has('correction') && -9,
  });
}
const [enough, beyondDoubt, clearLead] = [2, 2.5, 1];

/** The address that a later one replaces, if any. It is certain if the evidence is strong, and for that one alone. */
export function replacedBy(
  newer: Address,
  candidates: Address[],
  isMove: boolean,
): { older?: Address; isCertain: boolean } {
  const cued = isCued(newer.context, isMove);
  const [best, second] = sortBy(
    candidates
      .toReversed()
      .map(older => ({ older, weight: weighReplacing(newer, older, cued) })),
    [({ weight }) => -weight],
  );
  if (!best || best.weight < enough) {
    // A correction that found nothing to correct may have been misread.
    const rest = newer.context.approach.after('correction');
    return {
      isCertain:
        !rest ||
        rest.words.some(word => word.isNumeric) ||
        candidates.every(({ why }) => why),
    };
  }
  const isAlone =
    isWithdrawn(best.older) || best.weight - (second?.weight ?? 0) >= clearLead;
  return {
    older: best.older,
    isCertain: best.weight >= beyondDoubt && isAlone,
  };
}
