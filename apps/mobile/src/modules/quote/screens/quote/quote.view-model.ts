import {
  withEtas,
  type ClassCode,
  type PlacedStop,
  type StopRole,
} from '@cargo-ride/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransient } from '../../../../core/api/api-error';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  selectDraft,
  settledStopOf,
  toStop,
  useRememberStops,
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

export type QuotedStops = Record<StopRole, PlacedStop>;

/** Both stops. Coming back with one half edited closes the screen, as its quote is gone. */
export function useQuotedStops(): QuotedStops | undefined {
  const navigation = useNavigation();
  const draft = useAppSelector(selectDraft);
  const pickup = settledStopOf(draft.pickup);
  const dropoff = settledStopOf(draft.dropoff);
  const isStranded = useIsFocused() && !(pickup && dropoff);

  useEffect(() => {
    if (isStranded && navigation.isFocused()) navigation.goBack();
  }, [isStranded, navigation]);

  return pickup && dropoff && { pickup, dropoff };
}

interface QuoteViewModel {
  /** Absent while loading, and after a failure. */
  purchase?: Purchase;
  failure: Error | null;
  isLoading: boolean;
  awaitsConnection: boolean;
  items: LoadItem[];
  selectClass: (code: ClassCode) => void;
  retry: () => void;
}

export function useQuoteViewModel({
  pickup,
  dropoff,
}: QuotedStops): QuoteViewModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const booking = useAppSelector(selectBooking);
  const enabled = useIsFocused();
  const stops = { pickup: toStop(pickup), dropoff: toStop(dropoff) };
  const { data, error, isLoading, isPaused, refetch } = useQuery({
    ...quoteQuery(stops),
    enabled,
  });
  const etas = useQuery({ ...etasQuery(data?.quote), enabled }).data;
  const methods = usePaymentMethods().data;
  useRememberStops(enabled && !!data);

  const { address } = stops.dropoff;
  useLayoutEffect(() => {
    if (enabled) dispatch(quoteOpened(address));
  }, [enabled, address, dispatch]);

  // A renewal that did not get through leaves the prices up: Request renews them again.
  const failure = data && isTransient(error) ? null : error;
  const quote = failure ? undefined : data && withEtas(data.quote, etas);
  const items = itemsOf(booking.load);
  const option = quote && selectOption(quote.options, items, booking);

  return {
    purchase: quote &&
      option && {
        stops,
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
