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
  Stack,
  Text,
  Touchable,
} from '../../../shared/ui';
import {
  DebtNotice,
  PaymentPickerSheet,
  usePaymentLabel,
} from '../../payments';
import { useCheckout, type Purchase } from '../hooks/use-checkout.hook';
import { MoneyTerms } from './money-terms.component';

const termsHeight = 96;
const buttonHeight = 52;

export function CheckoutSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={termsHeight} />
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
  const { payment, sheet, setSheet, error, ...checkout } =
    useCheckout(purchase);
  const method = usePaymentLabel(payment);
  const openPicker = (): void => setSheet('payment');
  const closeSheet = (): void => setSheet(undefined);
  const price = format.money(option.amount, quote.currency);

  return (
    <>
      {error && (
        <Notice
          tone="danger"
          text={errorText(error)}
          action={
            checkout.isDeclined
              ? { label: t('quote.chooseAnotherMethod'), onPress: openPicker }
              : undefined
          }
        />
      )}
      <DebtNotice
        cashIn={payment?.type === 'cash' ? quote.currency : undefined}
      />
      <Stack style={styles.terms}>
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
        <MoneyTerms
          quote={quote}
          option={option}
          inCash={payment?.type === 'cash'}
        />
      </Stack>
      <Button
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
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  terms: { minHeight: termsHeight },
  links: { columnGap: space(2), marginTop: -space(2), marginBottom: -space(1) },
  method: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
  },
}));
