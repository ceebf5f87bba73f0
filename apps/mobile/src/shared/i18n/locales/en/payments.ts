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
    paypal: 'Link PayPal',
  },
  empty: {
    title: 'No payment methods yet',
    add: 'Add one now, and ordering takes a single tap.',
    cashOnly: 'For now, you pay the driver in cash.',
  },
  payer: {
    title: 'Approve in your browser',
    text: 'Finish on the payment page, and we carry on from here.',
    open: 'Open the page',
    check: 'I have approved',
  },
  owed: {
    open: 'You owe {{sum}} for an earlier order.',
    withThisTrip: 'The driver also collects the {{sum}} that you owe.',
    underWay: 'You owe {{sum}}. The driver of your current trip collects it.',
    blocks: 'You owe {{sum}} for earlier orders. Pay it to order again.',
    blocksUnpayable:
      'You owe {{sum}} for earlier orders. To order again, settle it with support, under Settings.',
    stays:
      'You owe {{sum}}. The debt stays, with a hash of your phone number, until it is paid or waived.',
    pay: 'Pay now',
    paying: 'Paying…',
    payWith: 'Pay {{sum}} with',
  },
  page: {
    number: 'Card number',
    expiry: 'Expiry date',
    cvv: 'Security code',
    terms:
      'PayPal keeps the card. We charge it for the trips that you order, with any waiting charge or cancellation fee.',
    save: 'Save the card',
    hold: 'We hold {{sum}}, and charge only the final price.',
    cancel: 'Cancel',
    done: 'Thank you',
    cancelled: 'Cancelled',
    back: 'Back to the app',
    checkCard: 'Check the card’s number, expiry date and security code.',
    failed: 'That did not go through. Try again, or choose another way to pay.',
    unavailable:
      'This way to pay cannot be used here just now. Choose another in the app.',
  },
};
