import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { createStyles, useTheme } from '../theme';
import { ListRow, type ListRowProps } from './list-row.component';
import { Touchable } from './touchable.component';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row that ends in the platform's switch, inside a target large enough for a thumb. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...row
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  // react-native-web reads the second name for a switch that is on.
  const thumb = {
    thumbColor: colors.onButton,
    activeThumbColor: colors.onButton,
  };
  const control = (
    <Touchable
      label={row.title}
      disabled={disabled}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.picture}>
        <Switch
          {...thumb}
          value={value}
          trackColor={{ true: colors.button, false: colors.textSecondary }}
        />
      </View>
    </Touchable>
  );
  return <ListRow {...row} actions={control} />;
}

const useStyles = createStyles(({ space }) => ({
  target: {
    marginLeft: space(2),
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: { pointerEvents: 'none' },
}));
