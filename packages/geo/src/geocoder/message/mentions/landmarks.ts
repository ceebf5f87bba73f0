import type { Country } from '@cargo-ride/contract';
import { takeWhile } from 'es-toolkit';
import { costs } from '../../costs';
import { words } from '../../grammar/grammar';
import type { Span } from '../../text';
import { roleOfEndings } from '../profiles';
import { around, overlap } from '../spans';
import {
  isCapitalised,
  wordAfter,
  wordsBefore,
  wordsIn,
  type Message,
} from '../text/message';
import { governs, has, is, isNumeric } from '../text/words';
import type { Mention, Searcher } from './mention';
import type { KnownName } from './names';
import type { StreetPhrase } from './street-phrases';

/** Two streets without numbers, and a word or a stroke that joins them: "Vaasankatu / Fleminginkatu". */
export function findCorners(
  message: Message,
  phrases: StreetPhrase[],
  searcher: Searcher,
): Mention[] {
  return phrases.flatMap((first, at): Mention | [] => {
    const second = phrases[at + 1];
    if (first.door || !second || second.door) return [];
    const gap: Span = [first.span[1], second.span[0]];
    const link = wordsIn(message, gap).filter(word => !is(word, 'address'));
    const word = [
      wordAfter(message, second.span[1] + 1),
      ...wordsBefore(message, first.span[0], 'clause').slice(-3),
    ].find(each => is(each, 'corner'));
    if (link.length > 1 || !(word ?? /[/&]/.test(message.rest.slice(...gap))))
      return [];
    const street = [first, second]
      .map(({ name }) => message.written.slice(...name))
      .join(' / ');
    const found = searcher.find({ street, door: '', localities: [] });
    if (found?.place.kind !== 'corner') return [];
    const { country } = first;
    return {
      kind: 'corner',
      span: around([first.span, second.span, word?.span ?? gap]),
      country,
      found,
      direction: roleOfEndings(country, [word?.text ?? '']),
    };
  });
}

/** These are so often called Anna or Koti that one word does not name them. */
const namedAfterAnything =
  words(`restaurant cafe bar pub fast_food hairdresser beauty massage clothes kindergarten company
  yes florist jewelry gift artwork memorial`);
const maxLandmarks = 4;

/** The shops and landmarks that a message fetches from or brings to. Their roles decide later whether they are stops. */
export function findLandmarks(
  message: Message,
  names: KnownName[],
  taken: Mention[],
  country: Country,
  searcher: Searcher,
): Mention[] {
  const areas = names.filter(name =>
    name.areas.some(({ place }) => place.kind !== 'village'),
  );
  const isFree = (word?: Message['words'][number]) =>
    word &&
    word.senses.length === 0 &&
    !isNumeric(word) &&
    !taken.some(({ span }) => overlap(span, word.span));
  return message.words
    .flatMap((word, at) => {
      const previous = message.words[at - 1];
      const runsOn =
        isFree(previous) &&
        previous?.clause === word.clause &&
        isCapitalised(message, previous.span) &&
        message.words[at - 2]?.clause === word.clause;
      if (!isFree(word) || runsOn || word.text.length < 3) return [];
      const name = [
        word,
        ...takeWhile(
          message.words.slice(at + 1, at + 3),
          next =>
            next.clause === word.clause &&
            Boolean(isFree(next)) &&
            isCapitalised(message, next.span),
        ),
      ];
      const span = around(name.map(each => each.span));
      const direction = roleOfEndings(country, [name.at(-1)!.text]);
      const lead = message.words
        .slice(Math.max(0, at - 6), at)
        .filter(({ clause }) => clause === word.clause);
      const isLedTo = direction
        ? has(lead, 'pickup', 'dropoff') || isCapitalised(message, span)
        : governs(lead, 'from', 'to', 'pickup', 'dropoff') &&
          !is(lead.at(-1), 'filler');
      return isLedTo &&
        !areas.some(area => area.span[0] <= span[0] && area.span[1] >= span[1])
        ? { name, span, direction }
        : [];
    })
    .sort(
      (a, b) =>
        Number(isCapitalised(message, b.span)) -
        Number(isCapitalised(message, a.span)),
    )
    .slice(0, maxLandmarks)
    .flatMap(({ name, span, direction }): Mention | [] => {
      // In "Nouto Stockmannilta, Aleksanterinkatu 52" the address says which door.
      const next = taken.find(each => each.span[0] >= span[1]);
      const between = next && wordsIn(message, [span[1], next.span[0] + 1]);
      if (
        between?.every(
          word =>
            word.paragraph === name[0]!.paragraph &&
            !is(
              word,
              'pickup',
              'dropoff',
              'to',
              'from',
              'toward',
              'home',
              'rather',
              'correction',
            ),
        ) &&
        (next?.direction ?? direction) === direction
      )
        return [];
      const found = searcher.find({
        street: message.written.slice(...span),
        door: '',
        localities: [],
      });
      const isNamed =
        found?.place.precision === 'place' &&
        found.isComplete &&
        found.textCost < costs.unfinished &&
        (name.length > 1 ||
          !namedAfterAnything.includes(found.place.kind ?? 'yes'));
      return isNamed
        ? { kind: 'landmark', span, country, found, direction }
        : [];
    });
}
