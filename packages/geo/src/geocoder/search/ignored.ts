import type { Locator } from '../catalogue/locator';
import { costs } from '../costs';
import type { Token } from '../text';
import type { Candidate } from './candidates';
import { shortestName } from './match-names';
import { isPostedElsewhere } from './postcodes';
import { isNamedAfter } from './site';

/** "Laisvės al." may be a slip for "Laisvės pr.", or a street of a town that the map lacks. */
function nameOfOtherType({
  lead: { key, hit },
  reading: { name, text, rest },
}: Candidate): Token[] {
  if (hit.typos === 0 && hit.cost >= costs.otherStreetType) return name.tokens;
  const next = text.tokens[text.tokens.indexOf(name.tokens.at(-1)!) + 1];
  const isOtherType =
    key.lacksType &&
    next &&
    rest.includes(next) &&
    name.index.grammar.streetTypes.has(next.word);
  return isOtherType ? [...name.tokens, next] : [];
}

/** The map lacks many shops, so a name one letter from another may be no slip. */
const nameOfOtherShop = ({ place, lead, reading }: Candidate): Token[] =>
  place.precision === 'place' && lead.hit.typos > 0 ? reading.name.tokens : [];

/** A large district reaches far from its point on the map. */
const nameOfOtherArea = ({ place, contradicted }: Candidate): Token[] =>
  contradicted.length === 0 || isNamedAfter(place.district ?? '', contradicted)
    ? []
    : contradicted;

/** With its town typed, a street is certain. A shop's name may still be only half right. */
const isCertain = ({
  place,
  reading: { postcode, mentions },
}: Candidate): boolean =>
  place.precision !== 'place' &&
  (place.precision === 'area' ||
    (postcode !== undefined && postcode === place.postcode) ||
    mentions.some(({ areas }) =>
      areas.some(({ name }) => name === place.town),
    ));

/** The typed words and postcode that may mean a place which the map does not know. */
export function ignoredText(
  candidate: Candidate,
  locator: Locator,
): string | undefined {
  if (isCertain(candidate)) return undefined;
  const { place, unexplained, reading } = candidate;
  const { text, postcode } = reading;

  const parts = [
    ...nameOfOtherType(candidate),
    ...nameOfOtherShop(candidate),
    ...nameOfOtherArea(candidate),
    ...unexplained.filter(
      ({ word, isNumber }) => isNumber || word.length >= shortestName,
    ),
  ].map(({ start, end }) => text.written.slice(start, end));
  if (postcode && isPostedElsewhere(place, reading, locator))
    parts.unshift(postcode);
  return parts.join(' ') || undefined;
}
