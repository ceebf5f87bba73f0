import type { StopRole } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import { anyOf } from './spans';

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
  anyOf(`the my our your his her it this that which and at address place delivery destination pickup up off am live
    jag vi bor finns och pa det den hamta* adressen`),
);

/** What the last "from" or "to" before an address says. */
export function roleOfPreposition(before: string): StopRole | undefined {
  const { from, to } = englishOrSwedish.test(before)
    ? prepositions
    : withLithuanian;
  const [fromAt, toAt] = [before.search(from), before.search(to)];
  if (fromAt === toAt) return undefined;
  return fromAt > toAt ? 'pickup' : 'dropoff';
}

const comeWord = pattern(
  '',
  anyOf(
    'tule* tulla tulkaa tuu tuut* tervetuloa come welcome kom komma valkom* atvaziuo* atvyk* ateik* uzsuk*',
  ),
  '[^.!?]*$',
);

/** What the grammar around an address says. Whoever is asked to come to it may be fetching or bringing. */
export function directionOf(
  before: string,
  inflected: string[],
): StopRole | undefined {
  const endings = inflected.flatMap(word => roleOfEnding(word) ?? []);
  const role = endings.includes('pickup')
    ? 'pickup'
    : (endings[0] ?? roleOfPreposition(before));
  return role === 'dropoff' && comeWord.test(before) ? undefined : role;
}
