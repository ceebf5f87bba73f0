import { groupBy } from '../collections';
import type { StreetMention } from '../findings';
import type { Towns } from './towns';

const isAddress = (mention: StreetMention): boolean => 'number' in mention;

function joinInTown(alone: StreetMention[], bilingual: StreetMention[]): void {
  const { street, streetAlt } = bilingual[0]!;
  const isOneStreet =
    bilingual.every(mention => mention.street === street) &&
    alone.every(mention =>
      [undefined, street, streetAlt].includes(mention.streetAlt),
    );
  // A road's second name may be a former one, which another road still bears.
  const isTranslation = bilingual.some(isAddress) || alone.every(isAddress);
  if (!isOneStreet || !isTranslation) return;
  for (const mention of alone) Object.assign(mention, { street, streetAlt });
}

/** Joins "Eriksgatan" to its town's "Eerikinkatu / Eriksgatan". The earlier mention's order of names wins. */
export function joinTranslations(
  mentions: StreetMention[],
  towns: Towns,
): void {
  const byName = groupBy(mentions, ({ street }) => street);
  const inTowns = (some: StreetMention[]) =>
    groupBy(some, mention => towns.of(mention));
  for (const [name, namers] of groupBy(
    mentions,
    ({ streetAlt }) => streetAlt,
  )) {
    const named = name && byName.get(name);
    if (!named) continue;
    const bilingual = inTowns(
      namers.filter(
        ({ street, streetAlt }) => streetAlt === name && street !== name,
      ),
    );
    if (bilingual.size === 0) continue;
    for (const [town, alone] of inTowns(named)) {
      if (bilingual.has(town)) joinInTown(alone, bilingual.get(town)!);
    }
  }
}
