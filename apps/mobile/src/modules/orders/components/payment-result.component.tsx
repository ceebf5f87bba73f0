import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Stack, ValueRow } from '../../../shared/ui';
import { endedUndelivered } from '../rules/order-stage';
import { paymentRows } from '../rules/receipt';

export function PaymentResult({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string =>
    format.money(amount, order.currency);

  return (
    <Stack gap={2}>
      {endedUndelivered(order) && order.cancelFee === 0 && (
        <ValueRow strong name={t('orders.nothingCharged')} value={money(0)} />
      )}
      {paymentRows(order, t, format).map((row, index) => (
        <ValueRow key={index} {...row} />
      ))}
      {order.debtsWithFare > 0 && (
        <ValueRow
          name={t('orders.debts.name')}
          detail={t('orders.debts.detail')}
          value={money(order.debtsWithFare)}
        />
      )}
    </Stack>
  );
}
