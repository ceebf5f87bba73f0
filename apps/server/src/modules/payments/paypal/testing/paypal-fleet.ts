import { endpoints, type NewOrder } from '@cargo-ride/contract';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { readSettings } from '../../../../core/settings';
import { untilDelivered, useFleet } from '../../../orders/testing/fleet';
import { createPayPal } from '../paypal';
import { startMockPayPal, type MockPayPal } from './mock-paypal';

export const publicUrl = 'http://127.0.0.1:1';

/** The fleet's server, with the adapter and the mock in place of its processor. */
export function usePayPalFleet() {
  let mock: MockPayPal;
  beforeAll(async () => {
    mock = await startMockPayPal(() => Number(fleet.server.clock.now()));
    const payPal = createPayPal(readSettings(mock.settingsFor(publicUrl)));
    Object.assign(fleet.ledger.processor, payPal, { isTestToken: undefined });
  });
  afterAll(() => mock.close());
  afterEach(() => {
    mock.orders.clear();
    mock.outbox.length = 0;
    expect(mock.departures.splice(0)).toEqual([]);
  });
  const fleet = useFleet();
  afterEach(() => void Object.assign(mock, { faults: {}, trim: undefined }));

  /** A customer with one saved method. */
  async function payer(type: 'card' | 'paypal' = 'card', lastDigits?: string) {
    const customer = await fleet.customer();
    const begin = () =>
      customer.call(endpoints.beginMethodSetup, { body: { type } });
    const save = (token: string) =>
      customer.call(endpoints.addPaymentMethod, { body: { type, token } });
    const { token } = await begin();
    mock.approve(token, lastDigits);
    const method = await save(token);
    const draft = async (): Promise<NewOrder> => ({
      ...(await customer.draft({ paymentType: 'cash' })),
      paymentType: type,
    });
    const order = async () => customer.place(await draft());
    return { ...customer, begin, save, method, draft, order };
  }

  /** `faults` begin once the order is placed. */
  async function delivery(faults: MockPayPal['faults'] = {}, waitS = 0) {
    const driver = await fleet.driver();
    const customer = await payer();
    const order = await customer.order();
    await driver.accept();
    mock.faults = faults;
    for (const step of untilDelivered) {
      await driver.step(order, step);
      if (step === 'arrived') await driver.stay(waitS);
    }
    await fleet.server.core.background.settled();
    const payments = async () => (await customer.read(order)).payments;
    return { customer, order: await customer.read(order), payments };
  }

  return {
    ...fleet,
    payer,
    delivery,
    get mock() {
      return mock;
    },
    atPayPal: () => [...mock.orders.values()],
    async deliverEvents(events = mock.outbox.splice(0)) {
      for (const event of events)
        expect(await mock.deliver(fleet.server.url, event)).toBe(200);
      await fleet.wait(0);
    },
  };
}
