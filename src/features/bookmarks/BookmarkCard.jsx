import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Card,
  Icon,
  IconButton,
  IconCircle,
  ListRow,
  Text,
  Touchable,
  useToast,
} from '@/components';
import { PublicLinkRow } from '@/features/links/PublicLinkRow';
import { openProfile } from '@/features/network/openProfile';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';

import { BookmarkButton } from './BookmarkButton';
import { useBookmarkMutations } from './useBookmarkMutations';

/** @param {{ bookmark: import('@/api/schema').components['schemas']['Bookmark'] }} props */
export function BookmarkCard({ bookmark: { id, link, owner, createdAt } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { addBookmark, removeBookmark } = useBookmarkMutations();
  const isOffline = useIsOffline();
  const showToast = useToast();

  function showRemovedToast() {
    showToast({
      message: t('bookmarks.removed'),
      action: link ? { title: t('common.undo'), onPress: () => addBookmark(link.id) } : undefined,
    });
  }

  if (!link) {
    return (
      <Card padded={false}>
        <ListRow
          leading={
            <IconCircle icon="eye-off-outline" tone="neutral" size={42} className="rounded-xl" />
          }
          title={t('common.noLongerAvailable')}
          subtitle={t('bookmarks.savedOn', { date: formatDate(createdAt, 'medium') })}
          className="py-3.5"
          accessory={
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('bookmarks.remove')}
              disabled={isOffline}
              onPress={() => removeBookmark({ id, onRemoved: showRemovedToast })}
            />
          }
        />
      </Card>
    );
  }

  return (
    <Card padded={false}>
      <PublicLinkRow
        link={link}
        className="py-3.5"
        accessory={<BookmarkButton link={link} onRemoved={showRemovedToast} />}
      />
      <Touchable
        aria-label={t('bookmarks.openOwner', { name: owner.displayName })}
        onPress={() => openProfile(owner.shortId)}
        className="min-h-11 flex-row items-center gap-2 border-t border-border bg-surface-muted py-1.5 pe-5 ps-3.5"
      >
        <Avatar user={owner} size={26} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" weight="semibold" numberOfLines={2} className="shrink">
            {owner.displayName}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`categories.${owner.category}`)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </Touchable>
    </Card>
  );
}
