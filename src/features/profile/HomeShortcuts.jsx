import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, ListRow, Text } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSummary } from '@/hooks/useSummary';

// The window width that three tiles need at the default text size. Below it they become rows.
const MIN_TILE_LAYOUT_WIDTH = 350;

function ShortcutTile({ icon, title, subtitle, onPress }) {
  return (
    <Card onPress={onPress} className="flex-1 p-3 pe-1.5">
      <IconCircle icon={icon} className="mb-2" />
      <Text weight="semibold" style={{ fontSize: 14 }}>
        {title}
      </Text>
      <Text variant="caption" tone="secondary" className="min-h-[18px]">
        {subtitle}
      </Text>
    </Card>
  );
}

/** Leads to the link library, places and bookmarks. A count is omitted until it has loaded. */
export function HomeShortcuts({ linkCount }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow(MIN_TILE_LAYOUT_WIDTH);
  const { plan, freePlanLimits } = useCurrentUser();
  const { data: summary } = useSummary();

  function formatUsage(count, limit) {
    if (count === undefined) return undefined;
    return plan === 'free' && limit
      ? t('profile.home.usage', { total: count, limit })
      : t('profile.home.savedCount', { count });
  }

  const shortcuts = [
    {
      icon: 'link',
      title: t('profile.home.links'),
      subtitle: formatUsage(linkCount, freePlanLimits.linkCount),
      onPress: () => router.navigate('/links'),
    },
    {
      icon: 'location',
      title: t('profile.home.places'),
      subtitle: formatUsage(summary?.placeCount, freePlanLimits.placeCount),
      onPress: () => router.navigate('/places'),
    },
    {
      icon: 'bookmark',
      title: t('profile.home.bookmarks'),
      subtitle: formatUsage(summary?.bookmarkCount),
      onPress: () => router.navigate('/bookmarks'),
    },
  ];

  if (isNarrow) {
    return (
      <Card divided>
        {shortcuts.map((shortcut) => (
          <ListRow key={shortcut.icon} {...shortcut} />
        ))}
      </Card>
    );
  }

  return (
    <View className="flex-row gap-2.5">
      {shortcuts.map((shortcut) => (
        <ShortcutTile key={shortcut.icon} {...shortcut} />
      ))}
    </View>
  );
}
