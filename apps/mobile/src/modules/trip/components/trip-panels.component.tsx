import { timing, type Order } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../shared/theme';
import { Countdown, Divider, Hint, Row } from '../../../shared/ui';
import {
  BothStops,
  ContactButtons,
  CorrectableStop,
  DriverSummary,
  PaymentResult,
  ReportedProblem,
  SupportNotice,
  WaitingClock,
} from '../../orders';
import { canRetry } from '../rules/phase';

export const tripPanels = { matching: Matching, live: Live, ended: Ended };

function Matching({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Row gap={3}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Hint>{t('trip.matching')}</Hint>
      </Row>
      <Countdown endsAt={order.matchingEndsAt} totalS={timing.matchingS} />
      <Divider />
      <BothStops trip={order} />
    </>
  );
}

function Live({ order }: { order: Order }): ReactElement {
  const { status, driver, driverPosition, pickedUpAt } = order;
  const waiting = status === 'arrived' && driverPosition?.waiting;
  const nextStop = pickedUpAt ? 'dropoff' : 'pickup';
  return (
    <>
      <ReportedProblem order={order} />
      {waiting && <WaitingClock {...order} waiting={waiting} />}
      {driver && <DriverSummary driver={driver} />}
      <ContactButtons order={order} />
      <CorrectableStop key={nextStop} order={order} role={nextStop} />
    </>
  );
}

function Ended({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {order.pickedUpAt && <SupportNotice text={t('trip.goodsAboard')} />}
      {canRetry(order) && (
        <Hint>
          {t(order.driverFellSilent ? 'trip.silentHint' : 'trip.retryHint')}
        </Hint>
      )}
      <BothStops trip={order} />
      <Divider />
      <PaymentResult order={order} />
    </>
  );
}
