import { costs } from '../costs';
import type { Text, Token } from '../text';
import { isFiller } from './fillers';
import type { NameMatch } from './match-names';
import { letterCount, shortestName } from './match-names';
import type { Mention } from './mentions';
import { isMentioned, namesTown } from './mentions';

/** A letter or two are a name only when nothing else could be, and they have no other job. */
function isTooShort(
  { tokens, index }: NameMatch,
  unplaced: Token[],
  text: Text,
  mentions: Mention[],
): boolean {
  if (letterCount(tokens) >= shortestName || namesTown(tokens, mentions))
    return false;
  const { word, isNumber } = tokens[0]!;
  if (isNumber && tokens[0] !== text.tokens[0]) return true;
  if (
    mentions.some(
      other =>
        other.streets.length > 0 &&
        other.spelling === 'exact' &&
        letterCount(other.tokens) >= shortestName,
    )
  )
    return true;
  const { areaTypes, streetTypes } = index.grammar;
  const hasOtherJob =
    areaTypes.has(word) || streetTypes.has(word) || isFiller(tokens[0]!, text);
  return (
    unplaced.length > 0 || (hasOtherJob && tokens.at(-1) !== text.tokens.at(-1))
  );
}

interface Estimate {
  match: NameMatch;
  hopeful: number;
  /** Counts the words that the reading leaves over, too. */
  likely: number;
}

/** A quick guess at what a reading will cost, so that hopeless ones are never worked out. */
export function estimateCost(
  name: NameMatch,
  text: Text,
  mentions: Mention[],
): Estimate {
  const areas = mentions.filter(
    ({ areas, tokens }) =>
      areas.length > 0 && !tokens.some(token => name.tokens.includes(token)),
  );
  const beside = text.tokens.filter(
    token =>
      token.word.length >= shortestName &&
      !token.isNumber &&
      !name.tokens.includes(token) &&
      !isFiller(token, text),
  );
  const unplaced = beside.filter(token => !isMentioned(token, areas));
  if (isTooShort(name, unplaced, text, mentions))
    return { match: name, hopeful: Infinity, likely: Infinity };
  const others = mentions.filter(
    ({ tokens }) => !tokens.includes(name.tokens.at(-1)!),
  );
  const ignoresName = unplaced.some(token => isMentioned(token, others));
  const least = Math.min(...name.hits.map(({ cost }) => cost));
  const wellSpelt = areas.filter(({ spelling }) => spelling !== 'misspelt');
  const leavesWord = beside.some(token => !isMentioned(token, wellSpelt));
  return {
    match: name,
    hopeful: least + (ignoresName ? costs.unknownWord : 0),
    likely: least + (leavesWord ? costs.unknownWord : 0),
  };
}
