import {
  classCodeSchema,
  newOrderSchema,
  paymentTypeSchema,
  type ClassCode,
} from '@cargo-ride/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { storedReducer } from '../../../core/storage/stored-slice';
import { draftOrdered, orderRepeated } from '../../address';
import type { PaymentChoice } from '../../payments';
import { loadSchema, type Measure, type PresetCode } from '../rules/load';

const sentOrderSchema = z.object({
  idempotencyKey: z.string(),
  body: newOrderSchema,
});
export type SentOrder = z.infer<typeof sentOrderSchema>;

const schema = z.object({
  load: loadSchema,
  /** Set once the customer edits it. Until then it describes the load. */
  goodsNote: z.string().optional(),
  tappedClass: classCodeSchema.optional(),
  lastClass: classCodeSchema.optional(),
  payment: z
    .object({ type: paymentTypeSchema, methodId: z.string().optional() })
    .optional(),
  /** Sent with no answer yet, so it may or may not be an order by now. */
  unanswered: sentOrderSchema.optional(),
});
export type Booking = z.infer<typeof schema>;

const initialState: Booking = { load: { counts: {}, typed: {} } };

export const bookingSlice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    presetCounted(
      booking,
      { payload }: PayloadAction<{ code: PresetCode; count: number }>,
    ) {
      booking.load.counts[payload.code] = payload.count;
      booking.tappedClass = undefined;
    },
    measureTyped(
      booking,
      { payload }: PayloadAction<{ measure: Measure; text: string }>,
    ) {
      booking.load.typed[payload.measure] = payload.text;
      booking.tappedClass = undefined;
    },
    goodsNoteTyped(booking, { payload }: PayloadAction<string>) {
      booking.goodsNote = payload;
    },
    classTapped(booking, { payload }: PayloadAction<ClassCode>) {
      booking.tappedClass = payload;
    },
    paymentChosen(booking, { payload }: PayloadAction<PaymentChoice>) {
      booking.payment = payload;
    },
    orderSent(booking, { payload }: PayloadAction<SentOrder>) {
      booking.unanswered = payload;
    },
    orderRefused(booking) {
      booking.unanswered = undefined;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(draftOrdered, ({ payment }, { payload }) => ({
        ...initialState,
        payment,
        lastClass: payload.classCode,
      }))
      .addCase(orderRepeated, (booking, { payload }) => ({
        ...booking,
        ...initialState,
        tappedClass: payload.classCode,
        goodsNote: payload.goodsNote ?? undefined,
      })),
});

export const {
  presetCounted,
  measureTyped,
  goodsNoteTyped,
  classTapped,
  paymentChosen,
  orderSent,
  orderRefused,
} = bookingSlice.actions;

export const selectBooking = bookingSlice.selectSlice;

export const bookingReducer = storedReducer(bookingSlice, {
  version: 1,
  schema,
});
