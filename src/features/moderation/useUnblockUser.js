import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateQueries, OTHER_USER_QUERY_KEYS } from '@/api/queryKeys';
import { useErrorToast, useToast } from '@/components';
import { useApi } from '@/hooks/useApi';

/** A mutation that removes the block on `{ shortId, name }` and reports the result in a toast. */
export function useUnblockUser() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const unblockUser = useMutation({
    mutationFn: ({ shortId }) => api.DELETE('/blocks/{shortId}', { params: { path: { shortId } } }),
    onSuccess: (_, { name }) => {
      showToast({ message: t('moderation.unblock.success', { name }) });
      return invalidateQueries(queryClient, OTHER_USER_QUERY_KEYS);
    },
    onError: (error, block) => showErrorToast(error, () => unblockUser.mutate(block)),
  });
  return unblockUser;
}
