import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { maxLength } from './limits';
import { countries, type Country } from './values';

/**
 * A phone number typed any usual way, as E.164. Without a country code it is
 * read as Finnish or Lithuanian: a mobile number first, then `home`'s.
 */
export function toE164(typed: string, home: Country = 'FI'): string | null {
  const readings = [home, ...countries.filter(country => country !== home)]
    .flatMap(country => parsePhoneNumberFromString(typed, country) ?? [])
    .filter(reading => reading.isValid());
  const mobile = readings.find(reading => reading.getType() === 'MOBILE');
  return (mobile ?? readings[0])?.number ?? null;
}

export function countryOfPhone(e164: string): Country | undefined {
  const found = parsePhoneNumberFromString(e164)?.country;
  return countries.find(country => country === found);
}

export const phoneSchema = z
  .string()
  .max(maxLength.phone)
  .transform(typed => toE164(typed))
  .pipe(z.string('Not a phone number'));
