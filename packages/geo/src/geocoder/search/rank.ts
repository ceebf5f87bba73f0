import type { Point } from '@cargo-ride/contract';
import { maxLength } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { costs } from '../costs';
import type { Text } from '../text';
import { normalise, tokenise } from '../text';
import type { Candidate } from './candidates';
import { candidatesFor, leastTextCost } from './candidates';
import { estimateCost } from './estimate';
import { isWorthShowing } from './guesses';
import { matchPostcodes } from './postcodes';
import { matchNames } from './match-names';
import { findMentions } from './mentions';
import { priorCost } from './prior';
import { pruneMatches } from './prune-matches';
import { readAround } from './reading';
import { shortlist } from './shortlist';
import { Standings } from './standings';

/** By the typos allowed: past this, one more typo explains the text better, or nothing does. */
const worstCosts = [3, 5, 7];
/** The longest official address has some 25 words and numbers, and a handful of readings. */
const maxTokens = 28;
const maxReadings = 16;
/** In a longer text, two typos would turn some word into a name by chance. */
const maxTokensForTwoTypos = 16;

function rankWithTypos(
  catalogue: Catalogue,
  text: Text,
  typos: number,
  near?: Point,
): Standings {
  const matches = pruneMatches(
    catalogue.indexes.flatMap(index => matchNames(index, text.tokens, typos)),
  );
  const mentions = findMentions(matches, text.tokens.at(-1));
  const hopefuls = [
    ...matches,
    ...catalogue.indexes.flatMap(index => matchPostcodes(index, text.tokens)),
  ]
    .map(match => ({ match, estimate: estimateCost(match, text, mentions) }))
    .sort(
      (a, b) =>
        a.estimate - b.estimate ||
        b.match.tokens.length - a.match.tokens.length,
    )
    .slice(0, maxReadings);

  const standings = new Standings(worstCosts[typos]!);
  for (const { match, estimate } of hopefuls) {
    if (estimate >= standings.ceiling) break;
    const reading = readAround(match, text, mentions);
    for (const lead of shortlist(reading, standings.ceiling, near)) {
      const prior = priorCost(lead, reading, near);
      if (prior + leastTextCost(lead, reading) >= standings.ceiling) continue;
      for (const candidate of candidatesFor(lead, reading, catalogue))
        if (isWorthShowing(candidate, near))
          standings.add(candidate, prior + candidate.textCost);
    }
  }
  return standings;
}

/** Whether a name with this many typos could beat the best result. */
function isWorthCorrecting(typos: number, { best }: Standings): boolean {
  if (!best) return true;
  const { place, lead, textCost } = best.candidate;
  const isFound = lead.hit.isComplete && place.precision === 'house';
  return (isFound ? textCost : best.cost) > typos * costs.typo;
}

/** As much of a query as is read. */
export function textOf(query: string): Text {
  const whole = tokenise(
    normalise(query).replace(/ +/g, ' ').trim().slice(0, maxLength.query),
  );
  const cut = whole.tokens[maxTokens];
  return cut ? tokenise(whole.written.slice(0, cut.start)) : whole;
}

/** The places that a text may mean, best first. Typos are tried only while they could matter. */
export function rank(
  catalogue: Catalogue,
  text: Text,
  near?: Point,
): Candidate[] {
  const maxTypos = text.tokens.length <= maxTokensForTwoTypos ? 2 : 1;
  // A slip may spell another real address, so its neighbours in spelling are always listed.
  let typos = text.tokens.some(({ isNumber }) => isNumber) ? 1 : 0;
  let standings = rankWithTypos(catalogue, text, typos, near);
  while (++typos <= maxTypos && isWorthCorrecting(typos, standings))
    standings = rankWithTypos(catalogue, text, typos, near);
  return standings.results;
}
