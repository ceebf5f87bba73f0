import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../format';
import { useCountdown } from '../hooks/use-countdown.hook';
import { createStyles } from '../theme';
import { Row } from './layout.component';
import { Text } from './text.component';

interface CountdownProps {
  /** By the server's clock. */
  endsAt: string;
  totalS: number;
}

/** A bar that drains, and the time left. */
export function Countdown({ endsAt, totalS }: CountdownProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const leftS = Math.min(useCountdown(Date.parse(endsAt)), totalS);
  return (
    <Row gap={3}>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * leftS) / totalS}%` }]} />
      </View>
      <Text role="timer" variant="heading" style={styles.figures}>
        {format.countdown(leftS)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  track: { flex: 1, borderRadius: radius.round, backgroundColor: colors.muted },
  bar: {
    height: space(1.5),
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  figures: { fontVariant: ['tabular-nums'] },
}));
