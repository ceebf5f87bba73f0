import type { Point } from '@cargo-ride/contract';
import { maxLength, metresBetween } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { costs } from '../costs';
import { distanceCost, squaredKmFrom } from '../nearness';
import type { Text } from '../text';
import { normalise, tokenise } from '../text';
import type { Candidate } from './candidates';
import { candidatesFor } from './candidates';
import { isExact, matchNames, withoutGuessesInNames } from './match-names';
import { findMentions } from './mentions';
import { estimateCost, readAround } from './reading';
import { shortlist } from './shortlist';

interface Ranked {
  candidate: Candidate;
  /** The text's cost, plus how far off and little known the place is. */
  cost: number;
}

const maxResults = 8;
/** Past this, a result has next to nothing to do with the text. */
const worstCost = 7;
const maxTypos = 2;
/** The longest official address has some 25 words and numbers, and a handful of readings. */
const maxTokens = 40;
const maxReadings = 16;
/** Sources list one shop or station several times, a few steps apart. */
const samePlaceM = 150;

/** The dearest result still worth showing. The worse the best one fits, the more are. */
const ceilingFor = (best?: Ranked): number =>
  best ? best.cost + costs.typo + best.candidate.textCost / 2 : worstCost;

/** Within a city, every door is about as likely as the next. */
const cityRadiusKm = 10;

/** How unlikely a place is to be meant, whatever was typed. */
function priorCost(
  {
    place,
    lead: {
      key: { entry },
      hit,
    },
    reading: { name, text, door },
  }: Candidate,
  near?: Point,
): number {
  const squaredKm = near ? squaredKmFrom(near)(entry.lat, entry.lng) : 0;
  if (door && entry.type === 'street')
    return distanceCost(squaredKm + cityRadiusKm ** 2);
  // Whoever types just "Tampere" means the town, from however far.
  const isTownAlone =
    place.kind === 'town' &&
    isExact(hit) &&
    name.tokens.length === text.tokens.length;
  return entry.obscurity + distanceCost(squaredKm) / (isTownAlone ? 4 : 1);
}

function rankWithTypos(
  catalogue: Catalogue,
  text: Text,
  typos: number,
  near?: Point,
): Ranked[] {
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

  const ranked: Ranked[] = [];
  let best: Ranked | undefined;
  for (const { match, estimate } of hopefuls) {
    if (estimate >= ceilingFor(best)) break;
    const reading = readAround(match, text, mentions);
    for (const lead of shortlist(reading, near)) {
      if (lead.hit.cost >= ceilingFor(best)) continue;
      for (const candidate of candidatesFor(lead, reading, catalogue)) {
        const result = {
          candidate,
          cost: candidate.textCost + priorCost(candidate, near),
        };
        ranked.push(result);
        if (!best || result.cost < best.cost) best = result;
      }
    }
  }
  return ranked
    .filter(({ cost }) => cost < ceilingFor(best))
    .sort((a, b) => a.cost - b.cost);
}

/** What a house in the user's own city may cost at most, if the text leaves no doubt about it. */
const sureDoorCost = distanceCost((2 * cityRadiusKm) ** 2) + costs.shortForm;

/** Whether a name with this many typos could beat the best result, or be a likely door beside a doubtful one. */
function isWorthCorrecting(typos: number, best?: Ranked): boolean {
  if (!best) return true;
  const { place, lead, reading, textCost } = best.candidate;
  if (typos === 1 && reading.door) return best.cost > sureDoorCost;
  const isFound = lead.hit.isComplete && place.precision === 'house';
  return (isFound ? textCost : best.cost) > typos * costs.typo;
}

/** A street that the data holds in pieces is one row, unless each piece has the house. */
function repeats({ id, place }: Candidate, better: Candidate): boolean {
  if (id === better.id) return true;
  if (place.label !== better.place.label || place.town !== better.place.town)
    return false;
  return (
    (place.precision === 'street' && better.lead.key.entry.type === 'street') ||
    (place.precision === better.place.precision &&
      metresBetween(place, better.place) < samePlaceM)
  );
}

function distinctBest(ranked: Ranked[]): Candidate[] {
  const results: Candidate[] = [];
  for (const { candidate } of ranked) {
    if (!results.some(result => repeats(candidate, result)))
      results.push(candidate);
    if (results.length === maxResults) break;
  }
  return results;
}

/** The places that a query may mean, best first. Typos are tried only while they could matter. */
export function rank(
  catalogue: Catalogue,
  query: string,
  near?: Point,
): Candidate[] {
  const whole = tokenise(
    normalise(query).replace(/ +/g, ' ').slice(0, maxLength.query),
  );
  const text = tokenise(whole.written.slice(0, whole.tokens[maxTokens]?.start));
  let ranked = rankWithTypos(catalogue, text, 0, near);
  for (
    let typos = 1;
    typos <= maxTypos && isWorthCorrecting(typos, ranked[0]);
    typos++
  )
    ranked = rankWithTypos(catalogue, text, typos, near);
  return distinctBest(ranked);
}
