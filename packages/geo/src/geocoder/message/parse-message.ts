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
import { readAddresses } from './meaning/addresses';
import { chooseStops } from './meaning/choose';
import { settleCorrections } from './meaning/corrections';
import { findMentions } from './mentions/find-mentions';
import { spellOutPlusCodes } from './plus-codes';
import { findFigures } from './text/figures';
import { splitTurns } from './text/turns';

const maxOthers = 8;

/** Finds the one or two stops in a pasted message, each with what its driver needs, and the addresses that are not stops. */
export function parseMessage(
  catalogue: Catalogue,
  pasted: string,
  near?: Point,
): ParsedMessage {
  const linked = spellOutLinks(spellOutPlusCodes(catalogue, pasted, near));
  const here =
    near && (catalogue.municipalityAt(near) ?? reverse(catalogue, near));
  const country = here?.country ?? 'FI';
  const turns = splitTurns(linked.text);
  // Normalising has left no form feed in the text, so one can part the turns.
  const written = turns.map(({ text }) => text).join('\n\f\n');
  const plain = fold(written);
  const text = { turns, written, plain, ...findFigures(plain, country) };

  const [message, mentions] = findMentions(text, { catalogue, country, near });
  const mentioned = readAddresses(message, mentions);
  settleCorrections(message, mentioned, mentions);
  const addresses = chooseStops(mentioned, message.isCutShort);

  const [waysIn, doors] = partition(
    addresses,
    ({ why, wording }) => why === 'not_a_stop' && fits(wording, 'access _* @'),
  );
  const places = doors.flatMap(each => each.mentions);
  const details = doors[0] ? findDetails(message, places, waysIn) : [];
  const owners = ownersOf(message, details, doors);

  const reply: ParsedMessage = { stops: [], others: [], notice: linked.notice };
  for (const address of sortBy(addresses, ['position'])) {
    const own = details.filter((_, at) => owners[at] === address);
    const stop = describe(message, address, own);
    if (stop && address.why) reply.others.push({ ...stop, why: address.why });
    else if (stop) reply.stops.push(stop);
  }
  return { ...reply, others: reply.others.slice(0, maxOthers) };
}
