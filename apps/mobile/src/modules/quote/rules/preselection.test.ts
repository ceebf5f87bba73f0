import type { PaymentMethod } from '@cargo-ride/contract';
import { aQuote } from '../testing/a-quote';
import { itemsOf } from './load';
import { selectOption, selectPayment } from './preselection';

it.each([
  ['the cheapest at first', {}, {}, 'small_van'],
  ["last time's", {}, { lastClass: 'van' }, 'van'],
  [
    'the cheapest that takes the load',
    { box: 1 },
    { lastClass: 'van' },
    'small_van',
  ],
  ['the largest when none takes it', { pallet: 9 }, {}, 'van'],
  [
    'the one tapped, fit or not',
    { sofa: 1 },
    { tappedClass: 'small_van' },
    'small_van',
  ],
] as const)('selects as class %s', (_, counts, history, code) => {
  const items = itemsOf({ counts, typed: {} });
  expect(selectOption(aQuote().options, items, history)?.classCode).toBe(code);
});

describe('the payment', () => {
  const methods: PaymentMethod[] = [
    { id: 'paypal', type: 'paypal', label: 'PayPal', isDefault: false },
    { id: 'card', type: 'card', label: 'Visa', isDefault: true },
  ];
  const card = { type: 'card', methodId: 'card' };
  const cash = { type: 'cash' } as const;

  it("is last time's only where the city takes it", () => {
    expect(selectPayment(['card', 'cash'], methods, cash)).toEqual(cash);
    expect(selectPayment(['card', 'paypal'], methods, cash)).toEqual(card);
  });

  it("is the default once last time's method is removed", () => {
    expect(
      selectPayment(['card', 'paypal'], methods, {
        type: 'card',
        methodId: 'gone',
      }),
    ).toEqual(card);
  });

  it('is absent when nothing is usable', () => {
    expect(selectPayment(['card'], [])).toBeUndefined();
  });
});
