import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Screen, ScreenHeader, SearchField } from '@/components';
import { PREFIX_SEARCH_MIN_LENGTH, useSearchText } from '@/hooks/useSearchText';

import { PlaceSearchResults } from './PlaceSearchResults';

export function AddPlaceScreen() {
  const { t } = useTranslation();
  const { text, setText, searchText } = useSearchText({ minLength: PREFIX_SEARCH_MIN_LENGTH });

  return (
    <Screen
      scroll={!searchText}
      header={
        <>
          <ScreenHeader title={t('places.add.title')} />
          <View className="px-4 pb-2 pt-1">
            <SearchField
              autoFocus
              placeholder={t('places.add.placeholder')}
              value={text}
              onChangeText={setText}
            />
          </View>
        </>
      }
    >
      {searchText ? (
        <PlaceSearchResults searchText={searchText} onSaved={() => router.dismissTo('/places')} />
      ) : (
        <EmptyState
          icon="earth"
          title={t('places.add.promptTitle')}
          message={t('places.add.promptMessage')}
        />
      )}
    </Screen>
  );
}
