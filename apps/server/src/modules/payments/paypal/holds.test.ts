import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoints, timing } from '@cargo-ride/contract';
import { describe, expect, test } from 'vitest';
import { readSettings } from '../../../core/settings';
import { scratchDir } from '../../../testing/scratch-dir';
import { safeRepeatS } from '../../orders/settlement';
import { refusal } from '../../orders/testing/fleet';
import { payerPatienceS, unclaimedHoldLifetimeS } from '../holds';
import { forgetAgainAfterS } from '../payment-methods';
import { appleDomainFile, checkPayPal, createPayPal } from './paypal';
import { departuresOf, hasOpenApi } from './testing/open-api';
import { publicUrl, usePayPalFleet } from './testing/paypal-fleet';

const fleet = usePayPalFleet();
const holdStates = () => fleet.atPayPal().map(({ hold }) => hold?.status);

test.runIf(hasOpenApi)('the mock notices what the OpenAPI files forbid', () => {
  const request = { amount: { value: '1.00' }, is_final: true };
  const path = '/v2/payments/authorizations/1/capture';

  expect(
    departuresOf({
      method: 'POST',
      path,
      request,
      status: 200,
      reply: { status: 'OK' },
    }).join(),
  ).toMatch(/currency_code.*is_final.*status/);
});

test('the check proves the credentials and the webhook', async () => {
  const settings = readSettings(fleet.mock.settingsFor(publicUrl)).paypal!;
  const check = (change = {}) => checkPayPal({ ...settings, ...change });
  await expect(check({ clientSecret: 'no' })).rejects.toThrow(
    /Signing in.*401/,
  );
  await expect(check({ webhookId: 'NO' })).rejects.toThrow('no webhook');
  await expect(check()).rejects.toThrow(`not at ${publicUrl}/webhooks/paypal`);
  fleet.mock.webhook.url = `${publicUrl}/webhooks/paypal`;
  await check();
  fleet.mock.webhook.event_types = [{ name: 'PAYMENT.CAPTURE.COMPLETED' }];
  await expect(check()).rejects.toThrow('PAYMENT.CAPTURE.REVERSED');
});

test('the settings come all together or not at all', () => {
  expect(readSettings({ PUBLIC_URL: 'for something else' }).paypal).toBeNull();
  expect(() => readSettings({ PAYPAL_CLIENT_ID: 'id' })).toThrow('PUBLIC_URL');
});

test("Apple's domain file is served once it is there", async () => {
  const DATA_DIR = await scratchDir();
  const env = { ...fleet.mock.settingsFor(publicUrl), DATA_DIR };
  const { pages } = createPayPal(readSettings(env))!;
  const get = () => pages!.request(`/.well-known/${appleDomainFile}`);
  expect((await get()).status).toBe(404);

  await writeFile(join(DATA_DIR, appleDomainFile), '7B22');
  expect(await (await get()).text()).toBe('7B22');
});

describe.each([
  ['card', 'Visa 1111'],
  ['paypal', 'PayPal'],
] as const)('a %s', (type, label) => {
  test('is saved once its payer approves, once, and for them alone', async () => {
    const customer = await fleet.payer(type);
    const { token, url } = await customer.begin();
    await expect(customer.save(token)).rejects.toMatchObject({
      reason: 'payer_action_required',
      url,
    });

    fleet.mock.approve(token);
    const stranger = await fleet.payer(type);
    await expect(stranger.save(token)).rejects.toMatchObject({ status: 404 });
    await expect(customer.save('test_card_ok')).rejects.toMatchObject({
      status: 404,
    });
    const vaulted = fleet.mock.vault.size;
    fleet.mock.faults = { save: 'unanswered' };
    await expect(customer.save(token)).rejects.toMatchObject({ status: 503 });
    fleet.mock.faults = {};
    await Promise.all([customer.save(token), customer.save(token)]);
    await fleet.wait(0);

    expect(await customer.call(endpoints.listPaymentMethods)).toEqual({
      paymentMethods: [{ ...customer.method, label }],
    });
    expect(fleet.mock.vault.size).toBe(vaulted);
  });

  test('is held, and released on a free cancellation', async () => {
    const customer = await fleet.payer(type);
    fleet.mock.accessTokens.clear();
    const order = await customer.order();
    await customer.cancel(order);
    await fleet.server.core.background.settled();

    expect(fleet.atPayPal()).toMatchObject([
      {
        cents: Math.ceil((order.quoteAmount * 6) / 5),
        hold: { status: 'VOIDED' },
      },
    ]);
  });
});

