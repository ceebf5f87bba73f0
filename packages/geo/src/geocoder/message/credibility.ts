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
  /** The number counts the word after it. */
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
  { name, door, span, country }: StreetPhrase,
  context: Pick<Signs, 'announced' | 'locality'>,
): Signs {
  const { plain, rest } = message;
  const [before, after] = [textBefore(rest, span[0]), rest.slice(span[1])];
  const nameText = plain.slice(...name);
  return {
    ...context,
    streetWord:
      hasStreetWord(nameText, country) ||
      (plain[name[1]] === '.' && hasStreetWord(`${nameText}.`, country)),
    capitalised:
      isCapitalised(message, name) && !/(?:^|[.!?\n]) ?$/.test(before),
    opensPhrase: /(?:^|[^a-z ]) ?$/.test(before),
    endsPhrase: phraseEnd.test(after),
    counts: counted.test(after),
    hasFlat: door !== undefined && /\d ?[-a-z]\D*\d/.test(plain.slice(...door)),
    isWholeText: !/\w/.test(before + after),
  };
}

const wayIn = pattern(
  '',
  anyOf(`sisaankaynti kaynti ajo sisaanajo ovi portti pysakoi* parkk* ingang* infart*
    entrance enter access park(?:ing)? near opposite next_to corner iejim* ivaziav* ivaziuo* salia priesais`),
  `(?: ${anyOf('on is from via at of fran pa nuo per pihalle pihaan i kiema')}){0,3} $`,
);

/** In "Ukmergės g. 220, įvažiavimas nuo Ozo g." the second street only leads to the first. */
export const isWayIn = ({ plain }: Message, { span }: StreetPhrase): boolean =>
  wayIn.test(textBefore(plain, span[0]));

/** Shorter words are streets only by chance: the Swedish "av" is also Åvägen, cut short. */
const shortestName = { FI: 5, LT: 3 };
/** Few words this long are both everyday ones and streets. */
const distinctiveName = 9;

/** Whether a phrase is worth a search. The less its name proves, the more the words around it must. */
export function isPromising(
  { name, door, known, country }: StreetPhrase,
  signs: Signs,
): boolean {
  const {
    streetWord,
    announced,
    locality,
    capitalised,
    endsPhrase,
    isWholeText,
  } = signs;
  const standsAlone = signs.opensPhrase && endsPhrase;
  const letters = name[1] - name[0];
  if (!door) return streetWord && (announced || locality || isWholeText);
  if (door[0] < name[0]) return announced || locality || standsAlone;
  if (streetWord) return true;
  if (signs.counts || letters < shortestName[country]) return false;
  if (announced || locality || isWholeText) return true;
  if (known?.spelling !== 'exact') return capitalised && standsAlone;
  // Lithuanians leave out the "g." as a matter of course.
  return (
    capitalised ||
    signs.hasFlat ||
    letters >= distinctiveName ||
    (country === 'LT' && endsPhrase)
  );
}

/** A typo is believed in a name this long, even with no street word or town. */
const lettersForBareTypo = 7;
const lettersForTwoTypos = 12;

/** An area stands in for a street that it lacks, or numbers its houses itself. */
function isCredibleArea(
  { suggestion }: Finding,
  { known }: StreetPhrase,
  signs: Signs,
): boolean {
  if (!suggestion.typedAddress) return false;
  if (known?.streets.length === 0) return true;
  const isStreetLike =
    known?.spelling === 'exact' ||
    suggestion.postcode !== undefined ||
    (signs.announced && signs.capitalised);
  return (
    signs.locality &&
    (signs.streetWord || (isStreetLike && suggestion.kind === 'town'))
  );
}

/** Search always offers something: this says whether the message really means it. */
export function isCredible(
  finding: Finding,
  phrase: StreetPhrase,
  signs: Signs,
): boolean {
  const {
    suggestion: { precision, street, houseNumber = '' },
    isComplete,
    typos,
    typedName,
    unexplained,
    textCost,
  } = finding;
  if (precision === 'area') return isCredibleArea(finding, phrase, signs);
  // A dropped last letter looks like a name half typed.
  const isWhole =
    isComplete || phrase.known?.streets.some(({ name }) => name === street);
  if (precision === 'place' || !isWhole || unexplained.length > 0) return false;
  if (typos > 1 && typedName.length < lettersForTwoTypos) return false;
  if (
    typos > 0 &&
    !signs.streetWord &&
    !signs.locality &&
    typedName.length < lettersForBareTypo
  )
    return false;
  // With no town to go by, "Kauppakatu" is likelier a street that the map lacks than a "Kauppatie".
  if (!signs.locality && textCost - typos * costs.typo >= costs.otherStreetType)
    return false;

  // Door codes and prices have four digits far more often than houses do.
  if (precision === 'street' && !signs.locality && /\d{4}/.test(houseNumber))
    return false;

  const isKnown = phrase.known?.spelling === 'exact';
  if (signs.streetWord)
    return isKnown || precision !== 'street' || textCost < costs.typo;
  const proofs = [
    signs.announced,
    signs.capitalised,
    signs.hasFlat,
    signs.isWholeText,
  ].filter(Boolean).length;
  if (precision === 'house')
    return signs.locality || proofs > 0 || textCost < costs.wordLeftOut;
  return (
    isKnown &&
    (signs.locality || proofs > (precision === 'interpolated' ? 0 : 1))
  );
}
