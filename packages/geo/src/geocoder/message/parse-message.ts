import type { ParsedMessage, Point } from '@cargo-ride/contract';
import { partition, sortBy } from 'es-toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import { reverse } from '../reverse';
import { fold } from '../text';
import { describe } from './details/describe';
import { findDetails } from './details/details';
import { ownersOf } from './details/ownership';
import { fits } from './evidence';
import { spellOutLinks } from './links';
import { readAddresses, type Address } from './meaning/addresses';
import { chooseStops } from './meaning/choose';
import { settleCorrections } from './meaning/corrections';
import { statedRole } from './meaning/wordings';
import { findMentions } from './mentions/find-mentions';
import { Searcher } from './mentions/mention';
import { spellOutPlusCodes } from './plus-codes';
import { findFigures } from './text/figures';
import { turnBreak } from './text/message';
import { splitTurns } from './text/turns';

const maxOthers = 8;
const unaccounted = ['extra_stop', 'alternative', 'unexplained'];

/** Beside a house, a bare street that is only mentioned is no address at all. */
const counts = (address: Address, _: number, all: Address[]): boolean =>
  address.kind !== 'street' ||
  all.some(({ heir }) => heir === address) ||
  (!address.heir &&
    (address.roleWeight >= statedRole
      ? address.why !== 'not_a_stop'
      : all.every(each => each.kind !== 'address' || each.why)));

/** Finds the one or two stops in a pasted message, each with what its driver needs, and the addresses that are not stops. */
export function parseMessage(
  catalogue: Catalogue,
  pasted: string,
  near?: Point,
): ParsedMessage {
  const linked = spellOutLinks(spellOutPlusCodes(catalogue, pasted, near));
  const home = (near && reverse(catalogue, near).country) ?? 'FI';
  const turns = splitTurns(linked.text);
  const written = turns.map(({ text }) => text).join(turnBreak);
  const plain = fold(written);
  const text = { turns, written, plain, ...findFigures(plain, home) };

  const searcher = new Searcher(catalogue, near);
  const { message, mentions, areas } = findMentions(text, searcher, home);
  const mentioned = readAddresses(message, mentions);
  settleCorrections(message, mentioned, searcher);
  const addresses = mentioned.filter(counts);
  const stops = chooseStops(message, addresses);
  // A stop is sure only when every other address is accounted for.
  const hasRival = addresses.some(({ why }) => unaccounted.includes(why ?? ''));
  const isUnread = searcher.isSpent || stops.some(({ found }) => !found);

  const [waysIn, doors] = partition(
    addresses,
    ({ why, wording }) => why === 'not_a_stop' && fits(wording, 'access _* @'),
  );
  const places = doors.flatMap(each => each.mentions);
  const details = stops[0] ? findDetails(message, places, waysIn, areas) : [];
  const owners = ownersOf(message, details, doors);

  const reply: ParsedMessage = { stops: [], others: [], notice: linked.notice };
  for (const address of sortBy(addresses, ['position'])) {
    const { why, isUnclear } = address;
    const own = details.filter((_, at) => owners[at] === address);
    const unclear = isUnclear || isUnread ? 'unclear' : undefined;
    const doubt = hasRival ? 'other_address' : unclear;
    const stop = describe(
      message,
      address,
      own,
      searcher,
      why ? undefined : doubt,
    );
    if (stop && why) reply.others.push({ ...stop, why });
    else if (stop) reply.stops.push(stop);
  }
  return { ...reply, others: reply.others.slice(0, maxOthers) };
}
