import { maxLength, type Order } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf, type FailureReason } from '../../../core/api/api-error';
import { useIsOnline } from '../../../core/network';
import { errorText } from '../../../shared/i18n';
import type { ControlProps } from '../../../shared/ui';
import { useAppDispatch } from '../../../store/hooks';
import { draftOrdered } from '../../address';
import { cacheOrder } from '../../orders';
import { usePaymentMethods, type PaymentChoice } from '../../payments';
import { defaultIdOf } from '../rules/preselection';
import {
  hasSameTerms,
  orderOf,
  type PayablePurchase,
  type Purchase,
} from '../rules/purchase';
import { fulfils } from '../rules/same-order';
import { paymentChosen } from '../store/booking.slice';
import { placeOrder } from '../store/place-order.thunk';

type SheetName = 'payment' | 'price' | 'goods' | 'misfit' | 'earlier';

interface Trouble {
  text: string;
  action?: ControlProps;
}

interface Checkout {
  choosePayment: (choice: PaymentChoice) => void;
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

export function useCheckout(purchase: Purchase): Checkout {
  const { payment } = purchase;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const methods = usePaymentMethods();
  const [sheet, setSheet] = useState<SheetName>();

  const ordering = useMutation({
    /** A tap on a quote that has just expired still counts, if its renewal has the same terms. */
    async mutationFn(tap: PayablePurchase) {
      try {
        return await dispatch(placeOrder(orderOf(tap)));
      } catch (error) {
        const quote = outdated.includes(reasonOf(error)) && (await tap.renew());
        if (!quote || !hasSameTerms(tap.quote, quote, tap.option.classId))
          throw error;
        return dispatch(placeOrder(orderOf({ ...tap, quote })));
      }
    },
    onSuccess({ order, isEarlier }, tap) {
      cacheOrder(order);
      const wish = {
        ...orderOf(tap),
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
    if (!error) {
      if (payment || !methods.isLoadingError) return undefined;
      const action = { label: t('common.retry'), onPress: methods.refetch };
      return { text: t('quote.methodsUnknown'), action };
    }
    const action = {
      label: t('quote.chooseAnotherMethod'),
      onPress: () => setSheet('payment'),
    };
    const usedId = tap?.payment.methodId;
    if (usedId && !methods.data?.some(({ id }) => id === usedId))
      return { text: t('quote.methodRemoved'), action };
    const isDeclined = reasonOf(error) === 'payment_declined';
    return { text: errorText(error), action: isDeclined ? action : undefined };
  }

  function submitAnyway(): void {
    setSheet(payment ? undefined : 'payment');
    if (payment) ordering.mutate({ ...purchase, payment });
  }

  return {
    choosePayment(choice) {
      dispatch(
        paymentChosen({
          ...choice,
          defaultId: methods.data && defaultIdOf(methods.data),
        }),
      );
      if (ordering.isError) ordering.reset();
    },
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
