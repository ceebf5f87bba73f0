import type { ParsedMessage, Point } from '@cargo-ride/contract';
import { partition, sortBy } from 'es-toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import { reverse } from '../reverse';
import { fold } from '../text';
import { describe } from './details/describe';
import { findDetails } from './details/details';
import { createOwnerFinder } from './details/ownership';
import { spellOutLinks } from './links';
import { readAddresses, type Address } from './meaning/addresses';
import { chooseStops } from './meaning/choose';
import { findMentions } from './mentions/find-mentions';
import { Searcher } from './mentions/mention';
import { spellOutPlusCodes } from './plus-codes';
import { findFigures } from './text/figures';
import { turnBreak } from './text/message';
import { splitTurns } from './text/turns';

const maxOthers = 8;
const unaccounted: Address['why'][] = [
  'extra_stop',
  'alternative',
  'unexplained',
];

const mentionsOf = (addresses: Address[]) =>
  addresses.flatMap(({ mentions }) => mentions.map(({ mention }) => mention));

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
  const { message, mentions, areas } = findMentions(
    catalogue,
    text,
    searcher,
    home,
  );
  const addresses = readAddresses(message, mentions, searcher);
  const stops = chooseStops(addresses);
  // A stop is sure only when every other address is accounted for.
  const hasRival = addresses.some(({ why }) => unaccounted.includes(why));
  const isUnread = searcher.isSpent || stops.some(({ found }) => !found);

  const [waysIn, doors] = partition(
    addresses,
    ({ why, context }) => why === 'not_a_stop' && context.lead.has('access'),
  );
  const details = stops[0]
    ? findDetails(message, mentionsOf(doors), mentionsOf(waysIn), areas)
    : [];
  const owners = details.map(createOwnerFinder(message, doors));

  const parsed: ParsedMessage = {
    stops: [],
    others: [],
    notice: linked.notice,
  };
  for (const address of inPastedOrder(addresses)) {
    const { why, isUnclear } = address;
    const own = details.filter((_, at) => owners[at] === address);
    const unclear = isUnclear || isUnread ? 'unclear' : undefined;
    if (!why)
      parsed.stops.push(
        ...describe(
          address,
          own,
          searcher,
          hasRival ? 'other_address' : unclear,
        ),
      );
    else if (parsed.others.length < maxOthers)
      parsed.others.push(
        ...describe(address, own, searcher).map(other => ({ ...other, why })),
      );
  }
  return parsed;
}

function inPastedOrder(addresses: Address[]): Address[] {
  const positionOf = ({ mentions }: Address) =>
    Math.min(
      ...mentions.map(
        ({ message, first }) => message.text.turns[first.of.turn]!.position,
      ),
    );
  const startOf = ({ mentions, context }: Address) =>
    (mentions.find(each => each.mention.kind !== 'street') ?? context).mention
      .span[0];
  return sortBy(addresses, [positionOf, startOf]);
}
