import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createStyles } from '../theme';
import { Icon } from './icon.component';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
}

export function Avatar({ name, uri, size = 56 }: AvatarProps): ReactElement {
  return (
    <View style={[useStyles().disc, { width: size, height: size }]}>
      <Icon name="person" size={size / 2} color="textSecondary" />
      {!!uri && (
        <Image
          accessible
          aria-label={name}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
}));
