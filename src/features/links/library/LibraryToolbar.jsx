import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, UsageMeter } from '@/components';
import { usePaywall } from '@/features/subscription/usePaywall';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useCollapsedGroupsStore } from '../groups/useCollapsedGroupsStore';
import { useAddLink } from '../useAddLink';

function CollapseAllChip({ groups }) {
  const { t } = useTranslation();
  const { collapsedGroupIds, setCollapsed } = useCollapsedGroupsStore();
  const groupIds = groups.map(({ id }) => id);
  const areAllCollapsed = groupIds.every((id) => collapsedGroupIds.includes(id));

  return (
    <Chip
      icon={areAllCollapsed ? 'chevron-expand' : 'chevron-collapse'}
      label={areAllCollapsed ? t('links.library.expandAll') : t('links.library.collapseAll')}
      onPress={() => setCollapsed([...groupIds, null], !areAllCollapsed)}
    />
  );
}

/** The free plan's usage and the actions on the whole library, above its first row. */
export function LibraryToolbar({ library: { groups, links }, isSelecting, onStartSelection }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const { openPaywall } = usePaywall();
  const { pasteLinks } = useAddLink();
  const freeLimit = user.freePlanLimits.linkCount;

  return (
    <View className="gap-2 pt-1">
      {user.plan === 'free' && (
        <UsageMeter
          label={t('links.library.usage', { used: links.length, count: freeLimit })}
          value={links.length}
          max={freeLimit}
          action={{
            title: t('links.library.goUnlimited'),
            disabled: isOffline,
            onPress: () => openPaywall(links.length >= freeLimit ? 'links' : undefined),
          }}
        />
      )}
      <ChipGroup scroll className="-mb-1">
        <Chip
          icon="clipboard-outline"
          label={t('links.paste.title')}
          disabled={isOffline || isSelecting}
          onPress={pasteLinks}
        />
        <Chip
          icon="checkmark-circle-outline"
          label={t('links.actions.select')}
          disabled={isOffline || isSelecting || links.length === 0}
          onPress={onStartSelection}
        />
        {groups.length > 0 && <CollapseAllChip groups={groups} />}
      </ChipGroup>
    </View>
  );
}
