import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { draftOrdered } from '../../address';
import { useActiveOrders } from '../../orders';
import { selectBooking } from '../store/booking.slice';

/** Closes a draft whose request did become an order, though its reply never came. */
export function useSettleUnansweredOrder(): void {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { unanswered } = useSelector(selectBooking);
  const landed = useActiveOrders().data?.find(
    order => order.quoteId === unanswered?.body.quoteId,
  );

  useEffect(() => {
    if (landed && isFocused) dispatch(draftOrdered(landed));
  }, [landed, isFocused, dispatch]);
}
