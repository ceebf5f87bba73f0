import { costs } from '../../costs';
import { words } from '../../grammar/grammar';
import { blank } from '../../text';
import { fits, scale } from '../evidence';
import { directionOf } from '../profiles';
import { around, findAll, overlap, type Located } from '../spans';
import type { Message } from '../text/message';
import type { Mention, Searcher } from './mention';
import type { StreetPhrase } from './street-phrases';

/** Two streets without numbers, and a word or a stroke that joins them: "Vaasankatu / Fleminginkatu". */
export function findCorners(
  message: Message,
  phrases: StreetPhrase[],
  searcher: Searcher,
): Mention[] {
  return phrases.flatMap((one, at): Mention | [] => {
    const other = phrases[at + 1];
    if (one.door || !other || other.door || other.span[0] - one.span[1] > 7)
      return [];
    const span = around([one, other]);
    const hasWord = ['corner _? @', '@ corner'].some(wording =>
      fits(message.around({ span }), wording),
    );
    if (!hasWord && !/[/&]/.test(message.quote({ span }))) return [];
    const found = searcher.find({
      name: `${message.quote(one)} / ${message.quote(other)}`,
    });
    const next = message.words.find(word => word.span[0] > span[1]);
    const direction = directionOf(
      one.country,
      hasWord && next ? [next.text] : [],
    );
    return {
      kind: 'place',
      span,
      direction,
      found: found?.place.kind === 'corner' ? found : undefined,
    };
  });
}

const wordedAsStop = scale(`
  fetched    1   verb !bought* from|to @                             -- Nouto Stockmannilta
  fetched    1   verb (!bought* at|be)? filler? @capital
  fetched    1   verb !bought* from|to filler @capital
  fetched    1   from|to @ !bought* verb
  fetched    1   from @ ~~ ^ !not* pickup _? there                   -- Ostin sen Ikeasta, hae se sieltä
  goodsThere 1   (goods _* be / lies) at? @capital
  paired     1   from|to @ (from|to address* # / to capital)         -- Iš Akropolio į Žalgirio 90
  paired     1   (# / from capital+) from|to @
  nearBy    -9   nearby from? @
  addressed -9   @ ~~!verb|from|to|toward|rather|correction #        -- Nouto Stockmannilta, Aleksanterinkatu 52
  addressed -9   from @ ~!verb|to from address* #
  addressed -9   to @ ~!verb|from to address* #
`);

/** A word and the capitalised ones after it: "PC Ozas", "Finlandia-talolle", "Verkkokauppa.comista". */
const names =
  /\p{Lu}\p{L}+(?:[-.&'’]\p{L}+)*(?: \p{Lu}[-\p{L}]+){0,2}|\p{Ll}{4,}/gu;
/** These are so often called Anna or Koti that one word does not name them. */
const namedAfterAnything =
  words(`restaurant cafe bar pub fast_food hairdresser beauty massage clothes
  kindergarten company yes florist jewelry gift artwork memorial`);
const [maxNames, maxLandmarks] = [60, 3];

/** The shops and landmarks that the goods go from or to. `areas` are no stops by themselves. */
export function findLandmarks(
  message: Message,
  named: Mention[],
  areas: Located[],
  searcher: Searcher,
): Mention[] {
  const { written } = message.text;
  // A word of the lexicon opens no name: "Nouto Stockmannilta".
  const prose = message.words.reduce(
    (text, word) =>
      word.senses[0] && /\p{Lu}/u.test(written[word.span[0]]!)
        ? blank(text, word.span)
        : text,
    written,
  );
  return findAll(prose, names)
    .filter(
      name =>
        !message.firstOf(name).senses[0] &&
        !named.some(each => overlap(each, name)),
    )
    .filter(
      ({ span }) =>
        !areas.some(area => area.span[0] <= span[0] && area.span[1] >= span[1]),
    )
    .slice(0, maxNames)
    .map(name => ({
      ...name,
      direction: directionOf(message.country, [message.lastOf(name).text]),
    }))
    .filter(name => wordedAsStop(message.around(name, named)) > 0)
    .slice(0, maxLandmarks)
    .flatMap((focus): Mention | [] => {
      const name = message.quote(focus);
      const found = searcher.find({ name });
      const isCapitalised = name !== name.toLowerCase();
      const isNamed =
        found?.place.precision === 'place' &&
        found.isComplete &&
        !found.unexplained[0] &&
        found.textCost < (isCapitalised ? costs.typo : costs.wordLeftOut) &&
        (name.includes(' ') ||
          !namedAfterAnything.includes(found.place.kind ?? 'yes'));
      // A shop that the map lacks still leaves the trip in doubt.
      if (isNamed) return { ...focus, kind: 'place', found };
      return isCapitalised && fits(message.around(focus), 'from|to|heading @')
        ? { ...focus, kind: 'place' }
        : [];
    });
}
