import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateQueries, OTHER_USER_QUERY_KEYS } from '@/api/queryKeys';
import { useErrorToast, useToast } from '@/components';
import { useApi } from '@/hooks/useApi';

/**
 * A mutation that blocks the user `{ shortId, displayName }` and reports the result in a toast.
 *
 * @param {{ onBlocked?: () => void }} options
 */
export function useBlockUser({ onBlocked }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const blockUser = useMutation({
    mutationFn: ({ shortId }) => api.PUT('/blocks/{shortId}', { params: { path: { shortId } } }),
    onSuccess: (_, user) => {
      onBlocked?.();
      showToast({ message: t('moderation.block.success', { name: user.displayName }) });
      invalidateQueries(queryClient, OTHER_USER_QUERY_KEYS);
    },
    onError: (error, user) => showErrorToast(error, () => blockUser.mutate(user)),
  });
  return blockUser;
}
