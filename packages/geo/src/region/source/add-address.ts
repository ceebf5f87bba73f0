import { countryAt } from '../countries';
import type { AddressMention, Findings } from '../findings';
import { readHouseNumbers } from './house-numbers';
import { cleanText, readPostcode } from './values';

export type RawAddress = Partial<AddressMention> &
  Pick<AddressMention, 'lat' | 'lng' | 'doorRank'>;

/** Tidies an address and adds each house that it names, or returns why it cannot. */
export function addAddress(
  findings: Findings,
  raw: RawAddress,
): string | undefined {
  const street = cleanText(raw.street);
  if (!street) return 'the street is missing';
  if (street.includes('\ufffd')) return 'a letter of the street is garbled';
  const numberText = cleanText(raw.number);
  if (!numberText) return 'the house number is missing';
  const houses = readHouseNumbers(numberText, countryAt(raw));
  if (houses.length === 0) return 'the number is not a house number';

  const streetAlt = cleanText(raw.streetAlt);
  for (const { number, streetLetter } of houses) {
    const ending = streetLetter ? ` ${streetLetter}` : '';
    findings.addresses.push({
      lat: raw.lat,
      lng: raw.lng,
      street: street + ending,
      streetAlt: streetAlt && streetAlt + ending,
      // A municipality's number is no name.
      town: /\p{L}/u.test(raw.town ?? '') ? cleanText(raw.town) : undefined,
      number,
      postcode: readPostcode(raw.postcode),
      district: cleanText(raw.district),
      municipalityCode: raw.municipalityCode,
      doorRank: raw.doorRank,
    });
  }
  return undefined;
}
