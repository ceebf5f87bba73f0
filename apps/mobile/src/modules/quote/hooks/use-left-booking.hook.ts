import type { Stop, StopRole } from '@cargo-ride/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  draftOrdered,
  selectDraft,
  settledStopOf,
  toStop,
} from '../../address';
import { useActiveOrders } from '../../orders';
import { writeGoodsNote } from '../rules/goods-note';
import { fulfils } from '../rules/same-order';
import {
  bookingLeft,
  orderAnswered,
  selectBooking,
} from '../store/booking.slice';

/** For Home: marks the booking as left, and settles a request whose reply never came. */
export function useLeftBooking(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const draft = useAppSelector(selectDraft);
  const booking = useAppSelector(selectBooking);
  const landed = useActiveOrders().data?.find(
    order => order.quoteId === booking.unanswered?.body.quoteId,
  );

  function stopOf(role: StopRole): Stop | undefined {
    const settled = settledStopOf(draft[role]);
    return settled && toStop(settled);
  }

  const settle = useEffectEvent(() => {
    // Sending an order again passes through Home on its way to the quote.
    if (!navigation.isFocused()) return;
    dispatch(bookingLeft(stopOf('dropoff')?.address ?? ''));
    if (!landed) return;
    const isStillWanted = fulfils(landed, {
      // A pickup that follows the phone has moved by nobody's choice.
      pickup: draft.pickup.followsDevice ? landed.pickup : stopOf('pickup'),
      dropoff: stopOf('dropoff'),
      classCode: booking.tappedClass,
      goodsNote: writeGoodsNote(t, booking),
    });
    dispatch(isStillWanted ? draftOrdered(landed) : orderAnswered());
    if (!isStillWanted) showToast(t('quote.earlier.title'), 'info');
  });

  useEffect(() => {
    if (isFocused) settle();
  }, [isFocused, landed]);
}
