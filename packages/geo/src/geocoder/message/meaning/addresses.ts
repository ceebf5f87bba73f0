import {
  metresBetween,
  type OtherAddress,
  type Precision,
} from '@cargo-ride/contract';
import { pick, sortBy } from 'es-toolkit';
import type { Mention, Searcher } from '../mentions/mention';
import { amendDoor } from '../mentions/numbers';
import type { Message } from '../text/message';
import { contextOf, type Context } from './context';
import {
  enoughToSetAside,
  isUnclear,
  objectionTo,
  type Objection,
} from './objections';
import { replacedBy } from './replacements';
import { roleOf, statedRole, type Role } from './roles';

/** One door, with all that a message says of it. */
export interface Address
  extends Role, Pick<Mention, 'kind' | 'found' | 'query'> {
  mentions: Context[];
  /** The mention that last said whether it is a stop. */
  context: Context;
  objection: Objection;
  isUnclear: boolean;
  /** Set once it is known to be no stop. */
  why?: OtherAddress['why'];
  /** The address that took its place. */
  heir?: Address;
}

/** A pin or a shop this near a written address is at its door. */
const reachM: Partial<Record<Precision, number>> = {
  interpolated: 300,
  street: 1000,
  area: 10_000,
};
const doorM = 150;

function isSameDoor(a: Address, b: Address): boolean {
  const areBothEnds =
    a.role !== b.role && Math.min(a.roleWeight, b.roleWeight) >= statedRole;
  if (!a.found || !b.found || (areBothEnds && !b.why && b.kind !== 'street'))
    return false;
  const [one, other] = [a.found.place, b.found.place];
  if (!a.query || !b.query)
    return (
      metresBetween(one, other) <
      (reachM[one.precision] ?? reachM[other.precision] ?? doorM)
    );
  const [unit = '', otherUnit = ''] = [one.unit, other.unit];
  return (
    (['street', 'town', 'typedAddress'] as const).every(
      part => one[part] === other[part],
    ) &&
    (one.houseNumber === other.houseNumber ||
      !one.houseNumber ||
      !other.houseNumber) &&
    (unit.includes(otherUnit) || otherUnit.includes(unit))
  );
}

const detailOf = ({ kind, query, found }: Address): number =>
  [kind !== 'pin', query, kind === 'address', found?.place.unit].filter(Boolean)
    .length;

/** The fuller wording names the door, coordinates place it, and the later words say whether it is a stop. */
function merge(known: Address, again: Address): void {
  const [fuller, other] = sortBy([known, again], [each => -detailOf(each)]) as [
    Address,
    Address,
  ];
  const named = pick(fuller, ['kind', 'query', 'found']);
  if (other.kind === 'pin') {
    const { typedAddress, nearestNumber, between, kind, entrance, ...place } =
      fuller.found!.place;
    const precision = place.precision === 'house' ? 'house' : 'pin';
    const label = typedAddress ?? place.label;
    // A pin leaves nothing to guess.
    named.found = {
      place: {
        ...place,
        ...pick(other.found!.place, ['lat', 'lng']),
        label,
        precision,
      },
      doubts: {},
    };
  }
  const isAffirmed =
    again.roleWeight >= statedRole ||
    (again.kind !== 'street' &&
      (known.why === 'not_a_stop' ||
        known.context.isQuestion ||
        again.context.since.has('correction')));
  if (again.why ? again.why !== 'not_a_stop' : isAffirmed)
    Object.assign(
      known,
      pick(again, ['context', 'objection', 'why', 'isUnclear']),
    );
  if (again.roleWeight > known.roleWeight)
    Object.assign(known, pick(again, ['role', 'roleWeight']));
  Object.assign(known, named).mentions.push(again.context);
}

