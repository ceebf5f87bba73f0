import { z } from 'zod';
import { pointSchema } from './geometry';
import { maxLength } from './limits';
import { paymentSchema, paymentTypeSchema } from './payments';
import { stopSchema } from './places';
import {
  classCodeSchema,
  priceLineSchema,
  routeSchema,
  tariffSchema,
  type Tariff,
} from './quotes';
import {
  currencySchema,
  idSchema,
  instantSchema,
  moneySchema,
  userText,
} from './values';

export const activeStatuses = [
  'requested',
  'matching',
  'accepted',
  'arrived',
  'picked_up',
] as const;
export const finalStatuses = [
  'delivered',
  'cancelled',
  'no_driver_found',
] as const;
export const orderStatusSchema = z.enum([...activeStatuses, ...finalStatuses]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const isActiveStatus = (status: OrderStatus): boolean =>
  activeStatuses.some(active => active === status);

/** Those that the app offers and translates. Other clients may send their own. */
export const ratingTags = [
  'on_time',
  'careful',
  'friendly',
  'helped_carry',
  'late',
  'damaged_goods',
] as const;
const maxTags = 10;

export const newRatingSchema = z.object({
  stars: z.int().min(1).max(5),
  tags: z.array(userText(maxLength.tag).min(1)).max(maxTags).optional(),
  comment: userText(maxLength.comment).optional(),
});
export type NewRating = z.infer<typeof newRatingSchema>;

export const ratingSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  stars: z.int(),
  tags: z.array(z.string()),
  comment: z.string().nullable(),
  createdAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

/** How long a driver may go without a fix before pickup, in seconds. */
export const silence = {
  /** After this, waiting stops counting and cancelling is free. */
  allowedS: 5 * 60,
  /** After this, the system cancels. */
  fatalS: 15 * 60,
} as const;

export const fixSchema = pointSchema.extend({
  /** Degrees clockwise from north. */
  heading: z.number().min(0).max(360),
  /** Metres a second. */
  speed: z.number().min(0).max(1000),
  /** How far off the device says that it may be. */
  accuracyM: z.number().min(0).optional(),
});
export type Fix = z.infer<typeof fixSchema>;

/** The clock at the pickup. `since` is the arrival, moved on by the driver's silences. */
export const waitingSchema = z.object({
  since: instantSchema,
  /** When it stops, unless another fix comes. */
  until: instantSchema,
});
export type Waiting = z.infer<typeof waitingSchema>;

/** For completed minutes at the pickup, past the free ones. */
export const waitingCharge = (
  { waitFreeSec, perMin }: Tariff,
  waitedS: number,
): number => Math.max(0, Math.floor((waitedS - waitFreeSec) / 60)) * perMin;

export const driverPositionSchema = fixSchema.omit({ accuracyM: true }).extend({
  orderId: idSchema,
  at: instantSchema,
  /** Time to the job's next stop. */
  etaS: z.int().nullable(),
  /** While the status is `arrived`. */
  waiting: waitingSchema.nullable(),
});
export type DriverPosition = z.infer<typeof driverPositionSchema>;

export const vehicleSchema = z.object({
  make: z.string(),
  model: z.string(),
  colour: z.string(),
  plate: z.string(),
  photoUrl: z.string().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const orderDriverSchema = z.object({
  name: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  /** Left out 24 h after the order ends. */
  relayPhone: z.string().optional(),
  vehicle: vehicleSchema,
});
export type OrderDriver = z.infer<typeof orderDriverSchema>;

export const problemKinds = ['nobody_there', 'no_cash'] as const;
export const problemKindSchema = z.enum(problemKinds);
export type ProblemKind = z.infer<typeof problemKindSchema>;

export const orderSchema = z.object({
  id: idSchema,
  /** What people call it by: on a receipt, or to support. */
  number: z.int(),
  /** Rises with each change, so that a late update can be dropped. */
  version: z.int(),
  status: orderStatusSchema,
  quoteId: idSchema,
  customerId: idSchema,
  driverId: idSchema.nullable(),
  cityId: idSchema,
  classId: idSchema,
  classCode: classCodeSchema,
  pickup: stopSchema,
  dropoff: stopSchema,
  goodsNote: z.string().nullable(),
  ...routeSchema.shape,
  tariff: tariffSchema,
  multiplier: z.number(),
  /** Adds up to `finalAmount` once delivered, and to `quoteAmount` before. */
  breakdown: z.array(priceLineSchema),
  quoteAmount: moneySchema,
  finalAmount: moneySchema.nullable(),
  currency: currencySchema,
  paymentType: paymentTypeSchema,
  paymentMethodId: idSchema.nullable(),
  payments: z.array(paymentSchema),
  /** Earlier debts that the driver collects in cash beside the fare. */
  debtsWithFare: moneySchema,
  cancelFee: moneySchema,
  cancelledBy: z.enum(['customer', 'driver', 'system']).nullable(),
  /** Whether it was cancelled because its driver's positions stopped. */
  driverFellSilent: z.boolean(),
  /** The last that the driver reported. The order keeps its status. */
  problem: problemKindSchema.nullable(),
  /** Null again once the driver's profile is deleted, while `vehicle` stays. */
  driver: orderDriverSchema.nullable(),
  vehicle: vehicleSchema.nullable(),
  /** The last fix, while the job is on. */
  driverPosition: driverPositionSchema.nullable(),
  rating: ratingSchema.nullable(),
  requestedAt: instantSchema,
  matchingEndsAt: instantSchema,
  acceptedAt: instantSchema.nullable(),
  arrivedAt: instantSchema.nullable(),
  pickedUpAt: instantSchema.nullable(),
  deliveredAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const newOrderSchema = z.object({
  quoteId: idSchema,
  classId: idSchema,
  paymentType: paymentTypeSchema,
  paymentMethodId: idSchema.nullish(),
  goodsNote: userText(maxLength.goodsNote).optional(),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

/** What a customer may change of a stop after ordering. A part left out is removed. */
export const stopCorrectionSchema = stopSchema.pick({
  unit: true,
  note: true,
  contactName: true,
  contactPhone: true,
});
export type StopCorrection = z.infer<typeof stopCorrectionSchema>;

export const orderQuerySchema = z.object({
  /** The `nextCursor` of the page before. */
  cursor: idSchema.optional(),
  status: z.literal('active').optional(),
});

export const orderPageSchema = z.object({
  orders: z.array(orderSchema),
  nextCursor: idSchema.nullable(),
});
export type OrderPage = z.infer<typeof orderPageSchema>;
