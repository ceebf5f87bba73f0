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
import { useIsLive } from '../../../shared/hooks/use-is-live.hook';
import { Notice, Row, Text } from '../../../shared/ui';
import { stageOf } from '../../orders';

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
  const staleText =
    isLive && !isHeard && !order.pickedUpAt
      ? 'trip.silent'
      : 'trip.lastKnownPosition';
  const isDriving = status === 'accepted' || status === 'picked_up';
  const etaS = driverPosition?.etaS;

  return (
    <>
      <Row spread wrap>
        <Text role="heading" aria-live="polite" variant="heading">
          {t(`orders.stages.${stageOf(order)}`)}
        </Text>
        {isCurrent && isDriving && typeof etaS === 'number' && (
          <Text weight="semibold" color="link">
            {t(`trip.eta.${status}`, { time: format.duration(etaS) })}
          </Text>
        )}
      </Row>
      {!isCurrent && isActiveStatus(status) && (
        <Notice
          tone="warning"
          icon="sync"
          text={t(driverPosition ? staleText : 'trip.reconnecting')}
        />
      )}
    </>
  );
}
