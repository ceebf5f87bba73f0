import { pointSchema, type Point } from '@cargo-ride/contract';
import { inRange } from 'es-toolkit';
import proj4 from 'proj4';
import { pattern } from '../grammar/grammar';
import { allMatches, spanOfMatch } from '../text';
import { distinct, type Pin } from './spans';

const fraction = String.raw`(?:[.,]\d{1,20})`;
const sixtieths = String.raw`[0-5]?\d${fraction}?`;
// Normalising turns the "º" that some type for "°" into "o", and "″" into "′′".
const inDegrees = String.raw`\d{1,3} ?[°o] ?${sixtieths}(?: ?['′’](?: ?${sixtieths} ?(?:["”]|['′’]{2}))?)?`;
const inDecimals = String.raw`\d{1,3}[.,]\d{2,20}(?: ?°)?`;
const angle = `-?(?:${inDegrees}|${inDecimals})`;
const gap = String.raw`(?!\d)[,;/\s]{0,4}`;
const opening = String.raw`(?<![a-z\d]|\d[.,])`;
const pairOf = (first: string, second: string): RegExp =>
  pattern('g', opening, first, gap, second, String.raw`(?![a-z\d])`);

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

function toDegrees(written = '', southOrWest?: string): number {
  const parts = written.replaceAll(',', '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const size = degrees + minutes / 60 + seconds / 3600;
  return southOrWest || written.startsWith('-') ? -size : size;
}

function readPair(match: RegExpExecArray): Pin {
  const { lat, lng, south, west } = match.groups!;
  const point = { lat: toDegrees(lat, south), lng: toDegrees(lng, west) };
  return { span: spanOfMatch(match), point };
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

/** ETRS-TM35FIN and LKS-94, the grids of each country's own map services. Their northings never meet. */
const grids = [
  ['+proj=utm +zone=35', 6_590_000, 7_790_000],
  ['+proj=tmerc +lon_0=24 +k=0.9998 +x_0=500000', 5_970_000, 6_260_000],
] as const;

const axis = String.raw`\b[nexypi][:= ]{0,3}`;
const metres = String.raw`(?<![\d.])(\d{6,7}(?:\.\d+)?)(?!\d)`;
const gridPair = pattern(
  'g',
  `(?:${axis})?${metres}[,;\\s]{1,3}(${axis})?${metres}`,
);
const gridName = /[ck]oordinat|etrs|tm35|\blks/;

/** Two bare numbers count only alone, or in a text that speaks of coordinates. */
function readGridPair(match: RegExpExecArray): Pin | [] {
  const [found, first, axisName, second] = match;
  const [x = 0, y = 0] = [first, second].map(Number).sort((a, b) => a - b);
  const [projection] =
    grids.find(([, south, north]) => inRange(y, south, north)) ?? [];
  const isMeant =
    axisName || found === match.input.trim() || gridName.test(match.input);
  if (!projection || !isMeant || x > 800_000) return [];
  const point = proj4(`${projection} +ellps=GRS80`).inverse({ x, y });
  return { span: spanOfMatch(match), point: { lat: point.y, lng: point.x } };
}

/** The coordinates in a folded text: in decimals, in degrees and minutes, or on a national grid. */
export function findCoordinates(plain: string): Pin[] {
  const pairs = [
    ...markedPairs.flatMap(pair => allMatches(plain, pair)).map(readPair),
    ...allMatches(plain, barePair).flatMap(readBarePair),
    ...allMatches(plain, gridPair).flatMap(readGridPair),
  ];
  return distinct(pairs).filter(
    ({ point }) => pointSchema.safeParse(point).success,
  );
}
