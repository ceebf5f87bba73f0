import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Badge, Card, Row, Text } from '../../../shared/ui';
import { costOf, stageOf, stageTones } from '../order-stage';
import { BothStops } from './stop-line.component';

interface OrderSummaryProps {
  order: Order;
  detailed?: boolean;
}

export function OrderSummary({
  order,
  detailed,
}: OrderSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stage = stageOf(order);
  return (
    <Card>
      <Row spread wrap>
        <Badge text={t(`orders.stages.${stage}`)} tone={stageTones[stage]} />
        <Text weight="semibold">
          {format.money(costOf(order), order.currency)}
        </Text>
      </Row>
      <BothStops trip={order} detailed={detailed} />
      {detailed && !!order.goodsNote && (
        <Text variant="detail">
          {t('orders.goods', { goods: order.goodsNote })}
        </Text>
      )}
      <Text variant="detail" color="textSecondary">
        {format.dateTime(order.requestedAt)} ·{' '}
        {t(`common.classes.${order.classCode}`)}
      </Text>
    </Card>
  );
}
