import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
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
import { useCheckout } from '../hooks/use-checkout.hook';
import type { Purchase } from '../rules/purchase';
import { EarlierOrderSheet, MisfitSheet } from './checkout-sheets.component';
import { GoodsSheet } from './goods-sheet.component';
import { MoneyTerms } from './money-terms.component';
import { PriceChange } from './price-change.component';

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
  const { quote, option, payment } = purchase;
  const { sheet, setSheet, trouble, earlier, ...checkout } =
    useCheckout(purchase);
  const method = usePaymentLabel(payment);
  const closeSheet = (): void => setSheet(undefined);
  const price = format.money(option.amount, quote.currency);

  return (
    <>
      <PriceChange {...purchase} />
      {trouble && <Notice tone="danger" {...trouble} />}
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
        <MoneyTerms {...purchase} />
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
