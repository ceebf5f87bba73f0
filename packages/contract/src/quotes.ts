import { z } from 'zod';
import { pointSchema } from './geometry';
import { paymentTypeSchema } from './payments';
import { stopSchema } from './places';
import { currencySchema, idSchema, instantSchema, moneySchema } from './values';

export const tariffSchema = z.object({
  baseFare: moneySchema,
  perKm: moneySchema,
  perMin: moneySchema,
  freeCancelSec: z.int().nonnegative(),
  cancelFeeAccepted: moneySchema,
  cancelFeeArrived: moneySchema,
  waitFreeSec: z.int().nonnegative(),
});
export type Tariff = z.infer<typeof tariffSchema>;

export const classCodes = ['small_van', 'van', 'box_truck'] as const;
export const classCodeSchema = z.enum(classCodes);
export type ClassCode = z.infer<typeof classCodeSchema>;

export const vehicleClassSchema = z.object({
  classId: idSchema,
  classCode: classCodeSchema,
  multiplier: z.number(),
  maxKg: z.int(),
  volumeM3: z.number(),
  loadSpaceCm: z.object({ length: z.int(), width: z.int(), height: z.int() }),
  pallets: z.int(),
  tailLift: z.boolean(),
});
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

export const routeSchema = z.object({
  distanceM: z.int(),
  durationS: z.int(),
  routeKind: z.enum(['road', 'estimated']),
  /** The part on roads, as an encoded polyline of precision 5. */
  polyline: z.string(),
  /** The stretches of an `estimated` route between a door and its road. */
  gaps: z.array(z.tuple([pointSchema, pointSchema])),
});
export type Route = z.infer<typeof routeSchema>;

export const priceLineSchema = z.object({
  kind: z.enum(['base', 'distance', 'time', 'vehicle', 'waiting']),
  amount: z.int(),
});
export type PriceLine = z.infer<typeof priceLineSchema>;

export const quoteOptionSchema = z.object({
  ...vehicleClassSchema.shape,
  ...routeSchema.shape,
  amount: moneySchema,
  /** Adds up to `amount`. `vehicle` is what the multiplier adds. */
  breakdown: z.array(priceLineSchema),
  /** What a card or wallet is authorised for. */
  holdAmount: moneySchema,
  /** The nearest free driver's time to the pickup. */
  etaS: z.int().nullable(),
});
export type QuoteOption = z.infer<typeof quoteOptionSchema>;

export const quoteRequestSchema = z.object({
  pickup: stopSchema,
  dropoff: stopSchema,
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  expiresAt: instantSchema,
  currency: currencySchema,
  tariff: tariffSchema,
  paymentTypes: z.array(paymentTypeSchema),
  /** Smallest class first. */
  options: z.array(quoteOptionSchema),
  /** Classes that no road takes there. They cannot be ordered. */
  unreachable: z.array(vehicleClassSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteEtasSchema = z.object({
  etas: z.array(quoteOptionSchema.pick({ classId: true, etaS: true })),
});
export type QuoteEtas = z.infer<typeof quoteEtasSchema>;

/** The same prices, with the drivers where they are now. */
export const withEtas = (quote: Quote, latest?: QuoteEtas): Quote => ({
  ...quote,
  options: quote.options.map(option => ({
    ...option,
    ...latest?.etas.find(({ classId }) => classId === option.classId),
  })),
});
