import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import { EmptyState, SearchField } from '@/components';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';
import { useSearchText } from '@/hooks/useSearchText';

import { NetworkUserList } from './NetworkUserList';

export function ContactsSegment({ header }) {
  const { t } = useTranslation();
  const { text, setText, searchText } = useSearchText();
  const query = usePaginatedQuery({
    queryKey: [...queryKeys.contacts, searchText],
    path: '/contacts',
    params: { query: { q: searchText || undefined } },
    subscribed: useIsFocused(),
  });
  const hasNoContacts = !text && !searchText && query.isSuccess && query.items.length === 0;

  return (
    <NetworkUserList
      query={query}
      header={
        hasNoContacts ? (
          header
        ) : (
          <>
            <SearchField
              icon="filter"
              placeholder={t('network.contacts.filter')}
              value={text}
              onChangeText={setText}
            />
            {!text && header}
          </>
        )
      }
      empty={
        searchText ? (
          <EmptyState
            icon="search"
            title={t('network.contacts.noMatchTitle')}
            message={t('network.contacts.noMatchMessage', { searchText })}
            secondaryAction={{
              title: t('network.contacts.clearFilter'),
              onPress: () => setText(''),
            }}
          />
        ) : (
          <EmptyState
            icon="people"
            title={t('network.contacts.emptyTitle')}
            message={t('network.contacts.emptyMessage')}
            action={{
              title: t('network.scanCode'),
              icon: 'scan',
              onPress: () => router.navigate('/scan'),
            }}
          />
        )
      }
    />
  );
}
