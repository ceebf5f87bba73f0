import { costs } from '../costs';
import { pattern } from '../grammar/grammar';
import type { Finding } from '../search/search';
import { isCapitalised } from './localities';
import type { Message } from './message';
import { countedWord } from './other-numbers';
import { anyOf, textBefore } from './spans';
import { hasStreetWord, type StreetPhrase } from './street-phrases';

/** What the message itself shows of a phrase being an address. */
export interface Signs {
  streetWord: boolean;
  announced: boolean;
  locality: boolean;
  /** In the middle of a sentence. */
  capitalised: boolean;
  opensPhrase: boolean;
  endsPhrase: boolean;
  counts: boolean;
  hasFlat: boolean;
  isWholeText: boolean;
}

const counted = pattern('', `^[- ]?${countedWord}`);
const phraseEnd = pattern(
  '',
  `^ ?(?:[^a-z ]|$|${anyOf('o ir bet tai i is nuo iki apie po prie salia rytoj siandien vakare ryte tel butas ja and to och till')})`,
);

export function signsOf(
  message: Message,
  phrase: StreetPhrase,
  context: Pick<Signs, 'announced' | 'locality'>,
): Signs {
  const { name, door, span, country } = phrase;
  const before = textBefore(message.rest, span[0]);
  const after = message.rest.slice(span[1]);
  const nameText = message.plain.slice(...name);
  return {
    ...context,
    streetWord:
      hasStreetWord(nameText, country) ||
      (message.plain[name[1]] === '.' &&
        hasStreetWord(`${nameText}.`, country)),
    capitalised:
      isCapitalised(message, name) && !/(?:^|[.!?\n]) ?$/.test(before),
    opensPhrase: /(?:^|[^a-z ]) ?$/.test(before),
    endsPhrase: phraseEnd.test(after),
    counts: counted.test(after),
    hasFlat: door !== undefined && /\d\D+\d/.test(message.plain.slice(...door)),
    isWholeText: !/\w/.test(before + after),
  };
}

/** Whether a phrase is worth a search. The less its name proves, the more its setting must. */
export function isPromising(
  { name, door, known }: StreetPhrase,
  signs: Signs,
): boolean {
  const {
    streetWord,
    announced,
    locality,
    capitalised,
    opensPhrase,
    endsPhrase,
  } = signs;
  const standsAlone = opensPhrase && endsPhrase;
  if (!door) return streetWord && (announced || locality || signs.isWholeText);
  if (door[0] < name[0]) return announced || locality || standsAlone;
  if (streetWord || locality) return true;
  if (signs.counts) return false;
  return (
    announced ||
    (known
      ? capitalised || endsPhrase || signs.hasFlat
      : standsAlone && (capitalised || signs.hasFlat || signs.isWholeText))
  );
}

/** One typo is believed in any name, and a second only in a name this long. */
const lettersForTwoTypos = 12;

/** Search always offers something: this says whether the message really means it. */
export function isCredible(
  { suggestion, isComplete, typos, typedName, unexplained, textCost }: Finding,
  { known }: StreetPhrase,
  signs: Signs,
): boolean {
  const { precision, typedAddress } = suggestion;
  if (precision === 'area')
    return (
      typedAddress !== undefined &&
      (signs.locality
        ? signs.streetWord || known !== undefined
        : known?.streets.length === 0)
    );
  if (precision === 'place' || !isComplete || unexplained.length > 0)
    return false;
  if (typos > 1 && typedName.length < lettersForTwoTypos) return false;
  // With no town to go by, "Kauppakatu" is likelier a street that the map lacks than a "Kauppatie".
  if (!signs.locality && textCost - typos * costs.typo >= costs.otherStreetType)
    return false;
  if (known && signs.streetWord) return true;
  if (signs.streetWord) return precision !== 'street' || textCost < costs.typo;
  const proofs = [
    signs.announced,
    signs.capitalised,
    signs.hasFlat,
    signs.isWholeText,
  ].filter(Boolean).length;
  if (precision === 'house')
    return signs.locality || proofs > 0 || textCost < costs.wordLeftOut;
  return (
    known !== undefined &&
    (signs.locality || proofs > (precision === 'interpolated' ? 0 : 1))
  );
}
