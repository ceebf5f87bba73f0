import type { Key } from '../catalogue/keys';
import { tokensOf } from '../catalogue/keys';
import { costs } from '../costs';
import type { Token } from '../text';
import { fold, spanOf } from '../text';
import type { Reading } from './reading';
import type { Lead } from './shortlist';

const accentsOf = (text: string): string =>
  text.toLowerCase().replace(/[\n -~]/g, '');

/** The areas, or the streets or places of the same town, that the typed name matches just as well. */
const twinsOf = ({ key: { entry }, hit }: Lead, { name }: Reading): Key[] =>
  hit.isComplete
    ? name.index.keys
        .slice(hit.firstKey, hit.endKey)
        .filter(
          twin =>
            twin.entry.type === entry.type &&
            (twin.entry.town === entry.town || entry.type === 'area'),
        )
    : [];

/**
 * Typed accents count against a name that lacks them. Missing ones count only
 * when another name is spelt just as typed, since many people never type any.
 */
function accentCost(lead: Lead, reading: Reading): number {
  const { key, hit } = lead;
  const { name, text } = reading;
  if (hit.needsWholeName) return 0;
  const own = accentsOf(key.name);
  const inFirstWord = accentsOf(
    text.written.slice(...spanOf(name.tokens.slice(0, 1))),
  );
  if (!own.includes(inFirstWord)) return costs.otherAccents;
  const typed = accentsOf(text.written.slice(...spanOf(name.tokens)));
  const hasExactTwin =
    hit.typos === 0 &&
    key.skipped === 0 &&
    own !== typed &&
    twinsOf(lead, reading).some(
      twin => twin.skipped === 0 && accentsOf(twin.name) === typed,
    );
  return hasExactTwin ? costs.otherAccents : 0;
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
function keyCost(lead: Lead, reading: Reading): number {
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
