import { maxLength, type Place } from '@cargo-ride/contract';
import { joinUnit } from '../grammar/grammar';
import type { Candidate } from './candidates';

const flatNumber = /^[1-9]\d{0,2}$/;
const currencySign = /\p{Sc}/u;

/** A number that ends the text is read as a half-typed postcode, which it may not be. */
export const strayNumberAtEnd = ({
  place,
  reading: { postcode },
}: Candidate): string | undefined =>
  postcode?.match(flatNumber) && !place.postcode?.startsWith(postcode)
    ? postcode
    : undefined;

/** A lone number that is left over is a flat's: "Ozo g. 25, Vilnius, 14". Beside more, it is a time, a price or a phone. */
export function withStrayNumber(candidate: Candidate): Place {
  const { place, unexplained, reading } = candidate;
  if (!place.houseNumber || currencySign.test(reading.text.written))
    return place;
  const stray = joinUnit(
    ...unexplained.map(({ word }) => word),
    strayNumberAtEnd(candidate),
  );
  return flatNumber.test(stray)
    ? { ...place, unit: joinUnit(place.unit, stray).slice(0, maxLength.unit) }
    : place;
}
