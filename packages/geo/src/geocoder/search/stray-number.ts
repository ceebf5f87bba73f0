import { maxLength, type Place } from '@cargo-ride/contract';
import { joinUnit } from '../grammar/grammar';
import type { Candidate } from './candidates';

const flatNumber = /^[1-9]\d{0,2}$/;
const currencySign = /\p{Sc}/u;

/** A lone number that is left over is a flat's: "Ozo g. 25, Vilnius, 14". Beside more, it is a time, a price or a phone. */
export function withStrayNumber({
  place,
  unexplained,
  reading: { text, postcode },
}: Candidate): Place {
  if (!place.houseNumber || currencySign.test(text.written)) return place;
  const strays = unexplained.map(({ word }) => word);
  // A number that ends the text was read as a half-typed postcode.
  if (postcode?.match(flatNumber) && !place.postcode?.startsWith(postcode))
    strays.push(postcode);

  const stray = strays.join(' ');
  return flatNumber.test(stray)
    ? { ...place, unit: joinUnit(place.unit, stray).slice(0, maxLength.unit) }
    : place;
}
