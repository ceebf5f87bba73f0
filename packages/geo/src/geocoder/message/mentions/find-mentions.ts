import type { Country } from '@cargo-ride/contract';
import type { Catalogue } from '../../catalogue/catalogue';
import { reverse } from '../../reverse';
import { tokenise } from '../../text';
import {
  inTextOrder,
  overlap,
  strikeOut,
  withoutOverlaps,
  type Located,
} from '../spans';
import { Message, type Text } from '../text/message';
import { findAddresses } from './addresses';
import { findCorners, findLandmarks } from './landmarks';
import type { Mention, Searcher } from './mention';
import { findKnownNames } from './names';
import { findLoneNumbers } from './numbers';
import { findStreetPhrases } from './street-phrases';

const [maxPhrases, maxPins] = [30, 8];

/** "Tuo töihin" names again the address that was called the writer's work. */
const findReferences = (message: Message, named: Mention[]): Mention[] =>
  (['home', 'work'] as const).flatMap(sense => {
    const known = named.find(each => message.before(each, 'clause').has(sense));
    const word =
      known &&
      message
        .between(known.span[1], Infinity)
        .words.findLast(each => each.is(sense));
    const isAlone =
      word &&
      !named.some(each => message.firstOf(each).shares('sentence', word));
    return isAlone && message.before(word, 'clause').has('pickup', 'dropoff')
      ? {
          ...known,
          kind: 'street' as const,
          span: word.span,
          direction: undefined,
        }
      : [];
  });

/** Every place that a text names, in its order. The streets are found first, as their country hints at the language. */
export function findMentions(
  catalogue: Catalogue,
  text: Text,
  searcher: Searcher,
  home: Country,
): { message: Message; mentions: Mention[]; areas: Located[] } {
  const { tokens } = tokenise(strikeOut(text.written, text.figures));
  const names = findKnownNames(catalogue, tokens);
  const phrases = findStreetPhrases(text, tokens, names);
  const country =
    phrases.find(({ door, known }) => door && known?.spelling === 'exact')
      ?.country ?? home;
  const message = new Message(text, country);

  const corners = findCorners(message, phrases.slice(0, maxPhrases), searcher);
  const streets = phrases.filter(
    phrase => !corners.some(corner => overlap(corner, phrase)),
  );
  const named = inTextOrder<Mention>([
    ...corners,
    ...findAddresses(message, streets.slice(0, maxPhrases), names, searcher),
    ...text.pins.slice(0, maxPins).map(({ span, point }) => ({
      kind: 'pin' as const,
      span,
      country,
      found: { place: reverse(catalogue, point), doubts: {} },
    })),
  ]);
  const areas = names.filter(name =>
    name.areas.some(({ place }) => place.kind !== 'village'),
  );
  const landmarks = findLandmarks(message, named, areas, country, searcher);
  const all = [
    ...named,
    ...landmarks,
    ...findLoneNumbers(message, named),
    ...findReferences(message, named),
  ];
  searcher.isSpent ||=
    phrases.length > maxPhrases || text.pins.length > maxPins;
  return { message, mentions: inTextOrder(withoutOverlaps(all)), areas };
}
