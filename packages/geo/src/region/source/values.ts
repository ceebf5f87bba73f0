import { maxLength, type Point } from '@cargo-ride/contract';
import { LRUCache } from 'lru-cache';
import { isNearServedCountry } from '../countries';

const noValue = /^(|-+|null|undefined|none|nan|#?n\/a|na|\\n)$/i;
const invisible = /\p{Cf}/gu;
const gaps = /[\s\p{Cc}]+/gu;
/** Only these are folded, since NFKC would also make house 12½ into 121⁄2. */
const fullWidth = /[！-～]+/g;

export const tidyText = (raw: string): string =>
  raw
    .normalize()
    .replace(fullWidth, run => run.normalize('NFKC'))
    .replace(invisible, '')
    .replace(gaps, ' ')
    .trim();

/** Millions of rows repeat a few values, so each is read once and its result shared. */
function remembering(
  read: (raw: string) => string,
): (raw?: string) => string | undefined {
  const results = new LRUCache<string, string>({ max: 50_000 });
  return raw => {
    if (!raw) return undefined;
    let result = results.get(raw);
    if (result === undefined) {
      // A slice, unlike a clone, would keep its whole piece of the file in memory.
      const clone = structuredClone(raw);
      results.set(clone, (result = read(clone)));
    }
    return result || undefined;
  };
}

/** A name as it should be shown, or nothing for a blank or an export's word for one. */
export const cleanText = remembering(raw => {
  const text = tidyText(raw);
  return noValue.test(text) || text.length > maxLength.address ? '' : text;
});

/** Part of a house number. A tool that took its column for decimals writes 12 as "12.0". */
export const readNumberPart = (raw?: string): string | undefined =>
  cleanText(raw)?.replace(/(?<=^\d+)[.,]0+$/, '');

/** Five digits, with the leading zeros that a spreadsheet drops put back. */
export const readPostcode = remembering(
  raw =>
    /(?<!\d)(\d{5}|[1-9]\d{2,3})(?!\d)/
      .exec(tidyText(raw))?.[0]
      .padStart(5, '0') ?? '',
);

/** A number with a decimal point or comma, or else NaN. */
export const readDecimal = (raw = ''): number =>
  Number(raw) ||
  Number(tidyText(raw).replaceAll(' ', '').replace(',', '.') || NaN);

/** A whole number, however its thousands are grouped. */
export const readCount = (raw = ''): number | undefined =>
  Math.round(readDecimal(tidyText(raw).replace(/[.,'](?=\d{3}\b)/g, ''))) ||
  undefined;

export const pointFaults = {
  missing: 'lon or lat is missing or not a number',
  swapped: 'longitude and latitude are swapped',
  projected: 'the coordinates are projected, not WGS84 degrees (EPSG:4326)',
  elsewhere: 'the point is outside Finland and Lithuania',
};

export function faultOfPoint(point: Point): string | undefined {
  if (isNearServedCountry(point)) return undefined;
  const { lat, lng } = point;
  if (!Number.isFinite(lat + lng)) return pointFaults.missing;
  if (isNearServedCountry({ lat: lng, lng: lat })) return pointFaults.swapped;
  const isInMetres = Math.min(Math.abs(lat), Math.abs(lng)) > 1000;
  return isInMetres ? pointFaults.projected : pointFaults.elsewhere;
}
