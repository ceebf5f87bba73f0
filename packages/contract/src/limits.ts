/** The longest text each field takes, in characters. */
export const maxLength = {
  query: 200,
  message: 4000,
  name: 100,
  address: 300,
  unit: 40,
  note: 200,
  goodsNote: 200,
  comment: 500,
  tag: 40,
  phone: 40,
  token: 4096,
} as const;

export const maxPhotoBytes = 5 * 1024 * 1024;
export const maxActiveOrders = 10;
export const maxSavedPlaces = 100;

/** Windows and intervals that the app and the server both count, in seconds. */
export const timing = {
  quoteLifetimeS: 300,
  matchingS: 120,
  offerS: 20,
  jobFixIntervalS: 4,
  idleFixIntervalS: 10,
  fixLifetimeS: 60,
  relayAfterEndS: 24 * 3600,
  ratingEditS: 24 * 3600,
} as const;
