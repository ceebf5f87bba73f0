import { codeCheckSchema } from '@cargo-ride/contract';
import { Command } from 'commander';
import type { Core } from '../../core/core';
import { formatMoney } from '../../core/money';
import { findUser } from '../../modules/account/users';
import {
  maxReviewDays,
  removeReviewCode,
  setReviewCode,
} from '../../modules/auth/stored-codes';
import { listOrders } from '../../modules/back-office/order-list';
import { debtsOf } from '../../modules/payments/debts';
import {
  blockedSince,
  blockPhone,
  unblockPhone,
} from '../../modules/service/blocks';
import { parsePhone, parserOf, wholeNumber } from '../arguments';
import { printOrderList } from '../print-orders';
import { printFacts } from '../print-table';
import { withCore } from '../with-core';

const shownOrders = 20;

async function show(core: Core, phone: string): Promise<void> {
  const { db } = core;
  const user = await findUser(db, phone);
  const blockedAt = await blockedSince(db, phone);
  if (!user && !blockedAt)
    throw new Error(`No customer has the number ${phone}.`);
  const debts = user ? await debtsOf(db, user.id) : [];
  const listed = await listOrders(core, { phone });
  printFacts({
    Phone: phone,
    Name: user?.name,
    Company: user?.company,
    Language: user?.language,
    Roles: user?.roles.join(', '),
    Joined: user?.createdAt.toISOString(),
    Blocked: blockedAt ? `since ${blockedAt.toISOString()}` : 'no',
    Owes: debts.map(formatMoney).join(' + ') || 'nothing',
    Orders: listed.length,
  });
  console.log();
  const latest = listed.sort((one, other) => other.serial - one.serial);
  printOrderList(latest.slice(0, shownOrders), 'No orders.');
}

async function block(core: Core, phone: string): Promise<void> {
  await blockPhone(core, phone);
  console.log(`${phone} is blocked from ordering.`);
  if (!(await findUser(core.db, phone)))
    console.log(
      'No profile has that number. Check it: the block holds anyway.',
    );
  const active = await listOrders(core, { phone, status: 'active' });
  if (active.length === 0) return;
  console.log('These go on, unless you run `cargo-ride order end`:');
  printOrderList(active);
}

async function unblock({ db }: Core, phone: string): Promise<void> {
  await unblockPhone(db, phone);
  console.log(`${phone} can order again.`);
}

async function giveCode(
  core: Core,
  phone: string | undefined,
  code: string | undefined,
  { days, remove }: { days: number; remove?: true },
): Promise<void> {
  if (remove) {
    await removeReviewCode(core);
    return console.log('No number has a standing code.');
  }
  if (!phone || !code) throw new Error('Give a phone and a code, or --remove.');
  const until = await setReviewCode(core, { phone, code, days });
  console.log(`${phone} signs in with that code until ${until.toISOString()}.`);
}

const parseCode = parserOf(codeCheckSchema.shape.code, 'six digits');
const parseDays = wholeNumber(1, maxReviewDays, `1 to ${maxReviewDays} days`);

export function customerCommand(): Command {
  const customer = new Command('customer').description(
    'look up, block and unblock customers',
  );
  const onPhone = (name: string, help: string, action: typeof show): Command =>
    customer
      .command(name)
      .description(help)
      .argument('<phone>', 'the number that they sign in with', parsePhone)
      .action(withCore(action));
  onPhone(
    'show',
    `print a profile, its debts and its last ${shownOrders} orders`,
    show,
  );
  onPhone('block', 'refuse a number quotes and orders from now on', block);
  onPhone('unblock', 'let it order again', unblock);
  customer
    .command('code')
    .description(
      "let one number sign in without a text, for an app store's review",
    )
    .argument('[phone]', "a mobile number that is no driver's", parsePhone)
    .argument('[code]', 'six digits of your choosing', parseCode)
    .option('--days <count>', 'how long it works', parseDays, maxReviewDays)
    .option('--remove', 'end it now')
    .action(withCore(giveCode));
  return customer;
}
