import type { Key } from '../catalogue/keys';
import type { NameIndex } from '../catalogue/name-index';
import { Trie } from '../catalogue/trie';
import { costs } from '../costs';
import type { Token } from '../text';
import type { Form } from './word-forms';
import { formsOf } from './word-forms';

/** How a run of typed words was spelt into the trie. */
interface Spelling {
  cost: number;
  typos: number;
  needsWholeName: boolean;
  needsArea: boolean;
}

/** A run of keys that some words match in the same way. */
export interface Hit extends Spelling {
  firstKey: number;
  endKey: number;
  /** False when the words are only the start of these keys. */
  isComplete: boolean;
}

/** A run of the query's words, with the names in one country that it may be. */
export interface NameMatch {
  index: NameIndex;
  tokens: Token[];
  hits: Hit[];
}

interface Position extends Spelling {
  node: number;
  /** The last word stands as it was typed, so it may be unfinished. */
  isLiteral: boolean;
}

const start: Position = {
  node: Trie.root,
  cost: 0,
  typos: 0,
  needsWholeName: false,
  needsArea: false,
  isLiteral: false,
};

/** How many letters it takes to tell a name through no, one and two typos. */
const lettersNeeded = { complete: [1, 3, 7], unfinished: [1, 4, 9] };
/** Two typos among the first letters would fit nearly every name. */
const lettersBeforeSecondTypo = 3;

const shortFallibleStarts = 4;

export const shortestName = 3;

export const letterCount = (tokens: Token[]): number =>
  tokens.reduce((sum, { word }) => sum + word.length, 0);

export const isExact = ({ isComplete, cost }: Hit): boolean =>
  isComplete && cost < costs.typo;

/** Whether a hit counts for one of its keys. */
export const reaches = (hit: Hit, key: Key): boolean =>
  (!hit.needsArea || key.entry.type === 'area') &&
  (!key.lacksType || (hit.isComplete && !hit.needsWholeName));

/** Spells one more word, keeping the cheapest way to each node. */
function advance(
  trie: Trie,
  positions: Position[],
  forms: Form[],
  maxTypos: number,
  lettersBefore: number,
): Position[] {
  const lastFrom = maxTypos > 1 ? lettersBeforeSecondTypo - lettersBefore : 0;
  const reached = new Map<number, Position>();
  for (const form of forms) {
    let from = start;
    const walk = {
      word: form.text,
      mostTypos: 0,
      lastFrom,
      before: form.fallible,
      arrive(node: number, typos: number, strayLetters: number): void {
        const cost =
          from.cost +
          form.cost +
          typos * costs.typo +
          strayLetters * costs.strayLetter;
        // A whole word is never a stray letter.
        const isDropped =
          node === Trie.root || (node === from.node && typos > 0);
        if (isDropped || cost >= (reached.get(node)?.cost ?? Infinity)) return;
        reached.set(node, {
          node,
          cost,
          typos: from.typos + typos,
          needsWholeName: form.needsWholeName ?? false,
          needsArea: form.needsArea ?? false,
          isLiteral: form === forms[0],
        });
      },
    };
    for (from of positions) {
      walk.mostTypos = maxTypos - from.typos;
      if (form.needsArea || !from.needsArea) trie.spell(from.node, walk);
    }
  }
  return [...reached.values()];
}

const hitOf = (
  { cost, typos, needsWholeName, needsArea }: Spelling,
  firstKey: number,
  endKey: number,
  isComplete: boolean,
): Hit => ({
  firstKey,
  endKey,
  isComplete,
  cost: cost + (isComplete ? 0 : costs.unfinished),
  typos,
  needsWholeName,
  needsArea,
});

function hitsAt(trie: Trie, positions: Position[], letters: number): Hit[] {
  const hits: Hit[] = [];
  for (const position of positions) {
    const { node, typos, isLiteral } = position;
    const { first, longer, end } = trie.keysAt(node);
    if (first < longer && letters >= lettersNeeded.complete[typos]!)
      hits.push(hitOf(position, first, longer, true));
    if (
      isLiteral &&
      longer < end &&
      letters >= lettersNeeded.unfinished[typos]!
    )
      hits.push(hitOf(position, longer, end, false));
  }
  return hits;
}

/** Finds every run of words, within a phrase, that is a name or the start of one. */
export function matchNames(
  index: NameIndex,
  tokens: Token[],
  maxTypos: number,
): NameMatch[] {
  const { trie, grammar } = index;
  const forms = tokens.map((_, at) => formsOf(tokens, at, grammar));
  const matches: NameMatch[] = [];
  tokens.forEach(({ phrase }, first) => {
    let positions = [start];
    // With a typo, a letter or two start every name, which is too costly to try all through a text.
    const opening = tokens[first]!.word;
    const endsName =
      tokens[first - 1]?.phrase === phrase &&
      (grammar.streetTypes.has(opening) || grammar.areaTypes.has(opening));
    const isFallible =
      opening.length >= shortestName ||
      (first < shortFallibleStarts && !endsName);
    const lettersLeft = letterCount(
      tokens.slice(first).filter(token => token.phrase === phrase),
    );
    const tellable = lettersNeeded.complete.findLastIndex(
      needed => needed <= lettersLeft,
    );
    for (
      let at = first;
      positions.length > 0 && tokens[at]?.phrase === phrase;
      at++
    ) {
      const run = tokens.slice(first, at + 1);
      const { word } = tokens[at]!;
      const letters = letterCount(run);
      // The "k." of a village is no slip for the "g." of a street.
      const isType = at > first && grammar.areaTypes.has(word);
      const limit = isType || !isFallible ? 0 : Math.min(maxTypos, tellable);
      positions = advance(
        trie,
        positions,
        forms[at]!,
        limit,
        letters - word.length,
      );
      const hits = hitsAt(trie, positions, letters);
      if (hits.length > 0) matches.push({ index, tokens: run, hits });
    }
  });
  return matches;
}
