import {
  maxLength,
  type NewOrder,
  type Order,
  type Quote,
  type QuoteOption,
  type QuoteRequest,
} from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { reasonOf, type FailureReason } from '../../../core/api/api-error';
import { useIsOnline } from '../../../core/network';
import { draftOrdered } from '../../address';
import { cacheOrder } from '../../orders';
import { usePaymentMethods, type PaymentChoice } from '../../payments';
import { defaultIdOf } from '../rules/preselection';
import { fulfils } from '../rules/same-order';
import { hasSameTerms } from '../rules/terms';
import { paymentChosen, type Booking } from '../store/booking.slice';
import { placeOrder } from '../store/place-order.thunk';
import { usePayment } from './use-payment.hook';

/** What the customer is about to order. */
export interface Purchase {
  stops: QuoteRequest;
  quote: Quote;
  option: QuoteOption;
  goodsNote: string;
  fitsNoClass: boolean;
  renew: () => Promise<Quote | undefined>;
}

/** What was on screen when Request was tapped. */
type Tap = Purchase & { payment: PaymentChoice };

type SheetName = 'payment' | 'price' | 'goods' | 'misfit' | 'earlier';

export type Trouble =
  | { kind: 'methodsUnknown' | 'methodRemoved' }
  | { kind: 'declined' | 'refused'; error: Error };

interface Checkout {
  payment?: PaymentChoice;
  choosePayment: (choice: PaymentChoice) => void;
  reloadMethods: () => void;
  sheet?: SheetName;
  setSheet: (sheet?: SheetName) => void;
  needsMethod: boolean;
  canSubmit: boolean;
  isSending: boolean;
  trouble?: Trouble;
  /** An order whose reply was lost, found when another was about to be sent. */
  earlier?: Order;
  /** Orders, or opens the sheet that must be answered first. */
  submit: () => void;
  submitAnyway: () => void;
}

// The server deletes a quote some time after it expires.
const outdated: FailureReason[] = ['quote_expired', 'not_found'];

const bodyOf = ({ quote, option, payment, goodsNote }: Tap): NewOrder => ({
  classId: option.classId,
  paymentType: payment.type,
  paymentMethodId: payment.methodId,
  goodsNote: goodsNote || undefined,
  quoteId: quote.id,
});

export function useCheckout(purchase: Purchase): Checkout {
  const dispatch =
    useDispatch<ThunkDispatch<{ booking: Booking }, unknown, UnknownAction>>();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const methods = usePaymentMethods();
  const payment = usePayment(purchase.quote.paymentTypes);
  const [sheet, setSheet] = useState<SheetName>();

  const ordering = useMutation({
    /** A tap on a quote that has just expired still counts, if its renewal has the same terms. */
    async mutationFn(tap: Tap) {
      try {
        return await dispatch(placeOrder(bodyOf(tap)));
      } catch (error) {
        const quote = outdated.includes(reasonOf(error)) && (await tap.renew());
        if (!quote || !hasSameTerms(tap.quote, quote, tap.option.classId))
          throw error;
        return dispatch(placeOrder(bodyOf({ ...tap, quote })));
      }
    },
    onSuccess({ order, isEarlier }, tap) {
      cacheOrder(order);
      const wish = {
        ...bodyOf(tap),
        ...tap.stops,
        classCode: tap.option.classCode,
      };
      if (isEarlier && !fulfils(order, wish)) return setSheet('earlier');
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Tabs' },
          { name: 'Trip', params: { orderId: order.id } },
        ],
      });
      dispatch(draftOrdered(order));
    },
    // The method may have been removed on another phone.
    onError: error => reasonOf(error) === 'not_found' && methods.refetch(),
  });

  function troubleNow(): Trouble | undefined {
    const { error, variables: tap } = ordering;
    if (!error)
      return !payment && methods.isLoadingError
        ? { kind: 'methodsUnknown' }
        : undefined;
    const usedId = tap?.payment.methodId;
    if (usedId && !methods.data?.some(({ id }) => id === usedId))
      return { kind: 'methodRemoved' };
    return {
      kind: reasonOf(error) === 'payment_declined' ? 'declined' : 'refused',
      error,
    };
  }

  function submitAnyway(): void {
    setSheet(payment ? undefined : 'payment');
    if (payment) ordering.mutate({ ...purchase, payment });
  }

  return {
    payment,
    choosePayment(choice) {
      dispatch(
        paymentChosen({
          ...choice,
          defaultId: methods.data && defaultIdOf(methods.data),
        }),
      );
      if (ordering.isError) ordering.reset();
    },
    reloadMethods: methods.refetch,
    sheet,
    setSheet,
    needsMethod: !payment && !!methods.data,
    canSubmit: isOnline && !methods.isPending,
    isSending:
      ordering.isPending || (ordering.isSuccess && !ordering.data.isEarlier),
    trouble: troubleNow(),
    earlier: ordering.data?.isEarlier && ordering.data.order,
    submit() {
      if (purchase.goodsNote.length > maxLength.goodsNote) setSheet('goods');
      else if (payment && purchase.fitsNoClass) setSheet('misfit');
      else submitAnyway();
    },
    submitAnyway,
  };
}
