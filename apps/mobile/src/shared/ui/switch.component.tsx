import type { ReactElement } from 'react';
import { Switch as NativeSwitch, View } from 'react-native';
import { createStyles, useTheme } from '../theme';
import { Touchable } from './touchable.component';

interface SwitchProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch, inside a target large enough for a thumb. */
export function Switch({
  value,
  onChange,
  ...control
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // react-native-web reads the second name for a switch that is on.
  const thumb = {
    thumbColor: colors.onButton,
    activeThumbColor: colors.onButton,
  };
  return (
    <Touchable
      {...control}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.picture}>
        <NativeSwitch
          {...thumb}
          value={value}
          trackColor={{ true: colors.button, false: colors.textSecondary }}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ space }) => ({
  target: {
    marginLeft: space(2),
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: { pointerEvents: 'none' },
}));
