import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Text } from '../../../shared/ui';
import { BothStops, PaymentResult } from '../../orders';

export function EndedPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {order.cancelledBy !== 'customer' && (
        <Text variant="detail" color="textSecondary">
          {t('trip.retryHint')}
        </Text>
      )}
      <BothStops trip={order} />
      <Divider />
      <PaymentResult order={order} />
    </>
  );
}
