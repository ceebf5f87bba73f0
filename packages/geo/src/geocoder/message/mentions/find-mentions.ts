import { reverse } from '../../reverse';
import { tokenise } from '../../text';
import { distinct, overlap, strikeOut, type Located } from '../spans';
import { Message, type Mention, type Text } from '../text/message';
import { findAddresses } from './addresses';
import { findCorners, findLandmarks } from './landmarks';
import { findKnownNames } from './names';
import { findLoneNumbers } from './numbers';
import { findStreetPhrases } from './street-phrases';

const [maxPhrases, maxPins] = [30, 8];

/** Every place that a text names, in its order. The streets are found first, as their country hints at the language. */
export function findMentions(
  text: Text,
  map: Message['map'],
): { message: Message; mentions: Mention[]; areas: Located[] } {
  const { tokens } = tokenise(strikeOut(text.written, text.figures));
  const names = findKnownNames(map.catalogue, tokens);
  const areas = names.filter(name =>
    name.areas.some(({ place }) => place.kind !== 'village'),
  );
  const all = distinct(findStreetPhrases(text, names));
  const phrases = all.slice(0, maxPhrases);
  const street = all.find(
    each => each.door && each.known?.spelling === 'exact',
  );
  const message = new Message(text, {
    ...map,
    country: (street ?? map).country,
  });

  const corners = findCorners(message, phrases);
  const streets = phrases.filter(
    each => !corners.some(one => overlap(one, each)),
  );
  const pins = text.pins.slice(0, maxPins).map(({ span, point }): Mention => {
    const place = reverse(map.catalogue, point);
    return { kind: 'pin', span, found: { place, doubts: {} } };
  });
  const addresses = findAddresses(message, streets, names);
  const named = distinct([...corners, ...addresses, ...pins]);
  const landmarks = findLandmarks(message, named, areas);
  const numbers = findLoneNumbers(message, named);
  message.isCutShort ||= all.length > maxPhrases || text.pins.length > maxPins;
  return {
    message,
    areas,
    mentions: distinct([...named, ...landmarks, ...numbers]),
  };
}
