import { fold, type Span } from '../text';
import type { Address, Stop } from './addresses';
import { inSame, type breaks, type Message } from './message';
import type { RoleWord } from './roles';
import { inTextOrder, overlap, withoutOverlaps, type Located } from './spans';

/** Words that turn the talk to a stop, or to an address that is no stop. */
interface Topic extends Located {
  stop?: Stop;
}

/** Gives a function that tells which stop a floor, code or phone belongs to. */
export function createOwnerFinder(
  message: Message,
  stops: Stop[],
  addresses: Address[],
  roleWords: RoleWord[],
): (detail: Span) => Stop | undefined {
  const topicsOf = (stop: Stop): Topic[] =>
    [
      stop.span,
      ...stop.echoes,
      ...roleWords
        .filter(({ role }) => role === stop.role)
        .map(({ span }) => span),
    ].map(span => ({ span, stop }));
  const topics = inTextOrder(
    withoutOverlaps<Topic>([
      ...stops.map(stop => ({ span: stop.span, stop })),
      ...stops.flatMap(topicsOf),
      ...addresses,
    ]),
  );

  // "Ovikoodi Kalevankadulle on 1111"
  const isNamedIn = (detail: Span, { place: { street } }: Stop) =>
    street !== undefined &&
    message.plain.slice(...detail).includes(` ${fold(street).slice(0, -2)}`);

  return detail => {
    const before = topics.findLast(({ span }) => span[0] < detail[0]);
    const after = topics.find(({ span }) => span[0] >= detail[0]);
    const sharing = (stretch: keyof typeof breaks, topic?: Topic) =>
      topic && inSame(stretch, message, topic.span, detail) ? topic : undefined;
    const topic =
      topics.find(({ span }) => overlap(span, detail)) ??
      sharing('sentence', before) ??
      sharing('clause', after) ??
      sharing('paragraph', before) ??
      sharing('paragraph', after) ??
      before ??
      after;
    return stops.find(stop => isNamedIn(detail, stop)) ?? topic?.stop;
  };
}
