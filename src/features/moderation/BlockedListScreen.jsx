import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import { EmptyState, PaginatedList, Screen, ScreenHeader } from '@/components';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

import { BlockRow } from './BlockRow';
import { useUnblockUser } from './useUnblockUser';

export function BlockedListScreen() {
  const { t } = useTranslation();
  const blocks = usePaginatedQuery({ queryKey: queryKeys.blocks, path: '/blocks' });
  const unblockUser = useUnblockUser();
  const pendingShortId = unblockUser.isPending ? unblockUser.variables.shortId : null;

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('moderation.list.title')} />}>
      <PaginatedList
        query={blocks}
        keyExtractor={(block) => block.shortId}
        renderItem={({ item }) => (
          <BlockRow
            block={item}
            isPending={item.shortId === pendingShortId}
            onUnblock={unblockUser.mutate}
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title={t('moderation.list.emptyTitle')}
            message={t('moderation.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
