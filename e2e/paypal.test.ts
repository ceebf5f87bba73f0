import { endpoints } from '@cargo-ride/contract';
import { test, expect, type BrowserContext, type Page } from '@playwright/test';
import { completedCents } from '../apps/server/src/modules/payments/paypal/testing/books';
import { hasPostgres } from '../apps/server/src/testing/test-database';
import { quoteTo } from './testing/booking';
import { button, heading, radio, sheet, tab } from './testing/controls';
import type { Account } from './testing/demo-server';
import { trip } from './testing/fixtures';
import { payerPageFrom } from './testing/paying';
import { newPhone, watchForFaults } from './testing/phone';
import { startRealService, type RealService } from './testing/real-service';

test.skip(!hasPostgres, '`serve` needs TEST_DATABASE_URL');
test.describe.configure({ mode: 'default' });

let service: RealService;
let customer: Account;
let phone: BrowserContext;
let page: Page;
let faults: string[];

test.beforeAll(async () => {
  service = await startRealService(test.info().outputPath('data'));
});
test.afterAll(() => service.close());

test.beforeEach(async ({ browser }) => {
  customer = await service.addCustomer();
  phone = await newPhone(browser, { account: customer, at: trip.pickup });
  faults = [];
  watchForFaults(phone, 'http://127.0.0.1:', fault => faults.push(fault));
  page = await phone.newPage();
  service.payPal.faults = {};
  service.payPal.orders.clear();
});

test.afterEach(async () => {
  await phone.close();
  const { departures, accessTokens, setups, vault } = service.payPal;
  expect([...faults, ...departures]).toEqual([]);
  const secrets = [...accessTokens.keys(), ...setups.keys(), ...vault.keys()];
  for (const secret of [...secrets, 'mock-secret'])
    expect(service.log()).not.toContain(secret.replace('Bearer ', ''));
});

const atPayPal = () => [...service.payPal.orders.values()];
const ordersOf = async () => (await customer.call(endpoints.listOrders)).orders;

async function openPicker() {
  await page.goto(service.url);
  await quoteTo(page, trip.dropoff.address);
  await button(page, /^Payment method/).click();
}

async function typeCard(form: Page, number: string) {
  for (const [index, value] of [number, '01/31', '123'].entries())
    await form.getByRole('textbox').nth(index).fill(value);
  await form.getByRole('button').click();
}

/** A driver with no app takes the order that is waiting, and delivers it. */
async function deliver() {
  await expect(heading(page, 'Finding a driver')).toBeVisible();
  const driver = await service.addDriver(trip.pickup);
  const socket = await driver.connect();
  const standAt = ({ lat, lng }: typeof trip.pickup) =>
    socket.emitWithAck('driver:location', { lat, lng, heading: 0, speed: 0 });
  const offered = new Promise<{ id: string; orderId: string }>(resolve =>
    socket.once('offer', resolve),
  );
  await socket.emitWithAck('driver:online', { online: true });
  await standAt(trip.pickup);
  const { id: offerId, orderId: id } = await offered;
  await socket.emitWithAck('offer:accept', { offerId });
  for (const step of ['arrived', 'picked_up', 'delivered'] as const) {
    await driver.call(endpoints.takeJobStep, {
      params: { id },
      body: { step, confirmed: true },
    });
  }
  await socket.emitWithAck('driver:online', { online: false });
  socket.close();
  return (await ordersOf())[0];
}

test('PayPal is linked, pays for a delivery, and is refunded', async () => {
  await openPicker();
  const approval = await payerPageFrom(button(page, 'Link PayPal'));
  await button(approval, 'Agree').click();
  await expect(sheet(page)).toHaveCount(0);
  await button(page, /^Request/).click();

  const { id, finalAmount } = await deliver();
  await expect(page.getByText(/^Paid/)).toBeVisible();
  expect(
    await service.operate('payment', 'refund', id, '--amount', '250'),
  ).toBe('€2.50 is refunded.\n');
  await service.operate('payment', 'refund', id);
  await expect(page.getByText(/^Refunded/)).toBeVisible();

  const [{ captures, refunds }] = atPayPal();
  expect([captures, refunds].map(completedCents)).toEqual([
    finalAmount,
    finalAmount,
  ]);
});

