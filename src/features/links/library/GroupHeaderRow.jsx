import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Badge, CardRow, Checkbox, Icon, IconButton, Text, Touchable } from '@/components';

const BADGE_TONES = { public: 'success', mixed: 'warning', private: 'neutral', empty: 'neutral' };

/**
 * `isSelected` is undefined outside selection mode, and without `onCollapse` the group stays open.
 * The callbacks must keep their identity.
 */
export const GroupHeaderRow = memo(function GroupHeaderRow({
  groupId,
  name,
  visibility,
  tapCount,
  isCollapsed,
  isSelected,
  isOffline,
  onCollapse,
  onOpenMenu,
  onSelect,
}) {
  const { t } = useTranslation();
  const title = name ?? t('links.groups.ungrouped');
  const badgeLabel = t(`links.visibility.${visibility}`);
  const tapsLabel = t('links.tapCount', { count: tapCount });
  const isSelecting = isSelected !== undefined;
  const isEmpty = visibility === 'empty';

  return (
    <CardRow isFirst isLast={isCollapsed || isEmpty} className="mt-3">
      <View className={twMerge('flex-row items-center', isSelecting && 'pe-3.5')}>
        {isSelecting && (
          <Checkbox
            label={t('links.selection.group', { name: title })}
            checked={isSelected}
            disabled={isEmpty}
            onChange={(isChecked) => onSelect(groupId, isChecked)}
            className="-me-3 ms-1"
          />
        )}
        <Touchable
          aria-label={[title, badgeLabel, tapsLabel].join(', ')}
          aria-expanded={!isCollapsed}
          disabled={!onCollapse}
          onPress={() => onCollapse([groupId], !isCollapsed)}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 py-2 ps-3.5 opacity-100"
        >
          {onCollapse && (
            <Icon
              name={isCollapsed ? 'chevron-forward' : 'chevron-down'}
              size={17}
              tone="secondary"
            />
          )}
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="section" className="max-w-full">
              {title}
            </Text>
            <View className="grow flex-row">
              <Badge label={badgeLabel} tone={BADGE_TONES[visibility]} />
            </View>
            <Text variant="caption" tone="secondary">
              {tapsLabel}
            </Text>
          </View>
        </Touchable>
        {!isSelecting && (
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={18}
            variant="plain"
            label={t('links.groups.options', { name: title })}
            disabled={isOffline}
            onPress={() => onOpenMenu(groupId)}
          />
        )}
      </View>
      {isEmpty && !isCollapsed && (
        <Text variant="caption" tone="secondary" className="-mt-1 px-3.5 pb-3.5">
          {t('links.groups.emptyHint')}
        </Text>
      )}
    </CardRow>
  );
});
