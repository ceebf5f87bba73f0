import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState } from './empty-state.component';
import { Skeleton } from './skeleton.component';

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
