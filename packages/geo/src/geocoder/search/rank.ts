import type { Point } from '@cargo-ride/contract';
import { maxLength } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { costs } from '../costs';
import { distanceCost, squaredKmFrom } from '../nearness';
import type { Text } from '../text';
import { normalise, tokenise } from '../text';
import type { Candidate } from './candidates';
import { candidatesFor, leastTextCost } from './candidates';
import { isExact, matchNames, withoutGuessesInNames } from './match-names';
import { findMentions, isTown } from './mentions';
import type { Reading } from './reading';
import { estimateCost, readAround } from './reading';
import type { Lead } from './shortlist';
import { shortlist } from './shortlist';
import { Standings } from './standings';

const maxTypos = 2;
/** By the typos allowed: past this, one more typo explains the text better, or nothing does. */
const worstCosts = [3, 5, 7];
/** The longest official address has some 25 words and numbers, and a handful of readings. */
const maxTokens = 40;
const maxReadings = 16;
/** Within a city, every door is about as likely as the next. */
const cityRadiusKm = 10;
/** The most that a house in the user's own city costs when the text leaves no doubt about it. */
const sureDoorCost = distanceCost((2 * cityRadiusKm) ** 2) + costs.shortForm;

/** How unlikely a place is to be meant, whatever was typed. */
function priorCost(
  { key: { entry }, hit }: Lead,
  { name, text, door, beforeDoor }: Reading,
  near?: Point,
): number {
  const squaredKm = near ? squaredKmFrom(near)(entry.lat, entry.lng) : 0;
  if (entry.type === 'street')
    return door
      ? distanceCost(squaredKm + cityRadiusKm ** 2)
      : entry.obscurity + distanceCost(squaredKm);
  // Whoever types just "Tampere" means the town, from however far.
  const isTownAlone =
    isTown(entry) && isExact(hit) && name.tokens.length === text.tokens.length;
  const cost =
    entry.obscurity + distanceCost(squaredKm) / (isTownAlone ? 4 : 1);
  // An area named beside an address is meant, however small and far.
  return entry.type === 'area' && isExact(hit) && beforeDoor.length > 0
    ? cost / 2
    : cost;
}

function rankWithTypos(
  catalogue: Catalogue,
  text: Text,
  typos: number,
  near?: Point,
): Standings {
  const matches = withoutGuessesInNames(
    catalogue.indexes.flatMap(index => matchNames(index, text.tokens, typos)),
  );
  const mentions = findMentions(matches, text.tokens.at(-1));
  const hopefuls = matches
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
        standings.add(candidate, prior + candidate.textCost);
    }
  }
  return standings;
}

/** Whether a name with this many typos could beat the best result, or be a likely door beside a doubtful one. */
function isWorthCorrecting(typos: number, { best }: Standings): boolean {
  if (!best) return true;
  const { place, lead, reading, textCost } = best.candidate;
  if (typos === 1 && reading.door) return best.cost > sureDoorCost;
  const isFound = lead.hit.isComplete && place.precision === 'house';
  return (isFound ? textCost : best.cost) > typos * costs.typo;
}

/** The places that a query may mean, best first. Typos are tried only while they could matter. */
export function rank(
  catalogue: Catalogue,
  query: string,
  near?: Point,
): Candidate[] {
  const whole = tokenise(
    normalise(query).replace(/ +/g, ' ').trim().slice(0, maxLength.query),
  );
  const text = tokenise(whole.written.slice(0, whole.tokens[maxTokens]?.start));
  let standings = rankWithTypos(catalogue, text, 0, near);
  for (
    let typos = 1;
    typos <= maxTypos && isWorthCorrecting(typos, standings);
    typos++
  )
    standings = rankWithTypos(catalogue, text, typos, near);
  return standings.results;
}
