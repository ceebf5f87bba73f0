import { codeCheckSchema } from '@cargo-ride/contract';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { users } from '../../core/db/schema';
import { formatMoney } from '../../core/money';
import {
  maxReviewDays,
  removeReviewCode,
  setReviewCode,
} from '../../modules/auth/review-code';
import { listOrders } from '../../modules/back-office/order-list';
import { debtsOf } from '../../modules/payments/debts';
import {
  blockedSince,
  blockPhone,
  unblockPhone,
} from '../../modules/service/blocks';
import { parsePhone, parserOf } from '../arguments';
import { printOrderList } from '../print-orders';
import { printFacts } from '../print-table';
import { withCore } from '../with-core';

const shownOrders = 20;

async function show(core: Core, phone: string): Promise<void> {
  const { db } = core;
  const user = await db.query.users.findFirst({
    where: eq(users.phone, phone),
  });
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
  if ((await core.db.$count(users, eq(users.phone, phone))) === 0)
    console.log(
      'No profile has that number. Check it: the block holds anyway.',
    );
  const active = await listOrders(core, { phone, status: 'active' });
  if (active.length === 0) return;
  console.log('These go on, unless you run `cargo-ride order end`:');
  printOrderList(active, '');
}

async function unblock({ db }: Core, phone: string): Promise<void> {
  await unblockPhone(db, phone);
  console.log(`${phone} can order again.`);
}

interface CodeFlags {
  days: number;
  remove?: true;
}

async function giveCode(
  core: Core,
  { days, remove }: CodeFlags,
  phone?: string,
  code?: string,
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
const parseDays = parserOf(
  z.coerce.number().int().min(1).max(maxReviewDays),
  `1 to ${maxReviewDays} days`,
);

export function customerCommand(): Command {
  const customer = new Command('customer').description(
    'look up, block and unblock customers',
  );
  const onPhone = (
    name: string,
    description: string,
    action: typeof show,
  ): Command =>
    customer
      .command(name)
      .description(description)
      .argument('<phone>', 'the number that they sign in with', parsePhone)
      .action((phone: string) => withCore(core => action(core, phone)));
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
    .action((phone, code, flags) =>
      withCore(core => giveCode(core, flags, phone, code)),
    );
  return customer;
}
