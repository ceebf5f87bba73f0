import {
  isActiveStatus,
  silence,
  timing,
  type Order,
} from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsLive } from '../../../core/realtime/socket';
import { useFormat } from '../../../shared/format';
import { useIsWithin } from '../../../shared/hooks/use-countdown.hook';
import { useTheme } from '../../../shared/theme';
import {
  Countdown,
  Divider,
  Heading,
  Hint,
  Notice,
  Row,
  Text,
} from '../../../shared/ui';
import {
  BothStops,
  ContactButtons,
  CorrectableStop,
  DriverSummary,
  PaymentResult,
  ReportedProblem,
  stageOf,
  SupportNotice,
  WaitingClock,
} from '../../orders';
import { canRetry, phases, stalenessOf } from '../rules/phase';

const bodies = { matching: Matching, live: Live, ended: Ended };

export function TripPanel({ order }: { order: Order }): ReactElement {
  const Body = bodies[phases[order.status]];
  return (
    <>
      <Status order={order} />
      <Body order={order} />
    </>
  );
}

/** The stage and the ETA, or a warning where they may be out of date. */
function Status({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, driverPosition } = order;
  // Either phone may be the one that has lost its link.
  const fixIsFresh = useIsWithin(timing.fixLifetimeS, driverPosition?.at);
  const isLive = useIsLive();
  const isCurrent = isLive && fixIsFresh;
  const isHeard = useIsWithin(silence.allowedS, driverPosition?.at);
  const staleness = stalenessOf(order, isLive && !isHeard);
  const isDriving = status === 'accepted' || status === 'picked_up';
  const etaS = driverPosition?.etaS;

  return (
    <>
      <Row spread wrap>
        <Heading aria-live="polite">
          {t(`orders.stages.${stageOf(order)}`)}
        </Heading>
        {isCurrent && isDriving && typeof etaS === 'number' && (
          <Text weight="semibold" color="link">
            {t(`trip.eta.${status}`, { time: format.duration(etaS) })}
          </Text>
        )}
      </Row>
      {!isCurrent && isActiveStatus(status) && (
        <Notice tone="warning" icon="sync" text={t(`trip.${staleness}`)} />
      )}
    </>
  );
}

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
