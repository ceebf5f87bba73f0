import { newOrderSchema, type ClassCode } from '@cargo-ride/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { storedReducer } from '../../../core/storage/stored-slice';
import { draftOrdered, orderRepeated } from '../../address';
import { defaultMethodChosen } from '../../payments';
import { readGoodsNote } from '../rules/goods-note';
import {
  itemsOf,
  loadSchema,
  type Measure,
  type PresetCode,
} from '../rules/load';
import {
  chosenPaymentSchema,
  classHistorySchema,
  type ChosenPayment,
} from '../rules/preselection';

const sentOrderSchema = z.object({
  idempotencyKey: z.string(),
  body: newOrderSchema,
});
type SentOrder = z.infer<typeof sentOrderSchema>;

const schema = classHistorySchema.extend({
  load: loadSchema,
  /** The customer's own words, which follow the list of the load. */
  goodsNote: z.string().optional(),
  /** The drop-off's address when the customer went back to Home. */
  leftAt: z.string().optional(),
  payment: chosenPaymentSchema.optional(),
  /** Sent with no answer yet, so it may or may not be an order by now. */
  unanswered: sentOrderSchema.optional(),
});
export type Booking = z.infer<typeof schema>;

const initialState: Booking = { load: { counts: {}, typed: {} } };

/** Without what belongs to one trip. */
const afresh = ({ lastClass, payment, unanswered }: Booking): Booking => ({
  ...initialState,
  lastClass,
  payment,
  unanswered,
});

function outdateTap(booking: Booking): void {
  booking.isTapOutdated = true;
  if (itemsOf(booking.load).length === 0 && !booking.goodsNote)
    booking.tappedClass = undefined;
}

export const bookingSlice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    presetCounted(
      booking,
      { payload }: PayloadAction<{ code: PresetCode; count: number }>,
    ) {
      booking.load.counts[payload.code] = payload.count;
      outdateTap(booking);
    },
    measureTyped(
      booking,
      { payload }: PayloadAction<{ measure: Measure; text: string }>,
    ) {
      booking.load.typed[payload.measure] = payload.text;
      outdateTap(booking);
    },
    goodsNoteTyped(booking, { payload }: PayloadAction<string>) {
      booking.goodsNote = payload;
    },
    classTapped(booking, { payload }: PayloadAction<ClassCode>) {
      booking.tappedClass = payload;
      booking.isTapOutdated = false;
    },
    paymentChosen(booking, { payload }: PayloadAction<ChosenPayment>) {
      booking.payment = payload;
    },
    bookingLeft(booking, { payload: dropoff }: PayloadAction<string>) {
      booking.leftAt ??= dropoff;
    },
    /** A booking that was left goes on if it still goes to the same address. */
    quoteOpened: (booking, { payload: dropoff }: PayloadAction<string>) =>
      (booking.leftAt ?? dropoff) === dropoff
        ? { ...booking, leftAt: undefined }
        : afresh(booking),
    orderSent(booking, { payload }: PayloadAction<SentOrder>) {
      booking.unanswered = payload;
    },
    orderAnswered(booking) {
      booking.unanswered = undefined;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(draftOrdered, ({ payment, load, tappedClass, lastClass }) => ({
        ...initialState,
        payment,
        // A class that the load or a lack of drivers chose is no habit.
        lastClass: (itemsOf(load).length === 0 && tappedClass) || lastClass,
      }))
      .addCase(defaultMethodChosen, booking => {
        booking.payment = undefined;
      })
      .addCase(orderRepeated, (booking, { payload }) => ({
        ...afresh(booking),
        ...readGoodsNote(payload.goodsNote ?? ''),
        tappedClass: payload.classCode,
      })),
});

export const {
  presetCounted,
  measureTyped,
  goodsNoteTyped,
  classTapped,
  paymentChosen,
  bookingLeft,
  quoteOpened,
  orderSent,
  orderAnswered,
} = bookingSlice.actions;

export const selectBooking = bookingSlice.selectSlice;

export const bookingReducer = storedReducer(bookingSlice, {
  version: 1,
  schema,
});
