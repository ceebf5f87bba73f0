import type { ClassCode, Tariff } from '@cargo-ride/contract';
import type { VehicleClassRow } from '../../core/db/schema';

export type ClassTerms = Omit<
  VehicleClassRow,
  'id' | 'cityId' | 'code' | 'offered'
>;

/** What a new city starts with. */
export const standardTariff: Tariff = {
  baseFare: 300,
  perKm: 120,
  perMin: 20,
  freeCancelSec: 120,
  cancelFeeAccepted: 400,
  cancelFeeArrived: 800,
  waitFreeSec: 600,
};

export const standardClasses: Record<ClassCode, ClassTerms> = {
  small_van: {
    multiplier: 1,
    maxKg: 600,
    volumeM3: 3,
    loadSpaceCm: { length: 170, width: 145, height: 120 },
    pallets: 1,
    tailLift: false,
    heightM: 1.9,
    widthM: 1.85,
    lengthM: 4.5,
    weightT: 2.3,
    topSpeedKmh: 120,
  },
  van: {
    multiplier: 1.5,
    maxKg: 1000,
    volumeM3: 9,
    loadSpaceCm: { length: 290, width: 170, height: 185 },
    pallets: 3,
    tailLift: false,
    heightM: 2.6,
    widthM: 2.05,
    lengthM: 5.9,
    weightT: 3.5,
    topSpeedKmh: 120,
  },
  box_truck: {
    multiplier: 2.2,
    maxKg: 2500,
    volumeM3: 20,
    loadSpaceCm: { length: 420, width: 210, height: 225 },
    pallets: 8,
    tailLift: true,
    heightM: 3.4,
    widthM: 2.3,
    lengthM: 7.5,
    weightT: 7.5,
    topSpeedKmh: 80,
  },
};
