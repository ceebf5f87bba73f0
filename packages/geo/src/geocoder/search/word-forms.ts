import { sharedLength } from '../catalogue/trie';
import { costs } from '../costs';
import type { Grammar, WordForm } from '../grammar';
import type { Token } from '../text';

export interface Form extends WordForm {
  /** How many of its first letters may hold a typo. */
  fallible: number;
}

const shortestFallibleStem = 4;
/** A real word has about ten. */
const maxForms = 24;

/** A form takes typos only in the letters that were typed, and none if it is itself a correction. */
function fallibleLetters(
  { text, cost, isRespelling }: WordForm,
  word: string,
): number {
  if (isRespelling) return text.length;
  const stem = sharedLength(text, word);
  return cost < costs.typo && stem >= shortestFallibleStem ? stem : 0;
}

/** The word as typed, then what the grammar says it may stand for. */
export function formsOf(tokens: Token[], at: number, grammar: Grammar): Form[] {
  const { word, phrase, isCyrillic } = tokens[at]!;
  const neighbour = (token?: Token): string | undefined =>
    token?.phrase === phrase ? token.word : undefined;
  const forms = grammar.formsOf(word, {
    previous: neighbour(tokens[at - 1]),
    next: neighbour(tokens[at + 1]),
    isCyrillic,
  });
  return [
    { text: word, cost: 0, fallible: word.length },
    ...forms
      .filter(({ text }) => text !== word)
      .slice(0, maxForms)
      .map(form => ({ fallible: fallibleLetters(form, word), ...form })),
  ];
}
