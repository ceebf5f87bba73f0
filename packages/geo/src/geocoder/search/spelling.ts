import type { Key } from '../catalogue/keys';
import { spellingOf, tokensOf } from '../catalogue/keys';
import { costs } from '../costs';
import type { Token } from '../text';
import { fold } from '../text';
import type { Reading } from './reading';
import type { Lead } from './shortlist';

/** The areas, or the streets or places of the same town, that the typed name matches just as well. */
function twinsOf({ key: { entry }, at, hit }: Lead, { name }: Reading): Key[] {
  if (!hit.isComplete) return [];
  const { keys, town } = name.index;
  const isInTown = (other: number): boolean =>
    entry.type === 'area' || town[other] === town[at];
  let [first, end] = [at, at + 1];
  while (first > hit.firstKey && isInTown(first - 1)) first--;
  while (end < hit.endKey && isInTown(end)) end++;
  return keys.slice(first, end).filter(twin => twin.entry.type === entry.type);
}

/** Whether the first word was typed with accents that the name lacks. */
export const hasOtherAccents = (
  { key, hit }: Lead,
  { accents }: Reading,
): boolean =>
  accents.firstWord !== '' &&
  !hit.needsWholeName &&
  !spellingOf(key).accents.includes(accents.firstWord);

/**
 * Typed accents count against a name that lacks them. Missing ones count only
 * when another name is spelt just as typed, since many people never type any.
 */
function accentCost(lead: Lead, reading: Reading): number {
  const { key, hit } = lead;
  if (hasOtherAccents(lead, reading)) return costs.otherAccents;
  const isAsTyped = (each: Key): boolean =>
    spellingOf(each).accents === reading.accents.name;
  const hasExactTwin =
    !hit.needsWholeName &&
    hit.typos === 0 &&
    key.skipped === 0 &&
    twinsOf(lead, reading).some(
      twin => twin.name !== key.name && twin.skipped === 0 && isAsTyped(twin),
    );
  return hasExactTwin && !isAsTyped(key) ? costs.otherAccents : 0;
}

/** Any word may spell out an initial, unless the data has the full name too and it differs. */
export function givenNameCost(
  { word }: Token,
  lead: Lead,
  reading: Reading,
): number {
  const givenNames = twinsOf(lead, reading)
    .flatMap(twin => tokensOf(twin).slice(0, twin.skipped))
    .filter(own => own.word.length > 2 && own.word[0] === word[0]);
  const differs =
    givenNames.length > 0 && !givenNames.some(own => own.word.startsWith(word));
  return costs.shortForm + (differs ? costs.typo : 0);
}

/** A given name that the data elsewhere cuts to an initial is as easily left out. */
export function keyCost(lead: Lead, reading: Reading): number {
  const { cost, name, skipped } = lead.key;
  if (skipped !== 1) return cost;
  const { rest, name: typed } = reading;
  const initial = name.charAt(0);
  const isTyped = rest.some(
    ({ word, start }) =>
      word.startsWith(fold(initial)) && start < typed.tokens[0]!.start,
  );
  if (isTyped) return cost;
  const twin = twinsOf(lead, reading).find(
    other => other.skipped === 1 && other.name.startsWith(`${initial}.`),
  );
  return twin?.cost ?? cost;
}

export const spellingCost = (lead: Lead, reading: Reading): number =>
  lead.hit.cost + keyCost(lead, reading) + accentCost(lead, reading);
