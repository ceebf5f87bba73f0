import type { StopRole } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import type { Span } from '../text';
import { directionOf, roleOfPreposition } from './directions';
import { inSame, textBetween, type Message } from './message';
import {
  anyOf,
  inTextOrder,
  spansOf,
  textBefore,
  withoutOverlaps,
  type Located,
} from './spans';

/** A word that says which end of the trip is spoken of. */
export interface RoleWord extends Located {
  role: StopRole;
}

const roleWords: Record<StopRole, RegExp> = {
  pickup: pattern(
    'g',
    anyOf(`nout* noud* hae haen haet* hakea hakee hakemaan hakekaa hakisi* haku hakuosoite lahto* lahettaj* myyja* mista(?=:)
      (?:av|upp)?hamt* avsandar* saljar*
      pick(?:ed|ing)?(?:_(?:it|them|this))?[-_]?up collect* fetch sender* seller* origin (?<=^|\\n)from(?=:)
      pa(?:si)?i?imt* pa(?:si)?imk* pa(?:si)?ims* paemim* atsiim* atsiemim* pakrov* pakraut* siuntej* pardavej* is(?=:)`),
  ),
  dropoff: pattern(
    'g',
    anyOf(`toimit(?:us*|uks*|a|atte*|atko|taa|takaa|etaan|ettav*|taisi*) vie vieda* viekaa vienti vietav* veisi* tuo(?=_(?:sen?_|ne_|*_\\d)) pitaisi?_saada tuoda* tuokaa tuotko tuothan tuoisi*
      purku* kohde* maaranpaa* vastaanottaj* ostaj* perill[ae] (?:minne|mihin)(?=:)
      leverans* leverer* lamna* mottagar* kopar*
      deliver* drop(?:ped)?(?:_(?:it|them))?(?:[-_]?off)? bring shipping ship_to destination recipient* receiver* buyer* (?<=^|\\n)to(?=:)
      pristat* (?:at|nu)vez* vezti vezkit* iskrov* iskraut* gavej* pirkej* i(?=:)`),
  ),
};

export const findRoleWords = ({ plain }: Message): RoleWord[] =>
  inTextOrder(
    withoutOverlaps(
      (['pickup', 'dropoff'] as const).flatMap(role =>
        spansOf(plain, roleWords[role]).map(span => ({ span, role })),
      ),
    ),
  ).filter(({ span }) => !/^:[^\n]*@/.test(plain.slice(span[1])));

export interface Addressed extends Located {
  /** Its words that may bear a Finnish case ending. */
  inflected: string[];
}

/** The nearest role word that leads up to an address, else one that follows in its sentence. */
function wordFor(
  message: Message,
  words: RoleWord[],
  span: Span,
  previous?: Span,
  next?: Span,
): RoleWord | undefined {
  const trailsPrevious = (word: RoleWord) =>
    previous &&
    inSame('clause', message, previous, word.span) &&
    !inSame('clause', message, word.span, span) &&
    !textBetween(message, word.span, span).includes(':');
  const leading = words.findLast(
    word =>
      word.span[0] >= (previous?.[1] ?? 0) &&
      word.span[1] <= span[0] &&
      !trailsPrevious(word),
  );
  const isHeading =
    leading && /^[:\s]*$/.test(textBetween(message, leading.span, span));
  if (
    leading &&
    (isHeading || inSame('paragraph', message, leading.span, span))
  )
    return leading;
  return words.find(
    word =>
      word.span[0] >= span[1] &&
      inSame('sentence', message, span, word.span) &&
      !(
        next &&
        (word.span[0] > next[0] || inSame('clause', message, word.span, next))
      ),
  );
}

/** The role that the words give each address, if any. */
export function rolesOf(
  message: Message,
  words: RoleWord[],
  addresses: Addressed[],
): (StopRole | undefined)[] {
  const spans = addresses.map(({ span }) => span);
  const directions = addresses.map(({ span, inflected }, at) => {
    const sincePrevious = message.plain.slice(spans[at - 1]?.[1], span[0]);
    return directionOf(
      textBefore(sincePrevious, sincePrevious.length),
      inflected,
    );
  });
  return spans.map((span, at) => {
    const named = wordFor(
      message,
      words,
      span,
      spans[at - 1],
      spans[at + 1],
    )?.role;
    // In "Deliver Bulevardi 12 to Siilitie 9" the verb is about the second.
    return directions[at] ?? (directions.includes(named) ? undefined : named);
  });
}

const addressWord = pattern(
  '',
  anyOf(
    'osoit* osote os adress* address adres(?:as|u|a) gatve at pa asun asumme gyvenu gyvenam* esu yra stovi randasi lauk(?:iu|siu) sijait* sijainti',
  ),
  String.raw`(?: ${anyOf('on is ar yra')})?[-.:\s]{0,3}$`,
);

/** Whether the words just before a span announce a place. */
export function isAnnounced(
  message: Message,
  words: RoleWord[],
  span: Span,
): boolean {
  const before = textBefore(message.plain, span[0]);
  return (
    addressWord.test(before) ||
    roleOfPreposition(before) !== undefined ||
    words.some(
      word =>
        word.span[1] <= span[0] &&
        /^(?: [a-z]+){0,2}[-:\s]*$/.test(textBetween(message, word.span, span)),
    )
  );
}
