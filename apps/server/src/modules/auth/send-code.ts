import { countries, type Language } from '@cargo-ride/contract';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import type { Core } from '../../core/core';
import { scaledLimit } from '../../core/rate-limits';
import { refusal } from '../../core/refusal';
import type { Settings } from '../../core/settings';
import { findUser } from '../account/users';
import type { Asker } from './askers';
import {
  giveBack,
  refusalToWait,
  secondsUntilRenewed,
  spend,
  type Allowance,
} from './attempts';
import type { CodeSender } from './code-sender';
import { allTries } from './redeem-code';
import { codeLifetimeS, findReviewCode, storeCode } from './stored-codes';

const sends = {
  fromAddress: { limit: 100, windowS: 15 * 60 },
  toPhone: { limit: 8, windowS: 15 * 60 },
  abroad: { limit: 30, windowS: 3600, reason: 'sms_allowance_spent' },
  toNewNumbers: { limit: 1000, windowS: 3600, reason: 'sms_allowance_spent' },
} as const;

const timeToTypeS = 60;

const codeText: Record<Language, (code: string) => string> = {
  en: code => `${code} is your Cargo Transport Ride code.`,
  fi: code => `${code} on Cargo Transport Ride -koodisi.`,
  lt: code => `${code} yra jūsų „Cargo Transport Ride“ kodas.`,
};

/** The number's country, if codes go there. */
export function admitNumber(phone: string, { smsCountries }: Settings): string {
  const number = parsePhoneNumberWithError(phone);
  const country = number.country === 'AX' ? 'FI' : number.country;
  if (!country || !smsCountries.includes(country))
    throw refusal('phone_country_not_served');
  // Danish numbers, for one, do not tell a mobile from a landline.
  if (!number.getType()?.includes('MOBILE')) throw refusal('phone_not_mobile');
  return country;
}

async function allowancesFor(
  { db, settings }: Core,
  { id, phone, address, isKnown }: Asker,
): Promise<Allowance[]> {
  const of = (kind: keyof typeof sends, whose = ''): Allowance => ({
    ...sends[kind],
    key: `${kind}:${whose}`,
    limit: scaledLimit(sends[kind].limit, settings),
  });
  const country = admitNumber(phone, settings);
  const isHome = countries.some(home => home === country);
  const user = await findUser(db, phone);
  return [
    of('fromAddress', address),
    of('toPhone', isKnown ? id : phone),
    ...(isHome ? [] : [of('abroad')]),
    ...(user ? [] : [of('toNewNumbers')]),
  ];
}

/** A code that would expire before its asker may type it is not sent. */
async function refuseWhileLocked(core: Core, asker: Asker): Promise<void> {
  const waits = allTries(asker).map(tries => secondsUntilRenewed(core, tries));
  const lockedS = Math.max(...(await Promise.all(waits)));
  if (lockedS + timeToTypeS > codeLifetimeS) throw refusalToWait(lockedS);
}

export async function sendCode(
  core: Core,
  sender: CodeSender,
  asker: Asker,
  language: Language = 'en',
): Promise<void> {
  const { phone } = asker;
  if (await findReviewCode(core, phone)) return;
  const allowances = await allowancesFor(core, asker);
  await refuseWhileLocked(core, asker);
  await spend(core, allowances);

  const code = sender.newCode();
  try {
    await sender.send({ phone, text: codeText[language](code) });
  } catch (err) {
    core.log.error({ err }, 'Could not send a sign-in code');
    await giveBack(core.db, allowances);
    throw refusal('sms_unavailable');
  }
  // Only now, so that a failed send leaves the earlier code working.
  await storeCode(core, asker, code);
}
