import { fold } from '../../text';
import { fits } from '../evidence';
import type { Address } from '../meaning/addresses';
import { inTextOrder, textBefore } from '../spans';
import type { Message } from '../text/message';
import type { Detail } from './details';

const wordsFor = {
  pickup: / (?:pickup|sender) /,
  dropoff: / (?:dropoff|recipient) /,
};
/** These are the person's, and go along to a new address. The rest are the door's. */
const portable: Detail['kind'][] = ['phone', 'name', 'time'];
const streetOf = ({ found }: Address) =>
  fold(found?.place.street ?? 'no street');
/** The topic before a detail has it, unless the one after is nearer. */
const nearestFirst = ['# ~ @', '@ ~ #', '# ~~ @', '@ ~~ #'];

/** The address that each floor, code or phone belongs to. */
export function ownersOf(
  message: Message,
  details: Detail[],
  all: Address[],
): (Address | undefined)[] {
  // Words that turn the talk to an address: its own, and those for its end of the trip.
  const topics = inTextOrder(
    all.flatMap(address => {
      const { mentions, role, why, heir } = address;
      const words = message.words.filter(
        ({ tags }) => role && !why && wordsFor[role].test(tags),
      );
      // After "Tuo Siilitie 9, ei Bulevardi 12" the talk is still of the first.
      return [...mentions, ...words].flatMap(({ span }) =>
        heir && heir.span[0] < span[0] ? [] : { span, address },
      );
    }),
  );
  return details.map(detail => {
    const [start, end] = detail.span;
    // "Ovikoodi Kalevankadulle on 1111"
    const text = textBefore(message.text.plain, end, end - start + 16).replace(
      /^.*[,.] /,
      '',
    );
    const named = all.find(
      each =>
        detail.kind === 'code' && text.includes(streetOf(each).slice(0, -2)),
    );
    const surroundings = message.around(detail, topics);
    const isNext =
      nearestFirst.find(each => fits(surroundings, each))?.[0] === '@';
    const at = topics.findLastIndex(({ span }) => span[0] < end);
    let owner = named ?? topics[Math.max(0, at + Number(isNext))]?.address;
    while (
      owner?.heir &&
      (portable.includes(detail.kind) ||
        streetOf(owner.heir) === streetOf(owner))
    )
      owner = owner.heir;
    return owner;
  });
}
