import { groupBy } from '../collections';
import type { StreetMention } from '../findings';
import { nameKey } from './spellings';
import type { Towns } from './towns';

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
export function spellOutInitials(
  mentions: StreetMention[],
  towns: Towns,
): void {
  const byName = groupBy(mentions, ({ street }) => street);
  const personalNames = [...byName.keys()].filter(
    name => givenNamesOf(name).length > 0,
  );
  for (const names of groupBy(personalNames, shortKey).values()) {
    if (names.length < 2 || !names.some(hasInitial)) continue;
    const namesakes = names.flatMap(name => byName.get(name)!);
    groupBy(namesakes, mention => towns.of(mention)).forEach(spellOutInTown);
  }
}
