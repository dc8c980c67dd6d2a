import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { patchCachedLists } from '@/api/patchCachedLists';
import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useErrorToast, useToast } from '@/components';
import { useApi } from '@/hooks/useApi';

import { useOfflineScanStore } from './useOfflineScanStore';

/** Patches the cache instead of refetching, because reading a profile records a view. */
export function setCachedIsContact(queryClient, shortId, isContact) {
  const updateUser = (user) => (user?.shortId === shortId ? { ...user, isContact } : user);

  queryClient.setQueryData([...queryKeys.profiles, shortId], updateUser);
  for (const queryKey of [queryKeys.addedMe, queryKeys.viewedMe, queryKeys.userSearch]) {
    patchCachedLists(queryClient, queryKey, (users) => users.map(updateUser));
  }
  invalidateQueries(queryClient, [
    queryKeys.contacts,
    queryKeys.feed,
    queryKeys.applications,
    queryKeys.opportunities,
  ]);
}

/** `addContact` takes `{ user, source }` and `removeContact` takes `{ user }`. Both show a toast. */
export function useContactMutations() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const removeScan = useOfflineScanStore((state) => state.removeScan);

  const addContact = useMutation({
    mutationFn: ({ user: { shortId }, source }) =>
      api.PUT('/contacts/{shortId}', { params: { path: { shortId } }, body: { source } }),
    onSuccess: (_response, { user }) => {
      setCachedIsContact(queryClient, user.shortId, true);
      removeScan(user.shortId);
      showToast({ message: t('network.contactAdded', { name: user.displayName }) });
    },
    onError: (error, variables) => showErrorToast(error, () => addContact.mutate(variables)),
  });

  const removeContact = useMutation({
    mutationFn: ({ user: { shortId } }) =>
      api.DELETE('/contacts/{shortId}', { params: { path: { shortId } } }),
    onSuccess: (_response, { user }) => {
      setCachedIsContact(queryClient, user.shortId, false);
      showToast({ message: t('network.contactRemoved', { name: user.displayName }) });
    },
    onError: (error, variables) => showErrorToast(error, () => removeContact.mutate(variables)),
  });

  return { addContact, removeContact };
}
