import { takeRightWhile } from 'es-toolkit';
import { overlap } from '../spans';
import { wordAfter, wordAt, wordsIn, type Message } from '../text/message';
import { has, is, isNumeric, type Word } from '../text/words';
import type { Mention } from './mention';
import { doorAt } from './street-phrases';

const cues = [
  'correction',
  'apology',
  'rather',
  'or',
  'not',
  'fresh',
  'wrong',
] as const;
const leadsToNumber = (word: Word): boolean =>
  is(
    word,
    ...cues,
    'filler',
    'be',
    'number',
    'address',
    'pickup',
    'dropoff',
    'to',
    'from',
  );

/** The number that a correction names as the wrong one: the 12 of "ei 12 vaan 14" and of "14, not 12". */
export function mistakenNumber(
  message: Message,
  { span }: Mention,
): string | undefined {
  const own = wordAt(message, span[0]).sentence;
  return message.words.find(
    (word, at, all) =>
      word.sentence === own &&
      word.span[0] !== span[0] &&
      /^\d/.test(word.text) &&
      has(
        takeRightWhile(
          all.slice(Math.max(0, at - 3), at),
          each => each.clause === word.clause && !isNumeric(each),
        ),
        'not',
      ),
  )?.text;
}

/** House numbers that stand without their street: "Eiku 28 B 7", "12 or 14", "What number?" "12". */
export function findLoneNumbers(
  message: Message,
  mentions: Mention[],
): Mention[] {
  const found: Mention[] = [];
  for (const [at, word] of message.words.entries()) {
    if (
      !/^[1-9]\d{0,2}(?!\d)/.test(word.text) ||
      [...mentions, ...found].some(({ span }) => overlap(span, word.span))
    )
      continue;
    const street = mentions.findLast(
      ({ span, query }) => query && span[1] <= word.span[0],
    );
    const door = street && doorAt(message, word.span[0], street.country);
    if (!door) continue;
    const since = wordsIn(message, [street.span[1], door[0]]);
    const lead = takeRightWhile(since.slice(-8), leadsToNumber);
    const next = wordAfter(message, door[1]);
    const mention: Mention = {
      kind: 'number',
      span: door,
      country: street.country,
    };

    const isDenied = lead.some(
      each => is(each, 'not') && each.clause === word.clause,
    );
    const isCorrection =
      has(lead, ...cues) ||
      is(next, 'correction') ||
      mistakenNumber(message, mention);
    const isAnswer = street.kind === 'street' && has(since.slice(-6), 'number');
    // "Hinta 50 €, eiku 40" corrects the price.
    const rival = message.words[at - lead.length - 1];
    const isOtherNumber =
      rival &&
      since.includes(rival) &&
      isNumeric(rival) &&
      rival.sentence === word.sentence &&
      !has(lead, 'number', 'address') &&
      !street.query?.door.includes(rival.text);
    const standsAlone =
      !next ||
      (next.senses.length > 0 && !is(next, 'counted', 'goods', 'afterHour')) ||
      next.text.startsWith('|');
    if (
      (isCorrection || isAnswer) &&
      !isDenied &&
      !isOtherNumber &&
      standsAlone
    )
      found.push(mention);
  }
  return found;
}

/** The door that a lone number makes of an earlier one. The flat stays unless the number brings its own. */
export function amendDoor(
  door: string,
  number: string,
  mistaken?: string,
): string {
  if (!/^\d+[a-z]?$/i.test(number)) return number;
  const parts = door.split(/(\d+[a-z]?\b)/i);
  const at = mistaken
    ? parts.findIndex(part => parseInt(part) === Number(mistaken))
    : -1;
  return door ? parts.with(at < 0 ? 1 : at, number).join('') : number;
}
