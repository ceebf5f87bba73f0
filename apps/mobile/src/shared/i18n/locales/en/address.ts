export const address = {
  search: {
    title: 'Your route',
    placeholder: {
      pickup: 'Where from?',
      dropoff: 'Where to?',
    },
    clear: 'Clear',
    swap: 'Swap pickup and drop-off',
    paste: 'Paste',
    onMap: 'On map',
    seePrices: 'See prices',
    addNumber:
      'Type the house number. If there is none, tap the street again and place the pin.',
    offline:
      'Saved and recent places work offline. Search resumes when the connection returns.',
    sample: 'This is a sample map. Try one of these:',
    start: {
      title: 'Type or paste an address',
      text: 'A street, a shop, a map link or a whole message will do.',
    },
    nothingFound: {
      title: 'Nothing found',
      text: 'Check the spelling, add the town, or choose the place on the map.',
    },
  },
  row: {
    stair: 'stair {{stair}}',
    flat: 'flat {{flat}}',
    recent: 'Recent',
    ignored: 'No match for “{{words}}”',
    tie: 'One of several that fit',
    farOff: 'Far from you',
    check: 'Check this address',
    estimated: 'Estimated position',
    unknownNumber: 'Number not on our map',
    needsPin: 'Show us {{address}} on the map',
  },
  entrance: {
    staircase: 'Door',
    main: 'Main door',
    service: 'Service door',
    dock: 'Loading dock',
  },
  location: {
    pending: 'Finding your location…',
    denied: 'Location access is off. Type the address instead.',
    unavailable: 'We could not find your location. Type the address instead.',
  },
  shortLink:
    'That link does not say where the place is, and we never open links. Open it yourself and copy the address or coordinates.',
  message: {
    title: 'Addresses from a message',
    field: 'Message',
    placeholder: 'Paste a message, an address or a map link here',
    tooLong:
      'That is over {{limit}} characters. Keep the part with the address.',
    nothingFound: 'We found no address in this text.',
    noStop: 'We found no pickup or drop-off in this text.',
    unsure: 'Not certain, to be checked on the map',
    others: 'Also in the message',
    useAs: { pickup: 'Use as pickup', dropoff: 'Use as drop-off' },
    why: {
      refused: 'The writer rules it out',
      former: 'A former address',
      corrected: 'Corrected later',
      not_a_stop: 'Only mentioned',
      extra_stop: 'A third stop, and an order has two',
      alternative: 'An alternative',
      unexplained: 'Also named',
    },
    useOne: 'Use this address',
    useBoth: 'Use these addresses',
  },
  doubt: {
    between:
      'Number {{number}} is not on our map. We placed it between {{low}} and {{high}}. Tap the door on the map.',
    nearest:
      'Number {{number}} is not on our map. The pin is at number {{nearest}}. Tap the door on the map.',
    unmapped:
      'Our map of {{label}} does not have {{address}}. Move the pin to the door to go on.',
    wide: '{{label}} has many doors. Move the pin to the right one.',
    coarseFix:
      'Your location is only approximate. Check that the pin is at the door.',
    tie: 'More than one door fits what you typed. Check that this is the right one.',
    partMatch:
      'This does not match all that you typed. Check that this is the right address.',
    guess:
      'We found no “{{words}}”, and this is our best guess. Check that it is the right address.',
    farOff:
      'This is in {{town}}, far from you. Check that it is the right town.',
    other_address:
      'The message names another address too. Check that this is the right one.',
    unclear:
      'The message leaves this address in doubt. Check it with the writer.',
    seeOthers: 'See the others',
  },
  details: {
    open: {
      pickup: 'Pickup pin and details',
      dropoff: 'Drop-off pin and details',
    },
    howToMove: 'Tap the door on the map, or hold and drag the pin.',
    pickDoor: 'Tap a marked door, or any other spot on the map.',
    relabelled: 'The pin has left {{address}}, so the address has changed.',
    keep: 'Keep {{address}}',
    unit: 'Stair, flat',
    name: 'Contact name',
    approximate: 'The pin is approximate',
    phone: 'Contact phone',
    phoneInvalid: 'Check the phone number.',
    note: 'Note for the driver',
    notePlaceholder: 'Floor, gate, door code',
    confirm: {
      pickup: 'Confirm pickup',
      dropoff: 'Confirm drop-off',
    },
  },
  saved: {
    title: 'Saved places',
    manage: 'Manage places',
    add: 'Save this place',
    edit: 'Edit saved place',
    name: 'Name',
    namePlaceholder: 'Home, warehouse, shop',
    nameMissing: 'Give the place a name.',
    recent: 'Recent places',
    address: 'Address',
    changeAddress: 'Change the address',
    removeRecent: 'Remove {{address}}',
    clearRecent: 'Clear recent places',
    none: {
      title: 'No saved places yet',
      text: 'Tap a recent place here, or the star in a stop’s details, to save it.',
    },
  },
};
