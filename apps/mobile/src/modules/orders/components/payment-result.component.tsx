import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Stack, ValueRow } from '../../../shared/ui';
import { endedUndelivered } from '../order-stage';
import { paymentLines } from '../payment-lines';

/** What was held, charged, released or is still owed. */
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
      {paymentLines(order).map(({ id, kind, outcome, amount }) => (
        <ValueRow
          key={id}
          strong={kind === 'cancel_fee'}
          name={t(
            kind === 'fare'
              ? `payments.types.${order.paymentType}`
              : 'orders.cancelFee',
          )}
          detail={t(`orders.payment.${outcome}`, {
            amount: money(amount),
          })}
          detailColor={outcome === 'failed' ? 'dangerText' : undefined}
          value={outcome === 'released' ? '' : money(amount)}
        />
      ))}
    </Stack>
  );
}
