import { maxLength } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../../core/api/api-error';
import { useIsOnline } from '../../../core/network';
import { useFormat } from '../../../shared/format';
import { errorText } from '../../../shared/i18n';
import { createStyles } from '../../../shared/theme';
import {
  Button,
  Icon,
  Notice,
  PriceBreakdown,
  Row,
  Sheet,
  Text,
  Touchable,
  type SheetControl,
} from '../../../shared/ui';
import { useAppDispatch } from '../../../store/hooks';
import { draftOrdered } from '../../address';
import { cacheOrder } from '../../orders';
import {
  DebtNotice,
  PaymentPickerSheet,
  usePaymentLabel,
  usePaymentMethods,
  type PaymentChoice,
} from '../../payments';
import { priceChangeOf } from '../rules/advice';
import { defaultIdOf } from '../rules/preselection';
import type { PayablePurchase, Purchase } from '../rules/purchase';
import { paymentChosen } from '../store/booking.slice';
import { placeOrder } from '../store/order.thunks';
import { EarlierOrderSheet } from './earlier-order-sheet.component';
import { GoodsSheet } from './goods-sheet.component';
import { MoneyTerms } from './money-terms.component';

type SheetName = 'payment' | 'price' | 'goods' | 'misfit';

/** The way to pay and Request, with the sheets that may have to be answered first. */
export function CheckoutBar(purchase: Purchase): ReactElement {
  const { quote, option, payment } = purchase;
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const methods = usePaymentMethods();
  const method = usePaymentLabel(payment);
  const [sheet, setSheet] = useState<SheetName>();
  const sheetControl = (name: SheetName): SheetControl => ({
    open: sheet === name,
    onClose: () => setSheet(undefined),
  });

  const ordering = useMutation({
    mutationFn: (tap: PayablePurchase) => dispatch(placeOrder(tap)),
    onSuccess({ order, isOutdated }) {
      cacheOrder(order);
      if (isOutdated) return;
      const trip = { name: 'Trip', params: { orderId: order.id } } as const;
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, trip] });
      dispatch(draftOrdered(order));
    },
    // The method may have been removed on another phone.
    onError: error => reasonOf(error) === 'not_found' && methods.refetch(),
  });
  const { error, data: placed } = ordering;

  function request(): void {
    setSheet(payment ? undefined : 'payment');
    if (payment) ordering.mutate({ ...purchase, payment });
  }

  function askOrRequest(): void {
    if (purchase.goodsNote.length > maxLength.goodsNote) setSheet('goods');
    else if (payment && purchase.fitsNoClass) setSheet('misfit');
    else request();
  }

  function choosePayment(choice: PaymentChoice): void {
    const defaultId = methods.data && defaultIdOf(methods.data);
    dispatch(paymentChosen({ ...choice, defaultId }));
    if (error) ordering.reset();
  }

  const price = format.money(option.amount, quote.currency);
  const priceChange = priceChangeOf(t, format, purchase);
  const usedId = ordering.variables?.payment.methodId;
  const isMethodGone = usedId && !methods.data?.some(({ id }) => id === usedId);
  const chooseAnother = {
    label: t('quote.chooseAnotherMethod'),
    onPress: () => setSheet('payment'),
  };

  return (
    <>
      {priceChange && <Notice tone="warning" text={priceChange} />}
      {error && (
        <Notice
          tone="danger"
          text={isMethodGone ? t('quote.methodRemoved') : errorText(error)}
          action={
            isMethodGone || reasonOf(error) === 'payment_declined'
              ? chooseAnother
              : undefined
          }
        />
      )}
      {!error && !payment && methods.isLoadingError && (
        <Notice
          tone="danger"
          text={t('quote.methodsUnknown')}
          action={{ label: t('common.retry'), onPress: methods.refetch }}
        />
      )}
      <DebtNotice
        cashIn={payment?.type === 'cash' ? quote.currency : undefined}
      />
      <Row spread wrap gap={0} style={styles.links}>
        <Touchable
          label={t('quote.paymentMethod', { method: method.label })}
          onPress={() => setSheet('payment')}
          style={styles.method}
        >
          <Icon name={method.icon} />
          <Text>{method.label}</Text>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Touchable>
        <Button
          variant="link"
          label={t('quote.priceDetails')}
          onPress={() => setSheet('price')}
        />
      </Row>
      <Button
        guarded
        label={
          !payment && methods.data
            ? t('quote.addMethodFirst')
            : t(`quote.request.${option.classCode}`, { price })
        }
        disabled={!isOnline || methods.isPending}
        loading={ordering.isPending || (placed && !placed.isOutdated)}
        onPress={askOrRequest}
      />
      <PaymentPickerSheet
        {...sheetControl('payment')}
        allowedTypes={quote.paymentTypes}
        selected={payment}
        onSelect={choosePayment}
      />
      <Sheet {...sheetControl('price')} title={t('quote.priceDetails')}>
        <PriceBreakdown
          priced={option}
          tariff={quote.tariff}
          currency={quote.currency}
        />
        <MoneyTerms {...purchase} />
      </Sheet>
      <GoodsSheet {...sheetControl('goods')} />
      <Sheet {...sheetControl('misfit')} title={t('quote.tooLarge.title')}>
        <Text>{t('quote.tooLarge.text')}</Text>
        <Button
          label={t('quote.tooLarge.change')}
          onPress={() => setSheet('goods')}
        />
        <Button
          variant="secondary"
          label={t('quote.tooLarge.request')}
          onPress={request}
        />
      </Sheet>
      <EarlierOrderSheet
        order={placed?.isOutdated ? placed.order : undefined}
        onClose={ordering.reset}
      />
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  links: { columnGap: space(2), marginTop: -space(2), marginBottom: -space(1) },
  method: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
  },
}));
