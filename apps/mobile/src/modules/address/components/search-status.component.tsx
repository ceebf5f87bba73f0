import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../../shared/i18n';
import { EmptyState, Notice } from '../../../shared/ui';
import type { PlaceSearch } from '../hooks/use-place-search.hook';

/** Says why the list is short or empty. It stands below the rows, so that they never move. */
export function SearchStatus({ search }: { search: PlaceSearch }): ReactNode {
  const { t } = useTranslation();

  if (search.isPaused)
    return <Notice tone="neutral" text={t('address.search.offline')} />;
  if (search.error) {
    return (
      <Notice
        tone="danger"
        text={errorText(search.error)}
        action={{ label: t('common.retry'), onPress: search.retry }}
      />
    );
  }
  if (search.notice)
    return <Notice tone="warning" text={t('address.shortLink')} />;
  if (search.options.length > 0) return null;

  const state = search.text.trim() ? 'nothingFound' : 'start';
  return (
    <EmptyState
      icon="search"
      title={t(`address.search.${state}.title`)}
      text={t(`address.search.${state}.text`)}
    />
  );
}
