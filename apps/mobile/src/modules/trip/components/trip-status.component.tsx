import {
  isActiveStatus,
  silence,
  timing,
  type Order,
} from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { useIsWithin } from '../../../shared/hooks/use-countdown.hook';
import { useIsLive } from '../../../core/realtime/socket';
import { Heading, Notice, Row, Text } from '../../../shared/ui';
import { stageOf } from '../../orders';
import { stalenessOf } from '../rules/phase';

/** The stage and the ETA, or a warning where they may be out of date. */
export function TripStatus({ order }: { order: Order }): ReactElement {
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
