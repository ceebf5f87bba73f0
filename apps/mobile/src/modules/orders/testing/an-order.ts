import type {
  DriverPosition,
  Operator,
  Order,
  OrderDriver,
} from '@cargo-ride/contract';

export const orderId = 'order-1';

export const secondsFromNow = (seconds: number) =>
  new Date(Date.now() + seconds * 1000).toISOString();

export const aDriver: OrderDriver = {
  name: 'Test Driver',
  photoUrl: '/photos/driver',
  ratingAvg: 4.5,
  ratingCount: 2,
  relayPhone: '+358457000001',
  vehicle: {
    make: 'Ford',
    model: 'Transit',
    colour: 'white',
    plate: 'TST-123',
    photoUrl: null,
  },
};

export const anOperator: Operator = {
  name: 'Test Seller Oy',
  businessId: '1234567-1',
  address: 'Satamakatu 1, Helsinki',
  supportPhone: '+35891234567',
  privacyUrl: 'https://example.com/privacy',
  vatRates: [{ since: '2024-09-01T00:00:00.000Z', percent: 25.5 }],
};

export const aPosition = (
  changes?: Partial<DriverPosition>,
): DriverPosition => ({
  orderId,
  lat: 60,
  lng: 25,
  heading: 0,
  speed: 10,
  etaS: 300,
  waiting: null,
  at: secondsFromNow(0),
  ...changes,
});

export const anOrder = (changes?: Partial<Order>): Order => ({
  id: orderId,
  number: 1042,
  version: 1,
  status: 'matching',
  quoteId: 'quote-1',
  customerId: 'customer-1',
  driverId: null,
  cityId: 'city-1',
  classId: 'class-1',
  classCode: 'small_van',
  pickup: { lat: 60.01, lng: 25, address: 'Bulevardi 12' },
  dropoff: { lat: 60.05, lng: 25.1, address: 'Siilitie 9' },
  goodsNote: null,
  distanceM: 10_000,
  durationS: 1200,
  routeKind: 'road',
  polyline: '',
  gaps: [],
  tariff: {
    baseFare: 300,
    perKm: 120,
    perMin: 20,
    freeCancelSec: 120,
    cancelFeeAccepted: 400,
    cancelFeeArrived: 800,
    waitFreeSec: 600,
  },
  multiplier: 1,
  breakdown: [
    { kind: 'base', amount: 300 },
    { kind: 'distance', amount: 1200 },
    { kind: 'time', amount: 400 },
  ],
  quoteAmount: 1900,
  finalAmount: null,
  currency: 'EUR',
  paymentType: 'card',
  paymentMethodId: 'method-1',
  payments: [],
  debtsWithFare: 0,
  cancelFee: 0,
  cancelledBy: null,
  driverFellSilent: false,
  problem: null,
  driver: null,
  vehicle: null,
  driverPosition: null,
  rating: null,
  requestedAt: secondsFromNow(0),
  matchingEndsAt: secondsFromNow(120),
  acceptedAt: null,
  arrivedAt: null,
  pickedUpAt: null,
  deliveredAt: null,
  endedAt: null,
  ...changes,
});

export const anAcceptedOrder = (changes?: Partial<Order>) =>
  anOrder({
    version: 2,
    status: 'accepted',
    driver: aDriver,
    vehicle: aDriver.vehicle,
    driverPosition: aPosition(),
    ...changes,
  });

export const aDeliveredOrder = (changes?: Partial<Order>) =>
  anOrder({
    version: 5,
    status: 'delivered',
    driver: aDriver,
    vehicle: aDriver.vehicle,
    finalAmount: 1900,
    endedAt: secondsFromNow(0),
    ...changes,
  });
