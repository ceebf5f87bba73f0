import { fold } from '../../text';
import type { Address } from '../meaning/addresses';
import { inTextOrder } from '../spans';
import type { Message } from '../text/message';
import type { Detail } from './details';

const parties = { pickup: 'sender', dropoff: 'recipient' };
/** These are the person's, and go along to a new address. The rest are the door's. */
const portable: Detail['kind'][] = ['phone', 'name', 'time'];
const streetOf = ({ found }: Address) => found?.place.street ?? '';

/** The address that each floor, code or phone belongs to. */
export function ownersOf(
  message: Message,
  details: Detail[],
  addresses: Address[],
): (Address | undefined)[] {
  // Words that turn the talk to an address: its own, and those for its end of the trip.
  const topics = inTextOrder(
    addresses.flatMap(address => {
      const { mentions, role, why, heir } = address;
      const words = message.words.filter(
        ({ senses }) =>
          role &&
          !why &&
          (senses.includes(role) || senses.includes(parties[role])),
      );
      // After "Tuo Siilitie 9, ei Bulevardi 12" the talk is still of the first.
      return [...mentions, ...words]
        .filter(({ span }) => !heir || heir.span[0] > span[0])
        .map(({ span }) => ({ span, address }));
    }),
  );
  return details.map(detail => {
    const { of } = message.firstOf(detail);
    // "Ovikoodi Kalevankadulle on 1111"
    const text = message.text.plain.slice(
      Math.max(0, detail.span[0] - 16),
      detail.span[1],
    );
    const named = addresses.find(
      each =>
        streetOf(each) &&
        !/[\d,.]/.test(text.slice(0, 16)) &&
        text.includes(fold(streetOf(each)).slice(0, -2)),
    );
    const at = topics.findLastIndex(({ span }) => span[0] < detail.span[1]);
    const sides = [topics[at], topics[at + 1]].filter(
      each => each !== undefined,
    );
    const sharing = (stretch: keyof typeof of) =>
      sides.find(each =>
        [message.firstOf(each), message.lastOf(each)].some(
          word => word.of[stretch] === of[stretch],
        ),
      );
    let owner =
      named ??
      (sharing('sentence') ?? sharing('paragraph') ?? sides[0])?.address;
    while (
      owner?.heir &&
      (portable.includes(detail.kind) ||
        streetOf(owner.heir) === streetOf(owner))
    )
      owner = owner.heir;
    return owner;
  });
}
