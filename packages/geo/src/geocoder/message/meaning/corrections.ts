import { sortBy } from 'es-toolkit';
import { fits, withFacts } from '../evidence';
import { amendDoor, mistakenNumber } from '../mentions/numbers';
import type { Mention, Message } from '../text/message';
import type { Address } from './addresses';
import { isCued, replaces, statedRole } from './wordings';

/** That a later address takes an earlier one's place. */
function weighPair(
  message: Message,
  newer: Address,
  older: Address,
  mentions: Mention[],
): number {
  const at = mentions.findIndex(({ span }) => span === newer.span);
  const [previous, next] = [mentions[at - 1]!, mentions[at + 1]!];
  const sameRole = older.role && older.role === newer.role;
  const since = sameRole ? message.around(newer, [older]) : newer.wording;
  const numbers = older.query?.door?.split(/\D+/);
  const facts = {
    cued: isCued(newer.wording) > 0,
    hinted: fits(
      since,
      '(correction|apology|moved ~~~ (; ~~~)? / fresh !goods*) @',
    ),
    follows: older.mentions.includes(previous),
    precedes: older.mentions.includes(next),
    afterEcho: previous?.kind === 'street',
    namesOld: numbers?.includes(mistakenNumber(message, newer)),
    sameStreet:
      older.query &&
      older.found?.place.street === (newer.found?.place.street ?? ''),
    [sameRole ? 'sameRole' : 'otherRole']: older.role && newer.role,
    olderRole: older.role,
    olderStated: older.roleWeight >= statedRole,
    withdrawn: older.why,
    objected:
      older.objection.weight > 0 && older.objection.why !== 'not_a_stop',
    asked: fits(older.wording, '@question'),
    later: older.turn !== newer.turn,
    otherSpeaker: older.turn.speaker !== newer.turn.speaker,
  };
  return replaces(withFacts(newer.wording, facts));
}
const [enough, beyondDoubt, clearLead] = [2, 2.5, 1];

/** Lets each address replace an earlier one, or marks it as the second of two alternatives. */
export function settleCorrections(
  message: Message,
  all: Address[],
  mentions: Mention[],
): void {
  for (const [at, newer] of all.entries()) {
    const isNumber = newer.kind === 'number';
    const candidates = all
      .filter((each, own) =>
        isNumber ? own < at && each.query : own < at || each.why,
      )
      .filter(({ heir, why }) => !newer.why && !heir && why !== 'not_a_stop')
      .map(older => ({
        older,
        weight: weighPair(message, newer, older, mentions),
      }));
    const [best, second] = sortBy(candidates.reverse(), [each => -each.weight]);
    if (!best) continue;
    const { older, weight } = best;
    if (isNumber) {
      const door = amendDoor(message, older.query!.door, newer);
      newer.query = { ...older.query!, door };
      newer.found = message.find(newer.query);
      newer.position = older.position + 1;
    }
    if (weight >= enough) {
      const isClear = older.why ?? weight - (second?.weight ?? 0) >= clearLead;
      if (weight < beyondDoubt || !isClear) newer.doubt = 'unclear';
      Object.assign(older, { why: older.why ?? 'corrected', heir: newer });
      if (newer.roleWeight < Math.min(older.roleWeight, statedRole))
        [newer.role, newer.roleWeight] = [older.role, older.roleWeight];
    } else if (candidates.some(each => !each.older.why)) {
      const isRival = !older.role || !newer.role || older.role === newer.role;
      if (isRival && fits(newer.wording, '(or light* / if ~) @'))
        newer.why = 'alternative';
      // A correction that found nothing to correct may have been misread.
      if (fits(newer.wording, 'correction ~~!digits|aFigure @'))
        newer.doubt = 'unclear';
    }
  }
}
