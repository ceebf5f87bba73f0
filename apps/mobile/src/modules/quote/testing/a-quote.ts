import {
  timing,
  type Quote,
  type QuoteOption,
  type VehicleClass,
} from '@cargo-ride/contract';

export const smallVan: VehicleClass = {
  classId: 'small',
  classCode: 'small_van',
  multiplier: 1,
  maxKg: 600,
  volumeM3: 3,
  loadSpaceCm: { length: 170, width: 145, height: 120 },
  pallets: 1,
  tailLift: false,
};
export const van: VehicleClass = {
  classId: 'van',
  classCode: 'van',
  multiplier: 1.5,
  maxKg: 1000,
  volumeM3: 9,
  loadSpaceCm: { length: 290, width: 170, height: 185 },
  pallets: 3,
  tailLift: false,
};

export function aQuote({ id = 'quote-1', baseFare = 1000 } = {}): Quote {
  const priced = (vehicle: VehicleClass): QuoteOption => {
    const amount = baseFare * vehicle.multiplier;
    return {
      ...vehicle,
      amount,
      breakdown: [{ kind: 'base', amount }],
      holdAmount: amount * 1.2,
      distanceM: 1000,
      durationS: 120,
      etaS: null,
      routeKind: 'road',
      polyline: '',
      gaps: [],
    };
  };
  return {
    id,
    expiresAt: new Date(
      Date.now() + timing.quoteLifetimeS * 1000,
    ).toISOString(),
    currency: 'EUR',
    tariff: {
      baseFare,
      perKm: 0,
      perMin: 0,
      freeCancelSec: 120,
      cancelFeeAccepted: 400,
      cancelFeeArrived: 800,
      waitFreeSec: 600,
    },
    paymentTypes: ['cash'],
    options: [smallVan, van].map(priced),
    unreachable: [],
  };
}
