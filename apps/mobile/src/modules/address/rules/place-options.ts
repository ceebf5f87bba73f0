import {
  metresBetween,
  type AddressBook,
  type Place,
  type PlacedStop,
  type Suggestion,
} from '@cargo-ride/contract';
import { isSameAddress, joinParts, nameOf, writeAddress } from './address-text';
import type { Guesswork } from './draft';
import { matchKnown, type Span } from './known-match';

/** One row that the customer can pick. */
export interface PlaceOption extends Guesswork {
  key: string;
  origin: 'saved' | 'recent' | 'search';
  title: string;
  /** The spans of `title` that the typed text matched. */
  matched: Span[];
  stop: PlacedStop;
}

/** Further apart than this, two shops or villages of one name are two places. */
const namesakeM = 150;

const standsFor = ({ stop }: PlaceOption, place: Place): boolean =>
  isSameAddress(stop.place, place) &&
  metresBetween(stop.place, place) < namesakeM;

/** Saved places, then the recent ones that are not saved. */
export function knownOptions({ saved, recent }: AddressBook): PlaceOption[] {
  const savedOptions = saved.map(({ id, name, ...stop }): PlaceOption => ({
    key: id,
    origin: 'saved',
    title: name,
    matched: [],
    stop,
  }));
  const recentOptions = recent
    .filter(
      ({ place }) => !savedOptions.some(option => standsFor(option, place)),
    )
    .map(({ id, ...stop }): PlaceOption => ({
      key: id,
      origin: 'recent',
      title: nameOf(stop.place),
      matched: [],
      stop,
    }));
  return [...savedOptions, ...recentOptions];
}

function ifMatched(option: PlaceOption, text: string): PlaceOption | [] {
  const { place } = option.stop;
  const inAddress = matchKnown(
    text,
    joinParts([writeAddress(place), place.town], ' '),
  );
  const matched =
    option.origin === 'saved'
      ? (matchKnown(text, option.title) ?? (inAddress && []))
      : inAddress;
  return matched ? { ...option, matched } : [];
}

function toOption(suggestion: Suggestion): PlaceOption {
  const {
    key,
    matched,
    sure,
    tied,
    ignored,
    guessed,
    distanceM,
    note,
    ...place
  } = suggestion;
  return {
    key,
    origin: 'search',
    title: place.label,
    matched,
    tied,
    ignored,
    stop: { place, note },
  };
}

/** The known places that match, then the server's suggestions, each door once. */
export function rankOptions(
  text: string,
  known: PlaceOption[],
  suggestions: Suggestion[],
): PlaceOption[] {
  const leading = known.flatMap(option => ifMatched(option, text));
  const rest = suggestions
    .filter(
      suggestion => !leading.some(option => standsFor(option, suggestion)),
    )
    .map(suggestion => {
      // Found despite a typo, a known place still brings its pin and note.
      const twin = known.find(option => standsFor(option, suggestion));
      if (!twin) return toOption(suggestion);
      const { key, note = twin.stop.note } = suggestion;
      return { ...twin, key, stop: { ...twin.stop, note } };
    });
  return [...leading, ...rest];
}
