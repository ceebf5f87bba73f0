import { costOfLeavingOut } from '../catalogue/name-index';
import { costs } from '../costs';
import type { Token } from '../text';
import { spanOf, tokenise } from '../text';
import type { Reading } from './reading';
import type { Lead } from './shortlist';
import type { Fit } from './whereabouts';

const accentsOf = (text: string): string =>
  text.toLowerCase().replace(/[\n -~]/g, '');

/**
 * Typed accents count against a name that lacks them. Missing ones count only
 * when another name is spelt just as typed, since many people never type any.
 */
function accentCost({ key, hit }: Lead, { name, text }: Reading): number {
  if (hit.needsWholeName) return 0;
  const typed = accentsOf(
    text.written.slice(...spanOf(name.tokens.slice(0, 1))),
  );
  if (typed)
    return accentsOf(key.name).includes(typed) ? 0 : costs.otherAccents;
  const hasPlainTwin =
    hit.isComplete &&
    hit.typos === 0 &&
    accentsOf(key.name) !== '' &&
    name.index.keys
      .slice(hit.firstKey, hit.endKey)
      .some(
        twin =>
          twin.entry.town === key.entry.town &&
          twin.skipped === 0 &&
          twin.entry.type === key.entry.type &&
          accentsOf(twin.name) === '',
      );
  return hasPlainTwin ? costs.otherAccents : 0;
}

/** "Pohj." for Pohjoinen, "Jono" for "J.", or the "tie" of "Mannerh. tie". */
const standsFor = ({ word, isNumber }: Token, own: Token): boolean =>
  isNumber || own.isNumber
    ? word === own.word
    : own.word.startsWith(word) || (word.length > 2 && own.word.endsWith(word));

/** Weighs the typed name, with any other words of it that stand shortened or out of order. */
export function fitName(lead: Lead, words: Token[], reading: Reading): Fit {
  const { key, hit } = lead;
  const fit: Fit = {
    cost: hit.cost + key.cost + accentCost(lead, reading),
    unexplained: [],
  };
  if (words.length === 0) return fit;

  const { tokens: typed, index } = reading.name;
  const ownWords = tokenise(key.name).tokens;
  const skipped = ownWords.slice(0, key.skipped);
  const unfinished = hit.isComplete
    ? []
    : ownWords.slice(key.skipped + typed.length - 1);
  const isGivenName = (token: Token, own: Token): boolean =>
    own.word.length === 1 &&
    !own.isNumber &&
    token.word.startsWith(own.word) &&
    token.phrase === typed[0]!.phrase;

  for (const token of words) {
    const earlier = skipped.findIndex(
      own => standsFor(token, own) || isGivenName(token, own),
    );
    if (earlier >= 0)
      fit.cost +=
        costs.initial - costOfLeavingOut(skipped.splice(earlier, 1)[0]!.word);
    else if (unfinished.some(own => standsFor(token, own)))
      fit.cost += costs.wordOutOfPlace;
    else if (
      key.lacksType &&
      key.entry.type === 'street' &&
      index.grammar.streetTypes.has(token.word)
    )
      fit.cost += costs.otherStreetType - costs.wordBeforeNumber;
    else fit.unexplained.push(token);
  }
  return fit;
}
