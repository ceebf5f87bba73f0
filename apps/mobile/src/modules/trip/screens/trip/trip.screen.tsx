import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MapFrame, Row } from '../../../../shared/ui';
import { CancelAction, SupportButton, withOrder } from '../../../orders';
import { TripMap } from '../../components/trip-map.component';
import { tripPanels } from '../../components/trip-panels.component';
import { TripStatus } from '../../components/trip-status.component';
import { useTripViewModel } from './trip.view-model';

export const TripScreen = withOrder(Trip);

function Trip({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const trip = useTripViewModel(order);
  const Panel = tripPanels[trip.phase];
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
