import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { errorText } from '../i18n';
import { QueryPlaceholder } from './empty-state.component';
import { Notice } from './notice.component';
import { useScreenStyles } from './screen.component';
import { Skeleton } from './skeleton.component';

interface PagedListProps<Item> {
  /** With its pages flattened by `select`. */
  query: UseInfiniteQueryResult<Item[]>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A screen's list, which loads more at its end and refreshes when pulled. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useScreenStyles();
  const [pulled, setPulled] = useState(false);

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const failure = (onPress: () => void): ReactElement => (
    <Notice
      tone="danger"
      text={errorText(query.error)}
      action={{ label: t('common.retry'), onPress }}
    />
  );

  return (
    <FlatList
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={styles.content}
      refreshing={pulled && !query.isPaused}
      onRefresh={refresh}
      onEndReached={query.isError ? undefined : loadMore}
      ListEmptyComponent={
        query.data ? empty : <QueryPlaceholder query={query} />
      }
      ListHeaderComponent={query.isRefetchError ? failure(refresh) : null}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Skeleton height={72} />
        ) : (
          <>{query.isFetchNextPageError && failure(loadMore)}</>
        )
      }
    />
  );
}
