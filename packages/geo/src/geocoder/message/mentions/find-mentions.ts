import type { Country } from '@cargo-ride/contract';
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

/** Every place that a text names, in its order. The streets are found first, as their country hints at the language. */
export function findMentions(
  text: Text,
  searcher: Searcher,
  home: Country,
): { message: Message; mentions: Mention[]; areas: Located[] } {
  const { tokens } = tokenise(strikeOut(text.written, text.figures));
  const names = findKnownNames(searcher.catalogue, tokens);
  const areas = names.filter(name =>
    name.areas.some(({ place }) => place.kind !== 'village'),
  );
  const all = findStreetPhrases(text, tokens, names);
  const phrases = all.slice(0, maxPhrases);
  const street = phrases.find(
    each => each.door && each.known?.spelling === 'exact',
  );
  const message = new Message(text, street?.country ?? home);

  const corners = findCorners(message, phrases, searcher);
  const streets = phrases.filter(
    phrase => !corners.some(each => overlap(each, phrase)),
  );
  const pins = text.pins.slice(0, maxPins).map(({ span, point }): Mention => {
    const place = reverse(searcher.catalogue, point);
    return { kind: 'pin', span, found: { place, doubts: {} } };
  });
  const addresses = findAddresses(message, streets, names, searcher);
  const named = inTextOrder([...corners, ...addresses, ...pins]);
  const mentions = named.concat(
    findLandmarks(message, named, areas, searcher),
    findLoneNumbers(message, named),
  );
  searcher.isSpent ||= all.length > maxPhrases || text.pins.length > maxPins;
  return { message, mentions: inTextOrder(withoutOverlaps(mentions)), areas };
}
