import type { AddressBook, Place, Suggestion } from '@cargo-ride/contract';
import { joinParts, nameOf, splitUnit, writeAddress } from './address-text';
import { fromMemory, fromSearch, type Choice } from './choice';
import { isBareStreet } from './draft';
import { matchKnown, type Span } from './known-match';
import { isSameAddress, isSameFlat, numberedName, overHeld } from './same-door';

/** One row that the customer can pick. */
export interface PlaceOption {
  key: string;
  origin: 'saved' | 'recent' | 'search';
  title: string;
  /** The spans of `title` that the typed text matched. */
  matched: Span[];
  /** All that picking it puts in the field. */
  stop: Choice;
  /** It brings a flat, note or contact that nobody asked for, so Enter passes it over. */
  needsTap?: boolean;
}

/** Saved places, then the recent ones that are not saved. */
export const knownOptions = ({ saved, recent }: AddressBook): PlaceOption[] => [
  ...saved.map((entry): PlaceOption => ({
    key: entry.id,
    origin: 'saved',
    title: entry.name,
    matched: [],
    stop: fromMemory(entry),
  })),
  ...recent
    .filter(({ place }) => !saved.some(one => isSameFlat(one.place, place)))
    .map((entry): PlaceOption => ({
      key: entry.id,
      origin: 'recent',
      title: nameOf(entry.place),
      matched: [],
      stop: fromMemory(entry),
      needsTap: true,
    })),
];

/** A known place, if the text begins its words or search found it despite a typo. */
function ifMatched(
  option: PlaceOption,
  text: string,
  found: Choice[],
): PlaceOption | [] {
  const { place } = option.stop;
  const matchAs = (address: string): Span[] | undefined =>
    matchKnown(text, joinParts([address, place.town], ' '));

  const inAddress = matchAs(writeAddress(place));
  if (option.origin === 'recent' && inAddress)
    return { ...option, matched: inAddress };
  const inName = option.origin === 'saved' && matchKnown(text, option.title);
  if (inName) return { ...option, matched: inName };
  if (inAddress)
    return { ...option, needsTap: !!place.unit && !!matchAs(nameOf(place)) };

  const twin = found.find(row => isSameFlat(row.place, place));
  return twin
    ? {
        ...option,
        stop: overHeld(twin, option.stop),
        needsTap: option.needsTap || twin !== found[0],
      }
    : [];
}

const textAfterName = (text: string, place: Place): string | undefined =>
  text.startsWith(nameOf(place))
    ? /^[ ,-]+(.*)/.exec(text.slice(nameOf(place).length))?.[1]?.trim()
    : undefined;

/** Search cannot read back the name of a dropped pin, so a flat typed after one is read here. */
function withTypedFlat(held: Choice, rest: string): Suggestion | undefined {
  const { place } = held;
  const unit = rest.replace(/^as\.? ?/, '');
  const { stair, flat } = splitUnit(unit);
  const isFlat = stair ?? (place.label !== place.street && flat);
  return isFlat && !numberedName(place) && !isBareStreet(place)
    ? {
        ...place,
        unit: unit.toUpperCase(),
        key: 'held',
        matched: [],
        sure: true,
      }
    : undefined;
}

/** While something is added after a stop's name, that stop is the first row. */
function heldFirst(
  text: string,
  rows: Suggestion[],
  held?: Choice,
): Suggestion[] {
  const rest = held && textAfterName(text, held.place);
  if (!held || !rest) return rows;
  const own =
    rows.find(row => !row.ignored && isSameAddress(row, held.place)) ??
    withTypedFlat(held, rest);
  return own ? [own, ...rows.filter(row => row !== own)] : rows;
}

const hasExtras = ({
  place,
  note,
  contactName,
  contactPhone,
}: Choice): boolean =>
  place.precision === 'pin' || !!(note ?? contactName ?? contactPhone);

/**
 * The rows for a text, in a field that `held` a stop. Known places stand above
 * search, but a whole typed address stands above those that only resemble it.
 */
export function rankOptions(
  { text, places }: { text: string; places: Suggestion[] },
  known: PlaceOption[],
  held?: Choice,
): PlaceOption[] {
  const rows = heldFirst(text, places, held);
  const found = rows.map(fromSearch);
  const matching = known.flatMap(option => ifMatched(option, text, found));
  const isHeld = (place: Place): boolean =>
    !!held && isSameAddress(held.place, place);

  const searched = rows
    .map((row): PlaceOption => {
      const stop = overHeld(fromSearch(row), held);
      const title = stop.place.label;
      const matched = title === row.label ? row.matched : [];
      return { key: row.key, origin: 'search', title, matched, stop };
    })
    .filter(
      ({ stop: { place } }) =>
        isHeld(place) ||
        !matching.some(
          ({ needsTap, stop }) => !needsTap && isSameFlat(stop.place, place),
        ),
    );
  const reminders = matching.filter(
    ({ needsTap, stop }) =>
      needsTap &&
      (hasExtras(stop) ||
        !searched.some(row => isSameFlat(row.stop.place, stop.place))),
  );

  const top = searched[0]?.stop.place;
  const lead = top && (isHeld(top) || numberedName(top)) ? 1 : 0;
  const asked = matching.filter(({ needsTap }) => !needsTap);
  const first = searched.slice(0, lead);
  return [
    ...(top && isHeld(top) ? [...first, ...asked] : [...asked, ...first]),
    ...reminders,
    ...searched.slice(lead),
  ];
}

export const optionOnEnter = (
  options: PlaceOption[],
): PlaceOption | undefined => options.find(({ needsTap }) => !needsTap);
