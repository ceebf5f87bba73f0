import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../theme';
import { coverTappedSpot } from './tap-guard.component';

export interface ControlProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

type TouchableProps = ControlProps &
  Omit<PressableProps, keyof ControlProps | 'style'> & {
    style?: StyleProp<ViewStyle>;
    /** For a control that nobody means to tap twice in a row. */
    once?: boolean;
  };

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  label,
  onPress,
  disabled,
  style,
  once,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      aria-label={label}
      disabled={disabled}
      onPress={event => {
        if (once) coverTappedSpot(event);
        onPress();
      }}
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
