import type { Place, StopRole } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Icon, Row, StopMark, Text, Touchable } from '../../../shared/ui';
import { useBookingFlow } from '../hooks/use-booking-flow.hook';
import { joinParts, writeAddress } from '../rules/address-text';

interface RoutePillProps {
  pickup: Place;
  dropoff?: Place;
}

/** The chosen stops, floating over a map. A tap opens them for editing. */
export function RoutePill({ pickup, dropoff }: RoutePillProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flow = useBookingFlow();

  const spoken = (role: StopRole, place: Place): string =>
    `${t(`common.stops.${role}`)}: ${writeAddress(place)}`;

  const drawn = (role: StopRole, place: Place): ReactElement => (
    <Row gap={0} style={styles.shrinking}>
      <StopMark role={role} />
      <Text variant="detail" weight="medium">
        {writeAddress(place)}
        {role === 'pickup' && dropoff && '\u00a0→'}
      </Text>
    </Row>
  );

  return (
    <Touchable
      label={joinParts(
        [spoken('pickup', pickup), dropoff && spoken('dropoff', dropoff)],
        ', ',
      )}
      onPress={() => flow.edit(dropoff ? 'dropoff' : 'pickup')}
      style={styles.pill}
    >
      <Row wrap gap={0} style={styles.shrinking}>
        {drawn('pickup', pickup)}
        {dropoff && drawn('dropoff', dropoff)}
      </Row>
      <Icon name="create-outline" size={18} color="link" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space(2),
    maxWidth: '100%',
    paddingHorizontal: space(3.5),
    paddingVertical: space(1),
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  shrinking: { flexShrink: 1, columnGap: space(1.5) },
}));
