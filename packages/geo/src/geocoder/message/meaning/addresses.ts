import {
  metresBetween,
  type OtherAddress,
  type Precision,
} from '@cargo-ride/contract';
import type { Mention, Searcher } from '../mentions/mention';
import { amendDoor, mistakenNumber } from '../mentions/numbers';
import type { Message } from '../text/message';
import { governs, has } from '../text/words';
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
const reachM: Record<Precision, number> = {
  house: 150,
  place: 150,
  pin: 150,
  interpolated: 300,
  street: 1000,
  area: 10_000,
};

function isSameDoor(a: Address, b: Address): boolean {
  if (!a.found || !b.found) return false;
  const [one, other] = [a.found.place, b.found.place];
  if (
    a.role !== b.role &&
    Math.min(a.roleWeight, b.roleWeight) >= statedRole &&
    !b.why &&
    b.kind !== 'street'
  )
    return false;
  if (!a.query || !b.query)
    return (
      metresBetween(one, other) <
      Math.max(reachM[one.precision], reachM[other.precision])
    );
  const [unit = '', otherUnit = ''] = [one.unit, other.unit];
  return (
    one.street === other.street &&
    one.town === other.town &&
    one.typedAddress === other.typedAddress &&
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
  const [fuller, other] =
    detailOf(again) > detailOf(known) ? [again, known] : [known, again];
  let { found } = fuller;
  if (found && other.found && other.kind === 'pin') {
    const { typedAddress, nearestNumber, between, kind, entrance, ...place } =
      found.place;
    const { lat, lng } = other.found.place;
    // A pin leaves nothing to guess.
    found = {
      place: {
        ...place,
        lat,
        lng,
        label: typedAddress ?? place.label,
        precision: place.precision === 'house' ? 'house' : 'pin',
      },
      doubts: {},
    };
  }
  const isRuling = again.why
    ? again.why !== 'not_a_stop'
    : again.roleWeight >= statedRole ||
      (again.kind !== 'street' &&
        (known.why === 'not_a_stop' || has(again.context.since, 'correction')));
  const { role, roleWeight } =
    again.roleWeight > known.roleWeight ? again : known;
  const { context, objection, why } = isRuling ? again : known;
  Object.assign(known, {
    kind: fuller.kind,
    query: fuller.query,
    found,
    role,
    roleWeight,
    context,
    objection,
    why,
    isUnclear: again.isUnclear,
  });
  known.mentions.push(again.context);
}

/** Weighs each mention, and joins those that mean one door. */
function gather(message: Message, mentions: Mention[]): Address[] {
  const addresses: Address[] = [];
  let role: Role | undefined;
  for (const [at, mention] of mentions.entries()) {
    const context = contextOf(message, mentions, at);
    role = roleOf(context, role?.role);
    const objection = objectionTo({ ...context, ...role });
    const why =
      objection.weight >= enoughToSetAside ? objection.why : undefined;
    const address: Address = {
      ...mention,
      ...role,
      mentions: [context],
      context,
      objection,
      why,
      isUnclear: isUnclear(context),
    };
    const twins = addresses.filter(each => isSameDoor(each, address));
    const twin = twins.findLast(each => !each.why) ?? twins.at(-1);
    if (twin) merge(twin, address);
    else addresses.push(address);
  }
  return addresses;
}

/** A lone number takes its street from the address that it amends. */
function amend(
  newer: Address,
  { query, mentions }: Address,
  searcher: Searcher,
): void {
  const { message, mention } = newer.context;
  const number = message.written.slice(...mention.span);
  const mistaken = mistakenNumber(message, mention);
  newer.query = { ...query!, door: amendDoor(query!.door, number, mistaken) };
  newer.found = searcher.find(newer.query);
  newer.kind = 'address';
  newer.mentions.unshift(mentions[0]!);
}

/** The doors that a message names, with those that it takes back or replaces marked so. */
export function readAddresses(
  message: Message,
  mentions: Mention[],
  searcher: Searcher,
): Address[] {
  const addresses = gather(message, mentions);
  const startOf = ({ context }: Address) => context.mention.span[0];
  for (const newer of addresses
    .filter(({ why }) => !why)
    .sort((a, b) => startOf(a) - startOf(b))) {
    const isLoneNumber = newer.kind === 'number';
    const candidates = addresses.filter(
      older =>
        older !== newer &&
        !older.heir &&
        older.why !== 'not_a_stop' &&
        (isLoneNumber
          ? older.query && startOf(older) < startOf(newer)
          : older.why || startOf(older) < startOf(newer)),
    );
    const { older, isCertain } = replacedBy(newer, candidates) ?? {};
    const amended = older ?? candidates.at(-1);
    if (isLoneNumber && amended) amend(newer, amended, searcher);
    if (older) {
      older.why ??= 'corrected';
      older.heir = newer;
      newer.isUnclear ||= !isCertain;
      if (
        older.role &&
        newer.roleWeight < statedRole &&
        older.roleWeight > newer.roleWeight
      )
        Object.assign(newer, {
          role: older.role,
          roleWeight: older.roleWeight,
        });
    } else if (
      governs(newer.context.lead, 'or') ||
      has(newer.context.opening, 'if')
    ) {
      const isRival = candidates.some(
        each =>
          !each.why && (!newer.role || !each.role || each.role === newer.role),
      );
      if (isRival) newer.why = 'alternative';
    }
  }
  // A shop or a bare street that is only mentioned is no address at all.
  const hasDoor = addresses.some(({ kind, why }) => kind === 'address' && !why);
  return addresses.filter(({ kind, roleWeight, why, context, heir }) => {
    const isEnd = roleWeight >= statedRole && why !== 'not_a_stop' && !heir;
    if (kind === 'landmark')
      return (
        isEnd &&
        (has([...context.opening, ...context.tail], 'pickup', 'dropoff') ||
          context.nextShares.clause ||
          context.since.length <= 1 ||
          context.sequel.some(
            clause => has(clause, 'pickup') && has(clause, 'there'),
          ))
      );
    return (
      kind !== 'street' ||
      isEnd ||
      (!hasDoor && !heir) ||
      addresses.some(each => each.heir?.context === context)
    );
  });
}
