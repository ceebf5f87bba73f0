import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Card, Heading, ValueRow } from '../../../shared/ui';
import { stageOf } from '../rules/order-stage';

const moments = [
  'requestedAt',
  'acceptedAt',
  'arrivedAt',
  'pickedUpAt',
] as const;

export function Timeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = (instant: string): string =>
    format.date(instant) === format.date(order.requestedAt)
      ? format.time(instant)
      : format.dateTime(instant);
  return (
    <Card gap={2}>
      <Heading>{t('orders.timeline.title')}</Heading>
      {moments.map(
        moment =>
          order[moment] && (
            <ValueRow
              key={moment}
              name={t(`orders.timeline.${moment}`)}
              value={when(order[moment])}
            />
          ),
      )}
      {order.endedAt && (
        <ValueRow
          name={t(`orders.stages.${stageOf(order)}`)}
          value={when(order.endedAt)}
        />
      )}
    </Card>
  );
}
