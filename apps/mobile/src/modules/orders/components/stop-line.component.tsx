import type { Stop, StopRole } from '@cargo-ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/format';
import { createStyles } from '../../../shared/theme';
import { Row, Stack, StopMark, Text } from '../../../shared/ui';

interface StopLineProps {
  role: StopRole;
  stop: Stop;
  /** Adds the unit, note and contact. */
  detailed?: boolean;
  action?: ReactNode;
}

export function StopLine({
  role,
  stop,
  detailed,
  action,
}: StopLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { address, unit, note, contactPhone } = stop;
  const details = [
    unit && t('orders.unit', { unit }),
    note,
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
          <Text selectable variant="detail" color="textSecondary">
            {details.join('\n')}
          </Text>
        )}
      </Stack>
      {action}
    </Row>
  );
}

interface BothStopsProps {
  trip: Record<StopRole, Stop>;
  detailed?: boolean;
}

export function BothStops({ trip, detailed }: BothStopsProps): ReactElement {
  return (
    <Stack gap={2}>
      <StopLine role="pickup" stop={trip.pickup} detailed={detailed} />
      <StopLine role="dropoff" stop={trip.dropoff} detailed={detailed} />
    </Stack>
  );
}

const useStyles = createStyles(({ space }) => ({
  stop: { alignItems: 'flex-start' },
  mark: { paddingTop: space(1.5) },
}));
