import { metresBetween } from '@cargo-ride/contract';
import { costs } from '../costs';
import type { Candidate } from './candidates';

interface Ranked {
  candidate: Candidate;
  /** The text's cost, plus how far off and little known the place is. */
  cost: number;
}

export const maxResults = 8;
/** Just enough for a house in the same city, one typo from the best. */
const shownMargin = costs.typo + costs.strayLetter + costs.initial;
/** Sources list one shop or station several times, a few steps apart. */
const samePlaceM = 150;

/** Whether a row adds nothing to a better one. */
function repeats(worse: Candidate, better: Candidate): boolean {
  const [place, shown] = [worse.place, better.place];
  if (worse.id === better.id) return true;
  if (place.town !== shown.town) return false;
  const isOnStreet = better.lead.key.entry.type === 'street';
  if (place.typedAddress && isOnStreet)
    return better.lead.hit.cost < costs.unfinished;
  if (place.label.toLowerCase() !== shown.label.toLowerCase()) return false;
  // A street that the data holds in pieces is one row, unless each piece has the house.
  if (place.precision === 'street' && isOnStreet) return true;
  return (
    place.precision === shown.precision &&
    metresBetween(place, shown) < samePlaceM
  );
}

/** The best results so far, cheapest first and each shown once. */
export class Standings {
  readonly #worstCost: number;
  #rows: Ranked[] = [];

  constructor(worstCost: number) {
    this.#worstCost = worstCost;
  }

  get best(): Ranked | undefined {
    return this.#rows[0];
  }

  /** What a result must cost less than to be shown. */
  get ceiling(): number {
    return Math.min(
      this.#worstCost,
      this.#relevance,
      this.#rows[maxResults - 1]?.cost ?? Infinity,
    );
  }

  get results(): Candidate[] {
    return this.#rows
      .filter(({ cost }) => cost < this.#relevance)
      .slice(0, maxResults)
      .map(({ candidate }) => candidate);
  }

  /** The worse the best result fits, the more others are worth showing. */
  get #relevance(): number {
    const { best } = this;
    return best
      ? best.cost + shownMargin + best.candidate.textCost / 2
      : Infinity;
  }

  add(candidate: Candidate, cost: number): void {
    if (cost >= this.ceiling) return;
    const better = this.#rows.filter(row => row.cost <= cost);
    if (better.some(row => repeats(candidate, row.candidate))) return;
    const worse = this.#rows
      .slice(better.length)
      .filter(row => !repeats(row.candidate, candidate));
    this.#rows = [...better, { candidate, cost }, ...worse];
  }
}
