import type { ClassCode, Quote } from '@cargo-ride/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { isTransient } from '../../../../core/api/api-error';
import { toStop, useRememberStops } from '../../../address';
import { usePaymentMethods } from '../../../payments';
import type { Purchase } from '../../hooks/use-checkout.hook';
import { useGoods, type Goods } from '../../hooks/use-goods.hook';
import type { QuotedStops } from '../../hooks/use-quoted-stops.hook';
import { quoteQuery } from '../../repositories/quote.repository';
import { selectOption } from '../../rules/preselection';
import { classTapped, selectBooking } from '../../store/booking.slice';

interface QuoteViewModel {
  /** Absent while loading, and after a failure. */
  purchase?: Purchase;
  previous?: Quote;
  failure: Error | null;
  isLoading: boolean;
  awaitsConnection: boolean;
  goods: Goods;
  selectClass: (code: ClassCode) => void;
  retry: () => void;
}

export function useQuoteViewModel({
  pickup,
  dropoff,
}: QuotedStops): QuoteViewModel {
  const dispatch = useDispatch();
  const booking = useSelector(selectBooking);
  const goods = useGoods();
  const isFocused = useIsFocused();
  const { data, error, isLoading, isPaused, refetch } = useQuery({
    ...quoteQuery({ pickup: toStop(pickup), dropoff: toStop(dropoff) }),
    enabled: isFocused,
  });
  // Loaded beside the quote, so that Request is ready when the prices are.
  usePaymentMethods();
  useRememberStops(isFocused && !!data);

  // A renewal that did not get through leaves the prices up: Request renews them again.
  const failure = data && isTransient(error) ? null : error;
  const quote = failure ? undefined : data?.quote;
  const option = quote && selectOption(quote.options, goods.items, booking);
  const renew = async () => (await refetch({ throwOnError: true })).data?.quote;

  return {
    purchase: quote &&
      option && { quote, option, goodsNote: goods.note, renew },
    previous: data?.previous,
    failure,
    isLoading,
    awaitsConnection: isPaused && !data,
    goods,
    selectClass: code => dispatch(classTapped(code)),
    retry: refetch,
  };
}
