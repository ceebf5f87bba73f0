import type { Quote, QuoteOption } from '@cargo-ride/contract';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reasonOf } from '../../../core/api/api-error';
import { useIsOnline } from '../../../core/network';
import { usePaymentMethods, type PaymentChoice } from '../../payments';
import { selectPayment } from '../rules/preselection';
import { paymentChosen, selectBooking } from '../store/booking.slice';
import { useOrderRequest } from './use-order-request.hook';

/** What the customer is about to order. */
export interface Purchase {
  quote: Quote;
  option: QuoteOption;
  goodsNote: string;
  renew: () => Promise<Quote | undefined>;
}

type SheetName = 'payment' | 'price';

interface Checkout {
  payment?: PaymentChoice;
  choosePayment: (choice: PaymentChoice) => void;
  sheet?: SheetName;
  setSheet: (sheet?: SheetName) => void;
  needsMethod: boolean;
  canSubmit: boolean;
  isSending: boolean;
  error: Error | null;
  isDeclined: boolean;
  /** Orders or, with no usable payment method, asks for one. */
  submit: () => void;
}

export function useCheckout({
  quote,
  option,
  goodsNote,
  renew,
}: Purchase): Checkout {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const methods = usePaymentMethods();
  const payment = selectPayment(
    quote.paymentTypes,
    methods.data ?? [],
    useSelector(selectBooking).payment,
  );
  const ordering = useOrderRequest(renew);
  const [sheet, setSheet] = useState<SheetName>();

  return {
    payment,
    choosePayment(choice) {
      dispatch(paymentChosen(choice));
      if (ordering.isError) ordering.reset();
    },
    sheet,
    setSheet,
    needsMethod: !payment && !methods.isPending,
    canSubmit: isOnline && !methods.isPending,
    isSending: ordering.isPending || ordering.isSuccess,
    error: ordering.error,
    isDeclined: reasonOf(ordering.error) === 'payment_declined',
    submit() {
      if (!payment) return setSheet('payment');
      ordering.mutate({
        quote,
        classId: option.classId,
        paymentType: payment.type,
        paymentMethodId: payment.methodId,
        goodsNote: goodsNote.trim() || undefined,
      });
    },
  };
}
