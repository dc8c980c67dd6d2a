import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { queryKeys } from '@/api/queryKeys';
import { usePaywall } from '@/features/subscription/usePaywall';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { getRemainingLinkCount } from './getRemainingLinkCount';

/** Returns functions that open the editor and Paste several, via the paywall at the free limit. */
export function useAddLink() {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const { openPaywall } = usePaywall();

  function openWithinLimit(href) {
    const linkCount = queryClient.getQueryData(queryKeys.links)?.links.length ?? 0;
    const openRoute = () => router.navigate(href);
    if (getRemainingLinkCount(user, linkCount) > 0) openRoute();
    else openPaywall('links', openRoute);
  }

  return {
    addLink: ({ groupId } = {}) =>
      openWithinLimit({ pathname: '/links/edit', params: groupId ? { groupId } : {} }),
    pasteLinks: () => openWithinLimit('/links/paste'),
  };
}
