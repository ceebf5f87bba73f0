import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  Skeleton,
  Text,
  Touchable,
} from '../../../shared/ui';
import {
  DebtNotice,
  PaymentPickerSheet,
  usePaymentLabel,
} from '../../payments';
import { useCheckout, type Purchase } from '../hooks/use-checkout.hook';
import { EarlierOrderSheet, MisfitSheet } from './checkout-sheets.component';
import { GoodsSheet } from './goods-sheet.component';
import { MoneyTerms } from './money-terms.component';

const methodHeight = 32;
const buttonHeight = 52;

export function CheckoutSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={methodHeight} />
      <Skeleton height={buttonHeight} />
    </>
  );
}

export function CheckoutBar({
  purchase,
}: {
  purchase: Purchase;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { quote, option } = purchase;
  const { payment, sheet, setSheet, trouble, earlier, ...checkout } =
    useCheckout(purchase);
  const method = usePaymentLabel(payment);
  const openPicker = (): void => setSheet('payment');
  const closeSheet = (): void => setSheet(undefined);
  const price = format.money(option.amount, quote.currency);

  const remedies = {
    methodsUnknown: {
      label: t('common.retry'),
      onPress: checkout.reloadMethods,
    },
    methodRemoved: {
      label: t('quote.chooseAnotherMethod'),
      onPress: openPicker,
    },
    declined: { label: t('quote.chooseAnotherMethod'), onPress: openPicker },
    refused: undefined,
  };

  return (
    <>
      {trouble && (
        <Notice
          tone="danger"
          text={
            'error' in trouble
              ? errorText(trouble.error)
              : t(`quote.${trouble.kind}`)
          }
          action={remedies[trouble.kind]}
        />
      )}
      <DebtNotice
        cashIn={payment?.type === 'cash' ? quote.currency : undefined}
      />
      <Row spread wrap gap={0} style={styles.links}>
        <Touchable
          label={t('quote.paymentMethod', { method: method.label })}
          onPress={openPicker}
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
          checkout.needsMethod
            ? t('quote.addMethodFirst')
            : t(`quote.request.${option.classCode}`, { price })
        }
        disabled={!checkout.canSubmit}
        loading={checkout.isSending}
        onPress={checkout.submit}
      />
      <PaymentPickerSheet
        open={sheet === 'payment'}
        onClose={closeSheet}
        allowedTypes={quote.paymentTypes}
        selected={payment}
        onSelect={checkout.choosePayment}
      />
      <Sheet
        open={sheet === 'price'}
        onClose={closeSheet}
        title={t('quote.priceDetails')}
      >
        <PriceBreakdown
          priced={option}
          tariff={quote.tariff}
          currency={quote.currency}
        />
        <MoneyTerms quote={quote} option={option} />
      </Sheet>
      <GoodsSheet open={sheet === 'goods'} onClose={closeSheet} />
      <MisfitSheet
        open={sheet === 'misfit'}
        onClose={closeSheet}
        onChangeLoad={() => setSheet('goods')}
        onRequest={checkout.submitAnyway}
      />
      {earlier && (
        <EarlierOrderSheet
          order={earlier}
          open={sheet === 'earlier'}
          onClose={closeSheet}
        />
      )}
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
