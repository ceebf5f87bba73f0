import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Disc, Icon } from './icon.component';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
}

export function Avatar({ name, uri, size = 56 }: AvatarProps): ReactElement {
  return (
    <Disc size={size}>
      <Icon name="person" size={size / 2} color="textSecondary" />
      {!!uri && (
        <Image
          accessible
          aria-label={name}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Disc>
  );
}
