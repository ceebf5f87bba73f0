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
  Heading,
  Hint,
  PriceBreakdown,
  showError,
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
      <Heading>{receipt?.title ?? t('orders.priceAndPayment')}</Heading>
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
          <Hint selectable>{receipt.parties.join('\n')}</Hint>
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
