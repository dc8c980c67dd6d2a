import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useEndSession } from '@/features/auth/useEndSession';
import { useApi } from '@/hooks/useApi';

/** A mutation that takes the typed short ID, deletes the account and wipes the device. */
export function useDeleteAccount() {
  const api = useApi();
  const endSession = useEndSession();

  return useMutation({
    mutationFn: (shortId) => api.POST('/me/deletion', { body: { shortId } }),
    onSuccess: ({ eraseBy }) => {
      router.replace({ pathname: '/account-deleted', params: { eraseBy } });
      return endSession();
    },
  });
}