/** Weighs each mention, and joins those that mean one door. */
function gather(contexts: Context[], isMove: boolean): Address[] {
  const addresses: Address[] = [];
  let role: Role | undefined;
  for (const context of contexts) {
    role = roleOf(context, isMove, role?.role);
    const objection = objectionTo(
      context,
      role.roleWeight >= statedRole,
      isMove,
    );
    const why =
      objection.weight >= enoughToSetAside ? objection.why : undefined;
    const address: Address = {
      ...context.mention,
      ...role,
      context,
      objection,
      why,
      mentions: [context],
      isUnclear: isUnclear(context),
    };
    const twins = addresses.filter(each => isSameDoor(each, address));
    const twin = twins.findLast(each => !each.why) ?? twins.at(-1);
    if (twin) merge(twin, address);
    else addresses.push(address);
  }
  return addresses;
}

const startOf = ({ context }: Address): number => context.mention.span[0];

/** Lets an address replace an earlier one, or marks it as the second of two alternatives. */
function settle(
  newer: Address,
  addresses: Address[],
  isMove: boolean,
  searcher: Searcher,
): void {
  const { message, mention, lead, opening } = newer.context;
  const isLoneNumber = mention.kind === 'number';
  const candidates = addresses
    .filter(
      each =>
        !each.heir &&
        each.why !== 'not_a_stop' &&
        (each.query || !isLoneNumber),
    )
    .filter(
      each => startOf(each) < startOf(newer) || (each.why && !isLoneNumber),
    );
  const { older, isCertain } = replacedBy(newer, candidates, isMove);
  newer.isUnclear ||= !isCertain;

  const amended = isLoneNumber && (older ?? candidates.at(-1));
  if (amended) {
    const query = {
      ...amended.query!,
      door: amendDoor(message, amended.query!.door, mention),
    };
    Object.assign(newer, {
      kind: 'address',
      query,
      found: searcher.find(query),
    });
    newer.mentions.unshift(amended.mentions[0]!);
  }
  if (older) {
    Object.assign(older, { why: older.why ?? 'corrected', heir: newer });
    if (newer.roleWeight < Math.min(older.roleWeight, statedRole))
      Object.assign(newer, pick(older, ['role', 'roleWeight']));
  } else if (lead.governs('or') || opening.has('if')) {
    const isRival = ({ why, role }: Address) =>
      !why && (!role || !newer.role || role === newer.role);
    if (candidates.some(isRival)) newer.why = 'alternative';
  }
}

/** A shop or a bare street that is only mentioned is no address at all. */
function counts(address: Address, all: Address[]): boolean {
  const { kind, why, heir, context } = address;
  const isEnd =
    address.roleWeight >= statedRole && why !== 'not_a_stop' && !heir;
  if (kind === 'street')
    return (
      isEnd ||
      all.some(each => each.heir === address) ||
      (!heir && !all.some(each => each.kind === 'address' && !each.why))
    );
  const { mention, opening, tail, sequel, lead } = context;
  const said = [opening, tail, ...sequel.filter(clause => clause.has('there'))];
  const isPaired = all.some(
    ({ context: each }) =>
      each.leadsOn && [each.mention, each.next].includes(mention),
  );
  const isMeant =
    isPaired ||
    said.some(each => each.has('pickup', 'dropoff')) ||
    (lead.has('goods') && !mention.direction);
  return (
    kind !== 'landmark' ||
    (isEnd && isMeant && !(lead.has('bought') && !said[2]))
  );
}

/** The doors that a message names, with those that it takes back or replaces marked so. */
export function readAddresses(
  message: Message,
  mentions: Mention[],
  searcher: Searcher,
): Address[] {
  const contexts = mentions.map((_, at) => contextOf(message, mentions, at));
  const isMove =
    message.words.some(word => word.is('moving')) ||
    contexts.some(({ lead }) => lead.after('pickup')?.has('old'));
  const addresses = gather(contexts, isMove);
  for (const newer of sortBy(addresses, [startOf]))
    if (!newer.why) settle(newer, addresses, isMove, searcher);
  return addresses.filter(address => counts(address, addresses));
}
