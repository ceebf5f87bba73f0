import { costOfLeavingOut, kindWordsOf, tokensOf } from '../catalogue/keys';
import { costs } from '../costs';
import type { Grammar } from '../grammar';
import type { Token } from '../text';
import { letterCount, shortestName } from './match-names';
import type { Reading } from './reading';
import type { Lead } from './shortlist';
import { givenNameCost } from './spelling';
import type { Fit } from './whereabouts';

/** "Pohj." for Pohjoinen. */
const shortens = (typed: Token, own: Token): boolean =>
  own.isNumber ? typed.word === own.word : own.word.startsWith(typed.word);

/** "Jono" for "J.", or a misspelt "gatvė" for "g." */
const spellsOut = (typed: Token, own: Token): boolean =>
  !own.isNumber && own.word.length <= 2 && typed.word.startsWith(own.word);

/** Whether a typed word is a name's type, as "ul." is "g." */
export const isSameType = (
  typed: string,
  own: string,
  grammar: Grammar,
): boolean =>
  typed === own ||
  grammar
    .formsOf(typed, { previous: own })
    .some(({ text, cost }) => text === own && cost < costs.typo);

/** Gives the cost of taking a stray word as one of the name's own, if it can be. */
function ownWordCosts(
  lead: Lead,
  reading: Reading,
): (token: Token) => number | undefined {
  const { key, hit } = lead;
  const { name, text } = reading;
  const ownWords = tokensOf(key);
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
      (isWord &&
        token === justAfter &&
        halfTyped?.word
          .slice(name.tokens.at(-1)!.word.length)
          .endsWith(token.word))
    )
      return costs.wordOutOfPlace;
    if (!key.lacksType || key.entry.type !== 'street') return undefined;
    const { grammar } = name.index;
    if (
      grammar.streetTypes.has(token.word) &&
      isSameType(token.word, ownWords.at(-1)!.word, grammar)
    )
      return costs.filler;
    const isType =
      grammar.streetTypes.has(token.word) ||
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
