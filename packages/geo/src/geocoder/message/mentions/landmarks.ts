import { costs } from '../../costs';
import { fits, scale } from '../evidence';
import { directionOf } from '../profiles';
import { around, findAll, overlap, strikeOut, type Located } from '../spans';
import type { Mention, Message } from '../text/message';
import type { StreetPhrase } from './street-phrases';

/** Two streets without numbers, and a word or a stroke that joins them: "Vaasankatu / Fleminginkatu". */
export const findCorners = (message: Message, all: StreetPhrase[]): Mention[] =>
  all.flatMap((one, at): Mention | [] => {
    const other = all[at + 1];
    if (one.door || !other || other.door || other.span[0] - one.span[1] > 7)
      return [];
    const span = around([one, other]);
    const hasWord = ['corner _{0,2} @', '@ corner'].some(each =>
      fits(message.around({ span }), each),
    );
    if (!hasWord && !/[/&]/.test(message.quote({ span }))) return [];
    const best = message.find({
      name: `${message.quote(one)} / ${message.quote(other)}`,
    });
    return {
      kind: 'place',
      span,
      found: best?.place.kind === 'corner' ? best : undefined,
    };
  });

const isStop = scale(`
  fetched     1   verb !bought* (from|to / from|to|at|be filler? / verb) @capital     -- Nouto Stockmannilta
  fetched     1   verb @capital
  fetched     1   verb !bought* from|to @
  fetched     1   from|to @ !bought* verb
  fetched     1   from @ ~~ ^ !not* pickup _? there                           -- Ostin sen Ikeasta, hae se sieltä
  goodsThere  1   (goods _* be / lies) at? @capital
  paired      1   ^ !bought* from|to @ (from|to address* # / to capital)      -- Iš Akropolio į Žalgirio 90
  paired      1   (# / from capital+) from|to @
  addressed  -9   @ ~~!verb|from|to|toward|rather|correction #                -- Nouto Sokokselta, Kaivokatu 9
  addressed  -9   from @ ~!verb|to from address* #
  addressed  -9   to @ ~!verb|from to address* #
`);

/** A word and the capitalised ones after it: "PC Ozas", "Finlandia-talolle", "Verkkokauppa.comista". */
const names =
  /\p{Lu}\p{L}+(?:[-.&'’]\p{L}+)*(?: \p{Lu}[-\p{L}]+){0,2}|\p{Ll}{4,}/gu;
/** These are so often called Anna or Koti that one word does not name them. */
const namedAfterAnything =
  /^(?:restaurant|cafe|bar|pub|fast_food|hairdresser|beauty|massage|clothes|kindergarten|company|yes|florist|jewelry|gift|artwork|memorial|)$/;
const [maxNames, maxLandmarks] = [40, 3];

/** The shops and landmarks that the goods go from or to. `areas` are no stops by themselves. */
export function findLandmarks(
  message: Message,
  named: Mention[],
  areas: Located[],
): Mention[] {
  const { written, rest } = message.text;
  const listed = message.words.filter(
    ({ tags, span }) => !tags.includes('unknown') && rest[span[0] - 1] !== '-',
  );
  return findAll(strikeOut(written, [...listed, ...named]), names)
    .filter(
      name =>
        !areas.some(
          area =>
            overlap(area, name) &&
            area.span[1] - area.span[0] >= name.span[1] - name.span[0],
        ),
    )
    .slice(0, maxNames)
    .map(name => ({
      ...name,
      direction: directionOf(
        message.profile,
        message.wordsOf(name).at(-1)!.text,
      ),
    }))
    .filter(name => isStop(message.around(name, named)) > 0)
    .slice(0, maxLandmarks)
    .flatMap((focus): Mention | [] => {
      const name = message.quote(focus);
      const found = message.find({ name });
      const { precision, kind = '' } = found?.place ?? {};
      const mostCost =
        name === name.toLowerCase() ? costs.wordLeftOut : costs.typo;
      const isNamed =
        precision === 'place' &&
        found!.isComplete &&
        found!.textCost < mostCost;
      if (isNamed && (name.includes(' ') || !namedAfterAnything.test(kind)))
        return { ...focus, kind: 'place', found };
      // A shop that the map lacks still leaves the trip in doubt.
      const isEnd = fits(message.around(focus), 'from|to|at|verb @capital');
      return isEnd ? { ...focus, kind: 'place' } : [];
    });
}
