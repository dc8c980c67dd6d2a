import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '@/api/queryKeys';
import { EmptyState, Screen, ScreenHeader, SearchField } from '@/components';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';
import { PREFIX_SEARCH_MIN_LENGTH, useSearchText } from '@/hooks/useSearchText';

import { AddByIdSheet } from './AddByIdSheet';
import { NetworkUserList } from './NetworkUserList';

export function UserSearchScreen() {
  const { t } = useTranslation();
  const [isIdSheetOpen, setIsIdSheetOpen] = useState(false);
  const { text, setText, searchText } = useSearchText({ minLength: PREFIX_SEARCH_MIN_LENGTH });
  const query = usePaginatedQuery({
    queryKey: [...queryKeys.userSearch, searchText],
    path: '/users/search',
    params: { query: { q: searchText } },
    enabled: searchText !== '',
  });

  return (
    <>
      <Screen
        scroll={!searchText}
        header={
          <>
            <ScreenHeader title={t('network.search.screenTitle')} />
            <View className="px-4 pb-2 pt-1">
              <SearchField
                autoFocus
                autoCapitalize="words"
                placeholder={t('network.search.title')}
                value={text}
                onChangeText={setText}
              />
            </View>
          </>
        }
      >
        {searchText ? (
          <NetworkUserList
            query={query}
            source="search"
            addTitle={t('common.add')}
            empty={
              <EmptyState
                icon="search"
                title={t('network.search.noMatchTitle')}
                message={t('network.search.noMatchMessage')}
                secondaryAction={{
                  title: t('network.addById.title'),
                  icon: 'keypad',
                  onPress: () => setIsIdSheetOpen(true),
                }}
              />
            }
          />
        ) : (
          <EmptyState
            icon="people"
            title={t('network.search.promptTitle')}
            message={t('network.search.promptMessage')}
          />
        )}
      </Screen>
      <AddByIdSheet visible={isIdSheetOpen} onClose={() => setIsIdSheetOpen(false)} />
    </>
  );
}
