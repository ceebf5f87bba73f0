export const driver = {
  title: 'Driver mode',
  online: 'Online',
  waiting: 'Waiting for offers',
  resting: 'Switch on to get offers',
  reconnecting:
    'Reconnecting… Offers and your position are not getting through.',
  location: {
    sharing: 'Your position is shared while you are online or on a job.',
    denied: 'Offers and arrivals need your position. Allow location access.',
    unavailable: 'We cannot find your position. Check that location is on.',
    approximate:
      'Your position is only approximate. Allow precise location, and go where the sky is open.',
    simulated: 'Simulated position',
    simulatedHint: 'Demo only: the van drives itself',
  },
  offer: {
    title: 'New offer',
    toPickup: '{{distance}} to the pickup',
    trip: 'Trip {{distance}} · {{duration}}',
    accept: 'Accept',
    decline: 'Decline',
  },
  tasks: {
    arrived: 'Drive to the pickup',
    picked_up: 'Load the goods',
    delivered: 'Drive to the drop-off',
    cash_received: 'Collect {{amount}} in cash',
    goods_returned: 'The order was cancelled. Return the goods.',
  },
  steps: {
    arrived: 'Arrived',
    picked_up: 'Picked up',
    delivered: 'Delivered',
    cash_received: 'Cash received',
    goods_returned: 'Goods returned',
    cancel: 'Cancel job',
  },
  job: {
    navigate: 'Navigate',
    noNavigationApp: 'No navigation app was found.',
    call: 'Call {{phone}}',
    unanswered:
      'No answer came. If that went through, the job moves on once you are connected.',
    withDebts: 'Fare {{fare}}, and {{debts}} owed from earlier',
    askWhereTo:
      'Take the goods back to the pickup, unless support tells you otherwise.',
    approximate: 'The pin is approximate. Go by the address.',
    corrected: {
      pickup: 'The customer changed the pickup details',
      dropoff: 'The customer changed the drop-off details',
    },
    cancelTitle: 'Cancel this job?',
    cancelText: 'The order ends, and the customer pays nothing.',
    keep: 'Keep the job',
    cancelled: 'The job was cancelled',
    done: 'Job done. It is in your earnings.',
  },
  afar: {
    title: 'Not at the drop-off?',
    text: 'We cannot see you there. Confirming ends the trip and charges the customer, and support will see that it was done from elsewhere.',
    confirm: 'The goods are handed over',
    notYet: 'Not yet',
  },
  problem: {
    title: 'Report a problem',
    aboardText:
      'The customer and support are told. Keep the goods until you have agreed what to do.',
    unpaidText:
      'The customer will owe the sum, and you are free for the next job.',
    nobody_there: 'Nobody is there',
    no_cash: 'Nobody pays',
    reported:
      'Your report was sent. Keep the goods until you have agreed what to do.',
    leftOwed: 'Reported. It joins your earnings once the customer pays.',
  },
  earnings: {
    title: 'Earnings',
    trip: 'Trip, {{distance}}',
    emptyTitle: 'No earnings yet',
    emptyText: 'Go online and finish a job to see it here.',
  },
};
