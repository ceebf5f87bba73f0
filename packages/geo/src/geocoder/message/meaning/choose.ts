import { minBy, sortBy, uniq } from 'es-toolkit';
import { fits, withFacts } from '../evidence';
import type { Address } from './addresses';
import { isUnclear, statedRole } from './wordings';

const opposite = { pickup: 'dropoff', dropoff: 'pickup' } as const;
const isHome = ({ wording }: Address): boolean => fits(wording, 'home ~ @');

/** An address that is set aside on slight evidence comes back, to be asked about, if nothing takes its place. */
function recall(addresses: Address[]): void {
  const open = addresses.filter(({ why }) => !why);
  const missed = addresses.filter(({ why, role, objection, heir }) => {
    if (why !== objection.why || heir) return false;
    // Even a signature's address is better than none.
    if (objection.weight >= 4) return why === 'not_a_stop' && !open[0];
    return open.every(each => role && each.role && each.role !== role);
  });
  const recalled = minBy(missed, each => each.objection.weight);
  if (recalled) Object.assign(recalled, { why: undefined, doubt: 'unclear' });
}

/** Whether the words make a trip of two addresses: each has a role, or two people give one each, or nothing else is said. */
function isTrip(one: Address, other: Address): boolean {
  if (one.role === 'pickup' && !other.role) return isHome(other);
  if (one.role ?? other.role)
    return (
      one.role !== other.role && Math.min(one.roleWeight, other.roleWeight) >= 1
    );
  const isBare = ({ wording }: Address) =>
    fits(
      wording,
      '(; / #) ~~~soft|digits|aFigure|also|rather|moving&!home&!but|not|cannot @',
    );
  return one.turn.speaker !== other.turn.speaker || [one, other].every(isBare);
}

/** The writer's own home is a likely drop-off. Any other objection tells against a stop that no word asks for. */
const isSlighted = (each: Address): boolean =>
  each.objection.weight > 0 &&
  !(each.objection.why === 'not_a_stop' && isHome(each));

/** Beside a house, a bare street that is only mentioned is no address at all. */
function counts(address: Address, all: Address[]): boolean {
  const { kind, heir, why, roleWeight } = address;
  if (kind !== 'street' || all.some(each => each.heir === address)) return true;
  if (roleWeight >= statedRole) return !heir && why !== 'not_a_stop';
  return !heir && all.every(each => each.kind === 'street' || each.why);
}

/** Leaves the trip's two ends without a `why`, and gives one to every other address. */
export function chooseStops(all: Address[], isCutShort: boolean): Address[] {
  const addresses = all.filter(each => counts(each, all));
  recall(addresses);
  const open = sortBy(
    addresses.filter(({ why }) => !why),
    [
      ({ kind, found }) => Number(kind === 'street' || !found),
      each => each.objection.weight + Number(isSlighted(each)),
      ({ roleWeight }) => -Math.min(roleWeight, statedRole),
    ],
  );
  const ends = Object.values(opposite).flatMap(
    role => open.find(each => each.role === role) ?? [],
  );
  const spare = open.filter(
    (each, at) =>
      each.roleWeight < statedRole && (at === 0 || !isSlighted(each)),
  );
  const stops = uniq([...ends, ...spare]).slice(0, 2);
  const [one, other] = stops;

  for (const each of open.filter(address => !stops.includes(address))) {
    const isOutranked = other ?? (each.role && each.role === one?.role);
    each.why = each.roleWeight >= statedRole ? 'extra_stop' : 'unexplained';
    if (each.objection.weight > 0 && isOutranked) each.why = each.objection.why;
  }
  // A stop is sure only when every other address is accounted for.
  const hasRival = addresses.some(({ why = '' }) =>
    /extra_stop|alternative|unexplained/.test(why),
  );
  const isUnread = isCutShort || stops.some(({ found }) => !found);
  const isNoTrip = other && !isTrip(one!, other);
  for (const stop of stops) {
    const heir = all.some(each => each.heir === stop);
    const wording = withFacts(stop.wording, { heir, rivalled: addresses[1] });
    if (hasRival) stop.doubt = 'other_address';
    else if (isUnread || isNoTrip || isUnclear(wording)) stop.doubt = 'unclear';
  }
  if (one?.role && other) {
    if (stops.some(each => fits(each.wording, '@ ~~~ (; ~~~)? swap')))
      one.role = opposite[one.role];
    // Naming one end of the trip names the other.
    other.role = opposite[one.role];
  }
  return addresses;
}
