import { newRatingSchema } from '@cargo-ride/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { storedReducer } from '../../../core/storage/stored-slice';

const queuedRatingSchema = z.object({
  orderId: z.string(),
  rating: newRatingSchema,
  idempotencyKey: z.string(),
  /** It follows an earlier rating, which may or may not have reached the server. */
  isEdit: z.boolean(),
});
export type QueuedRating = z.infer<typeof queuedRatingSchema>;

const schema = z.object({ waiting: z.array(queuedRatingSchema) });
const initialState: z.infer<typeof schema> = { waiting: [] };

export const ratingQueueSlice = createSlice({
  name: 'ratingQueue',
  initialState,
  reducers: {
    /** A first rating stays ahead of its edit: only its own key tells it from one made on another phone. */
    queued(state, { payload }: PayloadAction<QueuedRating>) {
      const others = state.waiting.filter(
        ({ orderId, isEdit }) => orderId !== payload.orderId || !isEdit,
      );
      state.waiting = [...others, payload];
    },
    refused(state, { payload }: PayloadAction<QueuedRating>) {
      state.waiting = state.waiting.filter(
        ({ orderId }) => orderId !== payload.orderId,
      );
    },
    settled(state, { payload }: PayloadAction<QueuedRating>) {
      state.waiting = state.waiting.filter(
        ({ idempotencyKey }) => idempotencyKey !== payload.idempotencyKey,
      );
    },
  },
  selectors: {
    next: state => state.waiting[0],
    ofOrder: (state, orderId: string) =>
      state.waiting.filter(queued => queued.orderId === orderId).at(-1),
  },
});

export const ratingQueueReducer = storedReducer(ratingQueueSlice, {
  version: 1,
  schema,
});
