import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Badge, Card, Hint, Row, Text } from '../../../shared/ui';
import { joinParts } from '../../address';
import { costOf, stageOf, stageTones } from '../rules/order-stage';
import { CorrectableStop } from './correctable-stop.component';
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
      {detailed ? (
        <>
          <CorrectableStop order={order} role="pickup" />
          <CorrectableStop order={order} role="dropoff" />
          {!!order.goodsNote && (
            <Text variant="detail">
              {t('orders.goods', { goods: order.goodsNote })}
            </Text>
          )}
        </>
      ) : (
        <BothStops trip={order} />
      )}
      <Hint>
        {joinParts([
          format.dateTime(order.requestedAt),
          t(`common.classes.${order.classCode}`),
          !!order.number && t('orders.number', { number: order.number }),
        ])}
      </Hint>
    </Card>
  );
}
