import type { Payment, PaymentType } from '@cargo-ride/contract';
import { paymentLines } from './payment-lines';
import { anOrder, orderId } from '../testing/an-order';

const linesFor = (
  paymentType: PaymentType,
  ...parts: [Payment['kind'], Payment['state'], number][]
) =>
  paymentLines(
    anOrder({
      paymentType,
      payments: parts.map(([kind, state, amount], index) => ({
        id: `payment-${index}`,
        orderId,
        kind,
        state,
        amount,
        error: null,
        isOwed: state === 'pending',
      })),
    }),
  ).map(({ outcome, amount }) => `${outcome} ${amount}`);

it('shows a fee taken in two parts as one sum', () => {
  expect(
    linesFor(
      'card',
      ['cancel_fee', 'captured', 746],
      ['cancel_fee', 'captured', 54],
    ),
  ).toEqual(['captured 800']);
});

it('keeps a failed part apart from the paid one', () => {
  expect(
    linesFor('card', ['fare', 'captured', 746], ['fare', 'failed', 54]),
  ).toEqual(['captured 746', 'failed 54']);
});

it("shows a cash order's fee as owed, and no released hold", () => {
  expect(
    linesFor('cash', ['fare', 'released', 622], ['cancel_fee', 'pending', 800]),
  ).toEqual(['owed 800']);
});
