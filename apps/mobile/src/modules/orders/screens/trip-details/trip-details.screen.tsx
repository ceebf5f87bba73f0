import type { Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapView } from '../../../../shared/map';
import { Button, Card, Row, Screen } from '../../../../shared/ui';
import { ContactButtons } from '../../components/contact-buttons.component';
import {
  DriverSummary,
  VehicleLine,
} from '../../components/driver-summary.component';
import { OrderSummary } from '../../components/order-summary.component';
import { RatingSummary } from '../../components/rating-summary.component';
import { Receipt } from '../../components/receipt.component';
import {
  ReportedProblem,
  SupportButton,
} from '../../components/support.component';
import { Timeline } from '../../components/timeline.component';
import { withOrder } from '../../components/with-order.component';
import { tripScene } from '../../rules/trip-scene';
import { useStyles } from './trip-details.style';
import { useTripDetailsViewModel } from './trip-details.view-model';

export const TripDetailsScreen = withOrder(TripDetails);

function TripDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mainAction, rate, goBack } = useTripDetailsViewModel(order);
  return (
    <Screen
      title={t('orders.details')}
      onBack={goBack}
      footer={<Button {...mainAction} />}
    >
      <View style={styles.snapshot}>
        <MapView {...tripScene(order)} interactive={false} />
      </View>
      <ReportedProblem order={order} />
      <OrderSummary detailed order={order} />
      {order.driver && (
        <Card>
          <DriverSummary driver={order.driver} />
          <ContactButtons order={order} />
        </Card>
      )}
      {!order.driver && order.vehicle && (
        <Card>
          <VehicleLine vehicle={order.vehicle} />
        </Card>
      )}
      <Receipt order={order} />
      {order.status === 'delivered' && (
        <RatingSummary order={order} onRate={rate} />
      )}
      <Timeline order={order} />
      <Row>
        <SupportButton />
      </Row>
    </Screen>
  );
}
