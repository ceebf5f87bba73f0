import type { AddressBook, Suggestion } from '@cargo-ride/contract';
import { joinParts, nameOf, writeAddress } from './address-text';
import { fromMemory, fromSearch, type Choice } from './choice';
import { heldFirst } from './held-row';
import { matchKnown, type Span } from './known-match';
import {
  isSameAddress,
  isSameFlat,
  numberedName,
  overHeld,
  savedAt,
} from './same-door';

/** One row that the customer can pick. */
export interface PlaceOption {
  key: string;
  origin: 'saved' | 'recent' | 'search';
  title: string;
  /** The spans of `title` that the typed text matched, in order. */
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
    .filter(({ place }) => !savedAt(saved, place))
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
  const { origin, title, stop } = option;
  const { place } = stop;
  const inName = origin === 'saved' && matchKnown(text, title);
  if (inName) return { ...option, matched: inName };

  const matchAs = (address: string): Span[] | undefined =>
    matchKnown(text, joinParts([address, place.town], ' '));
  const inAddress = matchAs(writeAddress(place));
  if (inAddress && origin === 'recent')
    return { ...option, matched: inAddress };
  if (inAddress) {
    const isFlatUntyped = !!place.unit && !!matchAs(nameOf(place));
    return { ...option, needsTap: isFlatUntyped };
  }

  const twin = found.find(row => isSameFlat(row.place, place));
  if (!twin) return [];
  const needsTap = option.needsTap || twin !== found[0];
  return { ...option, stop: overHeld(twin, stop), needsTap };
}

function searchOption(row: Suggestion, held?: Choice): PlaceOption {
  const stop = overHeld(fromSearch(row), held);
  const title = stop.place.label;
  const matched = title === row.label ? row.matched : [];
  return { key: row.key, origin: 'search', title, matched, stop };
}

const isAmong = (options: PlaceOption[], { stop }: PlaceOption): boolean =>
  options.some(option => isSameFlat(option.stop.place, stop.place));

/** Whether a known place has anything that the search row for its address lacks. */
const hasItsOwn = ({
  place,
  note,
  contactName,
  contactPhone,
}: Choice): boolean =>
  place.precision === 'pin' ||
  !!(place.entrance ?? note ?? contactName ?? contactPhone);

/** The rows for a text, in a field that `held` a stop. */
export function rankOptions(
  { text, places }: { text: string; places: Suggestion[] },
  known: PlaceOption[],
  held?: Choice,
): PlaceOption[] {
  const rows = heldFirst(text, places, held?.place);
  const found = rows.map(fromSearch);
  const matching = known.flatMap(option => ifMatched(option, text, found));
  const askedFor = matching.filter(({ needsTap }) => !needsTap);

  const searched = rows.map(row => searchOption(row, held));
  const edited = searched
    .slice(0, 1)
    .filter(({ stop }) => held && isSameAddress(stop.place, held.place));
  const fresh = searched
    .slice(edited.length)
    .filter(option => !isAmong(askedFor, option));
  const typedWhole = fresh
    .slice(0, 1)
    .filter(({ stop }) => numberedName(stop.place));
  const similar = matching.filter(
    option =>
      option.needsTap && (hasItsOwn(option.stop) || !isAmong(searched, option)),
  );

  return [
    ...edited,
    ...askedFor,
    ...typedWhole,
    ...similar,
    ...fresh.slice(typedWhole.length),
  ];
}

export const optionOnEnter = (
  options: PlaceOption[],
): PlaceOption | undefined => options.find(({ needsTap }) => !needsTap);
