import { endpoints } from '@cargo-ride/contract';
import { eq, isNotNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { payments } from '../../core/db/schema';
import { closeDebt } from '../orders/owed-payments';
import { refusal, untilDelivered, useFleet } from '../orders/testing/fleet';
import { refundOrder } from './refunds';

const fleet = useFleet();
const fee = 800;
const inCash = { paymentType: 'cash' } as const;

type Customer = Awaited<ReturnType<typeof fleet.customer>>;

const owedBy = ({ call }: Customer) => call(endpoints.listDebts);

async function cashJob(customer: Customer) {
  const driver = await fleet.driver();
  const order = await customer.order(inCash);
  await driver.accept();
  await driver.setOnline(false);
  return { driver, order };
}

async function leaveFeeUnpaid(customer: Customer) {
  const { driver, order } = await cashJob(customer);
  await driver.step(order, 'arrived');
  return customer.cancel(order, fee);
}

async function payAll(customer: Customer, token = 'test_card_ok') {
  const { paymentMethodId } = await customer.draft({ token });
  const debtIds = (await owedBy(customer)).debts.map(({ id }) => id);
  const body = { debtIds, paymentType: 'card', paymentMethodId } as const;
  const pay = () => customer.call(endpoints.payDebts, { body });
  const tries = [pay(), pay()];
  await Promise.allSettled(tries);
  await fleet.wait(0);
  await Promise.all(tries);
}

test('two unpaid orders stop new ones, until a card pays them, once', async () => {
  const customer = await fleet.customer();
  const first = await leaveFeeUnpaid(customer);
  await leaveFeeUnpaid(customer);
  await expect(customer.order()).rejects.toMatchObject(refusal('payment_owed'));

  await expect(payAll(customer, 'test_card_declined')).rejects.toMatchObject({
    status: 402,
  });
  fleet.ledger.faults = { capture: 'declined' };
  await expect(payAll(customer)).rejects.toMatchObject({ status: 402 });
  expect(await owedBy(customer)).toMatchObject({ blocksOrders: true });

  fleet.ledger.faults = {};
  await payAll(customer);
  expect(fleet.holds().filter(it => it.state !== 'released')).toMatchObject(
    Array(2).fill({ captured: fee }),
  );
  expect((await customer.read(first)).payments).toMatchObject([
    { kind: 'cancel_fee', state: 'captured', methodLabel: 'Visa 4242' },
  ]);
  await customer.order();
});

test("the next cash trip's driver collects a debt, which no card can then pay", async () => {
  const customer = await fleet.customer();
  const unpaid = await leaveFeeUnpaid(customer);
  await customer.cancel(await customer.order(inCash));
  const { driver, order } = await cashJob(customer);
  await payAll(customer);
  expect(fleet.holds()).toEqual([]);

  for (const step of untilDelivered) await driver.step(order, step);
  expect((await driver.state()).job!.cashToCollect).toBe(
    order.quoteAmount + fee,
  );
  await driver.step(order, 'cash_received');

  expect((await owedBy(customer)).debts).toEqual([]);
  expect(
    await fleet.server.db
      .select()
      .from(payments)
      .where(eq(payments.orderId, unpaid.id)),
  ).toMatchObject([{ state: 'captured', cashHolderId: driver.id }]);
});

test('a fare is owed only once its driver reports it unpaid', async () => {
  const { customer, driver, order } = await fleet.job(untilDelivered, inCash);
  expect((await owedBy(customer)).debts).toEqual([]);

  await driver.reportProblem(order, 'no_cash');
  expect((await owedBy(customer)).debts).toMatchObject([
    { kind: 'fare', amount: order.finalAmount },
  ]);
});

test('a debt follows the number through deletion, and its hash goes once it is closed', async () => {
  const before = await fleet.customer();
  const waived = await leaveFeeUnpaid(before);
  await leaveFeeUnpaid(before);
  await before.call(endpoints.deleteProfile);

  const customer = await fleet.customer(before.phone);
  await expect(customer.order()).rejects.toMatchObject(refusal('payment_owed'));
  expect((await owedBy(await fleet.customer())).debts).toEqual([]);
  await closeDebt(fleet.server.core, waived.id, 'released');
  await payAll(customer);

  expect(fleet.holds().filter(it => it.captured)).toHaveLength(1);
  expect(
    await fleet.server.db.$count(payments, isNotNull(payments.debtorHash)),
  ).toBe(0);
});

test('a charge that fails after its profile is deleted is still owed', async () => {
  const { customer, driver, order } = await fleet.job(['arrived', 'picked_up']);
  fleet.ledger.faults = { capture: 'unsent' };
  await driver.step(order, 'delivered');
  await customer.call(endpoints.deleteProfile);
  fleet.ledger.faults = { capture: 'declined' };
  await fleet.wait(3600);

  expect(
    (await owedBy(await fleet.customer(customer.phone))).debts,
  ).toHaveLength(1);
});

test('a refund of cash is recorded, and needs no processor', async () => {
  const { customer, order } = await fleet.job(
    [...untilDelivered, 'cash_received'],
    inCash,
  );
  await refundOrder(
    { ...fleet.server.core, processor: null },
    { orderId: order.id },
  );

  expect((await customer.read(order)).payments).toMatchObject([
    { state: 'refunded', refunded: order.finalAmount },
  ]);
});
