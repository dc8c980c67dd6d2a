import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Icon, Screen, ScreenHeader, Text, UsageMeter } from '@/components';
import { usePaywall } from '@/features/subscription/usePaywall';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSummary } from '@/hooks/useSummary';

import { PlaceList } from './PlaceList';
import { PlaceTile } from './PlaceTile';
import { usePlaces } from './usePlaces';

const openPlaceSearch = () => router.navigate('/places/add');

function PlacesIllustration() {
  return (
    <View className="flex-row items-center gap-2 py-2">
      <PlaceTile icon="business" rotation={200} />
      <PlaceTile icon="location" size={84} />
      <PlaceTile icon="airplane" rotation={80} />
    </View>
  );
}

function PrivacyNote() {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center justify-center gap-1.5 px-4">
      <Icon name="lock-closed" size={13} tone="secondary" />
      <Text variant="caption" tone="secondary" className="shrink">
        {t('places.privacyNote')}
      </Text>
    </View>
  );
}

export function PlacesScreen() {
  const { t } = useTranslation();
  const { plan, freePlanLimits } = useCurrentUser();
  const { openPaywall } = usePaywall();
  const isOffline = useIsOffline();
  const summary = useSummary().data;
  const query = usePlaces();
  const placeCount = query.hasNextPage && summary ? summary.placeCount : query.items.length;
  const limit = freePlanLimits.placeCount;
  const isEmpty = query.data !== undefined && placeCount === 0;

  function addPlace() {
    if (plan === 'free' && placeCount >= limit) openPaywall('places', openPlaceSearch);
    else openPlaceSearch();
  }

  const addButtonProps = { icon: 'add', disabled: isOffline, onPress: addPlace };

  return (
    <Screen
      scroll={false}
      offlineMessage={t('places.offline')}
      header={
        <ScreenHeader
          title={t('places.title')}
          actions={!isEmpty && <Button size="small" title={t('common.add')} {...addButtonProps} />}
        />
      }
    >
      <PlaceList
        query={query}
        header={
          plan === 'free' &&
          placeCount > 0 && (
            <UsageMeter
              label={t('places.usage', { used: placeCount, count: limit })}
              value={placeCount}
              max={limit}
              action={{
                title: t('places.goUnlimited'),
                disabled: isOffline,
                onPress: () => openPaywall('places'),
              }}
            />
          )
        }
        footer={placeCount > 0 && <PrivacyNote />}
        empty={
          <EmptyState
            illustration={<PlacesIllustration />}
            title={t('places.emptyTitle')}
            message={t('places.emptyMessage')}
            action={{ title: t('places.add.title'), ...addButtonProps }}
          />
        }
      />
    </Screen>
  );
}
