import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, useTheme, type ColorRole } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface DiscProps extends Pick<ViewProps, 'children'> {
  size: number;
  color?: ColorRole;
}

/** A round ground for an icon or a photo. */
export function Disc({
  size,
  color = 'muted',
  children,
}: DiscProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const shape = { width: size, height: size, backgroundColor };
  return <View style={[useStyles().disc, shape]}>{children}</View>;
}

const useStyles = createStyles(({ radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
}));
