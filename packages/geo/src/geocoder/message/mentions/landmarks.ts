import type { Country } from '@cargo-ride/contract';
import { sortBy, takeWhile } from 'es-toolkit';
import { costs } from '../../costs';
import { words } from '../../grammar/grammar';
import { roleOfEndings } from '../profiles';
import { around, overlap, type Located } from '../spans';
import type { Message } from '../text/message';
import type { Word } from '../text/words';
import type { Mention, Searcher } from './mention';
import type { StreetPhrase } from './street-phrases';

/** Two streets without numbers, and a word or a stroke that joins them: "Vaasankatu / Fleminginkatu". */
export const findCorners = (
  message: Message,
  phrases: StreetPhrase[],
  searcher: Searcher,
): Mention[] =>
  phrases.flatMap((one, at): Mention | [] => {
    const other = phrases[at + 1];
    if (one.door || !other || other.door) return [];
    const link = message.between(one.span[1], other.span[0]);
    const word = [
      message.after(other),
      ...message.before(one, 'clause').words.slice(-3),
    ].find(each => each?.is('corner'));
    const hasStroke = /[/&]/.test(
      message.text.rest.slice(one.span[1], other.span[0]),
    );
    if (
      link.where(each => !each.is('address')).words[1] ||
      !(word || hasStroke)
    )
      return [];
    const found = searcher.find({
      name: `${message.quote(one)} / ${message.quote(other)}`,
    });
    const [span, { country }] = [around([one, other, word ?? one]), one];
    const direction = roleOfEndings(country, [word?.text ?? '']);
    const corner = found?.place.kind === 'corner' ? found : undefined;
    return corner || word
      ? { kind: 'corner', span, country, found: corner, direction }
      : [];
  });

/** These are so often called Anna or Koti that one word does not name them. */
const namedAfterAnything =
  words(`restaurant cafe bar pub fast_food hairdresser beauty massage clothes
  kindergarten company yes florist jewelry gift artwork memorial`);
const maxLandmarks = 3;

/** The shops and landmarks that words of the trip lead to. `areas` are no stops by themselves. */
export function findLandmarks(
  message: Message,
  named: Mention[],
  areas: Located[],
  country: Country,
  searcher: Searcher,
): Mention[] {
  const isFree = (word: Word) =>
    word.isUnknown && !named.some(each => overlap(each, word));
  const candidates = message.words.flatMap((word, at, all): Mention | [] => {
    const previous = all[at - 1];
    const isLedTo = previous?.is(
      'from',
      'to',
      'at',
      'pickup',
      'dropoff',
      'goods',
      'there',
      'filler',
    );
    if (
      word.text.length < 2 ||
      !(isLedTo || word.isCapitalised) ||
      !isFree(word)
    )
      return [];
    const more = takeWhile(
      all.slice(at + 1, at + 3),
      next => next.isCapitalised && next.shares('clause', word) && isFree(next),
    );
    const span = around([word, ...more]);
    const direction = roleOfEndings(country, [(more.at(-1) ?? word).text]);
    const lead = message.before(word, 'clause');
    const hasVerb = lead.has('pickup', 'dropoff');
    const isAnnounced =
      lead.governs('from', 'to', 'pickup', 'dropoff', 'lies') ||
      ((hasVerb || lead.has('goods')) && lead.last?.is('at', 'be'));
    const isEnd = word.isCapitalised
      ? direction || isAnnounced
      : (direction && hasVerb) || previous?.is('from', 'to');
    const isArea = areas.some(
      area => area.span[0] <= span[0] && area.span[1] >= span[1],
    );
    return isEnd && !isArea
      ? { kind: 'landmark', span, country, direction }
      : [];
  });
  return sortBy(candidates, [
    each => Number(!message.firstOf(each).isCapitalised),
  ])
    .slice(0, maxLandmarks)
    .flatMap(mention => {
      // In "Nouto Stockmannilta, Aleksanterinkatu 52" the address says which door.
      const next = named.find(({ span }) => span[0] >= mention.span[1]);
      const gap = next && message.between(mention.span[1], next.span[0]);
      const turnsAway = gap?.has(
        'pickup',
        'dropoff',
        'to',
        'from',
        'toward',
        'rather',
        'correction',
      );
      const direction =
        next?.direction ??
        roleOfEndings(
          country,
          gap
            ?.where(word => word.is('home', 'address'))
            .words.map(({ text }) => text) ?? [],
        );
      if (
        next &&
        !turnsAway &&
        (direction ?? mention.direction) === mention.direction
      )
        return [];
      const [name, word] = [message.quote(mention), message.firstOf(mention)];
      const found = searcher.find({ name });
      const isNamed =
        found?.place.precision === 'place' &&
        found.isComplete &&
        found.typos === 0 &&
        !found.unexplained[0] &&
        (word.isCapitalised || found.textCost < costs.wordLeftOut) &&
        (name.includes(' ') ||
          !namedAfterAnything.includes(found.place.kind ?? 'yes'));
      // A shop that the map lacks still leaves the trip in doubt.
      const lead = message.before(mention, 'clause');
      const isEnd =
        word.isCapitalised &&
        lead.has('pickup', 'dropoff') &&
        (mention.direction || lead.last?.is('from', 'to'));
      return isNamed || isEnd
        ? { ...mention, found: isNamed ? found : undefined }
        : [];
    });
}
