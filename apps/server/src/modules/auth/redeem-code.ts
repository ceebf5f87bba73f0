import type { CodeCheck } from '@cargo-ride/contract';
import { uniq } from 'es-toolkit';
import type { Core } from '../../core/core';
import { refusal } from '../../core/refusal';
import { askerId, type Asker } from './askers';
import { giveBack, renew, spend, tryToSpend, type Allowance } from './attempts';
import {
  findCode,
  findReviewCode,
  latestCodeKey,
  markCodeUsed,
  matches,
  type StoredCode,
} from './stored-codes';

const maxWrongCodes = 5;
const lockS = 15 * 60;

const triesOf = (who: string): Allowance => ({
  key: `try:${who}`,
  limit: maxWrongCodes,
  windowS: lockS,
});

/** An unknown asker's address counts too, since a new device key costs nothing. */
const ownTries = ({ id, phone, address, isKnown }: Asker): Allowance[] =>
  uniq(isKnown ? [id] : [id, askerId(phone, address)]).map(triesOf);

/** All unknown askers together guess at one asker's rate, yet one cannot use it up at once. */
const triesOfUnknownAskers = (phone: string): Allowance => ({
  key: `try:unknown:${phone}`,
  limit: 2 * maxWrongCodes,
  windowS: 2 * lockS,
});

export const allTries = (asker: Asker): Allowance[] => [
  ...ownTries(asker),
  ...(asker.isKnown ? [] : [triesOfUnknownAskers(asker.phone)]),
];

/**
 * For one who asked for no code: a stranger, or a program whose address has
 * changed. They get the first of the asker's five tries, and no other.
 */
async function borrowLatestCode(
  core: Core,
  phone: string,
): Promise<StoredCode | undefined> {
  const latest = await findCode(core, latestCodeKey(phone));
  const firstTry = latest && {
    ...triesOf(latest.asker ?? latest.key),
    limit: 1,
  };
  const mayTry =
    firstTry &&
    (await tryToSpend(core, firstTry)) &&
    (await tryToSpend(core, triesOfUnknownAskers(phone)));
  return mayTry ? latest : undefined;
}

/** Uses up the asker's code, or refuses. */
export async function redeemCode(
  core: Core,
  asker: Asker,
  { phone, code, retryKey }: CodeCheck,
): Promise<void> {
  const standing = await findReviewCode(core, phone);
  const own = await findCode(core, asker.id);
  const tries =
    own && !standing ? allTries(asker) : [...ownTries(asker), triesOf(phone)];
  await spend(core, tries);

  const sent = standing
    ? undefined
    : (own ?? (await borrowLatestCode(core, phone)));
  if (!(await matches(code, standing ?? sent))) throw refusal('wrong_code');
  if (sent && !(await markCodeUsed(core, sent, retryKey)))
    throw refusal('wrong_code');
  // Others' wrong codes stay counted, or each sign-in would hand them more tries.
  await giveBack(core.db, tries);
  await renew(core.db, ownTries(asker));
}
