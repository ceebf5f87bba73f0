import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Text } from '../../../shared/ui';
import { BothStops, PaymentResult, SupportNotice } from '../../orders';
import { canRetry } from '../rules/phase';

export function EndedPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {order.pickedUpAt && <SupportNotice text={t('trip.goodsAboard')} />}
      {canRetry(order) && (
        <Text variant="detail" color="textSecondary">
          {t(order.driverFellSilent ? 'trip.silentHint' : 'trip.retryHint')}
        </Text>
      )}
      <BothStops trip={order} />
      <Divider />
      <PaymentResult order={order} />
    </>
  );
}
