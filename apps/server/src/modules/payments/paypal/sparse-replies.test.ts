import { omit, pick } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { refusal } from '../../orders/testing/fleet';
import { refundOrder } from '../refunds';
import { challengeResultOf } from './payer';
import { completedCents, type Json } from './testing/books';
import { usePayPalFleet } from './testing/paypal-fleet';

const fleet = usePayPalFleet();

describe.each<[string, (reply: Json, operation: string) => Json]>([
  [
    'answers minimally, whatever is preferred',
    (reply, operation) =>
      /^read/.test(operation) ? reply : pick(reply, ['id', 'status', 'links']),
  ],
  [
    'gives orders no status, as in its examples',
    reply => (reply.purchase_units ? omit(reply, ['status']) : reply),
  ],
])('a PayPal that %s', (_, trim) => {
  test('holds at the first try, captures and refunds', async () => {
    fleet.mock.trim = trim;
    const { order, customer } = await fleet.delivery();
    await refundOrder(
      { ...fleet.server.core, processor: fleet.ledger.processor },
      { orderId: order.id },
    );

    const [{ captures, refunds }] = fleet.atPayPal();
    expect(completedCents(captures)).toBe(order.finalAmount);
    expect(completedCents(refunds)).toBe(order.finalAmount);
    expect(customer.method.label).toMatch(/^(Card|Visa 1111)$/);
  });

  test.each(['card', 'apple_pay'] as const)(
    'holds by %s once the payer has approved',
    async paymentType => {
      Object.assign(fleet.mock, { trim, faults: { authorize: 'challenged' } });
      const customer = await fleet.payer();
      const draft = { ...(await customer.draft()), paymentType };
      for (let tries = 0; tries < 2; tries++) {
        await expect(customer.place(draft)).rejects.toMatchObject(
          refusal('payer_action_required'),
        );
      }
      fleet.mock.approve(fleet.atPayPal()[0].id);

      expect(await customer.place(draft)).toMatchObject({ status: 'matching' });
      expect(fleet.atPayPal()).toMatchObject([{ hold: { status: 'CREATED' } }]);
    },
  );
});

test.each(['CAPTURED', 'CREATED'])(
  'a capture that its order does not yet list, under a hold shown as %s, is never owed',
  async status => {
    const { payments } = await fleet.delivery({ capture: 'unanswered' });
    fleet.mock.faults = {};
    fleet.mock.trim = (reply, operation) => {
      if (operation !== 'read') return reply;
      const [unit] = reply.purchase_units;
      const [hold] = unit.payments.authorizations;
      unit.payments = { authorizations: [{ ...hold, status }] };
      return reply;
    };
    await fleet.wait(7 * 3600);
    expect(await payments()).toMatchObject([{ isOwed: false }]);

    fleet.mock.trim = undefined;
    await fleet.wait(3600);
    expect(await payments()).toMatchObject([{ state: 'captured' }]);
  },
);

test.each([
  [{ liability_shift: 'POSSIBLE' }, 'passed'],
  [{ three_d_secure: { enrollment_status: 'N' } }, 'passed'],
  [{ three_d_secure: { authentication_status: 'R' } }, 'failed'],
  [{ three_d_secure: { authentication_status: 'C' } }, undefined],
  [{}, undefined],
])('the 3-D Secure result %j is %s', (authentication_result, result) => {
  expect(challengeResultOf({ authentication_result })).toBe(result);
});
