import { pattern } from '../grammar/grammar';
import { isTown } from '../search/mentions';
import type { Span } from '../text';
import { roleOfEnding } from './directions';
import type { Locality, Neighbours } from './localities';
import { inSame, textBetween, type Message } from './message';
import { townLabel } from './other-numbers';
import type { RoleWord } from './roles';
import { anyOf, textBefore, type Located } from './spans';

/** A town that is named apart from an address, and may still be where it is. */
export interface Setting extends Located {
  /** The words leave no doubt: "Sohva on Turussa. Osoite on Eerikinkatu 14". */
  isFirm: boolean;
}

export const locative = /(?:ssa|lla|[aeiouy]je?|[^aeiou]e)$/;
const inWord = /\bin? $/;
const label = pattern('', `${townLabel}: ?$`);
const isIn = pattern(
  '',
  anyOf(
    "on ovat olen oon olemme ollaan asun asumme asuu sijait* is are am i'm it's live lives located ar finns bor yra esu esam* gyven* stovi randasi",
  ),
  '(?: in?)? $',
);
const thatIsIn = pattern(
  '',
  anyOf(
    "(?:se|tama|tuo|joka|paikka|osoite)_on siis eli (?:it|that|this|which)(?:'s|_is) det_ar tai cia",
  ),
  '(?: in?)? $',
);
const endsClause = pattern('', `^ ?(?:[^a-z ]|$|${anyOf('ja and och ir')})`);
const contrast = pattern('', anyOf('mutta mut but men bet taciau'));

export function findSetting(
  message: Message,
  address: Span,
  localities: Locality[],
  roleWords: RoleWord[],
  { previous, next }: Neighbours,
): Setting | undefined {
  const { plain } = message;
  const rolesBetween = (start: number, end: number) =>
    roleWords
      .filter(({ span }) => span[0] >= start && span[1] <= end)
      .map(({ role }) => role);

  function read({ span, name }: Locality): Setting | [] {
    const isInReach =
      span[0] >= (previous?.[1] ?? 0) && span[1] <= (next?.[0] ?? Infinity);
    if (!isInReach || !name?.areas.some(isTown)) return [];
    const [town, before] = [plain.slice(...span), textBefore(plain, span[0])];
    const precedes = span[0] < address[0];
    const turns = precedes
      ? rolesBetween(span[1], address[0])
      : rolesBetween(address[1], span[0]);
    // In a list of two stops, a town's line follows its own street.
    if (label.test(before))
      return precedes && previous
        ? []
        : { span, isFirm: precedes || turns.length === 0 };

    // "Nouto Oulusta. Osoite on Kirkkokatu 5"
    const isTripEnd = roleWords.some(
      word =>
        word.role === roleOfEnding(town) &&
        inSame('clause', message, word.span, span),
    );
    if (isTripEnd)
      return precedes &&
        turns.length === 0 &&
        /osoit/.test(textBetween(message, span, address))
        ? { span, isFirm: true }
        : [];

    if (!locative.test(town) && !inWord.test(before)) return [];
    if (!precedes) return { span, isFirm: thatIsIn.test(before) };
    if (previous && thatIsIn.test(before)) return [];
    const isStated = isIn.test(before) && endsClause.test(plain.slice(span[1]));
    return {
      span,
      isFirm:
        isStated &&
        !turns.includes('dropoff') &&
        !contrast.test(textBetween(message, span, address)),
    };
  }

  const settings = localities.flatMap(read);
  return settings.findLast(({ isFirm }) => isFirm) ?? settings[0];
}
