import { z } from 'zod';
import { pointSchema } from './geometry';
import { orderSchema, vehicleSchema } from './orders';
import { stopSchema } from './places';
import { classCodeSchema, routeSchema } from './quotes';
import { currencySchema, idSchema, instantSchema, moneySchema } from './values';

// Notes, flats and contacts are shown only after acceptance.
const offeredStopSchema = stopSchema.pick({
  lat: true,
  lng: true,
  address: true,
});

export const offerSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  expiresAt: instantSchema,
  pickupDistanceM: z.int(),
  pickup: offeredStopSchema,
  dropoff: offeredStopSchema,
  ...routeSchema.shape,
  amount: moneySchema,
  currency: currencySchema,
  paymentType: orderSchema.shape.paymentType,
});
export type Offer = z.infer<typeof offerSchema>;

export const jobSteps = [
  'arrived',
  'picked_up',
  'delivered',
  'cash_received',
  'cancel',
] as const;
export const jobStepSchema = z.enum(jobSteps);
export type JobStep = z.infer<typeof jobStepSchema>;

/** An order as its driver sees it. A delivered one stays until its cash is received. */
export const jobSchema = orderSchema
  .pick({
    id: true,
    version: true,
    status: true,
    pickup: true,
    dropoff: true,
    goodsNote: true,
    currency: true,
    paymentType: true,
  })
  .extend({
    ...routeSchema.shape,
    amount: moneySchema,
    customerName: z.string(),
    /** What the driver may do now. */
    nextSteps: z.array(jobStepSchema),
  });
export type Job = z.infer<typeof jobSchema>;

export const driverStateSchema = z.object({
  online: z.boolean(),
  cityId: idSchema,
  classCode: classCodeSchema,
  vehicle: vehicleSchema,
  ratingAvg: z.number().nullable(),
  offer: offerSchema.nullable(),
  job: jobSchema.nullable(),
});
export type DriverState = z.infer<typeof driverStateSchema>;

export const earningSchema = z.object({
  orderId: idSchema,
  kind: z.enum(['fare', 'cancel_fee']),
  amount: moneySchema,
  currency: currencySchema,
  paymentType: orderSchema.shape.paymentType,
  distanceM: z.int(),
  endedAt: instantSchema,
});
export type Earning = z.infer<typeof earningSchema>;

export const earningPageSchema = z.object({
  earnings: z.array(earningSchema),
  nextCursor: idSchema.nullable(),
});
export type EarningPage = z.infer<typeof earningPageSchema>;

/** A pin on Home: coarse, and with an id that soon changes. */
export const nearbyDriverSchema = pointSchema.extend({
  id: z.string(),
  heading: z.number(),
});
export type NearbyDriver = z.infer<typeof nearbyDriverSchema>;
