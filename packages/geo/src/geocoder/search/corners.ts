import type { Place, Point } from '@cargo-ride/contract';
import { formatNear, metresBetween } from '@cargo-ride/contract';
import { minBy, uniqBy } from 'es-toolkit';
import type { Catalogue } from '../catalogue/catalogue';
import type { StreetEntry } from '../catalogue/entries';
import { houseAt, rowsOf } from '../catalogue/houses';
import { onStreetM } from '../catalogue/locator';
import { costs, tieMargin } from '../costs';
import { cornerLinks, cornerWords, pluralTypes } from '../grammar/corners';
import { nearestTo } from '../nearness';
import type { Span, Text } from '../text';
import { allMatches, blank, spanOfMatch } from '../text';
import type { Candidate } from './candidates';
import { rank, textOf } from './rank';

/** Where two typed streets meet. */
export interface Corner {
  place: Place;
  streets: [Candidate, Candidate];
}

/** Two long names, a word for "corner" and a town. */
const maxTokens = 14;
/** A name may hold a link of its own: "Dariaus ir Girėno g." */
const maxSplits = 2;
const streetsTried = 3;
const housesTried = 100;
const housesApartM = 120;

/** The ways to part a text into two streets. What follows a comma says where both are. */
function splitsOf({ written, plain, tokens }: Text): [string, string][] {
  const marks = allMatches(plain, cornerWords);
  const strike = (text: string): string =>
    [...marks, ...allMatches(plain, pluralTypes)].reduce(
      (rest, match) => blank(rest, spanOfMatch(match)),
      text,
    );
  const rest = strike(written);
  const links = allMatches(strike(plain), cornerLinks).map(spanOfMatch);
  // "Fredrikinkadun Bulevardin kulma" has nothing but a space.
  const gaps: Span[] =
    links.length > 0 || marks.length === 0
      ? links
      : tokens
          .filter(({ start }) => rest[start] !== ' ')
          .slice(0, -1)
          .map(({ end }) => [end, end + 1]);
  return gaps.slice(0, maxSplits).flatMap(([start, end]) => {
    const before = rest.slice(0, start).split(',');
    const [second = '', ...after] = rest.slice(end).split(',');
    const names = [before.pop()!, second];
    const [a, b] = names.map(name => [name, ...before, ...after].join(','));
    return names.every(name => /\p{L}{3}/u.test(name)) ? [[a!, b!]] : [];
  });
}

const streetOf = ({ lead }: Candidate): StreetEntry =>
  lead.key.entry as StreetEntry;

/** Where the map lacks the roads, their closest houses show roughly where they meet. */
function betweenHouses(a: StreetEntry, b: StreetEntry): Point[] {
  const [ours = [], theirs = []] = [a, b].map(({ houses, street }) =>
    rowsOf(street)
      .filter((_, i) => i % Math.ceil(street.houseCount / housesTried) === 0)
      .map(row => houseAt(houses, row)),
  );
  if (theirs.length === 0) return [];
  const closest = minBy(
    ours.map(house => [house, nearestTo(house, theirs)!] as const),
    pair => metresBetween(...pair),
  );
  if (!closest || metresBetween(...closest) > housesApartM) return [];
  const [one, other] = closest;
  return [{ lat: (one.lat + other.lat) / 2, lng: (one.lng + other.lng) / 2 }];
}

function cornersOf(catalogue: Catalogue, streets: Corner['streets']): Corner[] {
  const [{ place: first }, { place: second }] = streets;
  if (first.street === second.street || first.town !== second.town) return [];
  const [a, b] = [streetOf(streets[0]), streetOf(streets[1])];
  const crossings = catalogue.crossingsOf(a, b);
  const isMapped = crossings.length > 0;
  return (isMapped ? crossings : betweenHouses(a, b)).map(point => {
    const house = catalogue.houseNear(point, onStreetM);
    return {
      streets,
      place: {
        ...first,
        ...point,
        label: `${first.label} / ${second.label}`,
        precision: isMapped ? 'place' : 'street',
        kind: 'corner',
        postcode: house?.postcode,
        district: house?.district,
      },
    };
  });
}

const costOf = ({ streets: [a, b] }: Corner): number => a.textCost + b.textCost;

/** The corners that fit a text best, if it names two streets and no house. */
export function findCorners(
  catalogue: Catalogue,
  text: Text,
  near?: Point,
): Corner[] {
  if (text.tokens.length > maxTokens) return [];
  const streetsIn = (half: string): Candidate[] =>
    rank(catalogue, textOf(half), near, 1)
      .filter(
        ({ lead, reading, textCost }) =>
          lead.key.entry.type === 'street' &&
          !reading.door &&
          textCost < costs.unknownWord + costs.typo,
      )
      .slice(0, streetsTried);
  const corners = splitsOf(text).flatMap(([one, other]) => {
    const firsts = streetsIn(one);
    const seconds = firsts.length > 0 ? streetsIn(other) : [];
    return firsts.flatMap(a =>
      seconds.flatMap(b => cornersOf(catalogue, [a, b])),
    );
  });
  const least = Math.min(...corners.map(costOf));
  return uniqBy(
    corners.filter(corner => costOf(corner) < least + tieMargin),
    ({ place }) => formatNear(place),
  );
}
