import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStyles, useTheme, type ColorRole } from '../theme';
import { Icon, type IconName } from './icon.component';
import { useIsResting } from './tap-guard.component';
import { Text } from './text.component';
import { Touchable, type ControlProps } from './touchable.component';

const inkOfVariant = {
  primary: 'onButton',
  secondary: 'link',
  danger: 'onButton',
  link: 'link',
  dangerLink: 'dangerText',
} satisfies Record<string, ColorRole>;

export interface ButtonProps extends ControlProps {
  variant?: keyof typeof inkOfVariant;
  icon?: IconName;
  loading?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
  /** It costs money or cannot be undone, so it rests when it appears or its label changes. */
  guarded?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  loading,
  fill,
  guarded,
  disabled,
  ...control
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = inkOfVariant[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  const isResting = useIsResting(guarded ? control.label : undefined);
  return (
    <Touchable
      once
      {...control}
      aria-busy={loading}
      disabled={disabled || loading || isResting}
      style={[
        styles.button,
        !isLink && [styles.box, styles[variant]],
        fill && styles.fill,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        centred
        color={ink}
        variant={isLink ? 'detail' : 'body'}
        weight={isLink ? 'medium' : 'semibold'}
      >
        {control.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
  },
  box: {
    minHeight: space(13),
    paddingHorizontal: space(4),
    paddingVertical: space(2),
    borderRadius: radius.button,
  },
  fill: { flexGrow: 1 },
  primary: { backgroundColor: colors.button },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.dangerButton },
}));
