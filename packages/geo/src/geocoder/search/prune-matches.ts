import type { NameMatch } from './match-names';
import { isExact, shortestName } from './match-names';

const costOfWholeName = ({ hits }: NameMatch): number =>
  Math.min(
    ...hits.map(({ isComplete, needsArea, cost }) =>
      isComplete && !needsArea ? cost : Infinity,
    ),
  );

/** "Ozo" adds nothing beside "Ozo g.", nor "Sodų 9" beside "Sodų 9-oji". */
function stopsShort(match: NameMatch, next?: NameMatch): boolean {
  if (next?.index !== match.index || next.tokens[0] !== match.tokens[0])
    return false;
  const { word, isNumber } = next.tokens[match.tokens.length]!;
  return (
    !isNumber &&
    word.length <= shortestName &&
    costOfWholeName(next) <= Math.min(...match.hits.map(({ cost }) => cost))
  );
}

/** Within a name that is typed out in full, no shorter run is half typed or misspelt. */
function withoutGuessesInNames(matches: NameMatch[]): NameMatch[] {
  const names = matches.filter(({ hits }) =>
    hits.some(hit => hit.isComplete && hit.cost === 0 && !hit.needsWholeName),
  );
  const isInName = ({ tokens }: NameMatch): boolean =>
    names.some(
      name =>
        name.tokens.length > tokens.length &&
        tokens.every(token => name.tokens.includes(token)),
    );
  return matches
    .map(match =>
      isInName(match)
        ? {
            ...match,
            hits: match.hits.filter(hit => isExact(hit) && !hit.needsWholeName),
          }
        : match,
    )
    .filter(({ hits }) => hits.length > 0);
}

/** Drops the runs of words that a longer run explains better. Takes them in the order of `matchNames`. */
export const pruneMatches = (matches: NameMatch[]): NameMatch[] =>
  withoutGuessesInNames(
    matches.filter((match, i) => !stopsShort(match, matches[i + 1])),
  );
