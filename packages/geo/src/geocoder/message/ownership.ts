import type { Span } from '../text';
import type { Address } from './addresses';
import type { Stop } from './choose-stops';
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
    [stop.span, ...stop.echoes, ...roleWords.filter(({ role }) => role === stop.role).map(({ span }) => span)].map(span => ({ span, stop }));
  const topics = inTextOrder(
    withoutOverlaps<Topic>([...stops.map(stop => ({ span: stop.span, stop })), ...stops.flatMap(topicsOf), ...addresses]),
  );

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
    return topic?.stop;
  };
}
