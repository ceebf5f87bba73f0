import type { Order, Payment } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Stack, ValueRow } from '../../../shared/ui';
import { endedUndelivered } from '../order-stage';

function outcomeOf({ kind, state }: Payment, { paymentType }: Order) {
  if (state !== 'pending' || paymentType !== 'cash') return state;
  return kind === 'fare' ? 'cashDue' : 'owed';
}

/** What was held, charged, released or is still owed. */
export function PaymentResult({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: number): string =>
    format.money(amount, order.currency);
  // Cash is never held, so there is no release to tell of.
  const payments = order.payments.filter(
    ({ state }) => state !== 'released' || order.paymentType !== 'cash',
  );
  return (
    <Stack gap={2}>
      {endedUndelivered(order) && order.cancelFee === 0 && (
        <ValueRow strong name={t('orders.nothingCharged')} value={money(0)} />
      )}
      {payments.map(payment => (
        <ValueRow
          key={payment.id}
          strong={payment.kind === 'cancel_fee'}
          name={t(
            payment.kind === 'fare'
              ? `payments.types.${order.paymentType}`
              : 'orders.cancelFee',
          )}
          detail={t(`orders.payment.${outcomeOf(payment, order)}`, {
            amount: money(payment.amount),
          })}
          detailColor={payment.state === 'failed' ? 'dangerText' : undefined}
          value={payment.state === 'released' ? '' : money(payment.amount)}
        />
      ))}
    </Stack>
  );
}
