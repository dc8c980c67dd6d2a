import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';

import { usePendingPurchaseStore } from './usePendingPurchaseStore';

/** Returns a function that sends a receipt and resolves to the user with the resulting plan. */
export function useSubmitReceipt() {
  const api = useApi();
  const queryClient = useQueryClient();
  const setIsPending = usePendingPurchaseStore((state) => state.setIsPending);

  return useCallback(
    async (receipt) => {
      setIsPending(true);
      const user = await api
        .POST('/subscription/receipts', { body: { receipt } })
        .catch((error) => {
          // Any other error is transient, so the receipt stays pending.
          if (error.code === 'invalid_receipt') setIsPending(false);
          throw error;
        });
      setIsPending(false);

      // Returning from the store's sheet starts a refetch, which would restore the old plan.
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      queryClient.setQueryData(queryKeys.currentUser, (cachedUser) =>
        cachedUser?.id === user.id ? user : cachedUser,
      );
      queryClient.resetQueries({ queryKey: queryKeys.insights });
      return user;
    },
    [api, queryClient, setIsPending],
  );
}
