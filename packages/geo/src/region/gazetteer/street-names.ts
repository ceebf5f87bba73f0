import { groupBy } from '../collections';
import type { StreetMention } from '../findings';
import { nameKey } from './spellings';
import type { Towns } from './towns';

type ByTown = (
  mentions: StreetMention[],
) => Map<string | undefined, StreetMention[]>;

/** Renames the mentions that give one street's name in different ways. */
export function unifyStreetNames(
  mentions: StreetMention[],
  towns: Towns,
): void {
  const byTown: ByTown = some => groupBy(some, mention => towns.of(mention));
  partJoinedNames(mentions);
  joinTranslations(mentions, byTown);
  spellOutInitials(mentions, byTown);
}

/** Parts "Mannerheimintie - Mannerheimvägen" where another mention shows them to be one street's two names. */
function partJoinedNames(mentions: StreetMention[]): void {
  const byName = groupBy(mentions, ({ street }) => street);
  const findPair = (name: string, other: string): StreetMention | undefined =>
    byName
      .get(name)
      ?.find(
        ({ streetAlt }) => streetAlt && nameKey(streetAlt) === nameKey(other),
      );

  for (const [name, joined] of byName) {
    const [, first, second] = /^(.+?)(?: - | ?\/ ?)(.+)$/.exec(name) ?? [];
    const pair =
      first && second && (findPair(first, second) ?? findPair(second, first));
    if (!pair) continue;
    const { street, streetAlt } = pair;
    for (const mention of joined) Object.assign(mention, { street, streetAlt });
  }
}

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
function joinTranslations(mentions: StreetMention[], byTown: ByTown): void {
  const byName = groupBy(mentions, ({ street }) => street);
  const byAltName = groupBy(mentions, ({ streetAlt }) => streetAlt);
  for (const [name, namers] of byAltName) {
    const named = name && byName.get(name);
    if (!named) continue;
    const bilingual = byTown(
      namers.filter(
        ({ street, streetAlt }) => streetAlt === name && street !== name,
      ),
    );
    if (bilingual.size === 0) continue;
    for (const [town, alone] of byTown(named)) {
      if (bilingual.has(town)) joinInTown(alone, bilingual.get(town)!);
    }
  }
}

const wordsOf = (name: string): string[] =>
  name.split(/[\s.]+/).filter(Boolean);

/** A street named for a person ends with the surname and the kind of street. */
const givenNamesOf = (name: string): string[] => wordsOf(name).slice(0, -2);

const hasInitial = (name: string): boolean =>
  /(?<!\p{L})\p{Lu}\.(?!$)/u.test(name);

const shortKey = (name: string): string =>
  nameKey(
    [
      ...givenNamesOf(name).map(word => word[0]),
      ...wordsOf(name).slice(-2),
    ].join(' '),
  );

function spellOutInTown(mentions: StreetMention[]): void {
  const fullNames = mentions
    .map(({ street }) => street)
    .filter(name => !hasInitial(name));
  if (new Set(fullNames.map(nameKey)).size !== 1) return;
  for (const mention of mentions) {
    if (hasInitial(mention.street)) mention.street = fullNames[0]!;
  }
}

/** Renames "J. Basanavičiaus g." to "Jono Basanavičiaus g." where its town has that one full name. */
function spellOutInitials(mentions: StreetMention[], byTown: ByTown): void {
  const byName = groupBy(mentions, ({ street }) => street);
  const personalNames = [...byName.keys()].filter(
    name => givenNamesOf(name).length > 0,
  );
  for (const names of groupBy(personalNames, shortKey).values()) {
    if (names.length < 2 || !names.some(hasInitial)) continue;
    const namesakes = names.flatMap(name => byName.get(name)!);
    byTown(namesakes).forEach(spellOutInTown);
  }
}