test("a refund in PayPal's dashboard and a chargeback reach the operator", async () => {
  await openPicker();
  await button(
    await payerPageFrom(button(page, 'Link PayPal')),
    'Agree',
  ).click();
  await expect(sheet(page)).toHaveCount(0);
  await button(page, /^Request/).click();
  const { id } = await deliver();
  await expect(page.getByText(/^Paid/)).toBeVisible();

  const { payPal, url, operate } = service;
  const [order] = atPayPal();
  payPal.announce(order, { id: 'BYHAND', status: 'COMPLETED', cents: 123 });
  const events = [...payPal.outbox.splice(0), ...payPal.chargeBack(order, 456)];
  for (const event of [...events, ...events].reverse())
    expect(await payPal.deliver(url, event)).toBe(200);

  const shown = await operate('order', 'show', id);
  expect(shown).toMatch(/chargeback.*-€4\.56.*done/);
  expect(shown).toMatch(/refund.*-€1\.23.*done/);
  expect(await operate('report')).toMatch(/Charged back.*-€4\.56/);
});

test('a card passes two challenges, and its failed capture is paid later', async () => {
  await openPicker();
  const form = await payerPageFrom(button(page, 'Add a card'));
  await typeCard(form, '4000000000003220');
  await button(form, 'Pass the challenge').click();
  await expect(sheet(page)).toHaveCount(0);

  service.payPal.faults = { authorize: 'challenged', capture: 'declined' };
  const bank = await payerPageFrom(button(page, /^Request/));
  expect(await ordersOf()).toEqual([]);
  await button(bank, 'Agree').click();
  const { finalAmount } = await deliver();
  await expect.poll(() => atPayPal()[0].hold?.status).toBe('VOIDED');

  service.payPal.faults = {};
  await page.reload();
  await tab(page, 'Payment').click();
  await button(page, 'Pay now').click();
  await radio(page, 'Visa 3220').click();
  await expect(page.getByText(/You owe/)).toBeHidden();
  await expect
    .poll(() => atPayPal().map(({ captures }) => completedCents(captures)))
    .toEqual([0, finalAmount]);
});

test('a payer who closes the page, or whose card is declined, gets no order, and Apple Pay then does', async () => {
  await phone.addInitScript(`window.ApplePaySession = class {
    static canMakePayments = () => true;
    begin() { this.onvalidatemerchant({ validationURL: '' }) }
    completeMerchantValidation() { this.onpaymentauthorized({ payment: {} }) }
    completePayment() {}
  }`);
  await openPicker();
  await (await payerPageFrom(button(page, 'Add a card'))).close();
  await button(page, 'I have approved').click();
  await typeCard(
    await payerPageFrom(button(page, 'Open the page')),
    '4000000000000002',
  );
  await expect(sheet(page)).toHaveCount(0);
  await button(page, /^Request/).click();
  await expect(page.getByText(/was declined/)).toBeVisible();

  await button(page, /^Payment method/).click();
  await radio(page, 'Apple Pay').click();
  await (await payerPageFrom(button(page, /^Request/))).close();
  await button(sheet(page, 'Approve in your browser'), 'Close').click();
  await expect(page.getByText(/was not approved/)).toBeVisible();
  expect(await ordersOf()).toEqual([]);

  const applePay = await payerPageFrom(button(page, /^Request/));
  await button(applePay, 'Apple Pay').click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();
  expect(atPayPal()).toMatchObject([
    { type: 'apple_pay', hold: { status: 'CREATED' } },
  ]);
});
