import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { Icon, Text } from '../ui';
import type { DoorPin } from './map.types';

export function DeviceMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

export function DoorMark({ sign, icon, isChosen }: DoorPin): ReactElement {
  const styles = useStyles();
  const ink = isChosen ? 'onButton' : 'link';
  return (
    <View style={styles.doorTarget}>
      <View style={[styles.door, isChosen && styles.chosenDoor]}>
        {sign ? (
          <Text variant="caption" weight="semibold" color={ink}>
            {sign}
          </Text>
        ) : (
          <Icon name={icon} size={15} color={ink} />
        )}
      </View>
    </View>
  );
}

/** A van from above, heading north. */
export function VanMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.van}>
      <View style={styles.windscreen} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, touchTarget }) => ({
  halo: {
    padding: 11,
    borderRadius: radius.round,
    backgroundColor: colors.accentHalo,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onButton,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  doorTarget: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  door: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.button,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  chosenDoor: { backgroundColor: colors.button },
  van: {
    width: 16,
    height: 30,
    borderRadius: 3,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.text,
  },
  windscreen: {
    height: 5,
    marginTop: 5,
    marginHorizontal: 1.5,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.mapWater,
  },
}));
