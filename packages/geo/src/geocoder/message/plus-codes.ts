import type { Point } from '@cargo-ride/contract';
import plusCodes from 'pluscodes';
import type { Catalogue } from '../catalogue/catalogue';
import { pattern } from '../grammar/grammar';
import { search } from '../search/search';

const digit = '[2-9CFGHJMPQRVWX]';
const plusCode = pattern(
  'gu',
  String.raw`(?:https://plus\.codes/|(?<![^\s(:]))`,
  // Without a letter it is a sum or a door code.
  String.raw`(?=[\d+]{0,12}[A-Z])((${digit}{4})?${digit}{4}\+${digit}{2,3})\b`,
  String.raw`(?=(?:,? (\p{L}{2,30}))?)`,
);
const maxCodes = 4;

/** Replaces each plus code with its coordinates. A short one repeats every degree, so it needs its town. */
export function spellOutPlusCodes(
  catalogue: Catalogue,
  written: string,
  near?: Point,
): string {
  const findArea = (name: string): Point | undefined =>
    search(catalogue, name, near).find(
      ({ suggestion, isComplete, typos }) =>
        suggestion.precision === 'area' && isComplete && typos === 0,
    )?.suggestion;
  let codes = 0;
  return written.replace(
    plusCode,
    (found, code: string, prefix?: string, town = '') => {
      if (++codes > maxCodes) return found;
      const area = prefix ? undefined : findArea(town);
      const fullCode = area
        ? plusCodes.expand(code, { latitude: area.lat, longitude: area.lng })
        : prefix && code;
      const centre = fullCode && plusCodes.decode(fullCode);
      return centre ? `geo:${centre.latitude},${centre.longitude}` : found;
    },
  );
}
