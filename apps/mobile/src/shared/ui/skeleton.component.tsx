import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { Stack } from './layout.component';

interface SkeletonProps {
  height: number;
  count?: number;
}

/** Holds the place of what is loading, so that nothing jumps when it comes. */
export function Skeleton({ height, count = 1 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap={2}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  block: { borderRadius: radius.card, backgroundColor: colors.muted },
}));
