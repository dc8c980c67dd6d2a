import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { getLinkTitle } from '@/features/links/getLinkTitle';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useBookmarkMutations } from './useBookmarkMutations';

/**
 * Toggles the bookmark of another user's link. `onRemoved` runs once the server has removed it.
 * @param {{ link: import('@/api/schema').components['schemas']['PublicLink'], onRemoved?: () => void }} props
 */
export function BookmarkButton({ link, onRemoved }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { addBookmark, removeBookmark } = useBookmarkMutations();
  const isBookmarked = link.bookmarkId !== null;

  function toggleBookmark() {
    Haptics.selectionAsync();
    if (isBookmarked) removeBookmark({ id: link.bookmarkId, linkId: link.id, onRemoved });
    else addBookmark(link.id);
  }

  return (
    <IconButton
      variant="plain"
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={t('bookmarks.toggle', { title: getLinkTitle(link, t) })}
      selected={isBookmarked}
      disabled={isOffline}
      onPress={toggleBookmark}
    />
  );
}
