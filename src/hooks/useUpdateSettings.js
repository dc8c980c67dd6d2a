import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';

import { useApi } from './useApi';

const MUTATION_KEY = ['updateSettings'];

// locale waits for the server's response, because a change of direction reloads the app.
function applySettings(user, { locale, notificationPrefs, ...settings }) {
  return (
    user && {
      ...user,
      ...settings,
      notificationPrefs: { ...user.notificationPrefs, ...notificationPrefs },
    }
  );
}

/** Returns the values that `source` has for the fields of `update`. */
function pickCurrentValues(source, update) {
  return Object.fromEntries(
    Object.entries(update).map(([field, value]) => [
      field,
      typeof value === 'object' ? pickCurrentValues(source[field], value) : source[field],
    ]),
  );
}

/** Returns a mutation that takes a SettingsUpdate, shows it at once and reverts it on failure. */
export function useUpdateSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  const setCachedSettings = (settings) =>
    queryClient.setQueryData(queryKeys.currentUser, (user) => applySettings(user, settings));

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations in one scope reach the server in order.
    scope: { id: 'settings' },
    mutationFn: (body) => api.PATCH('/me/settings', { body }),
    async onMutate(update) {
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      const user = queryClient.getQueryData(queryKeys.currentUser);
      setCachedSettings(update);
      return pickCurrentValues(user, update);
    },
    onSuccess(user) {
      // An earlier response would undo the optimistic values of the updates that follow it.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1) {
        queryClient.setQueryData(queryKeys.currentUser, user);
      }
    },
    onError(error, update, previousSettings) {
      setCachedSettings(previousSettings);
      // After a timeout, the server may have applied the update.
      queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });
    },
  });
}
