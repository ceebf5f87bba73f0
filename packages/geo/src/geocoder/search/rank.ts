import type { Point } from '@cargo-ride/contract';
import { maxLength } from '@cargo-ride/contract';
import { clamp } from 'es-toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import { costs } from '../costs';
import type { Text } from '../text';
import { normalise, tokenise } from '../text';
import type { Candidate } from './candidates';
import { candidatesFor, leastTextCost } from './candidates';
import { estimateCost } from './estimate';
import { isWorthShowing } from './guesses';
import { matchPostcode } from './postcodes';
import { matchNames } from './match-names';
import { findMentions } from './mentions';
import { priorCost } from './prior';
import { pruneMatches } from './prune-matches';
import { readAround } from './reading';
import { shortlist } from './shortlist';
import { Standings } from './standings';

/** Past these, a typo explains the text better, or nothing does. */
const worstCosts = { exact: 3, corrected: 7 };
/** The longest official address has some 25 words and numbers, and a handful of readings. */
const maxTokens = 28;
const maxReadings = 16;
/** Names are worked out in full likeliest first, so what these leave out would not be shown. */
const leadsOfReading = [3, 24] as const;
const maxLeads = 36;
/** In a longer text, two typos would turn some word into a name by chance. */
const maxTokensForTwoTypos = 10;

/** Adds the results of names with so many typos. Those with fewer than `leastTypos` are in already. */
function addResults(
  standings: Standings,
  catalogue: Catalogue,
  text: Text,
  [leastTypos, mostTypos]: [number, number],
  near?: Point,
): Standings {
  const { indexes } = catalogue;
  const matches = pruneMatches(
    indexes.flatMap(index => matchNames(index, text.tokens, mostTypos)),
  );
  const mentions = findMentions(matches, text.tokens.at(-1), near);
  const hopefuls = [
    ...matches,
    ...indexes.flatMap(index => matchPostcode(index, text.tokens, mentions)),
  ]
    .map(match => ({
      ...match,
      hits: match.hits.filter(({ typos }) => typos >= leastTypos),
    }))
    .filter(({ hits }) => hits.length > 0)
    .map(match => estimateCost(match, text, mentions))
    .sort(
      (a, b) =>
        a.likely - b.likely || b.match.tokens.length - a.match.tokens.length,
    )
    .slice(0, maxReadings);

  let leadsLeft = maxLeads;
  for (const { match, hopeful } of hopefuls) {
    if (hopeful >= standings.ceiling) continue;
    const reading = readAround(match, text, mentions);
    const leads = shortlist(reading, standings.ceiling, near)
      .map(lead => {
        const prior = priorCost(lead, reading, near);
        const isHopeless = prior + lead.hit.cost >= standings.ceiling;
        const least = isHopeless ? Infinity : leastTextCost(lead, reading);
        return { lead, prior, least: prior + least };
      })
      .sort(
        (a, b) =>
          Number(b.lead.isInNamedTown) - Number(a.lead.isInNamedTown) ||
          a.least - b.least,
      )
      .slice(0, clamp(leadsLeft, ...leadsOfReading));
    for (const { lead, prior, least } of leads) {
      if (least >= standings.ceiling) continue;
      leadsLeft--;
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
  maxTypos = text.tokens.length <= maxTokensForTwoTypos ? 2 : 1,
): Candidate[] {
  const add = (standings: Standings, typos: [number, number]): Standings =>
    addResults(standings, catalogue, text, typos, near);
  // A slip may spell another real address, so its neighbours in spelling are always listed.
  if (!text.tokens.some(({ isNumber }) => isNumber)) {
    const exact = add(new Standings(worstCosts.exact), [0, 0]);
    if (!isWorthCorrecting(1, exact)) return exact.results;
  }
  const standings = add(new Standings(worstCosts.corrected), [0, 1]);
  if (maxTypos > 1 && isWorthCorrecting(2, standings)) add(standings, [2, 2]);
  return standings.results;
}
