import type { ReactElement } from 'react';
import { ErrorState } from './empty-state.component';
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
  return query.error || query.isPaused ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton height={72} count={3} />
  );
}
