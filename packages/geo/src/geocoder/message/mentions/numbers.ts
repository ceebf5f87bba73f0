import { takeRightWhile } from 'es-toolkit';
import { overlap, type Located } from '../spans';
import type { Message } from '../text/message';
import { Passage } from '../text/words';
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
const leadsUp = [
  'filler',
  'be',
  'number',
  'address',
  'pickup',
  'dropoff',
  'to',
  'from',
] as const;
const maxNumbers = 30;

/** The number that a correction names as the wrong one: the 12 of "ei 12 vaan 14" and of "14, not 12". */
export const mistakenNumber = (
  message: Message,
  number: Located,
): string | undefined =>
  message
    .between(number.span[0] - 40, number.span[1] + 40)
    .in('sentence', message.firstOf(number))
    .words.find(
      word =>
        /^\d/.test(word.text) &&
        !overlap(word, number) &&
        message.before(word, 'clause').governs('not'),
    )?.text;

/** House numbers that stand without their street: "Eiku 28 B 7", "12 or 14", "What number?" "12". */
export function findLoneNumbers(message: Message, named: Mention[]): Mention[] {
  const found: Mention[] = [];
  const numbers = message.words.filter(
    word =>
      /^[1-9]\d{0,2}(?!\d)/.test(word.text) &&
      !named.some(each => overlap(each, word)),
  );
  for (const word of numbers.slice(0, maxNumbers)) {
    const street = named.findLast(
      ({ span, query }) => query && span[1] <= word.span[0],
    );
    const door = street && doorAt(message.text, word.span[0], street.country);
    if (!door || found.some(each => overlap(each, word))) continue;
    const since = message.between(street.span[1], word.span[0]).words;
    const lead = new Passage(
      takeRightWhile(since.slice(-8), each => each.is(...cues, ...leadsUp)),
    );
    const next = message.after(door);
    const rival = since.findLast(
      each =>
        each.isNumeric &&
        (each.shares('sentence', word) ||
          !['code', 'phone', 'floor'].includes(each.figure?.kind ?? '')),
    );

    const [flat] = /\W.*\d$/.exec(message.quote(door)) ?? [];
    const isCorrection =
      (flat && street.query?.door?.endsWith(flat)) ||
      lead.has(...cues) ||
      next?.is('correction') ||
      mistakenNumber(message, door);
    const isAnswer =
      street.kind === 'street' &&
      since.slice(-6).some(each => each.is('number'));
    const isDenied = lead.in('clause', word).has('not');
    // "Hinta 50 €, eiku 40" corrects the price.
    const isOtherNumber =
      rival &&
      !lead.has('number', 'address') &&
      !street.query?.door?.includes(rival.text) &&
      door.span[1] === word.span[1];
    const isFlat =
      since.at(-1)?.text.length === 1 && since.at(-1)!.isCapitalised;
    const counts = (next?.isUnknown && !flat) || next?.is('counted', 'goods');
    if (
      (isCorrection || isAnswer) &&
      !isDenied &&
      !isOtherNumber &&
      !isFlat &&
      !counts
    )
      found.push({ ...door, kind: 'number', country: street.country });
  }
  return found;
}

/** The door that a lone number makes of an earlier one. The flat stays unless the number brings its own. */
export function amendDoor(message: Message, door = '', by: Located): string {
  const [number, mistaken] = [message.quote(by), mistakenNumber(message, by)];
  if (!door || !/^\d+[a-z]?$/i.test(number)) return number;
  const parts = door.split(/(\d+[a-z]?\b)/i);
  const at = parts.findIndex(part => parseInt(part) === Number(mistaken));
  return parts.with(at < 0 ? 1 : at, number).join('');
}
