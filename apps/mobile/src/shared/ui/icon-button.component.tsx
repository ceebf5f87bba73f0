import type { ReactElement } from 'react';
import { createStyles, type ColorRole } from '../theme';
import { Icon, type IconName } from './icon.component';
import { Touchable, type ControlProps } from './touchable.component';

interface IconButtonProps extends ControlProps {
  icon: IconName;
  color?: ColorRole;
  /** On a raised disc, for use over the map. */
  floating?: boolean;
}

export function IconButton({
  icon,
  color,
  floating,
  ...control
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...control}
      style={[styles.button, floating && styles.floating]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  floating: {
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
}));
