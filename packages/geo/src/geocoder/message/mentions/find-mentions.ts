import type { Country } from '@cargo-ride/contract';
import type { Catalogue } from '../../catalogue/catalogue';
import { reverse } from '../../reverse';
import { tokenise } from '../../text';
import { inTextOrder, overlap, strikeOut } from '../spans';
import { splitClauses, type Message, type Text } from '../text/message';
import { findAddresses } from './addresses';
import { findCorners, findLandmarks } from './landmarks';
import type { Mention, Searcher } from './mention';
import { findKnownNames } from './names';
import { findLoneNumbers } from './numbers';
import { findStreetPhrases } from './street-phrases';

/** Of each kind. A message with more is never read surely anyway. */
const maxPhrases = 40;
const maxMentions = 12;

/** Every place that a text names, in its order. The streets come first, as their country hints at the language. */
export function findMentions(
  catalogue: Catalogue,
  text: Text,
  searcher: Searcher,
  home: Country,
): { message: Message; mentions: Mention[] } {
  const { tokens } = tokenise(
    strikeOut(
      text.written,
      text.figures.map(({ span }) => span),
    ),
  );
  const names = findKnownNames(catalogue, tokens);
  const phrases = findStreetPhrases(text, tokens, names).slice(0, maxPhrases);
  const country =
    phrases.find(({ door, known }) => door && known?.spelling === 'exact')
      ?.country ?? home;
  const message = splitClauses(text, country);

  const corners = findCorners(message, phrases, searcher);
  const streets = phrases.filter(
    ({ span }) => !corners.some(corner => overlap(corner.span, span)),
  );
  const pins = text.pins
    .slice(0, maxMentions)
    .map(({ span, point }): Mention => ({
      kind: 'pin',
      span,
      country,
      found: { place: reverse(catalogue, point), doubts: {} },
    }));
  const named = inTextOrder([
    ...corners,
    ...findAddresses(message, streets, names, searcher),
    ...pins,
  ]);
  const mentions = inTextOrder([
    ...named,
    ...findLandmarks(message, names, named, country, searcher),
    ...findLoneNumbers(message, named).slice(0, maxMentions),
  ]);
  return { message, mentions };
}
