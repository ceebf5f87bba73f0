import type { StopRole } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import type { Span } from '../text';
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
    anyOf(`toimit(?:us*|uks*|a|atte*|atko|taa|takaa|etaan|ettav*|taisi*) vie vieda* viekaa vienti vietav* veisi* tuo(?=_(?:sen?|ne)_) pitaisi?_saada tuoda* tuokaa tuotko tuothan tuoisi*
      purku* kohde* maaranpaa* vastaanottaj* perill[ae] (?:minne|mihin)(?=:)
      leverans* leverer* lamna* mottagar*
      deliver* drop(?:ped)?(?:_(?:it|them))?(?:[-_]?off)? bring shipping ship_to destination recipient* receiver* (?<=^|\\n)to(?=:)
      pristat* (?:at|nu)vez* vezti vezkit* iskrov* iskraut* gavej* i(?=:)`),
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

/** Finnish says "from" and "to" with a word's ending. */
export function roleOfEnding(word: string): StopRole | undefined {
  if (/[aeiouy:][ls]ta$/.test(word)) return 'pickup';
  return /(?:lle|([aeiou])h?\1n|:[a-z]{1,2}n)$/.test(word)
    ? 'dropoff'
    : undefined;
}

// As in "from our shop at" and "į sandėlį adresu".
const upToAddress = String.raw`(?:(?: [a-z'’]+){1,3}(?:,| ${anyOf('at on in pa adresu')}))?[:\s]{0,3}$`;
const leadingUp = (preposition: string): RegExp =>
  pattern('', `(?:${preposition})`, upToAddress);
const fromWord = anyOf('from fran nuo osoitteesta');
const toWord = `${anyOf('(?<!(?:next|close)_)to till iki osoitteeseen')}|[-=]>|[→➡➜].?`;
const prepositions = { from: leadingUp(fromWord), to: leadingUp(toWord) };
/** Without their accents, "iš" and "į" are words of English and Swedish too. */
const withLithuanian = {
  from: leadingUp(`${fromWord}|\\bis`),
  to: leadingUp(`${toWord}|\\bi`),
};
const englishOrSwedish = pattern(
  '',
  anyOf(`the my our your his her it this that which and at to address place delivery destination pickup up off am live
    jag vi bor finns och pa det den hamta* adressen`),
);
const prepositionsIn = (text: string): typeof prepositions =>
  englishOrSwedish.test(text) ? prepositions : withLithuanian;
const comeWord = pattern(
  '',
  anyOf(
    'tule* tulla tulkaa tuu* tervetuloa come welcome kom komma valkom* atvaziuo* atvyk* ateik* uzsuk*',
  ),
  '[^.!?]*$',
);

/** What the grammar around an address says. Whoever is asked to come to it may be fetching or bringing. */
function directionOf(
  { plain }: Message,
  { span, inflected }: Addressed,
): StopRole | undefined {
  const before = textBefore(plain, span[0]);
  const endings = inflected.map(roleOfEnding);
  if (endings.includes('pickup')) return 'pickup';
  const { from, to } = prepositionsIn(before);
  const [fromAt, toAt] = [before.search(from), before.search(to)];
  if (endings.includes('dropoff') || toAt > fromAt)
    return comeWord.test(before) ? undefined : 'dropoff';
  return fromAt >= 0 ? 'pickup' : undefined;
}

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
export const rolesOf = (
  message: Message,
  words: RoleWord[],
  addresses: Addressed[],
): (StopRole | undefined)[] =>
  addresses.map(
    (address, at) =>
      directionOf(message, address) ??
      wordFor(
        message,
        words,
        address.span,
        addresses[at - 1]?.span,
        addresses[at + 1]?.span,
      )?.role,
  );

const addressWord = pattern(
  '',
  anyOf(
    'osoit* os adress* address adres(?:as|u|a) gatve at pa asun asumme gyvenu gyvenam* esu stovi randasi lauk(?:iu|siu) sijait* sijainti',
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
    [addressWord, ...Object.values(prepositionsIn(before))].some(lead =>
      lead.test(before),
    ) ||
    words.some(
      word =>
        word.span[1] <= span[0] &&
        /^(?: [a-z]+){0,2}[-:\s]*$/.test(textBetween(message, word.span, span)),
    )
  );
}
