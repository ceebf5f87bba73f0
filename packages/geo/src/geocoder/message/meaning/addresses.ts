import { metresBetween } from '@cargo-ride/contract';
import type { OtherAddress as Other, Place } from '@cargo-ride/contract';
import { maxBy, pick, sortBy } from 'es-toolkit';
import { fits, withFacts, type Facts } from '../evidence';
import { isAsked } from '../spans';
import type { Mention, Message } from '../text/message';
import type { Turn } from '../text/turns';
import { objections, roles, statedRole } from './wordings';

/** One door, with all that a message says of it. Its span and wording are those that last said whether it is a stop. */
export interface Address extends Mention, Pick<Other, 'role' | 'doubt'> {
  mentions: Mention[];
  wording: string;
  turn: Turn;
  /** Orders the addresses as they were pasted. */
  position: number;
  roleWeight: number;
  objection: { why: Other['why']; weight: number };
  /** Set once it is known to be no stop. */
  why?: Other['why'];
  /** The address that took its place. */
  heir?: Address;
}

/** The words that end the last place's sentence or clause, or lead up to the next place, are about those. */
const neighbours =
  /(?<=^#)(?:[^.¶;@]+(?=[.¶;])|[^,.¶;@]+(?=,))|(?<=@.*[,.¶;]<[^>]*>)[^,.¶;@]+(?=#$)/g;

function read(
  message: Message,
  mention: Mention,
  all: Mention[],
  facts: Facts,
): Address {
  const { written, rest, turns } = message.text;
  const turn = turns[written.slice(0, mention.span[0]).split('\f').length - 1]!;
  const own = {
    [mention.kind]: true,
    [`${turn.party}`]: true,
    last: mention === all.at(-1),
    question: isAsked(rest, mention.span),
    // "We moved from" and "change it to" tell of no goods on their way.
    relocation: message.says(mention, '(^ / !goods) moved|change _* @'),
  };
  const whole = message.around(mention, all, { ...facts, ...own });
  const bare = whole.replace(neighbours, '<>');
  const [pickup, dropoff] = [roles.pickup(bare), roles.dropoff(bare)];
  const roleWeight = pickup === dropoff ? 0 : Math.max(pickup, dropoff, 0);
  const role = pickup > dropoff ? 'pickup' : 'dropoff';
  const wording = withFacts(bare, { stated: roleWeight >= statedRole });
  const weighed = objections.map(([why, of]) => ({ why, weight: of(wording) }));
  const objection = maxBy(weighed, ({ weight }) => weight)!;
  return {
    ...mention,
    ...{ mentions: [mention], wording, turn, roleWeight, objection },
    position: turn.position * written.length + mention.span[0],
    role: roleWeight ? role : undefined,
    why: objection.weight >= 2 ? objection.why : undefined,
  };
}

/** A pin or a shop this near a written address is at its door. */
const reachM = ({ precision }: Place): number =>
  ({ interpolated: 300, street: 1000, area: 10_000 })[precision as string] ??
  150;

function isSameDoor(a: Address, b: Address): boolean {
  const isStated = Math.min(a.roleWeight, b.roleWeight) >= statedRole;
  const areBothEnds = isStated && a.role !== b.role && b.kind !== 'street';
  if (!a.found || !b.found || (areBothEnds && !b.why)) return false;
  const [one, other] = [a.found.place, b.found.place];
  const reach = Math.max(reachM(one), reachM(other));
  if (!a.query || !b.query) return metresBetween(one, other) < reach;
  const agree = (part: keyof typeof one) =>
    !one[part] || !other[part] || one[part] === other[part];
  const [unit = '', otherUnit = ''] = [one.unit, other.unit];
  const parts = ['street', 'town', 'typedAddress', 'houseNumber'] as const;
  return (
    parts.every(agree) && (unit.includes(otherUnit) || otherUnit.includes(unit))
  );
}

const detailOf = ({ kind, found }: Address): number =>
  ['pin', 'place', 'street', 'address'].indexOf(kind) +
  Number(kind === 'address' && Boolean(found?.place.unit));

/** The fuller wording names the door, coordinates place it, and the later words say whether it is a stop. */
function merge(known: Address, again: Address): void {
  const take = (...parts: (keyof Address)[]) =>
    Object.assign(known, pick(again, parts));
  const pin = [again, known].find(({ kind }) => kind === 'pin')?.found?.place;
  if (detailOf(again) > detailOf(known)) take('kind', 'query', 'found');
  if (pin) {
    // A pin leaves nothing to guess.
    const { typedAddress, nearestNumber, between, kind, ...place } =
      known.found!.place;
    const precision = place.precision === 'house' ? 'house' : 'pin';
    const label = typedAddress ?? place.label;
    known.found = {
      place: { ...place, ...pick(pin, ['lat', 'lng']), label, precision },
      doubts: {},
    };
  }
  const isOpen = known.why === 'not_a_stop' || fits(known.wording, '@question');
  const isAffirmed =
    fits(again.wording, isOpen ? '@!street' : 'correction ~~~ @!street') ||
    again.roleWeight >= statedRole;
  if (again.why ? again.why !== 'not_a_stop' : isAffirmed)
    take('span', 'wording', 'turn', 'objection', 'why');
  if (again.roleWeight > known.roleWeight) take('role', 'roleWeight');
  if (again.kind !== 'street' && again.position < known.position)
    take('position');
  known.mentions.push(...again.mentions);
}

/** Weighs each mention, and joins those that mean one door. */
export function readAddresses(message: Message, all: Mention[]): Address[] {
  // In a move, the old and the new address are the ends of the trip.
  const moving =
    message.words.some(({ tags }) => tags.includes(' moving ')) ||
    all.some(each => message.says(each, 'pickup _* old _* @'));
  const addresses: Address[] = [];
  let last: Address | undefined;
  for (const mention of all) {
    const facts = { moving, [`after${last?.role}`]: true };
    last = read(message, mention, all, facts);
    const twins = addresses.filter(each => isSameDoor(each, last!));
    const twin = twins.findLast(each => !each.why) ?? twins.at(-1);
    if (twin) merge(twin, last);
    else addresses.push(last);
  }
  return sortBy(addresses, [({ span }) => span[0]]);
}
