import { pick, sortBy } from 'es-toolkit';
import { fits, weigh } from '../evidence';
import type { Searcher } from '../mentions/mention';
import { amendDoor, mistakenNumber } from '../mentions/numbers';
import type { Message } from '../text/message';
import type { Address } from './addresses';
import { statedRole, wordedAsCorrection } from './wordings';

export const speakerOf = (
  message: Message,
  address: Address,
): string | undefined =>
  message.text.turns[message.firstOf(address).of.turn]?.speaker;

/** That a later address takes an earlier one's place. */
function weighReplacing(
  message: Message,
  newer: Address,
  older: Address,
  all: Address[],
): number {
  const says = (wording: string) => fits(newer.wording, wording);
  const cue = wordedAsCorrection(newer.wording);
  const mentions = sortBy(
    all.flatMap(each => each.mentions),
    [({ span }) => span[0]],
  );
  const at = mentions.findIndex(({ span }) => span === newer.span);
  const follows = older.mentions.includes(mentions[at - 1]!);
  const isNumber = newer.kind === 'number';
  const sameStreet =
    Boolean(older.query) &&
    older.found?.place.street === (newer.found?.place.street ?? '');
  const sameRole = older.role !== undefined && older.role === newer.role;
  const isLater =
    message.firstOf(older).of.turn < message.firstOf(newer).of.turn;
  const isQuestion = fits(older.wording, '@question');
  const hint = '(correction|apology|moved ~~~ (; ~~~)? / fresh !goods*) @';
  const isHinted = fits(
    sameRole ? message.around(newer, [older]) : newer.wording,
    hint,
  );
  return weigh({
    wording: (cue > 0 || !older.why) && cue,
    hinted: cue === 0 && isHinted && 1.5,
    // "Älä tuo Bulevardi 12, vaan Siilitie 9"
    fillsItsPlace:
      older.why && (follows || older.mentions.includes(mentions[at + 1]!)) && 6,
    namesItsNumber:
      isNumber &&
      older.query?.door
        ?.split(/\D+/)
        .includes(mistakenNumber(message, newer)) &&
      3,
    namesItsStreet:
      isNumber && follows && mentions[at - 1]!.kind === 'street' && 3,
    answersIt: isLater && isQuestion && 1.5,
    sameStreet: sameStreet && (cue > 0 ? 2.5 : 1),
    sameRole: sameRole && (older.roleWeight < statedRole ? 1 : 1.5),
    laterTurn: isLater && (sameRole || sameStreet) && 1,
    rightAfter:
      follows &&
      says('# ~~~soft|correction|not|rather|wrong @') &&
      cue > 0 &&
      1,
    contrasts:
      follows && (sameRole || !older.role) && says('but|rather !not* @') && 1,
    objectedTo:
      (isHinted || cue > 0) &&
      older.objection.weight > 0 &&
      older.objection.why !== 'not_a_stop' &&
      1,
    otherSpeaker:
      speakerOf(message, older) !== speakerOf(message, newer) &&
      !isQuestion &&
      !sameRole &&
      -1,
    otherRole:
      older.role &&
      newer.role &&
      !sameRole &&
      !(isNumber && newer.roleWeight < statedRole) &&
      -20,
  });
}
const [enough, beyondDoubt, clearLead] = [2, 2.5, 1];

/** Lets each address replace an earlier one, or marks it as the second of two alternatives. */
export function settleCorrections(
  message: Message,
  all: Address[],
  searcher: Searcher,
): void {
  for (const [at, newer] of all.entries()) {
    if (newer.why) continue;
    const isNumber = newer.kind === 'number';
    const candidates = all
      .filter(
        (each, own) =>
          (own < at || (each.why && !isNumber)) && (each.query || !isNumber),
      )
      .filter(({ heir, why }) => !heir && why !== 'not_a_stop')
      .map(older => ({
        older,
        weight: weighReplacing(message, newer, older, all),
      }));
    const [best, second] = sortBy(candidates.reverse(), [each => -each.weight]);
    if (!best) continue;
    const { older, weight } = best;
    if (isNumber) {
      const door = amendDoor(message, older.query!.door, newer);
      newer.query = { ...older.query!, door };
      Object.assign(newer, {
        kind: 'address',
        found: searcher.find(newer.query),
      });
    }
    if (weight >= enough) {
      const lead = older.why ? clearLead : weight - (second?.weight ?? 0);
      newer.isUnclear ||= weight < beyondDoubt || lead < clearLead;
      Object.assign(older, { why: older.why ?? 'corrected', heir: newer });
      if (isNumber) newer.position = older.position;
      if (newer.roleWeight < Math.min(older.roleWeight, statedRole))
        Object.assign(newer, pick(older, ['role', 'roleWeight']));
    } else if (candidates.some(({ older: each }) => !each.why)) {
      const isRival = !older.role || !newer.role || older.role === newer.role;
      if (isRival && fits(newer.wording, '(or light* / if ~) @'))
        newer.why = 'alternative';
      // A correction that found nothing to correct may have been misread.
      newer.isUnclear ||= fits(newer.wording, 'correction ~~!digits|aFigure @');
    }
  }
}
