import type { ParsedMessage, ParsedStop, Point } from '@cargo-ride/contract';
import type { Catalogue } from '../catalogue/catalogue';
import { grammars } from '../grammar';
import { reverse } from '../reverse';
import { search } from '../search/search';
import type { Span } from '../text';
import { verdictOn } from '../verdict';
import { findAddresses, placeOf, type Stop } from './addresses';
import { chooseStops } from './choose-stops';
import type { FoundPlace } from './doubts';
import { findInstructions, joinNote } from './driver-notes';
import { spellOutLinks } from './links';
import { readMessage } from './message';
import { createOwnerFinder } from './ownership';
import { spellOutPlusCodes } from './plus-codes';
import { findRoleWords } from './roles';
import { spansOf, strikeOut } from './spans';
import { tidy } from './tidy';

const looseUnits = Object.values(grammars).flatMap(
  grammar => grammar.looseUnits,
);

/** Staircases and flats that are called so, since a bare "A 4" in a sentence may be anything. */
const findNamedUnits = (rest: string): Span[] =>
  looseUnits
    .flatMap(unit => spansOf(rest, unit))
    .filter(span => /[a-z]{2}/.test(rest.slice(...span)));

function withUnits(
  catalogue: Catalogue,
  { place, query }: Stop,
  units: string[],
  near?: Point,
): FoundPlace {
  if (!query || units.length === 0) return place;
  const [finding] = search(
    catalogue,
    [query, ...new Set(units)].join(', '),
    near,
  );
  const fuller = finding && placeOf(finding.suggestion);
  return fuller?.label === place.label
    ? { ...place, unit: fuller.unit }
    : place;
}

/** Finds the one or two stops in a pasted message, each with what its driver needs. */
export function parseMessage(
  catalogue: Catalogue,
  pasted: string,
  near?: Point,
): ParsedMessage {
  const { text, notice } = spellOutLinks(
    spellOutPlusCodes(catalogue, pasted, near),
  );
  const message = readMessage(
    tidy(text),
    near && reverse(catalogue, near).country,
  );
  const roleWords = findRoleWords(message);
  const addresses = findAddresses(catalogue, message, roleWords, near);
  const stops = chooseStops(message, addresses, roleWords);

  const ownerOf = createOwnerFinder(message, stops, addresses, roleWords);
  const prose = strikeOut(
    message.rest,
    addresses.map(({ span }) => span),
  );
  const units = findNamedUnits(prose);
  const remarks = [
    ...message.remarks,
    ...findInstructions(strikeOut(prose, units)),
  ];

  const describe = (stop: Stop): ParsedStop => {
    const own = (spans: Span[]) =>
      spans
        .filter(span => ownerOf(span) === stop)
        .map(span => message.written.slice(...span).replaceAll('\n', ' '));
    const { tied, ignored, guessed, ...place } = withUnits(
      catalogue,
      stop,
      own(units),
      near,
    );
    return {
      place,
      ...verdictOn(place, { tied, ignored, guessed }),
      role: stop.role,
      note: joinNote(own(remarks)) || undefined,
      contactPhone: message.phones.find(({ span }) => ownerOf(span) === stop)
        ?.number,
    };
  };
  const others = addresses
    .filter(
      ({ place }) => !stops.some(stop => stop.place.label === place.label),
    )
    .map(address => ({ ...describe(address), why: 'unexplained' as const }));
  return { stops: stops.map(describe), others, notice };
}
