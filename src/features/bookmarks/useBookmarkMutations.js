import { useMutation, useQueryClient } from '@tanstack/react-query';

import { patchCachedLists } from '@/api/patchCachedLists';
import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useErrorToast } from '@/components';
import { useApi } from '@/hooks/useApi';
import { createClientId } from '@/utils/createClientId';

// One scope runs the requests in order, so that a quick second press cannot overtake the first.
const MUTATION_SCOPE = { id: 'bookmarks' };

/** Patches the cache instead of refetching, because reading a profile records a view. */
function setCachedBookmarkId(queryClient, linkId, bookmarkId) {
  const updateLink = (link) => (link && link.id === linkId ? { ...link, bookmarkId } : link);
  const updateItems = (items) => items.map((item) => ({ ...item, link: updateLink(item.link) }));

  queryClient.setQueriesData(
    { queryKey: queryKeys.profiles },
    (profile) => profile && { ...profile, links: profile.links.map(updateLink) },
  );
  for (const queryKey of [queryKeys.feed, queryKeys.bookmarks]) {
    patchCachedLists(queryClient, queryKey, updateItems);
  }
}

/** Adds and removes bookmarks. Every copy of the link changes at once, and reverts on failure. */
export function useBookmarkMutations() {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  function invalidateBookmarks() {
    invalidateQueries(queryClient, [queryKeys.bookmarks, queryKeys.summary]);
  }

  function handleError(error) {
    showErrorToast(error);
    // A request that timed out may have been applied, and a refused link may have turned private.
    invalidateQueries(queryClient, [queryKeys.bookmarks, queryKeys.feed, queryKeys.summary]);
  }

  const createMutation = useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: (body) => api.POST('/bookmarks', { body }),
    onMutate: ({ id, linkId }) => setCachedBookmarkId(queryClient, linkId, id),
    onSuccess: (bookmark, { id, linkId }) => {
      // The IDs differ if another device bookmarked the link first.
      if (bookmark.id !== id) setCachedBookmarkId(queryClient, linkId, bookmark.id);
      invalidateBookmarks();
    },
    onError: (error, { linkId }) => {
      setCachedBookmarkId(queryClient, linkId, null);
      handleError(error);
    },
  });

  const deleteMutation = useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: ({ id }) => api.DELETE('/bookmarks/{id}', { params: { path: { id } } }),
    onMutate: ({ linkId }) => setCachedBookmarkId(queryClient, linkId, null),
    onSuccess: (_response, { id, onRemoved }) => {
      patchCachedLists(queryClient, queryKeys.bookmarks, (items) =>
        items.filter((bookmark) => bookmark.id !== id),
      );
      invalidateBookmarks();
      onRemoved?.();
    },
    onError: (error, { id, linkId }) => {
      setCachedBookmarkId(queryClient, linkId, id);
      handleError(error);
    },
  });

  return {
    addBookmark: (linkId) => createMutation.mutate({ id: createClientId(), linkId }),
    /** @type {(variables: { id: string, linkId?: string, onRemoved?: () => void }) => void} */
    removeBookmark: deleteMutation.mutate,
  };
}
