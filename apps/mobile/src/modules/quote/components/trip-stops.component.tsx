import {
  stopRoleSchema,
  type PlacedStop,
  type StopRole,
} from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { IconButton, Row, Stack } from '../../../shared/ui';
import { StopSummary, useBookingFlow } from '../../address';

/** Both stops as the driver will get them. A row opens its details, and its button another address. */
export function TripStops({
  stops,
}: {
  stops: Record<StopRole, PlacedStop>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flow = useBookingFlow();
  return (
    <Stack gap={0.5} style={styles.stops}>
      {stopRoleSchema.options.map(role => (
        <Row key={role} gap={1}>
          <Stack fill>
            <StopSummary
              compact
              role={role}
              stop={stops[role]}
              remark={
                stops[role].contactPhone ? undefined : t('quote.youAreContact')
              }
              onPress={() => flow.openDetails(role)}
            />
          </Stack>
          <IconButton
            icon="search-outline"
            color="link"
            label={t(`quote.change.${role}`)}
            onPress={() => flow.edit(role)}
          />
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ space }) => ({
  stops: {
    marginTop: -space(1),
    marginRight: -space(3),
    marginBottom: -space(1),
  },
}));
