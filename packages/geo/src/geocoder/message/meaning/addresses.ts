import {
  metresBetween,
  type OtherAddress,
  type StopRole,
} from '@cargo-ride/contract';
import { maxBy, pick, sortBy } from 'es-toolkit';
import { fits } from '../evidence';
import type { Mention } from '../mentions/mention';
import type { Message } from '../text/message';
import {
  objectionScales,
  roleScales,
  statedRole,
  wordedAsUnclear,
} from './wordings';

type Objection = keyof typeof objectionScales;

/** One door, with all that a message says of it. Its span and wording are those that last said whether it is a stop. */
export interface Address extends Mention {
  mentions: Mention[];
  wording: string;
  /** Orders the addresses as they were pasted. */
  position: number;
  role?: StopRole;
  roleWeight: number;
  objection: { why: Objection; weight: number };
  isUnclear: boolean;
  /** Set once it is known to be no stop. */
  why?: OtherAddress['why'];
  /** The address that took its place. */
  heir?: Address;
}

function weighMention(
  message: Message,
  mentions: Mention[],
  mention: Mention,
  known: Record<string, unknown>,
): Address {
  const { turn } = message.firstOf(mention).of;
  const opener = message.words.find(({ of }) => of.turn === turn)!;
  const facts = {
    ...known,
    apart: true,
    sender: opener.senses.includes('sender'),
    recipient: opener.senses.includes('recipient'),
    number: mention.kind === 'number',
    last: mention === mentions.at(-1),
    question: /^[^.!\n]{0,80}\?/.test(message.text.rest.slice(mention.span[1])),
    // "We moved from" and "change it to" tell of no goods on their way.
    relocation: fits(message.around(mention), 'moved|change _* @'),
  };
  const bare = message.around(mention, mentions, facts);
  const [pickup, dropoff] = [roleScales.pickup(bare), roleScales.dropoff(bare)];
  const roleWeight = pickup === dropoff ? 0 : Math.max(pickup, dropoff, 0);
  const role = pickup > dropoff ? 'pickup' : 'dropoff';
  const wording = message.around(mention, mentions, {
    ...facts,
    stated: roleWeight >= statedRole,
  });
  const objection = maxBy(
    Object.entries(objectionScales).map(([why, weigh]) => ({
      why: why as Objection,
      weight: weigh(wording),
    })),
    ({ weight }) => weight,
  )!;
  return {
    ...mention,
    ...{ mentions: [mention], wording, roleWeight, objection },
    position: message.text.turns[turn]!.position * 1e5 + mention.span[0],
    role: roleWeight ? role : undefined,
    why: objection.weight >= 2 ? objection.why : undefined,
    isUnclear: wordedAsUnclear(wording) > 0,
  };
}

/** A pin or a shop this near a written address is at its door. */
const reachM: Record<string, number> = {
  interpolated: 300,
  street: 1000,
  area: 10_000,
};
const doorM = 150;

function isSameDoor(a: Address, b: Address): boolean {
  const isStated = Math.min(a.roleWeight, b.roleWeight) >= statedRole;
  const areBothEnds = isStated && a.role !== b.role && b.kind !== 'street';
  if (!a.found || !b.found || (areBothEnds && !b.why)) return false;
  const [one, other] = [a.found.place, b.found.place];
  const reach = reachM[one.precision] ?? reachM[other.precision] ?? doorM;
  if (!a.query || !b.query) return metresBetween(one, other) < reach;
  const [unit = '', otherUnit = ''] = [one.unit, other.unit];
  return (
    (['street', 'town', 'typedAddress'] as const).every(
      part => one[part] === other[part],
    ) &&
    (one.houseNumber ?? other.houseNumber) ===
      (other.houseNumber ?? one.houseNumber) &&
    (unit.includes(otherUnit) || otherUnit.includes(unit))
  );
}

const detailOf = ({ kind, found }: Address): number =>
  ['pin', 'place', 'street', 'address'].indexOf(kind) +
  (kind === 'address' && found?.place.unit ? 1 : 0);

/** The fuller wording names the door, coordinates place it, and the later words say whether it is a stop. */
function merge(known: Address, again: Address): void {
  const [fuller, other] = sortBy([known, again], [each => -detailOf(each)]);
  const named = pick(fuller!, ['kind', 'query', 'found']);
  if (other!.kind === 'pin') {
    // A pin leaves nothing to guess.
    const { typedAddress, nearestNumber, between, kind, ...place } =
      named.found!.place;
    Object.assign(place, pick(other!.found!.place, ['lat', 'lng']));
    place.label = typedAddress ?? place.label;
    if (place.precision !== 'house') place.precision = 'pin';
    named.found = { place, doubts: {} };
  }
  const isOpen = known.why === 'not_a_stop' || fits(known.wording, '@question');
  const isAffirmed =
    again.roleWeight >= statedRole ||
    (again.kind !== 'street' &&
      (isOpen || fits(again.wording, 'correction ~~~ @')));
  if (again.why ? again.why !== 'not_a_stop' : isAffirmed)
    Object.assign(
      known,
      pick(again, ['span', 'wording', 'objection', 'why', 'isUnclear']),
    );
  if (again.roleWeight > known.roleWeight)
    Object.assign(known, pick(again, ['role', 'roleWeight']));
  if (again.kind !== 'street')
    known.position = Math.min(known.position, again.position);
  Object.assign(known, named).mentions.push(...again.mentions);
}

/** Weighs each mention, and joins those that mean one door. */
export function readAddresses(
  message: Message,
  mentions: Mention[],
): Address[] {
  // In a move, the old and the new address are the ends of the trip.
  const moving =
    message.words.some(({ senses }) => senses.includes('moving')) ||
    mentions.some(each => fits(message.around(each), 'pickup _* old _* @'));
  const addresses: Address[] = [];
  let last: Address | undefined;
  for (const mention of mentions) {
    const address = weighMention(message, mentions, mention, {
      moving,
      [`after${last?.role}`]: true,
    });
    const twins = addresses.filter(each => isSameDoor(each, address));
    const twin = twins.findLast(each => !each.why) ?? twins.at(-1);
    if (twin) merge(twin, address);
    else addresses.push(address);
    last = address;
  }
  return sortBy(addresses, [({ span }) => span[0]]);
}
