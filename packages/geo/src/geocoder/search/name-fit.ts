import type { Key } from '../catalogue/keys';
import { costOfLeavingOut, kindWordsOf } from '../catalogue/keys';
import { costs } from '../costs';
import type { Token } from '../text';
import { spanOf, tokenise } from '../text';
import { letterCount } from './match-names';
import type { Reading } from './reading';
import { shortestName } from './reading';
import type { Lead } from './shortlist';
import type { Fit } from './whereabouts';

const accentsOf = (text: string): string =>
  text.toLowerCase().replace(/[\n -~]/g, '');

/** The keys of the same town that the typed name matches just as well. */
const twinsOf = ({ key: { entry }, hit }: Lead, { name }: Reading): Key[] =>
  hit.isComplete
    ? name.index.keys
        .slice(hit.firstKey, hit.endKey)
        .filter(
          twin =>
            twin.entry.town === entry.town && twin.entry.type === entry.type,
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
  const typed = accentsOf(
    text.written.slice(...spanOf(name.tokens.slice(0, 1))),
  );
  if (typed)
    return accentsOf(key.name).includes(typed) ? 0 : costs.otherAccents;
  const hasPlainTwin =
    hit.typos === 0 &&
    accentsOf(key.name) !== '' &&
    twinsOf(lead, reading).some(
      twin => twin.skipped === 0 && accentsOf(twin.name) === '',
    );
  return hasPlainTwin ? costs.otherAccents : 0;
}

/** "Pohj." for Pohjoinen. */
const shortens = (typed: Token, own: Token): boolean =>
  own.isNumber ? typed.word === own.word : own.word.startsWith(typed.word);

/** "Jono" for "J.", or a misspelt "gatvė" for "g." */
const spellsOut = (typed: Token, own: Token): boolean =>
  !own.isNumber && own.word.length <= 2 && typed.word.startsWith(own.word);

/** Any word may spell out an initial, unless the data has the full name too and it differs. */
function givenNameCost({ word }: Token, lead: Lead, reading: Reading): number {
  const givenNames = twinsOf(lead, reading)
    .flatMap(({ name, skipped }) => tokenise(name).tokens.slice(0, skipped))
    .filter(own => own.word.length > 2 && own.word[0] === word[0]);
  const differs =
    givenNames.length > 0 && !givenNames.some(own => own.word.startsWith(word));
  return costs.shortForm + (differs ? costs.typo : 0);
}

/** Gives the cost of taking a stray word as one of the name's own, if it can be. */
function ownWordCosts(
  lead: Lead,
  reading: Reading,
): (token: Token) => number | undefined {
  const { key, hit } = lead;
  const { name, text } = reading;
  const ownWords = tokenise(key.name).tokens;
  const skipped = new Set(ownWords.slice(0, key.skipped));
  const [halfTyped, ...untyped] = hit.isComplete
    ? []
    : ownWords.slice(key.skipped + name.tokens.length - 1);
  const first = text.tokens.indexOf(name.tokens[0]!);
  const justBefore = text.tokens
    .slice(Math.max(0, first - key.skipped), first)
    .filter(({ phrase }) => phrase === name.tokens[0]!.phrase);
  const isTold = letterCount(name.tokens) >= shortestName;
  const justAfter = text.tokens[first + name.tokens.length];

  return token => {
    const earlier = [...skipped].find(
      own =>
        shortens(token, own) ||
        (isTold && justBefore.includes(token) && spellsOut(token, own)),
    );
    if (earlier) {
      skipped.delete(earlier);
      const cost = shortens(token, earlier)
        ? costs.shortForm
        : givenNameCost(token, lead, reading);
      return cost - costOfLeavingOut(earlier.word, key.entry);
    }
    if (kindWordsOf(key.entry).includes(token.word)) return costs.filler;
    // A single letter is too little to skip ahead on. "Mannerh. tie" leaves out a word's middle.
    const isWord = token.word.length > 1;
    if (
      untyped
        .slice(0, isWord ? undefined : 1)
        .some(own => shortens(token, own)) ||
      (isWord && halfTyped?.word.endsWith(token.word))
    )
      return costs.wordOutOfPlace;
    if (!key.lacksType || key.entry.type !== 'street') return undefined;
    const isType =
      name.index.grammar.streetTypes.has(token.word) ||
      (token === justAfter && spellsOut(token, ownWords.at(-1)!));
    return isType ? costs.otherStreetType - costs.numberApart : undefined;
  };
}

/** Takes stray words as the name's own, shortened or out of order. */
export function fitOwnWords(lead: Lead, words: Token[], reading: Reading): Fit {
  const fit: Fit = { cost: 0, unexplained: [] };
  if (words.length === 0) return fit;

  const costOf = ownWordCosts(lead, reading);
  for (const token of words) {
    const cost = costOf(token);
    if (cost === undefined) fit.unexplained.push(token);
    else fit.cost += cost;
  }
  return fit;
}

export const spellingCost = (lead: Lead, reading: Reading): number =>
  lead.hit.cost + lead.key.cost + accentCost(lead, reading);
