import { pattern } from '../../grammar/grammar';
import { scale } from '../evidence';
import { anyOf } from '../lexicon';
import { overlap, type Located } from '../spans';
import type { Mention, Message } from '../text/message';
import { doorAt } from './street-phrases';

const leadsUp = '~~~filler|be|number|address|verb|to|from';
const isHouse = scale(`
  corrected    1   correction|apology|rather|or|not|fresh|wrong ${leadsUp} @           -- Eiku 28
  corrected    1   @ (correction / ,? not digits)                                      -- 14, not 12
  answered     1   number ~~~ ;? _? @afterStreet                                       -- What number? 12
  sameFlat     2   @sameFlat
  denied      -9   not&!apology filler|be|number* @
  flat        -9   letter&capital @
  counts      -1   @ unknown|counted|goods
  otherNumber -1   (digits|aTime|aOther ~~~ (; ~~~)? / aFigure ~) @!withFlat&!namesOld   -- Hinta 50 €, eiku 40
  calledSo     1   (correction|not|wrong ~~~ number|address / number|address ~ correction|apology) ${leadsUp} @
`);
const maxNumbers = 16;
const denial = pattern('', `${anyOf('not')} (\\d+)`);

/** The number that a correction names as the wrong one: the 12 of "ei 12 vaan 14" and of "14, not 12". */
export const mistakenNumber = ({ text }: Message, { span }: Located): string =>
  denial.exec(text.rest.slice(Math.max(0, span[0] - 25), span[1] + 25))?.[1] ??
  'none';

/** House numbers that stand without their street. */
export function findLoneNumbers(message: Message, named: Mention[]): Mention[] {
  return message.words
    .filter(
      word =>
        /^[1-9]\d{0,2}(?!\d)/.test(word.text) &&
        !named.some(each => overlap(each, word)),
    )
    .slice(0, maxNumbers)
    .flatMap(({ span: [start] }): Mention | [] => {
      const { query, kind } =
        named.findLast(each => each.query && each.span[1] <= start) ?? {};
      const [door] = query ? doorAt(message.text, start, query.country) : [];
      if (!query || !door) return [];
      const [flat] = /\W.*\d$/.exec(message.quote(door)) ?? [];
      const surroundings = message.around(door, named, {
        afterStreet: kind === 'street',
        withFlat: flat,
        sameFlat: flat && query.door?.endsWith(flat),
        namesOld: query.door?.includes(mistakenNumber(message, door)),
      });
      return isHouse(surroundings) > 0 ? { ...door, kind: 'number' } : [];
    });
}

/** The door that a lone number makes of an earlier one. The flat stays unless the number brings its own. */
export function amendDoor(message: Message, door = '', by: Located): string {
  const [number, parts] = [message.quote(by), door.split(/(\d+[a-z]?\b)/i)];
  if (!door || !/^\d+[a-z]?$/i.test(number)) return number;
  const at = parts.indexOf(mistakenNumber(message, by));
  return parts.with(at < 0 ? 1 : at, number).join('');
}
