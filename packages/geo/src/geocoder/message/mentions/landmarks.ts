import { costs } from '../../costs';
import { scale } from '../evidence';
import { around, findAll, strikeOut } from '../spans';
import type { Mention, Message } from '../text/message';
import type { Phrase } from './street-phrases';

/** Two streets without numbers, and a word or a stroke that joins them: "Vaasankatu / Fleminginkatu". */
export const findCorners = (message: Message, all: Phrase[]): Mention[] =>
  all.flatMap((one, at): Mention | [] => {
    const other = all[at + 1];
    if (!other || one.door || other.door) return [];
    const span = around([one, other]);
    const hasWord = ['corner _{0,2} @', '@ corner'].some(wording =>
      message.says({ span }, wording),
    );
    const link = message.quote({ span: [one.span[1], other.span[0]] });
    if (link.length > 7 || !(hasWord || /[/&]/.test(link))) return [];
    const name = `${message.quote(one)} / ${message.quote(other)}`;
    const best = message.find({ name });
    const found = best?.place.kind === 'corner' ? best : undefined;
    return { kind: 'place', span, found };
  });

const isStop = scale(`
  fetched     1   verb !bought* from|to @                                     -- Nouto Stockmannilta
  fetched     1   verb (!bought* from|to|at|be filler?)? @capital
  fetched     1   from|to @ !bought* verb
  fetched     1   from @ ~~ ^ !not* pickup _? there                           -- Ostin sen Ikeasta, hae se sieltä
  goodsThere  1   (goods _* be / lies) at @capital
  goodsThere  1   (goods _* be / lies) @capital&in
  paired      1   ^ !bought* from|to @ (from|to address* # / to capital)      -- Iš Akropolio į Žalgirio 90
  paired      1   (# / from capital+) from|to @
  addressed  -9   @ ~~!verb|from|to|toward|rather|correction #                -- Nouto Sokokselta, Kaivokatu 9
  addressed  -9   from @ ~!verb|to from address* #
  addressed  -9   to @ ~!verb|from to address* #
`);

/** A word and, unless it opens a sentence, the capitalised ones after it: "PC Ozas", "Finlandia-talolle", "Verkkokauppa.comista". */
const names =
  /\p{Lu}\p{L}+(?:[-.&'’]\p{L}+)*(?:(?<![.!?\n] ?\p{L}+|^\p{L}+) \p{Lu}[-\p{L}]+){0,2}|\p{Ll}{4,}/gu;
/** These are so often called Anna or Koti that one word does not name them. */
const namedAfterAnything =
  /^(?:restaurant|cafe|bar|pub|fast_food|hairdresser|beauty|massage|clothes|kindergarten|company|yes|florist|jewelry|gift|artwork|memorial)$/;
const [maxNames, maxLandmarks] = [40, 3];

/** The shops and landmarks that the goods go from or to. A town or a district alone is no stop. */
export function findLandmarks(message: Message, named: Mention[]): Mention[] {
  const { written } = message.text;
  const listed = message.words.filter(
    ({ tags, span }) => !/unknown/.test(tags) && written[span[0] - 1] !== '-',
  );
  return findAll(strikeOut(written, [...listed, ...named]), names)
    .slice(0, maxNames)
    .map(name => ({ ...name, direction: message.directionOf(name) }))
    .filter(at => !message.isArea(at) && isStop(message.around(at, named)) > 0)
    .slice(0, maxLandmarks)
    .flatMap((focus): Mention | [] => {
      const name = message.quote(focus);
      const found = message.find({ name });
      const { precision, kind = 'yes' } = found?.place ?? {};
      const isVague = /^\p{L}+$/u.test(name) && namedAfterAnything.test(kind);
      const isNamed = precision === 'place' && found!.isComplete && !isVague;
      // In small letters it must be spelt just so. A capitalised name that the map lacks still leaves the trip in doubt.
      const isExact = isNamed && found!.textCost < costs.wordLeftOut;
      if (name === name.toLowerCase() && !isExact) return [];
      return { ...focus, kind: 'place', found: isNamed ? found : undefined };
    });
}
