import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import { ShareCodeEmptyState } from '@/components';
import { useApi } from '@/hooks/useApi';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

import { NetworkUserList } from './NetworkUserList';

export function AddedMeSegment({ unseenCount }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = usePaginatedQuery({
    queryKey: queryKeys.addedMe,
    path: '/network/added-me',
    subscribed: isFocused,
    // The badge may count people that a cached list does not contain yet.
    staleTime: 0,
  });
  const { mutate: markSeen } = useMutation({
    mutationFn: () => api.PUT('/network/added-me/seen'),
    onSuccess: () =>
      queryClient.setQueryData(
        queryKeys.summary,
        (summary) => summary && { ...summary, unseenAddedMeCount: 0 },
      ),
  });
  const isCurrentListVisible = isFocused && query.isSuccess && query.fetchStatus === 'idle';

  useEffect(() => {
    if (isCurrentListVisible && unseenCount > 0) markSeen();
  }, [isCurrentListVisible, unseenCount, markSeen]);

  return (
    <NetworkUserList
      query={query}
      addTitle={t('network.addedMe.addBack')}
      empty={
        <ShareCodeEmptyState
          icon="person-add"
          title={t('network.addedMe.emptyTitle')}
          message={t('network.addedMe.emptyMessage')}
        />
      }
    />
  );
}
