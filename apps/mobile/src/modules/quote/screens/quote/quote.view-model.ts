import {
  withEtas,
  type ClassCode,
  type PlacedStop,
  type StopRole,
} from '@cargo-ride/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { noop, useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransient } from '../../../../core/api/api-error';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  addRecentPlaces,
  pickedStopsOf,
  selectDraft,
  settledStopOf,
  toStop,
} from '../../../address';
import { usePaymentMethods } from '../../../payments';
import { etasQuery, quoteQuery } from '../../repositories/quote.repository';
import { misfitOf } from '../../rules/fit';
import { writeGoodsNote } from '../../rules/goods-note';
import { itemsOf, type LoadItem } from '../../rules/load';
import { selectOption, selectPayment } from '../../rules/preselection';
import type { Purchase } from '../../rules/purchase';
import {
  classTapped,
  quoteOpened,
  selectBooking,
} from '../../store/booking.slice';

interface QuoteViewModel {
  /** Absent while one of them is being edited. */
  stops?: Record<StopRole, PlacedStop>;
  /** Absent while loading, and after a failure. */
  purchase?: Purchase;
  failure: Error | null;
  isLoading: boolean;
  awaitsConnection: boolean;
  items: LoadItem[];
  selectClass: (code: ClassCode) => void;
  retry: () => void;
}

export function useQuoteViewModel(): QuoteViewModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const booking = useAppSelector(selectBooking);
  const draft = useAppSelector(selectDraft);
  const pickup = settledStopOf(draft.pickup);
  const dropoff = settledStopOf(draft.dropoff);
  const trip = pickup &&
    dropoff && { pickup: toStop(pickup), dropoff: toStop(dropoff) };

  const { data, error, isLoading, isPaused, refetch } = useQuery({
    ...quoteQuery(trip),
    enabled: isFocused,
  });
  const etas = useQuery({ ...etasQuery(data?.quote), enabled: isFocused }).data;
  const methods = usePaymentMethods().data;

  const address = trip?.dropoff.address;
  useLayoutEffect(() => {
    if (isFocused && address) dispatch(quoteOpened(address));
  }, [isFocused, address, dispatch]);

  // Coming back with a stop half edited closes the screen, as its quote is gone.
  useEffect(() => {
    if (isFocused && !address && navigation.isFocused()) navigation.goBack();
  }, [isFocused, address, navigation]);

  const isPriced = isFocused && !!data;
  useEffect(() => {
    // A missed recent place is not worth interrupting a booking for.
    if (isPriced) addRecentPlaces(pickedStopsOf(draft)).catch(noop);
  }, [isPriced, draft]);

  // A renewal that did not get through leaves the prices up: Request renews them again.
  const failure = data && isTransient(error) ? null : error;
  const quote = failure ? undefined : data && withEtas(data.quote, etas);
  const items = itemsOf(booking.load);
  const option = quote && selectOption(quote.options, items, booking);

  return {
    stops: pickup && dropoff && { pickup, dropoff },
    purchase: trip &&
      quote &&
      option && {
        stops: trip,
        quote,
        previous: data?.previous,
        option,
        payment: selectPayment(quote.paymentTypes, methods, booking.payment),
        goodsNote: writeGoodsNote(t, booking),
        fitsNoClass: quote.options.every(each => misfitOf(items, each)),
        renew: async () => (await refetch({ throwOnError: true })).data?.quote,
      },
    failure,
    isLoading,
    awaitsConnection: isPaused && !data,
    items,
    selectClass: code => dispatch(classTapped(code)),
    retry: refetch,
  };
}
