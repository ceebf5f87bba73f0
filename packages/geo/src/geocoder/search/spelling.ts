import type { Key } from '../catalogue/keys';
import { costs } from '../costs';
import type { Token } from '../text';
import { fold, spanOf, tokenise } from '../text';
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
    .flatMap(({ name, skipped }) => tokenise(name).tokens.slice(0, skipped))
    .filter(own => own.word.length > 2 && own.word[0] === word[0]);
  const differs =
    givenNames.length > 0 && !givenNames.some(own => own.word.startsWith(word));
  return costs.shortForm + (differs ? costs.typo : 0);
}

/** A first word that the data elsewhere cuts to an initial is as easily left out. */
function keyCost(lead: Lead, reading: Reading): number {
  const { cost, name, skipped } = lead.key;
  const initial = fold(name.charAt(0));
  if (
    skipped === 0 ||
    reading.rest.some(
      ({ word, start }) =>
        word.startsWith(initial) && start < reading.name.tokens[0]!.start,
    )
  )
    return cost;
  const sameNames = twinsOf(lead, reading).filter(
    twin => twin.skipped === skipped && twin.name.startsWith(`${name[0]}.`),
  );
  return Math.min(cost, ...sameNames.map(twin => twin.cost));
}

export const spellingCost = (lead: Lead, reading: Reading): number =>
  lead.hit.cost + keyCost(lead, reading) + accentCost(lead, reading);
