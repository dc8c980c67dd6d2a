import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import { SectionHeader, ShareCodeEmptyState } from '@/components';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

import { NetworkUserList } from './NetworkUserList';

export function ViewedMeSegment() {
  const { t } = useTranslation();
  const query = usePaginatedQuery({
    queryKey: queryKeys.viewedMe,
    path: '/network/viewed-me',
    subscribed: useIsFocused(),
  });

  return (
    <NetworkUserList
      query={query}
      addTitle={t('common.add')}
      header={
        query.items.length > 0 && (
          <SectionHeader variant="label" title={t('network.viewedMe.period')} />
        )
      }
      empty={
        <ShareCodeEmptyState
          icon="eye"
          title={t('network.viewedMe.emptyTitle')}
          message={t('network.viewedMe.emptyMessage')}
        />
      }
    />
  );
}
