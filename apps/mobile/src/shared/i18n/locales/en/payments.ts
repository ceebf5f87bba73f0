export const payments = {
  title: 'Payment methods',
  payWith: 'Pay with',
  addMethod: 'Add a payment method',
  default: 'Default',
  makeDefault: 'Make default',
  cashIn: 'Accepted in {{city}}',
  types: {
    card: 'Card',
    apple_pay: 'Apple Pay',
    paypal: 'PayPal',
    cash: 'Cash',
  },
  add: {
    card: 'Add a card',
    apple_pay: 'Add Apple Pay',
    paypal: 'Link PayPal',
  },
  empty: {
    title: 'No payment methods yet',
    add: 'Add one now, and ordering takes a single tap.',
    cashOnly: 'For now, you pay the driver in cash.',
  },
  standIn: {
    card: 'Demo stand-in for a card form. Pick a test card. No money moves.',
    apple_pay:
      'Demo stand-in for Apple Pay. No wallet is opened and no money moves.',
    paypal:
      'Demo stand-in for PayPal. No account is linked and no money moves.',
    accepted: 'Always accepted',
    declined: 'Always declined',
    approve: 'Approve',
  },
};
