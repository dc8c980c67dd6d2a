import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import { EmptyState, PaginatedList, Screen, ScreenHeader } from '@/components';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

import { BookmarkCard } from './BookmarkCard';

export function BookmarksScreen() {
  const { t } = useTranslation();
  const query = usePaginatedQuery({ queryKey: queryKeys.bookmarks, path: '/bookmarks' });

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('bookmarks.title')} />}>
      <PaginatedList
        query={query}
        variant="cards"
        renderItem={({ item }) => <BookmarkCard bookmark={item} />}
        empty={
          <EmptyState
            icon="bookmark"
            title={t('bookmarks.emptyTitle')}
            message={t('bookmarks.emptyMessage')}
            action={{
              title: t('bookmarks.openFeed'),
              icon: 'people',
              onPress: () => router.dismissTo('/network?segment=feed'),
            }}
          />
        }
      />
    </Screen>
  );
}
