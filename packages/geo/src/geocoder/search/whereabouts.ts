import { difference } from 'es-toolkit';
import { costs } from '../costs';
import type { Token } from '../text';
import { conflictCost } from './conflicts';
import type { Mention } from './mentions';
import type { Reading } from './reading';
import type { Site } from './site';
import { agreementCost } from './site';

/** What some words cost a result, and those of them that are still unexplained. */
export interface Fit {
  cost: number;
  unexplained: Token[];
}

export interface Whereabouts extends Fit {
  /** The words that name an area where the result is not. */
  contradicted: Token[];
}

/** Of two mentions the longer one counts, unless it takes a typo to be longer. */
const weightOf = ({ tokens, spelling }: Mention): number =>
  spelling === 'misspelt' ? Math.max(1, tokens.length - 1) : tokens.length;

/** The genitive in "Vilniaus r." does not count, since it is part of another name. */
const namesOwnTown = ({ areas, cost }: Mention, { place }: Site): boolean =>
  cost === 0 && areas.some(({ name }) => name === place.town);

/** A street is one of its name in a town, but a shop in the next district is another branch. */
const isElsewhere = ({ place }: Site, agreement: number): boolean =>
  place.precision === 'place'
    ? agreement > costs.looselyInArea
    : agreement === Infinity;

/** Weighs a place against the areas and streets that some words of a reading name. */
export function fitWhereabouts(
  site: Site,
  words: Token[],
  reading: Reading,
): Whereabouts {
  const isTownTyped = reading.mentions.some(mention =>
    namesOwnTown(mention, site),
  );
  const verdicts = reading.mentions
    .map(mention => {
      const agreement = agreementCost(site, mention);
      const cost =
        agreement < Infinity
          ? agreement
          : conflictCost(site, mention, reading, isTownTyped);
      return { mention, agreement, cost: mention.cost + cost };
    })
    .filter(({ cost }) => cost < Infinity)
    .sort(
      (a, b) => weightOf(b.mention) - weightOf(a.mention) || a.cost - b.cost,
    );

  const fit: Whereabouts = { cost: 0, unexplained: words, contradicted: [] };
  for (const { mention, agreement, cost } of verdicts) {
    if (!mention.tokens.every(token => fit.unexplained.includes(token)))
      continue;
    fit.cost += cost;
    fit.unexplained = difference(fit.unexplained, mention.tokens);
    if (isElsewhere(site, agreement)) fit.contradicted.push(...mention.tokens);
  }
  return fit;
}