test('removing a method or a profile empties the vault, after an outage too', async () => {
  const vaulted = fleet.mock.vault.size;
  const [one, other] = [await fleet.payer(), await fleet.payer('paypal')];
  fleet.mock.faults = { forget: 'down' };
  await one.call(endpoints.removePaymentMethod, { params: one.method });
  await other.call(endpoints.deleteProfile);
  await expect(fleet.wait(0)).rejects.toThrow('500');

  fleet.mock.faults = {};
  await fleet.wait(forgetAgainAfterS);
  expect(fleet.mock.vault.size).toBe(vaulted);
});

test('a decline is 402 and an outage 503. Neither makes an order, and cash still does', async () => {
  const customer = await fleet.payer('card', '0002');
  await expect(customer.order()).rejects.toMatchObject(
    refusal('payment_declined', 402),
  );
  fleet.mock.faults = { authorize: 'down' };
  await expect(customer.order()).rejects.toMatchObject(
    refusal('payment_unavailable', 503),
  );
  expect(await customer.orders()).toEqual([]);

  await customer.place({ ...(await customer.draft()), paymentType: 'cash' });
});

test.each(['card', 'apple_pay'] as const)(
  'an order by %s waits for its payer, at the price shown',
  async paymentType => {
    const customer = await fleet.payer();
    const draft = { ...(await customer.draft()), paymentType };
    fleet.mock.faults = { authorize: 'challenged' };
    const asked = await customer.place(draft, 'key').catch(error => error);
    const [{ id }] = fleet.atPayPal();
    expect(asked).toMatchObject(refusal('payer_action_required'));
    expect(asked.url).toContain(id);

    await fleet.wait(timing.quoteLifetimeS + 60);
    await expect(customer.place(draft, 'key')).rejects.toEqual(asked);
    expect(await customer.orders()).toEqual([]);
    fleet.mock.approve(id);

    expect(await customer.place(draft, 'key')).toMatchObject({
      status: 'matching',
      payments: [{ state: 'authorized' }],
    });
    expect(holdStates()).toEqual(['CREATED']);
  },
);

test("a bank's challenge decides, though PayPal's status has not moved", async () => {
  const customer = await fleet.payer();
  const { token } = await customer.begin();
  fleet.mock.setups.get(token)!.challenge = 'N';
  await expect(customer.save(token)).rejects.toMatchObject({ status: 402 });

  const draft = await customer.draft();
  fleet.mock.faults = { authorize: 'challenged' };
  async function placeAfter(challenge: 'Y' | 'N') {
    await customer.place(draft).catch(() => {});
    fleet.atPayPal().at(-1)!.challenge = challenge;
    return customer.place(draft);
  }
  await expect(placeAfter('N')).rejects.toMatchObject({ status: 402 });
  await placeAfter('Y');
  expect(holdStates()).toEqual([undefined, 'CREATED']);
});

test("an order's card stays in the vault until the order is paid, though it was saved anew", async () => {
  const customer = await fleet.payer();
  const oldToken = [...fleet.mock.vault.keys()].at(-1)!;
  const order = await customer.order();
  const { token } = await customer.begin();
  fleet.mock.approve(token);
  await customer.save(token);
  await fleet.wait(0);
  expect(fleet.mock.vault.has(oldToken)).toBe(true);

  await customer.cancel(order);
  await fleet.server.core.background.settled();
  await fleet.wait(0);
  expect(fleet.mock.vault.has(oldToken)).toBe(false);
});

test('a payer who approves but never comes back has nothing held', async () => {
  const customer = await fleet.payer();
  const draft = await customer.draft();
  fleet.mock.faults = { authorize: 'challenged' };
  await customer.place(draft).catch(() => {});
  fleet.mock.approve(fleet.atPayPal()[0].id);
  await fleet.wait(payerPatienceS);

  await expect(customer.place(draft)).rejects.toMatchObject({ status: 409 });
  expect(holdStates()).toEqual([undefined]);
});

test('a pending hold makes no order, and is released once PayPal decides', async () => {
  const customer = await fleet.payer();
  fleet.mock.faults = { authorize: 'pending' };
  await expect(customer.order()).rejects.toMatchObject({ status: 503 });
  await fleet.wait(unclaimedHoldLifetimeS);
  fleet.mock.decide();
  await fleet.wait(3600);

  expect(holdStates()).toEqual(['VOIDED']);
});

test('a hold whose reply was lost is not asked for with a forgotten key, and its webhook frees it', async () => {
  const customer = await fleet.payer();
  fleet.mock.faults = { authorize: 'unanswered' };
  await expect(customer.order()).rejects.toMatchObject({ status: 503 });
  fleet.mock.faults = {};
  await fleet.wait(2 * safeRepeatS);
  expect(holdStates()).toEqual(['CREATED']);

  await fleet.deliverEvents();
  expect(holdStates()).toEqual(['VOIDED']);
});
