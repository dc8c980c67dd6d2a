import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Screen, ScreenHeader, SearchField, SegmentedControl } from '@/components';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSummary } from '@/hooks/useSummary';

import { AddByIdSheet } from './AddByIdSheet';
import { AddedMeSegment } from './AddedMeSegment';
import { ContactsSegment } from './ContactsSegment';
import { FeedSegment } from './FeedSegment';
import { OfflineScanList } from './OfflineScanList';
import { useOfflineScanStore } from './useOfflineScanStore';
import { ViewedMeSegment } from './ViewedMeSegment';

const SEGMENTS = ['feed', 'contacts', 'addedMe', 'viewedMe'];

function LookupFields({ onTypeId }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const idLabel = t('network.addById.title');

  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      <SearchField
        placeholder={t('network.search.title')}
        onPress={() => router.navigate('/search')}
        className={isNarrow ? 'flex-1' : 'grow'}
      />
      {isNarrow ? (
        <IconButton icon="keypad" label={idLabel} onPress={onTypeId} />
      ) : (
        <SearchField icon="keypad" placeholder={idLabel} onPress={onTypeId} className="grow" />
      )}
    </View>
  );
}

export function NetworkScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const segment = SEGMENTS.includes(params.segment) ? params.segment : 'feed';
  const unseenCount = useSummary().data?.unseenAddedMeCount ?? 0;
  const hasOfflineScans = useOfflineScanStore((state) => state.scans.length > 0);
  const offlineScanList = hasOfflineScans && <OfflineScanList />;
  const [isIdSheetOpen, setIsIdSheetOpen] = useState(false);

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          leading="none"
          title={t('network.title')}
          actions={
            <IconButton
              icon="bookmark-outline"
              label={t('bookmarks.title')}
              onPress={() => router.navigate('/bookmarks')}
            />
          }
        />
      }
    >
      <View className="gap-3 px-4 pb-2 pt-1">
        <LookupFields onTypeId={() => setIsIdSheetOpen(true)} />
        <SegmentedControl
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
          segments={SEGMENTS.map((value) => ({
            value,
            label: t(`network.segments.${value}`),
            badgeCount: value === 'addedMe' ? unseenCount : 0,
          }))}
        />
      </View>
      {segment === 'feed' && <FeedSegment header={offlineScanList} />}
      {segment === 'contacts' && <ContactsSegment header={offlineScanList} />}
      {segment === 'addedMe' && <AddedMeSegment unseenCount={unseenCount} />}
      {segment === 'viewedMe' && <ViewedMeSegment />}
      <AddByIdSheet visible={isIdSheetOpen} onClose={() => setIsIdSheetOpen(false)} />
    </Screen>
  );
}
