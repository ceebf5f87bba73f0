import { metresBetween, type StopRole } from '@cargo-ride/contract';
import { uniq } from 'es-toolkit';
import { pattern } from '../grammar/grammar';
import type { Address } from './addresses';
import { textBetween, type Message } from './message';
import { rolesOf, type RoleWord } from './roles';
import { anyOf, inTextOrder, spansOf, textBefore } from './spans';

export interface Stop extends Address {
  role?: StopRole;
}

/** A pin this near a written address points at its door. */
const sameStopM = 150;

const denial = pattern(
  '',
  anyOf('ei ala not inte ne nebe instead_of vietoj'),
  `(?: ${anyOf('siis enaa ole olekaan vie tuo to at from till pa i is osoit*')}){0,3} $`,
);
const betweenAddresses = (list: string): RegExp =>
  pattern('', `^[^a-z]*(?:${anyOf(list)}[^a-z]*){1,4}$`);
const correction =
  betweenAddresses(`ei ku kun eiku eikun siis sori anteeksi korjaus korjaan tarkoitin vaara_osoite oikea_on
  no sorry oops correction i_meant? actually nej forlat jag_menar oi ne atsiprasau tiksliau suklydau`);
const alternative = betweenAddresses('tai vai or eller ar arba');
/** What follows is where the bill goes, or who wrote the message. */
const asideHeading = pattern(
  'g',
  anyOf(`laskutus* billing bill_to invoice_address faktur(?:a|erings)adress buvein* registracijos_adresas
    terveisin terv yst\\.?_terv regards sincerely halsningar mvh pagarbiai linkejimai`),
);

function isAside(
  { plain }: Message,
  { span }: Stop,
  roleWords: RoleWord[],
): boolean {
  const heading = spansOf(plain, asideHeading).findLast(
    ([, end]) => end <= span[0],
  );
  return (
    heading !== undefined &&
    !roleWords.some(word => word.span[0] > heading[0] && word.span[0] < span[0])
  );
}

/** An address that is corrected at once passes its role on. Of two alternatives, the user is asked. */
function settleSecondThoughts(message: Message, stops: Stop[]): Stop[] {
  return stops.reduce<Stop[]>((settled, stop) => {
    const last = settled.at(-1);
    if (!last) return [stop];
    const between = textBetween(message, last.span, stop.span);
    if (correction.test(between))
      return settled.with(-1, { ...stop, role: stop.role ?? last.role });
    if (alternative.test(between))
      return settled.with(-1, {
        ...last,
        place: { ...last.place, tied: true },
      });
    return [...settled, stop];
  }, []);
}

function isSameStop(a: Stop, b: Stop): boolean {
  if (a.role && b.role && a.role !== b.role) return false;
  const metres = metresBetween(a.place, b.place);
  if (!a.query || !b.query) return metres < sameStopM;
  const numbers = [a.place.houseNumber, b.place.houseNumber];
  const [unit = '', otherUnit = ''] = [a.place.unit, b.place.unit];
  return (
    a.place.street === b.place.street &&
    a.place.town === b.place.town &&
    a.place.typedAddress === b.place.typedAddress &&
    (unit.includes(otherUnit) || otherUnit.includes(unit)) &&
    (numbers[0] === numbers[1] || numbers.includes(undefined))
  );
}

const detailOf = ({ query, place }: Stop): number =>
  query ? [query, place.houseNumber, place.unit].filter(Boolean).length : 0;

/** The fuller wording names the stop, and coordinates place its pin. */
function merge(first: Stop, second: Stop): Stop {
  const [fuller, other] =
    detailOf(second) > detailOf(first) ? [second, first] : [first, second];
  const { lat, lng } = (other.query ? fuller : other).place;
  return {
    ...fuller,
    place: { ...fuller.place, lat, lng },
    role: first.role ?? second.role,
    echoes: [...first.echoes, ...second.echoes, other.span],
  };
}

function withoutRepeats(stops: Stop[]): Stop[] {
  return stops.reduce<Stop[]>((distinct, stop) => {
    const twin = distinct.find(other => isSameStop(other, stop));
    return twin
      ? distinct.with(distinct.indexOf(twin), merge(twin, stop))
      : [...distinct, stop];
  }, []);
}

const opposite = { pickup: 'dropoff', dropoff: 'pickup' } as const;

/** Of two stops, naming one end of the trip names the other. */
const withImpliedRoles = (stops: Stop[]): Stop[] =>
  stops.map((stop, at) => {
    const otherRole = stops[1 - at]?.role;
    return { ...stop, role: stop.role ?? (otherRole && opposite[otherRole]) };
  });

/** The one or two addresses that the trip is about, in the text's order. */
export function chooseStops(
  message: Message,
  addresses: Address[],
  roleWords: RoleWord[],
): Stop[] {
  const roles = rolesOf(message, roleWords, addresses);
  const affirmed = addresses
    .map((address, at) => ({ ...address, role: roles[at] }))
    .filter(({ span }) => !denial.test(textBefore(message.plain, span[0])));
  const meant = settleSecondThoughts(message, affirmed);
  const inBody = meant.filter(stop => !isAside(message, stop, roleWords));
  const stops = withoutRepeats(inBody.length > 0 ? inBody : meant);
  const ends = Object.values(opposite).flatMap(
    role => stops.find(stop => stop.role === role) ?? [],
  );
  return withImpliedRoles(inTextOrder(uniq([...ends, ...stops]).slice(0, 2)));
}
