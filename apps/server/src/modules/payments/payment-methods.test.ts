import { endpoints, type MethodType } from '@cargo-ride/contract';
import { expect, test } from 'vitest';
import { refusal, useFleet } from '../orders/testing/fleet';
import { maxPaymentMethods } from './method-setups';

const fleet = useFleet();

async function newWallet() {
  const customer = await fleet.customer();
  return {
    customer,
    add: (type: MethodType = 'card', token = 'any_token') =>
      customer.call(endpoints.addPaymentMethod, { body: { type, token } }),
    list: async () =>
      (await customer.call(endpoints.listPaymentMethods)).paymentMethods,
    prefer: (id: string) =>
      customer.call(endpoints.setDefaultPaymentMethod, { params: { id } }),
    remove: (id: string) =>
      customer.call(endpoints.removePaymentMethod, { params: { id } }),
  };
}

test('there is always one default: the first, the chosen, or else the newest', async () => {
  const wallet = await newWallet();
  const defaults = async () =>
    (await wallet.list()).filter(it => it.isDefault).map(it => it.type);
  await wallet.add('card');
  const paypal = await wallet.add('paypal');
  await wallet.add('apple_pay');
  expect(await defaults()).toEqual(['card']);

  await wallet.prefer(paypal.id);
  expect(await defaults()).toEqual(['paypal']);
  await wallet.remove(paypal.id);
  expect(await defaults()).toEqual(['apple_pay']);
});

test("a double tap saves one method, and the processor's reference stays on the server", async () => {
  const wallet = await newWallet();
  const [{ id }] = await Promise.all([wallet.add(), wallet.add()]);

  expect(await wallet.list()).toEqual([
    { id, type: 'card', label: 'Visa 4242', isDefault: true },
  ]);
});

test('a method cannot be removed while it backs an active order', async () => {
  const wallet = await newWallet();
  const order = await wallet.customer.order();
  await expect(wallet.remove(order.paymentMethodId!)).rejects.toMatchObject(
    refusal('payment_method_in_use'),
  );

  await wallet.customer.cancel(order);
  await wallet.remove(order.paymentMethodId!);
  expect(await wallet.list()).toEqual([]);
});

test("another user's method does not exist", async () => {
  const { id } = await (await newWallet()).add();
  const stranger = await newWallet();

  await expect(stranger.prefer(id)).rejects.toMatchObject({ status: 404 });
  await expect(stranger.remove(id)).rejects.toMatchObject({ status: 404 });
});

test('the number of methods is limited', async () => {
  const wallet = await newWallet();
  await Promise.all(
    Array.from({ length: maxPaymentMethods }, (_, n) =>
      wallet.add('card', `card_${n}`),
    ),
  );

  await expect(wallet.add()).rejects.toMatchObject(
    refusal('too_many_payment_methods'),
  );
});
