import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { Button, MapFrame, Notice, Row, Text } from '../../../../shared/ui';
import { WithOrder } from '../../../orders/components/with-order.component';
import { CancelAction } from '../../components/cancel-action.component';
import { EndedPanel } from '../../components/ended-panel.component';
import { LivePanel } from '../../components/live-panel.component';
import { MatchingPanel } from '../../components/matching-panel.component';
import { TripMap } from '../../components/trip-map.component';
import { useTripViewModel } from './trip.view-model';

const panels = { matching: MatchingPanel, live: LivePanel, ended: EndedPanel };

export function TripScreen({ route }: StackScreenProps<'Trip'>): ReactElement {
  return (
    <WithOrder {...route.params}>{order => <Trip order={order} />}</WithOrder>
  );
}

function Trip({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const trip = useTripViewModel(order);
  const Panel = panels[trip.phase];
  return (
    <MapFrame
      map={<TripMap order={order} />}
      onBack={trip.goBack}
      footer={
        <>
          {trip.phase === 'ended' && <Button {...trip.nextAction} />}
          <Row wrap>
            <Button
              fill
              variant="link"
              label={t('orders.details')}
              onPress={trip.openDetails}
            />
            {trip.canCancel && <CancelAction order={order} />}
          </Row>
        </>
      }
    >
      <Row spread wrap>
        <Text role="heading" aria-live="polite" variant="heading">
          {trip.title}
        </Text>
        {trip.eta && (
          <Text weight="semibold" color="link">
            {trip.eta}
          </Text>
        )}
      </Row>
      {trip.isReconnecting && (
        <Notice
          tone="warning"
          icon="sync"
          text={t(
            order.driverPosition
              ? 'trip.lastKnownPosition'
              : 'trip.reconnecting',
          )}
        />
      )}
      <Panel order={order} />
    </MapFrame>
  );
}
