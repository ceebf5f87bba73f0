import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransient } from '../../../core/api/api-error';
import { useIsOnline } from '../../../core/network';
import { useIsLive } from '../../../core/realtime/socket';
import { showError, showToast } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { cacheRating } from '../repositories/order-cache';
import { sendRating } from '../repositories/order.repository';
import { ratingQueueSlice } from '../store/rating-queue.slice';

const resendMs = 30_000;
const { actions, selectors } = ratingQueueSlice;

/** Sends queued ratings one at a time, until the server takes or refuses each. */
export function useRatingDelivery(): void {
  const { t } = useTranslation();
  const toldOf = useRef<string>(undefined);
  const dispatch = useAppDispatch();
  const next = useAppSelector(selectors.next);
  const online = useIsOnline();
  const serverIsBack = useIsLive();
  const { mutate: send } = useMutation({
    // In turn, so that an edit never overtakes the rating it edits.
    scope: { id: 'ratings' },
    mutationFn: sendRating,
    onSuccess(rating, queued) {
      cacheRating(rating);
      showToast(t('rating.thanks'));
      dispatch(actions.settled(queued));
    },
    onError(error, queued) {
      if (!isTransient(error)) {
        showError(error);
        dispatch(actions.refused(queued));
      } else if (toldOf.current !== queued.idempotencyKey) {
        toldOf.current = queued.idempotencyKey;
        showToast(t('rating.queued'), 'info');
      }
    },
  });

  useEffect(() => {
    if (!next || !online) return;
    send(next);
    const timer = setInterval(() => send(next), resendMs);
    return () => clearInterval(timer);
  }, [next, online, serverIsBack, send]);
}
