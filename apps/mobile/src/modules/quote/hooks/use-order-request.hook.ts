import type { NewOrder, Order, Quote } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { reasonOf, type FailureReason } from '../../../core/api/api-error';
import { draftOrdered } from '../../address';
import { cacheOrder } from '../../orders';
import { hasSameTerms } from '../rules/terms';
import type { Booking } from '../store/booking.slice';
import { placeOrder } from '../store/place-order.thunk';

/** What was on screen when Request was tapped. */
type Tap = Omit<NewOrder, 'quoteId'> & { quote: Quote };

// The server deletes a quote some time after it expires.
const outdated: FailureReason[] = ['quote_expired', 'not_found'];

/** A tap on a quote that has just expired still counts, if its renewal has the same terms. */
export function useOrderRequest(
  renew: () => Promise<Quote | undefined>,
): UseMutationResult<Order, Error, Tap> {
  const dispatch =
    useDispatch<ThunkDispatch<{ booking: Booking }, unknown, UnknownAction>>();
  const navigation = useNavigation();

  return useMutation({
    async mutationFn({ quote, ...choices }) {
      try {
        return await dispatch(placeOrder({ ...choices, quoteId: quote.id }));
      } catch (error) {
        const renewed = outdated.includes(reasonOf(error)) && (await renew());
        if (!renewed || !hasSameTerms(quote, renewed, choices.classId))
          throw error;
        return dispatch(placeOrder({ ...choices, quoteId: renewed.id }));
      }
    },
    onSuccess(order) {
      cacheOrder(order);
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs' },
          { name: 'Trip', params: { orderId: order.id } },
        ],
      });
      dispatch(draftOrdered(order));
    },
  });
}
