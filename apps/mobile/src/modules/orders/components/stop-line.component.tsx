import type { Stop, StopRole } from '@cargo-ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { createStyles } from '../../../shared/theme';
import { Hint, Row, Stack, StopMark, Text } from '../../../shared/ui';
import { describeEntrance, joinParts } from '../../address';

interface StopLineProps {
  role: StopRole;
  stop: Stop;
  /** Adds the door, unit, note and contact. */
  detailed?: boolean;
  action?: ReactNode;
  children?: ReactNode;
}

export function StopLine({
  role,
  stop,
  detailed,
  action,
  children,
}: StopLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { town, entrance, unit, note, contactName, contactPhone } = stop;
  const address = joinParts(
    [stop.address, town && !stop.address.includes(town) && town],
    ', ',
  );
  const details = [
    entrance && describeEntrance(t, entrance),
    unit && t('orders.unit', { unit }),
    note,
    contactName,
    contactPhone && format.phone(contactPhone),
  ].filter(Boolean);
  return (
    <Row gap={3} style={styles.stop}>
      <Stack style={styles.mark}>
        <StopMark role={role} />
      </Stack>
      <Stack fill>
        <Text aria-label={`${t(`common.stops.${role}`)}: ${address}`}>
          {address}
        </Text>
        {detailed && details.length > 0 && (
          <Hint selectable>{details.join('\n')}</Hint>
        )}
        {children}
      </Stack>
      {action}
    </Row>
  );
}

export function BothStops({
  trip,
}: {
  trip: Record<StopRole, Stop>;
}): ReactElement {
  return (
    <Stack gap={2}>
      <StopLine role="pickup" stop={trip.pickup} />
      <StopLine role="dropoff" stop={trip.dropoff} />
    </Stack>
  );
}

const useStyles = createStyles(({ space }) => ({
  stop: { alignItems: 'flex-start' },
  mark: { paddingTop: space(1.5) },
}));
