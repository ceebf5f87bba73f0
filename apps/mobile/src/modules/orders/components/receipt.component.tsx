import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PriceBreakdown, Text } from '../../../shared/ui';
import { endedUndelivered } from '../order-stage';
import { PaymentResult } from './payment-result.component';

export function Receipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('orders.receipt')}
      </Text>
      {!endedUndelivered(order) && (
        <PriceBreakdown
          priced={order}
          tariff={order.tariff}
          currency={order.currency}
        />
      )}
      <PaymentResult order={order} />
    </Card>
  );
}
