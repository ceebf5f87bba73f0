import type { StopRole } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';

interface StopMarkProps {
  role: StopRole;
  /** Larger and outlined, to stand out on the map. */
  outlined?: boolean;
}

/** The pickup's green dot or the drop-off's dark square. */
export function StopMark({ role, outlined }: StopMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles[role], outlined ? styles.outlined : styles.plain]} />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  pickup: { borderRadius: radius.round, backgroundColor: colors.success },
  dropoff: { borderRadius: 3, backgroundColor: colors.text },
  plain: { width: 10, height: 10 },
  outlined: { width: 18, height: 18, borderWidth: 3, borderColor: colors.card },
}));
