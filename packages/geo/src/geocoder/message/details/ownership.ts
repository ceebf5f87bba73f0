import { fold } from '../../text';
import type { Address } from '../meaning/addresses';
import { textBefore } from '../spans';
import type { Message } from '../text/message';
import type { Detail } from './details';

const parties = { pickup: 'sender', dropoff: 'recipient' };
/** These are the person's, and go along to a new address. The rest are the door's. */
const portable: Detail['kind'][] = ['phone', 'name', 'time'];
const streetOf = ({ found }: Address) => fold(found?.place.street ?? 'nowhere');
/** The topic before a detail has it, unless the one after is nearer. */
const nearestFirst = ['# ~ @', '@ ~ #', '# ~~ @', '@ ~~ #'];

/** The address that each floor, code or phone belongs to. */
export function ownersOf(
  message: Message,
  details: Detail[],
  all: Address[],
): (Address | undefined)[] {
  // Words that turn the talk to an address: its own, and those for its end of the trip.
  const topics = all.flatMap(address => {
    const { mentions, role, why, heir } = address;
    const names = role && !why && RegExp(` (?:${role}|${parties[role]}) `);
    const words = message.words.filter(({ tags }) => names && names.test(tags));
    // After "Tuo Siilitie 9, ei Bulevardi 12" the talk is still of the first.
    const own = mentions.filter(({ span }) => !heir || heir.span[0] > span[0]);
    return [...own, ...words].map(({ span }) => ({ span, address }));
  });
  topics.sort((a, b) => a.span[0] - b.span[0]);
  return details.map(({ kind, span }) => {
    // "Ovikoodi Kalevankadulle on 1111"
    const [said] = /[^,.]*$/.exec(textBefore(message.text.plain, span[1], 30))!;
    const named = all.find(each => said.includes(streetOf(each).slice(0, -2)));
    const nearest = nearestFirst.find(it => message.says({ span }, it, topics));
    const before = topics.findLastIndex(topic => topic.span[0] < span[1]);
    const at = Math.max(0, before + Number(nearest?.[0] === '@'));
    let owner = (kind === 'code' && named) || topics[at]?.address;
    const isKept = (by: Address) =>
      portable.includes(kind) || streetOf(by) === streetOf(owner!);
    while (owner?.heir && isKept(owner.heir)) owner = owner.heir;
    return owner;
  });
}
