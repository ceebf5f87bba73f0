import { fold } from '../../text';
import type { Address } from '../meaning/addresses';
import { inTextOrder, overlap } from '../spans';
import { wordAt, type Message } from '../text/message';
import { is, type Word } from '../text/words';
import type { Detail } from './details';

const parties = { pickup: 'sender', dropoff: 'recipient' } as const;
/** These are the person's, and go along to a new address. The rest are the door's. */
const portable: Detail['kind'][] = ['phone', 'name', 'time'];

/** Gives a function that tells which address a floor, code or phone belongs to. */
export function createOwnerFinder(
  message: Message,
  addresses: Address[],
  stops: Address[],
): (detail: Detail) => Address | undefined {
  // Words that turn the talk to an address: its own, and those for its end of the trip.
  const topics = inTextOrder([
    ...addresses.flatMap(address =>
      address.mentions.map(({ mention: { span } }) => ({ span, address })),
    ),
    ...stops.flatMap(address =>
      message.words
        .filter(
          word => address.role && is(word, address.role, parties[address.role]),
        )
        .map(({ span }) => ({ span, address })),
    ),
  ])
    .map(topic => ({
      ...topic,
      first: wordAt(message, topic.span[0]),
      last: wordAt(message, topic.span[1] - 1),
    }))
    // After "Tuo Siilitie 9, ei Bulevardi 12" the talk is still of the first.
    .filter(
      ({ address: { heir }, span }) =>
        !heir || heir.context.mention.span[0] > span[0],
    );

  return ({ span, kind }) => {
    // "Ovikoodi Kalevankadulle on 1111"
    const named = stops.find(
      ({ found }) =>
        found?.place.street &&
        message.plain
          .slice(...span)
          .includes(` ${fold(found.place.street).slice(0, -2)}`),
    );
    const word = wordAt(message, span[0]);
    const before = topics.findLast(topic => topic.span[0] < span[0]);
    const after = topics.find(topic => topic.span[0] >= span[0]);
    const behind = (stretch: keyof Word) =>
      before?.last[stretch] === word[stretch] ? before : undefined;
    const ahead = (stretch: keyof Word) =>
      after?.first[stretch] === word[stretch] ? after : undefined;
    let owner =
      named ??
      (
        topics.find(topic => overlap(topic.span, span)) ??
        behind('sentence') ??
        ahead('sentence') ??
        behind('paragraph') ??
        ahead('paragraph') ??
        before ??
        after
      )?.address;
    while (
      owner?.heir &&
      (portable.includes(kind) ||
        owner.heir.found?.place.street === owner.found?.place.street)
    )
      owner = owner.heir;
    return owner;
  };
}
