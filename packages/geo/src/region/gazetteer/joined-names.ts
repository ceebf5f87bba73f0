import { groupBy } from '../collections';
import type { StreetMention } from '../findings';
import { nameKey } from './spellings';

/** Parts "Mannerheimintie - Mannerheimvägen" where another mention shows them to be one street's two names. */
export function partJoinedNames(mentions: StreetMention[]): void {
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
    for (const mention of joined) {
      mention.street = pair.street;
      mention.streetAlt = pair.streetAlt;
    }
  }
}
