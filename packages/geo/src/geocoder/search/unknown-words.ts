import { sumBy } from 'es-toolkit';
import { costs } from '../costs';
import type { Token } from '../text';
import { isTown } from './mentions';
import type { Reading } from './reading';
import type { Lead } from './shortlist';

/** A company's name is one slip, however many words it has. */
const slipsCost = (words: Token[]): number =>
  sumBy(words, ({ phrase }, i) =>
    phrase === words[i - 1]?.phrase
      ? costs.furtherUnknownWord
      : costs.unknownWord,
  );

/** Whether a name is easily hit by chance beside these unknown words. */
function isWeakName(
  unknown: Token[],
  { key: { entry, cost }, hit }: Lead,
  { name, text, mentions }: Reading,
): boolean {
  if (!hit.isComplete) return true;
  if (entry.type === 'area') return !isTown(entry);
  if (entry.type === 'place')
    return mentions.some(
      ({ tokens, streets }) =>
        streets.length > 0 && unknown.includes(tokens[0]!),
    );
  // Another word stands where the street's first one should.
  const before = text.tokens[text.tokens.indexOf(name.tokens[0]!) - 1];
  return (
    cost >= costs.wordLeftOut &&
    unknown.some(
      token => token === before && token.phrase === name.tokens[0]!.phrase,
    )
  );
}

/** Unknown words also cast doubt on a weak name, and on a number that follows them. */
export function unknownWordsCost(
  unknown: Token[],
  lead: Lead,
  reading: Reading,
): number {
  if (unknown.length === 0) return 0;
  // The "13" of "Flemari 13" is not Sodų 13-oji g.
  if (
    reading.name.tokens.every(
      ({ isNumber, word }) => isNumber || word.length < 2,
    ) &&
    lead.key.entry.type === 'street'
  )
    return Infinity;
  const beforeNumber = reading.beforeDoor.at(-1);
  const isNumberTaken = unknown.some(token => token === beforeNumber);
  const isWeak = isWeakName(unknown, lead, reading);
  if (isNumberTaken && (isWeak || lead.hit.typos > 0)) return Infinity;
  return (
    slipsCost(unknown) +
    (isWeak ? costs.weakName : 0) +
    (isNumberTaken ? costs.numberOfOtherWords : 0)
  );
}
