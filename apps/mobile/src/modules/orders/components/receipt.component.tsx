import type { Order } from '@cargo-ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../../core/device/share';
import { profileQuery } from '../../../core/query/profile.query';
import { serviceQuery } from '../../../core/query/service.query';
import { useFormat } from '../../../shared/format';
import {
  Button,
  Card,
  Divider,
  PriceBreakdown,
  showError,
  Text,
  ValueRow,
} from '../../../shared/ui';
import { endedUndelivered } from '../rules/order-stage';
import { receiptOf } from '../rules/receipt';
import { PaymentResult } from './payment-result.component';

export function Receipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seller = useQuery(serviceQuery()).data?.operator;
  const buyer = useQuery(profileQuery).data;
  const receipt = seller && buyer && receiptOf(order, seller, buyer, t, format);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {receipt?.title ?? t('orders.priceAndPayment')}
      </Text>
      {!endedUndelivered(order) && (
        <PriceBreakdown
          priced={order}
          tariff={order.tariff}
          currency={order.currency}
        />
      )}
      <PaymentResult order={order} />
      {receipt && (
        <>
          <Divider />
          {receipt.vat.map(row => (
            <ValueRow key={row.name} {...row} />
          ))}
          <Text selectable variant="detail" color="textSecondary">
            {receipt.parties.join('\n')}
          </Text>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('orders.receipt.share')}
            onPress={() =>
              shareText(receipt.title, receipt.text).catch(showError)
            }
          />
        </>
      )}
    </Card>
  );
}
