import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../theme';

export interface ControlProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

type TouchableProps = ControlProps &
  Omit<PressableProps, keyof ControlProps | 'style'> & {
    style?: StyleProp<ViewStyle>;
  };

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  label,
  onPress,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ touchTarget }) => ({
  target: { minWidth: touchTarget, minHeight: touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
