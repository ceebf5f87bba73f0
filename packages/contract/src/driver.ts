import { z } from 'zod';
import { pointSchema } from './geometry';
import {
  orderSchema,
  problemKindSchema,
  vehicleSchema,
  waitingSchema,
} from './orders';
import { stopSchema } from './places';
import { classCodeSchema, routeSchema } from './quotes';
import { currencySchema, idSchema, instantSchema, moneySchema } from './values';

// Notes, flats and contacts are shown only after acceptance.
export const offeredStopSchema = stopSchema.pick({
  lat: true,
  lng: true,
  address: true,
  town: true,
  precision: true,
});

export const offerSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  expiresAt: instantSchema,
  pickupDistanceM: z.int(),
  pickup: offeredStopSchema,
  dropoff: offeredStopSchema,
  goodsNote: orderSchema.shape.goodsNote,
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
  'goods_returned',
  'cancel',
] as const;
export const jobStepSchema = z.enum(jobSteps);
export type JobStep = z.infer<typeof jobStepSchema>;

/** A stop without a phone of its own has the customer's. */
const jobStopSchema = stopSchema.extend({
  /** When the customer last changed it, if they did after ordering. */
  correctedAt: instantSchema.optional(),
});
export type JobStop = z.infer<typeof jobStopSchema>;

/** An order as its driver sees it. An ended one stays while it has cash to collect or goods aboard. */
export const jobSchema = orderSchema
  .pick({
    id: true,
    number: true,
    version: true,
    status: true,
    tariff: true,
    problem: true,
    goodsNote: true,
    currency: true,
    paymentType: true,
  })
  .extend({
    ...routeSchema.shape,
    pickup: jobStopSchema,
    dropoff: jobStopSchema,
    amount: moneySchema,
    /** On a cash order: `amount`, and what the customer pays with it of earlier debts. */
    cashToCollect: moneySchema.nullable(),
    waiting: waitingSchema.nullable(),
    customerName: z.string(),
    /** What the driver may do now. */
    nextSteps: z.array(jobStepSchema),
    /** What the driver may report now. */
    reportable: z.array(problemKindSchema),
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
  number: orderSchema.shape.number,
  /** The stops' streets, or else their towns, where the order names them. */
  from: z.string().optional(),
  to: z.string().optional(),
  kind: z.enum(['fare', 'cancel_fee']),
  /** What has been paid, or is being charged. */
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
