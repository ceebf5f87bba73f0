export const trip = {
  matching: 'Asking nearby drivers. Cancelling is free.',
  eta: { accepted: '{{time}} away', picked_up: '{{time}} to go' },
  reconnecting: 'Reconnecting…',
  lastKnownPosition: 'Reconnecting… The map shows the last known position.',
  retry: 'Retry',
  retryHint: 'Sorry about that. Retry to get a new price for the same trip.',
  silent:
    'We have not heard from the driver for 5 minutes. You can cancel for free.',
  silentHint:
    'We lost touch with the driver. Retry to get a new price for the same trip.',
  goodsAboard:
    'The driver had your goods when the order was cancelled. Agree with support on their return.',
  complete: 'Trip complete',
  cancel: {
    title: 'Cancel this order?',
    free: 'Free',
    noCharge: 'You will not be charged.',
    charged: 'It is charged to this order’s payment method.',
    owed: 'This is a cash order, so you will owe the fee.',
    confirmFree: 'Cancel for free',
    confirmFee: 'Cancel and pay {{amount}}',
    keep: 'Keep the order',
  },
};
