import { pointSchema, type Point } from '@cargo-ride/contract';
import { pattern } from '../grammar/grammar';
import { allMatches } from '../text';
import { findGridCoordinates } from './grid-coordinates';
import { distinct, type Pin } from './spans';

const fraction = String.raw`(?:[.,]\d{1,20})`;
const sixtieths = String.raw`[0-5]?\d${fraction}?`;
// Normalising turns the "º" that some type for "°" into "o", and "″" into "′′".
const inDegrees = String.raw`\d{1,3} ?[°o] ?${sixtieths}(?: ?['′’](?: ?${sixtieths} ?(?:["”]|['′’]{2}))?)?`;
const inDecimals = String.raw`\d{1,3}[.,]\d{2,20}(?: ?°)?`;
const angle = `-?(?:${inDegrees}|${inDecimals})`;
const gap = String.raw`[,;/\s]{0,4}`;

const pairOf = (first: string, second: string): RegExp =>
  pattern(
    'g',
    String.raw`(?<![a-z\d]|\d[.,])`,
    first,
    String.raw`(?!\d)${gap}`,
    second,
    String.raw`(?![a-z\d])`,
  );

const lat = `(?<lat>${angle})`;
const lng = `(?<lng>${angle})`;
// Finnish has P and I, Swedish N and Ö, and Lithuanian Š and R.
const northing = '(?:[np]|(?<south>s))';
const easting = '(?:[eio]|(?<west>w))';
const label = '["=:. ]{1,4}';

const markedPairs = [
  /geo:(?<lat>-?\d{1,2}(?:\.\d+)?), ?(?<lng>-?\d{1,3}(?:\.\d+)?)(?:[,;][\w.=-]+)*/g,
  pairOf(`${lat} ?${northing}`, `${lng} ?${easting}`),
  pairOf(`${lat} ?s`, `${lng} ?r`),
  pairOf(`${lng} ?${easting}`, `${lat} ?${northing}`),
  pairOf(`${northing}[: ]{0,2}${lat}`, `${easting}[: ]{0,2}${lng}`),
  pairOf(
    `(?:lat|latitude|platuma)${label}${lat}`,
    `"?(?:lng|long?|longitude|ilguma)${label}${lng}`,
  ),
];
const barePair = pairOf(lat, lng);

/** No price, time or size is written like this. */
const unmistakable = /°|[.,]\d{4}.*[.,]\d{4}/s;
const threeDecimals = /[.,]\d{3}.*[.,]\d{3}/s;

const isAroundTheBaltic = (point: Point): boolean =>
  point.lat > 53 && point.lat < 71 && point.lng > 17 && point.lng < 32;

function toDegrees(written = '', isNegative: boolean): number {
  const [degrees = 0, minutes = 0, seconds = 0] =
    written
      .replaceAll(',', '.')
      .match(/[\d.]+/g)
      ?.map(Number) ?? [];
  const size = degrees + minutes / 60 + seconds / 3600;
  return isNegative || written.startsWith('-') ? -size : size;
}

function readPair({ groups = {}, index, 0: found }: RegExpExecArray): Pin {
  return {
    span: [index, index + found.length],
    point: {
      lat: toDegrees(groups.lat, Boolean(groups.south)),
      lng: toDegrees(groups.lng, Boolean(groups.west)),
    },
  };
}

/** Two plain numbers may be anything, and map programs put the longitude first. */
function readBarePair(match: RegExpExecArray): Pin | [] {
  const { span, point } = readPair(match);
  const [found] = match;
  const local = [point, { lat: point.lng, lng: point.lat }].find(
    isAroundTheBaltic,
  );
  if (unmistakable.test(found)) return { span, point: local ?? point };
  const isLikely = threeDecimals.test(found) || found === match.input.trim();
  return local && isLikely ? { span, point: local } : [];
}

/** The coordinates in a folded text, in decimals or in degrees and minutes. */
export function findCoordinates(plain: string): Pin[] {
  const pairs = [
    ...markedPairs.flatMap(pair => allMatches(plain, pair)).map(readPair),
    ...allMatches(plain, barePair).flatMap(readBarePair),
    ...findGridCoordinates(plain),
  ];
  return distinct(pairs).filter(
    ({ point }) => pointSchema.safeParse(point).success,
  );
}
