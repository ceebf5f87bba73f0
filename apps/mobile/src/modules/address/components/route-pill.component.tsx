import type { Place } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Icon, StopMark, Text, Touchable } from '../../../shared/ui';
import { useBookingFlow } from '../hooks/use-booking-flow.hook';
import { writeAddress } from '../rules/address-text';

/** Where the route starts, floating over a map. A tap opens it for editing. */
export function RoutePill({ pickup }: { pickup: Place }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flow = useBookingFlow();
  const address = writeAddress(pickup);
  return (
    <Touchable
      label={`${t('common.stops.pickup')}: ${address}`}
      onPress={() => flow.edit('pickup')}
      style={styles.pill}
    >
      <StopMark role="pickup" />
      <Text variant="detail" weight="medium">
        {address}
      </Text>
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
}));
