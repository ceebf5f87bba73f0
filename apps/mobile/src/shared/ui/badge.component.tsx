import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, tones, useTheme, type Tone } from '../theme';
import { Text } from './text.component';

interface BadgeProps {
  text: string;
  tone?: Tone;
}

export function Badge({ text, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = tones[tone];
  return (
    <View style={[useStyles().badge, { backgroundColor: colors[fill] }]}>
      <Text variant="caption" weight="semibold" color={ink}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius, space }) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space(2.5),
    paddingVertical: space(1),
    borderRadius: radius.card,
  },
}));
