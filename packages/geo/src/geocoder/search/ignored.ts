import type { Candidate } from './candidates';
import { shortestName } from './match-names';
import { isOtherRegion } from './postcodes';

/** What may be a town or postcode that the map does not know, unless the text also says the right one. */
export function ignoredText({
  place,
  unexplained,
  reading: { text, postcode, mentions },
}: Candidate): string | undefined {
  const isPlaced =
    place.precision === 'area' ||
    (postcode !== undefined && postcode === place.postcode) ||
    mentions.some(({ areas }) => areas.some(({ name }) => name === place.town));
  if (isPlaced) return undefined;

  const parts = unexplained
    .filter(({ word, isNumber }) => !isNumber && word.length >= shortestName)
    .map(({ start, end }) => text.written.slice(start, end));
  if (postcode && place.postcode && isOtherRegion(postcode, place.postcode))
    parts.unshift(postcode);
  return parts.join(' ') || undefined;
}
