import { reverse } from '../../reverse';
import { tokenise } from '../../text';
import { distinct, overlap, strikeOut } from '../spans';
import { Message, type Mention } from '../text/message';
import type { Text } from '../text/words';
import { findAddresses } from './addresses';
import { findCorners, findLandmarks } from './landmarks';
import { findNames } from './names';
import { findLoneNumbers } from './numbers';
import { findPhrases } from './street-phrases';

const [maxPhrases, maxPins] = [20, 6];

const upTo = (text: Text, end: number): Text => ({
  turns: text.turns,
  written: text.written.slice(0, end),
  plain: text.plain.slice(0, end),
  rest: text.rest.slice(0, end),
  figures: text.figures.filter(({ span }) => span[1] <= end),
  pins: text.pins.filter(({ span }) => span[1] <= end),
});

/** Every place that a text names, in its order. The streets are found first, as their country hints at the language. */
export function findMentions(
  whole: Text,
  map: Message['map'],
): [Message, Mention[]] {
  const { tokens } = tokenise(strikeOut(whole.written, whole.figures));
  const names = findNames(map.catalogue, tokens);
  const all = distinct(findPhrases(whole, names));
  const { country } = all.find(each => each.door && each.known) ?? map;
  // The words after an address that is left unread are about that one.
  const end = all.slice(maxPhrases).find(at => at.door)?.span[0] ?? Infinity;
  const text = upTo(whole, end);
  const read = names.filter(({ span }) => span[1] <= end);
  const message = new Message(text, { ...map, country }, read);

  const phrases = all.slice(0, maxPhrases);
  const corners = findCorners(message, phrases);
  const rest = phrases.filter(each => !corners.some(one => overlap(one, each)));
  const pins = text.pins.slice(0, maxPins).map(({ span, point }): Mention => {
    const place = reverse(map.catalogue, point);
    return { kind: 'pin', span, found: { place, doubts: {} } };
  });
  const named = distinct(corners.concat(findAddresses(message, rest), pins));
  const more = [findLandmarks(message, named), findLoneNumbers(message, named)];
  message.isCutShort ||= all.length > maxPhrases || text.pins.length > maxPins;
  return [message, distinct(named.concat(...more))];
}
