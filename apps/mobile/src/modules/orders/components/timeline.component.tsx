import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Card, Text, ValueRow } from '../../../shared/ui';
import { stageOf } from '../order-stage';

const moments = [
  'requestedAt',
  'acceptedAt',
  'arrivedAt',
  'pickedUpAt',
] as const;

export function Timeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap={2}>
      <Text role="heading" variant="heading">
        {t('orders.timeline.title')}
      </Text>
      {moments.map(
        moment =>
          order[moment] && (
            <ValueRow
              key={moment}
              name={t(`orders.timeline.${moment}`)}
              value={format.time(order[moment])}
            />
          ),
      )}
      {order.endedAt && (
        <ValueRow
          name={t(`orders.stages.${stageOf(order)}`)}
          value={format.time(order.endedAt)}
        />
      )}
    </Card>
  );
}
