import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

/** The number of search results, or the empty state when there is none. */
export function SearchSummary({ resultCount, onClearSearch, onStartSelection }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (resultCount === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('links.search.emptyTitle')}
        message={t('links.search.emptyMessage')}
        secondaryAction={{ title: t('links.search.clear'), onPress: onClearSearch }}
        className="mt-1"
      />
    );
  }
  return (
    <SectionHeader
      variant="label"
      title={t('links.found', { count: resultCount })}
      action={{ title: t('links.actions.select'), disabled: isOffline, onPress: onStartSelection }}
      className="pt-2.5"
    />
  );
}
