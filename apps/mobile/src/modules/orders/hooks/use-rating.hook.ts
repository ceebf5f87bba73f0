import { timing, type NewRating, type Order } from '@cargo-ride/contract';
import { useState } from 'react';
import { newId } from '../../../core/ids';
import { flushStoredState } from '../../../core/storage/stored-slice';
import { useIsWithin } from '../../../shared/hooks/use-countdown.hook';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ratingQueueSlice } from '../store/rating-queue.slice';

interface OrderRating {
  /** The customer's last word, sent or not. */
  rating: NewRating | null;
  isQueued: boolean;
  canRate: boolean;
  /** Resolves once the rating is safe on the phone. */
  rate: (rating: NewRating) => Promise<void>;
}

const { actions, selectors } = ratingQueueSlice;

export const useHasWaitingRatings = (): boolean =>
  !!useAppSelector(selectors.next);

export function useRating({ id: orderId, rating: sent }: Order): OrderRating {
  const dispatch = useAppDispatch();
  const queued = useAppSelector(state => selectors.ofOrder(state, orderId));
  const canRate = useIsWithin(timing.ratingEditS, sent?.createdAt);
  const current =
    queued?.rating ??
    (sent && {
      stars: sent.stars,
      tags: sent.tags,
      comment: sent.comment ?? '',
    });
  // One that comes from another phone meanwhile is not what the customer is editing.
  const [wasRated] = useState(!!current);

  return {
    rating: current,
    isQueued: !!queued,
    canRate,
    rate(rating) {
      dispatch(
        actions.queued({
          orderId,
          rating,
          idempotencyKey: newId(),
          isEdit: wasRated || !!queued,
        }),
      );
      return flushStoredState(dispatch);
    },
  };
}
