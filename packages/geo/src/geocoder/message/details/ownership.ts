import { fold } from '../../text';
import type { Address } from '../meaning/addresses';
import { parties } from '../meaning/roles';
import { inTextOrder, overlap } from '../spans';
import type { Message } from '../text/message';
import type { Stretch } from '../text/words';
import type { Detail } from './details';

/** These are the person's, and go along to a new address. The rest are the door's. */
const portable: Detail['kind'][] = ['phone', 'name', 'time'];

/** Gives a function that tells which address a floor, code or phone belongs to. */
export function createOwnerFinder(
  message: Message,
  addresses: Address[],
): (detail: Detail) => Address | undefined {
  const stops = addresses.filter(({ why }) => !why);
  // Words that turn the talk to an address: its own, and those for its end of the trip.
  const topics = inTextOrder(
    addresses.flatMap(address => {
      const { mentions, role, why, heir } = address;
      const words =
        role && !why
          ? message.words.filter(word => word.is(role, parties[role]))
          : [];
      return (
        [...mentions.map(({ mention }) => mention), ...words]
          // After "Tuo Siilitie 9, ei Bulevardi 12" the talk is still of the first.
          .filter(({ span }) => !heir || heir.context.mention.span[0] > span[0])
          .map(({ span }) => ({ span, address }))
      );
    }),
  );

  return detail => {
    const word = message.firstOf(detail);
    const text = ` ${message.before(detail, 'clause').last?.text} ${fold(message.quote(detail))}`;
    // "Ovikoodi Kalevankadulle on 1111"
    const named = stops.find(
      ({ found }) =>
        found?.place.street &&
        text.includes(` ${fold(found.place.street).slice(0, -2)}`),
    );
    const before = topics.findLast(({ span }) => span[0] < detail.span[0]);
    const after = topics.find(({ span }) => span[0] >= detail.span[0]);
    const sharing = (stretch: Stretch) =>
      (before && message.lastOf(before).shares(stretch, word)
        ? before
        : undefined) ??
      (after && message.firstOf(after).shares(stretch, word)
        ? after
        : undefined);
    const topic =
      topics.find(each => overlap(each, detail)) ??
      sharing('sentence') ??
      sharing('paragraph') ??
      before ??
      after;
    let owner = named ?? topic?.address;
    while (
      owner?.heir &&
      (portable.includes(detail.kind) ||
        owner.heir.found?.place.street === owner.found?.place.street)
    )
      owner = owner.heir;
    return owner;
  };
}
