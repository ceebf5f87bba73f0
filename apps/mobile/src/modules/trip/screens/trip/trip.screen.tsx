import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../../../navigation/routes';
import { Button, MapFrame, Row } from '../../../../shared/ui';
import { CancelAction, SupportButton, WithOrder } from '../../../orders';
import { EndedPanel } from '../../components/ended-panel.component';
import { LivePanel } from '../../components/live-panel.component';
import { MatchingPanel } from '../../components/matching-panel.component';
import { TripMap } from '../../components/trip-map.component';
import { TripStatus } from '../../components/trip-status.component';
import { useTripViewModel } from './trip.view-model';

const panels = { matching: MatchingPanel, live: LivePanel, ended: EndedPanel };

export function TripScreen({ route }: StackScreenProps<'Trip'>): ReactElement {
  return (
    <WithOrder {...route.params}>
      {order => <Trip key={order.id} order={order} />}
    </WithOrder>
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
      panelKey={trip.phase}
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
            <SupportButton />
            {trip.canCancel && <CancelAction order={order} />}
          </Row>
        </>
      }
    >
      <TripStatus order={order} />
      <Panel order={order} />
    </MapFrame>
  );
}
