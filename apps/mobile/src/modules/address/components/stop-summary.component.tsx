import type { PlacedStop, StopRole } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { Row, Stack, StopMark, Text } from '../../../shared/ui';
import {
  detailsOf,
  joinParts,
  localityOf,
  writeAddress,
} from '../rules/address-text';

interface StopSummaryProps {
  role: StopRole;
  stop: PlacedStop;
}

/** Everything that the driver will be told of a stop. */
export function StopSummary({ role, stop }: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { place } = stop;
  const details = detailsOf(stop, useFormat());
  return (
    <Row gap={3}>
      <StopMark role={role} />
      <Stack fill>
        <Text variant="detail" color="textSecondary">
          {joinParts([t(`common.stops.${role}`), localityOf(place)])}
        </Text>
        <Text weight="semibold">{writeAddress(place)}</Text>
        {!!details && <Text variant="detail">{details}</Text>}
      </Stack>
    </Row>
  );
}
