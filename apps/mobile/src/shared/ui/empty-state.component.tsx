import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../i18n';
import { createStyles } from '../theme';
import { Button } from './button.component';
import { Disc, Icon, type IconName } from './icon.component';
import { Stack } from './layout.component';
import { Skeleton } from './skeleton.component';
import { Heading, Hint } from './text.component';
import type { ControlProps } from './touchable.component';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  action?: ControlProps;
}

export function EmptyState({
  icon,
  title,
  text,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={4} style={styles.state}>
      <Disc size={64} color="accentHalo">
        <Icon name={icon} size={28} color="link" />
      </Disc>
      <Stack gap={1} style={styles.words}>
        <Heading centred>{title}</Heading>
        <Hint centred>{text}</Hint>
      </Stack>
      {action && <Button {...action} variant="secondary" />}
    </Stack>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      text={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export interface PendingQuery {
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Stands in for data that has not come: loading, offline or failed. */
export function QueryPlaceholder({
  query,
}: {
  query: PendingQuery;
}): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.paused.title')}
        text={t('common.paused.text')}
      />
    );
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton height={72} count={3} />
  );
}

const useStyles = createStyles(({ space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space(4),
  },
  words: { alignSelf: 'stretch' },
}));
