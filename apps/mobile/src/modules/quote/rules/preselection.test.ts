import type { PaymentMethod, PaymentType } from '@cargo-ride/contract';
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
  [
    'a larger one when the load outgrows the one tapped',
    { sofa: 1 },
    { tappedClass: 'small_van', isTapOutdated: true },
    'van',
  ],
  [
    'the one tapped while it takes the changed load',
    { box: 1 },
    { tappedClass: 'van', isTapOutdated: true },
    'van',
  ],
] as const)('selects as class %s', (_, counts, history, code) => {
  const items = itemsOf({ counts, typed: {} });
  expect(selectOption(aQuote().options, items, history)?.classCode).toBe(code);
});

it.each([
  [[null, 60], {}, {}, 'van'],
  [[60, null], {}, { lastClass: 'van' }, 'small_van'],
  [[60, null], { sofa: 1 }, {}, 'van'],
  [[null, 60], {}, { tappedClass: 'small_van' }, 'small_van'],
] as const)(
  'with drivers %j away, a load of %j and %j, selects the %s',
  (etas, counts, history, code) => {
    const options = aQuote().options.map((option, at) => ({
      ...option,
      etaS: etas[at]!,
    }));
    const items = itemsOf({ counts, typed: {} });
    expect(selectOption(options, items, history)?.classCode).toBe(code);
  },
);

describe('the payment', () => {
  const card = { type: 'card', methodId: 'card' } as const;
  const paypal = { type: 'paypal', methodId: 'paypal' } as const;
  const cash = { type: 'cash' } as const;
  const any: PaymentType[] = ['card', 'paypal', 'cash'];
  const savedWithDefault = (defaultId: string): PaymentMethod[] =>
    [paypal, card].map(({ type, methodId: id }) => ({
      id,
      type,
      label: id,
      isDefault: id === defaultId,
    }));
  const methods = savedWithDefault('card');

  it("is last time's only where the city takes it", () => {
    const last = { ...cash, defaultId: 'card' };
    expect(selectPayment(any, methods, last)).toEqual(cash);
    expect(selectPayment(['card', 'paypal'], methods, last)).toEqual(card);
  });

  it.each([card, cash])(
    'is $type until another method is made the default',
    choice => {
      const last = { ...choice, defaultId: 'card' };
      expect(selectPayment(any, methods, last)).toEqual(choice);
      expect(selectPayment(any, savedWithDefault('paypal'), last)).toEqual(
        paypal,
      );
    },
  );

  it("is the default once last time's method is removed", () => {
    const last = { ...paypal, methodId: 'gone', defaultId: 'card' };
    expect(selectPayment(any, methods, last)).toEqual(card);
  });

  it('is cash without the list of methods only if chosen, or if nothing else is taken', () => {
    expect(selectPayment(any, undefined)).toBeUndefined();
    expect(selectPayment(any, undefined, card)).toBeUndefined();
    expect(selectPayment(any, undefined, cash)).toEqual(cash);
    expect(selectPayment(['cash'], undefined)).toEqual(cash);
  });

  it('is absent when nothing is usable', () => {
    expect(selectPayment(['card'], [])).toBeUndefined();
  });
});
