import { labelOf, tokensOf } from '../catalogue/keys';
import type { Span, Token } from '../text';
import type { Candidate } from './candidates';
import { letterCount } from './match-names';

/** The offset just past so many letters of these words. */
function offsetAfter(words: Token[], letters: number): number | undefined {
  let left = letters;
  for (const { start, word } of words) {
    if (left <= word.length) return start + left;
    left -= word.length;
  }
  return undefined;
}

/** The parts of a candidate's label that the query accounts for. */
export function matchedSpans({
  place,
  lead: { key, hit },
  reading: { name, door },
}: Candidate): Span[] {
  if (labelOf(key) !== key.name) return [[0, place.label.length]];
  const words = tokensOf(key).slice(key.skipped);
  const isReworded = !words
    .map(({ word }) => word)
    .join('')
    .startsWith(key.text);
  const letters = hit.isComplete ? key.text.length : letterCount(name.tokens);
  const end =
    !isReworded && letters < letterCount(words)
      ? offsetAfter(words, letters)
      : undefined;
  const nameSpan: Span = [words[0]!.start, end ?? key.name.length];
  if (!door || key.entry.type !== 'street') return [nameSpan];

  // The letter of 12a is not marked when only "12" was typed.
  const number = place.label.slice(key.name.length + 1);
  const suffix = number.replace(/^[\d-]+/, '');
  const isSuffixTyped = door.readings.some(
    reading => reading.suffix === suffix,
  );
  const numberEnd = place.label.length - (isSuffixTyped ? 0 : suffix.length);
  return end === undefined
    ? [[nameSpan[0], numberEnd]]
    : [nameSpan, [key.name.length + 1, numberEnd]];
}
