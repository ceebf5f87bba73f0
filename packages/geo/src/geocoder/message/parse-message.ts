import type { ParsedMessage, Point } from '@cargo-ride/contract';
import { groupBy, partition, sortBy } from 'es-toolkit';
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
import { has } from './text/words';

const maxOthers = 8;

/** "Entrance from Annankatu 14" is a remark about a stop. */
const isWayIn = ({ why, context }: Address): boolean =>
  why === 'not_a_stop' && has(context.lead, 'access');

/** Finds the one or two stops in a pasted message, each with what its driver needs, and the addresses that are not stops. */
export function parseMessage(
  catalogue: Catalogue,
  pasted: string,
  near?: Point,
): ParsedMessage {
  const { text, notice } = spellOutLinks(
    spellOutPlusCodes(catalogue, pasted, near),
  );
  const home = (near && reverse(catalogue, near).country) ?? 'FI';
  const turns = splitTurns(text);
  const written = turns.map(turn => turn.text).join(turnBreak);
  const plain = fold(written);
  const searcher = new Searcher(catalogue, near);
  const { message, mentions } = findMentions(
    catalogue,
    { turns, written, plain, ...findFigures(plain, home) },
    searcher,
    home,
  );

  const addresses = readAddresses(message, mentions, searcher);
  const { stops, doubtOf } = chooseStops(addresses);
  const isUnread = searcher.isSpent;

  const spansOf = (some: Address[]) =>
    some.flatMap(address =>
      address.mentions.map(({ mention }) => mention.span),
    );
  const [waysIn, doors] = partition(addresses, isWayIn);
  const ownerOf = createOwnerFinder(message, doors, stops);
  const details = groupBy(
    findDetails(message, spansOf(addresses), spansOf(waysIn)),
    detail => addresses.indexOf(ownerOf(detail)!),
  );
  const detailsOf = (address: Address) =>
    details[addresses.indexOf(address)] ?? [];

  const asPasted = sortBy(addresses, [
    address =>
      Math.min(
        ...address.mentions.map(({ first }) => turns[first.turn]!.position),
      ),
    address =>
      (
        address.mentions.find(({ mention }) => mention.kind !== 'street') ??
        address.context
      ).mention.span[0],
  ]);
  return {
    stops: asPasted
      .filter(address => stops.includes(address))
      .flatMap(stop =>
        describe(
          stop,
          detailsOf(stop),
          doubtOf(stop) ?? (isUnread ? 'unclear' : undefined),
          searcher,
        ),
      ),
    others: asPasted
      .flatMap(address => {
        const { why } = address;
        return why
          ? [describe(address, detailsOf(address), undefined, searcher)]
              .flat()
              .map(other => ({ ...other, why }))
          : [];
      })
      .slice(0, maxOthers),
    notice,
  };
}
