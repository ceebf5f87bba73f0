import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MapFrame, Row } from '../../../../shared/ui';
import { CancelAction, SupportButton, withOrder } from '../../../orders';
import { TripMap } from '../../components/trip-map.component';
import { TripPanel } from '../../components/trip-panel.component';
import { useTripViewModel } from './trip.view-model';

export const TripScreen = withOrder(Trip);

function Trip({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const trip = useTripViewModel(order);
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
      <TripPanel order={order} />
    </MapFrame>
  );
}
