import type { Place, StopRole } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../../shared/theme';
import { Icon, Row, StopMark, Text, Touchable } from '../../../shared/ui';
import { writeAddress } from '../rules/address-text';

interface RoutePillProps {
  stops: { role: StopRole; place: Place }[];
}

/** The chosen stops, floating over a map. A tap on one opens it for editing. */
export function RoutePill({ stops }: RoutePillProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap={1.5} style={styles.pill}>
      {stops.map(({ role, place }, index) => (
        <Fragment key={role}>
          {index > 0 && (
            <Icon name="arrow-forward" size={14} color="textSecondary" />
          )}
          <Touchable
            label={`${t(`common.stops.${role}`)}: ${writeAddress(place)}`}
            onPress={() =>
              navigation.navigate(
                'AddressSearch',
                { field: role },
                { pop: true },
              )
            }
            style={styles.stop}
          >
            <StopMark role={role} />
            <Text variant="detail" weight="medium" numberOfLines={2}>
              {writeAddress(place)}
            </Text>
            {index === stops.length - 1 && (
              <Icon name="create-outline" size={18} color="link" />
            )}
          </Touchable>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space(3.5),
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  stop: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1.5),
  },
}));
