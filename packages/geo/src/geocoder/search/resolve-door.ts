import type { Place } from '@cargo-ride/contract';
import { metresBetween } from '@cargo-ride/contract';
import { memoize, minBy } from 'es-toolkit';
import type { HouseTable } from '../../region/region';
import type { StreetEntry } from '../catalogue/entries';
import type { House } from '../catalogue/houses';
import { houseAt } from '../catalogue/houses';
import { costs } from '../costs';
import type { Door, DoorReading } from '../grammar';

/** Where on a street a typed number may be. */
export interface Spot extends Pick<
  Place,
  'precision' | 'between' | 'nearestNumber'
> {
  /** Tells it from the street's other spots. */
  id: string;
  house: House;
  unit: string;
  /** The map lacks the typed number, and this is the same with a letter. */
  isLettered?: boolean;
  cost: number;
}

interface Numbering {
  first: number;
  last: number;
  suffix: string;
}

interface Plot {
  row: number;
  numbering: Numbering;
}

/** Neighbours further apart than this say little about what lies between them. */
const longestGapM = 2000;
/** A street may have gained so many numbers since it was mapped. */
const likelyGrowth = 4;

const neighboursKept = 16;

const comparable = (suffix: string): string =>
  suffix.replaceAll(' ', '').toLowerCase();

function parseNumber(number: string): Numbering {
  const [, first, last = first, suffix = ''] =
    /^(\d+)(?:-(\d+))?(.*)/.exec(number) ?? [];
  return {
    first: Number(first),
    last: Math.max(Number(first), Number(last)),
    suffix: comparable(suffix),
  };
}

// A country has only a few thousand different house numbers.
const numberingsOf = memoize(
  ({ texts }: HouseTable) => texts.map(parseNumber),
  {
    cache: new WeakMap() as Map<HouseTable, Numbering[]>,
  },
);

/** The street's plots around a number. Its rows are in order, and a long street has hundreds. */
function plotsAround({ houses, street }: StreetEntry, number: number): Plot[] {
  const numberings = numberingsOf(houses);
  const numberingAt = (row: number): Numbering =>
    numberings[houses.number[row]!]!;
  const end = street.firstHouse + street.houseCount;
  let from = street.firstHouse;
  while (from < end && !(numberingAt(from).first >= number)) from++;
  let to = from;
  while (to < end && numberingAt(to).first === number) to++;
  const plots: Plot[] = [];
  const first = Math.max(street.firstHouse, from - neighboursKept);
  for (let row = first; row < Math.min(end, to + neighboursKept); row++) {
    const numbering = numberingAt(row);
    if (numbering.first >= 0) plots.push({ row, numbering });
  }
  return plots;
}

const isSameSide = (a: number, b: number): boolean => a % 2 === b % 2;

/** "15-17" holds 15 and 17, but not the 16 across the street. */
const holds = ({ first, last }: Numbering, number: number): boolean =>
  number >= first &&
  number <= last &&
  (isSameSide(number, first) || isSameSide(number, last));

/** The plots with the typed number: written just so if there are any, or else within a range. */
function plotsNumbered(plots: Plot[], { number, last = number }: Door): Plot[] {
  const typed = { first: number, last, suffix: '' };
  const tests: ((stored: Numbering) => boolean)[] = [
    stored => stored.first === number && stored.last === last,
    stored => holds(stored, number),
    stored => holds(typed, stored.first),
  ];
  const test = tests.find(passes =>
    plots.some(({ numbering }) => passes(numbering)),
  );
  return test ? plots.filter(({ numbering }) => test(numbering)) : [];
}

export const typedNumber = ({
  number,
  last,
  readings: [{ suffix }],
}: Door): string => `${number}${last ? `-${last}` : ''}${suffix}`;

/** Places a number that the data lacks between its neighbours, or else at the nearest one. */
function estimateSpot(entry: StreetEntry, plots: Plot[], door: Door): Spot {
  const number = typedNumber(door);
  const id = `n${number}`;
  const { unit } = door.readings[0];
  const side = plots.filter(({ numbering }) =>
    isSameSide(numbering.first, door.number),
  );
  const below = side.findLast(
    ({ numbering }) => numbering.first <= door.number,
  );
  const above = side.find(({ numbering }) => numbering.first > door.number);

  if (below && above && below.numbering.last < door.number) {
    const [from, to] = [
      houseAt(entry.houses, below.row),
      houseAt(entry.houses, above.row),
    ];
    const share =
      (door.number - below.numbering.last) /
      (above.numbering.first - below.numbering.last);
    if (metresBetween(from, to) <= longestGapM)
      return {
        id,
        unit,
        house: {
          ...(share <= 0.5 ? from : to),
          number,
          lat: from.lat + share * (to.lat - from.lat),
          lng: from.lng + share * (to.lng - from.lng),
        },
        precision: 'interpolated',
        between: [from.number, to.number],
        cost: costs.interpolated,
      };
  }

  const nearest = minBy(plots, ({ numbering }) =>
    Math.abs(numbering.first - door.number),
  );
  if (!nearest)
    return {
      id,
      unit,
      house: { lat: entry.lat, lng: entry.lng, number },
      precision: 'street',
      cost: costs.numberUnmapped,
    };
  const house = houseAt(entry.houses, nearest.row);
  return {
    id,
    unit,
    house: { ...house, number },
    precision: 'street',
    nearestNumber: house.number,
    cost:
      Math.abs(nearest.numbering.first - door.number) <= likelyGrowth
        ? costs.numberUnmapped
        : costs.numberMissing,
  };
}

/** Lists the doors of a street that a typed number may mean. The data decides what its letter is. */
export function resolveDoor(entry: StreetEntry, door: Door): Spot[] {
  const plots = plotsAround(entry, door.number);
  const numbered = plotsNumbered(plots, door);
  const readingFor = (suffix: string): DoorReading | undefined =>
    door.readings.find(reading => comparable(reading.suffix) === suffix);
  const isLetterTyped = door.readings[0].suffix !== '';
  const isMissing = isLetterTyped
    ? !numbered.some(({ numbering }) => readingFor(numbering.suffix))
    : numbered.length === 0;
  if (isMissing) return [estimateSpot(entry, plots, door)];

  // "12" may mean 12a or 12b, and likely does where there is no plain 12.
  const hasPlain = numbered.some(({ numbering }) => numbering.suffix === '');
  const letterLeftOut = hasPlain ? costs.unlikelyDoor : costs.lessLikelyDoor;
  return numbered.flatMap(({ row, numbering }): Spot[] => {
    const exact = readingFor(numbering.suffix);
    const reading = exact ?? (isLetterTyped ? undefined : readingFor(''));
    if (!reading) return [];
    const cost = reading.cost + (exact ? 0 : letterLeftOut);
    return [
      {
        id: `h${row}`,
        house: houseAt(entry.houses, row),
        unit: reading.unit,
        precision: 'house',
        isLettered: !exact && !hasPlain,
        cost,
      },
    ];
  });
}
