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
    queued(state, { payload }: PayloadAction<QueuedRating>) {
      const others = state.waiting.filter(
        ({ orderId }) => orderId !== payload.orderId,
      );
      state.waiting = [...others, payload];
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
      state.waiting.find(queued => queued.orderId === orderId),
  },
});

export const ratingQueueReducer = storedReducer(ratingQueueSlice, {
  version: 1,
  schema,
});
