import { maxLength, type Point } from '@cargo-ride/contract';
import type { DraftStop } from './draft';

export interface SearchTerms {
  /** As the customer typed it. */
  text: string;
  /** As the server is asked. */
  query: string;
  near?: Point;
}

const mayNameATown = /[^\d\s.-]{3}|,|\d{5}/;

/** A number typed after a picked street stays in that street's town, unless another is typed. */
export function searchTermsOf(
  { text, anchor }: DraftStop,
  origin?: Point,
): SearchTerms {
  const street =
    anchor?.street &&
    [anchor.label, anchor.street].find(name => text.startsWith(`${name} `));
  if (!anchor || !street) return { text, query: text, near: origin };

  const withTown = `${text.trimEnd()}, ${anchor.town}`;
  const keepsTown =
    anchor.town &&
    !mayNameATown.test(text.slice(street.length)) &&
    withTown.length <= maxLength.query;
  return { text, query: keepsTown ? withTown : text, near: anchor };
}
