import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';

export function DeviceMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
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

const useStyles = createStyles(({ colors, radius }) => ({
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
