import { maxLength, type Point } from '@cargo-ride/contract';
import { isNearServedCountry } from '../countries';

const noValue = /^(|-+|null|none|nan|#?n\/a|na|\\n)$/i;
const invisible = /\p{Cf}/gu;
const gaps = /[\s\p{Cc}]+/gu;

/** A name as it should be shown, or nothing for a blank or an export's word for one. */
export function cleanText(raw = ''): string | undefined {
  if (!raw) return undefined;
  const text = raw.normalize().replace(invisible, '').replace(gaps, ' ').trim();
  return noValue.test(text) || text.length > maxLength.address
    ? undefined
    : text;
}

/** Five digits, with the leading zeros that a spreadsheet drops put back. */
export function readPostcode(raw = ''): string | undefined {
  const digits = /(?<!\d)(\d{5}|[1-9]\d{2,3})(?!\d)/.exec(raw)?.[0];
  return digits?.padStart(5, '0');
}

/** A number with a decimal point or comma, or else NaN. */
export const readDecimal = (raw = ''): number =>
  Number(raw.replace(/\s/g, '').replace(',', '.') || NaN);

/** A whole number, however its thousands are grouped. */
export const readCount = (raw = ''): number | undefined =>
  Math.round(readDecimal(raw.replace(/[.,'](?=\d{3}\b)/g, ''))) || undefined;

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
