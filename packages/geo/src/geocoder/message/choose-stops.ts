import { partition, uniq } from 'es-toolkit';
import { pattern } from '../grammar/grammar';
import type { Span } from '../text';
import type { Address, Stop } from './addresses';
import type { Message } from './message';
import { withoutRepeats } from './repeats';
import { rolesOf, type RoleWord } from './roles';
import { settleSecondThoughts } from './second-thoughts';
import { anyOf, inTextOrder, spansOf } from './spans';

/** What follows is where the bill goes, or who wrote the message. */
const asideHeading = pattern(
  'g',
  anyOf(`laskutus* maksaja* billing bill_to invoice_address faktur(?:a|erings)adress buvein* (?:registracijos|pirkejo)_adresas
    terveisin terv yst\\.?_terv regards sincerely halsningar mvh pagarbiai linkejimai`),
  String.raw`|(?<=\n)--(?=\n)`,
);

function isAside(
  { span: [start] }: Stop,
  headings: Span[],
  roleWords: RoleWord[],
): boolean {
  const heading = headings.findLast(([, end]) => end <= start);
  return (
    heading !== undefined &&
    !roleWords.some(({ span }) => span[0] > heading[0] && span[0] < start)
  );
}

const opposite = { pickup: 'dropoff', dropoff: 'pickup' } as const;

/** A stated pickup and drop-off come first, and a house before a bare street. */
function likeliestTwo(stops: Stop[]): Stop[] {
  const ranked = partition(
    stops,
    ({ query, place }) => !query || place.houseNumber !== undefined,
  ).flat();
  const ends = Object.values(opposite).flatMap(
    role => ranked.find(stop => stop.role === role) ?? [],
  );
  return inTextOrder(uniq([...ends, ...ranked]).slice(0, 2));
}

/** Of two stops, naming one end of the trip names the other. Naming the same end twice says nothing. */
const withOppositeRoles = (stops: Stop[]): Stop[] =>
  stops.map((stop, at) => {
    const otherRole = stops[1 - at]?.role;
    if (!otherRole) return stop;
    return {
      ...stop,
      role: stop.role === otherRole ? undefined : opposite[otherRole],
    };
  });

/** The one or two addresses that the trip is about, in the text's order. */
export function chooseStops(
  message: Message,
  addresses: Address[],
  roleWords: RoleWord[],
): Stop[] {
  const roles = rolesOf(message, roleWords, addresses);
  const meant = settleSecondThoughts(
    message,
    addresses.map((address, at) => ({ ...address, role: roles[at] })),
  );
  const headings = spansOf(message.plain, asideHeading);
  const inBody = meant.filter(stop => !isAside(stop, headings, roleWords));
  return withOppositeRoles(
    likeliestTwo(withoutRepeats(inBody.length > 0 ? inBody : meant)),
  );
}
