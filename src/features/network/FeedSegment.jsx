import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '@/api/queryKeys';
import { Card, EmptyState, PaginatedList, UserRow } from '@/components';
import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import { PublicLinkRow } from '@/features/links/PublicLinkRow';
import { useFormatters } from '@/hooks/useFormatters';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

import { openProfile } from './openProfile';

const getLinkId = (item) => item.link.id;

/** @param {{ item: import('@/api/schema').components['schemas']['FeedItem'] }} props */
function FeedCard({ item: { owner, link, publishedAt } }) {
  const { formatRelativeTime } = useFormatters();

  return (
    <Card className="gap-2.5 p-3.5">
      <UserRow
        user={owner}
        detail={formatRelativeTime(publishedAt)}
        chevron={false}
        onPress={() => openProfile(owner.shortId)}
        className="p-0"
      />
      <View className="overflow-hidden rounded-input bg-surface-muted">
        <PublicLinkRow link={link} accessory={<BookmarkButton link={link} />} />
      </View>
    </Card>
  );
}

export function FeedSegment({ header }) {
  const { t } = useTranslation();
  const query = usePaginatedQuery({
    queryKey: queryKeys.feed,
    path: '/network/feed',
    subscribed: useIsFocused(),
  });

  return (
    <PaginatedList
      query={query}
      variant="cards"
      header={header}
      keyExtractor={getLinkId}
      renderItem={({ item }) => <FeedCard item={item} />}
      empty={
        <EmptyState
          icon="newspaper"
          title={t('network.feed.emptyTitle')}
          message={t('network.feed.emptyMessage')}
          action={{
            title: t('network.scanCode'),
            icon: 'scan',
            onPress: () => router.navigate('/scan'),
          }}
        />
      }
    />
  );
}
