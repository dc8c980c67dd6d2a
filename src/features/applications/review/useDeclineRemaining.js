import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useConfirm, useErrorToast, useToast } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useIsOffline } from '@/hooks/useIsOffline';

import { usePendingDecisions } from '../useDecisions';

const CHANGED_KEYS = [queryKeys.applications, queryKeys.opportunities, queryKeys.summary];

/** Returns "Decline the rest" for `opportunity` as `{ title, disabled, onPress }`. */
export function useDeclineRemaining({ id, applicantSummary }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const pendingDecisions = usePendingDecisions();

  const batchDecline = useMutation({
    mutationFn: (countCursor) =>
      api.POST('/opportunities/{id}/applications/batch-decline', {
        params: { path: { id } },
        body: { countCursor },
      }),
    onSuccess: ({ declinedCount }) =>
      showToast({ message: t('applications.declineRest.toast', { count: declinedCount }) }),
    onError: (error) => showErrorToast(error),
    onSettled: () => invalidateQueries(queryClient, CHANGED_KEYS),
  });

  async function confirmBatchDecline() {
    // Both come from one summary, so an application that arrives during the dialog is spared.
    const { countCursor, submittedCount: count } = applicantSummary;
    const isConfirmed = await confirm({
      icon: 'close-circle',
      title: t('applications.declineRest.confirmTitle', { count }),
      message: t('applications.declineRest.confirmMessage'),
      confirmTitle: t('applications.declineRest.confirm', { total: count }),
      destructive: true,
    });
    if (isConfirmed) batchDecline.mutate(countCursor);
  }

  return {
    title: t('applications.declineRest.title'),
    // The server would decline an applicant whose shortlisting it has not received yet.
    disabled: isOffline || pendingDecisions.length > 0 || batchDecline.isPending,
    onPress: confirmBatchDecline,
  };
}
