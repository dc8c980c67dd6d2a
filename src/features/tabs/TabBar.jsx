import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { CountBadge, getLabelWithBadge, Icon, IconButton, Text, Touchable } from '@/components';
import { useSummary } from '@/hooks/useSummary';
import { useTheme } from '@/theme';

export const TAB_BAR_HEIGHT = 66;

const TABS = {
  index: { labelKey: 'tabs.home', icon: 'home', getBadgeCount: () => 0 },
  network: {
    labelKey: 'tabs.network',
    icon: 'people',
    getBadgeCount: (summary) => summary.unseenAddedMeCount,
  },
  workspace: {
    labelKey: 'tabs.workspace',
    icon: 'briefcase',
    getBadgeCount: (summary) => summary.pendingProposalCount + summary.newApplicationCount,
  },
};

function Tab({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const { data: summary } = useSummary();
  const { labelKey, icon, getBadgeCount } = TABS[routeName];
  const label = t(labelKey);
  const badgeCount = summary ? getBadgeCount(summary) : 0;
  const tone = isSelected ? 'accent' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={getLabelWithBadge(t, label, badgeCount)}
      onPress={onPress}
      className={twMerge(
        'flex-1 items-center justify-center rounded-full',
        isSelected && 'bg-tint',
      )}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} tone={tone} />
        <View className="absolute -top-1 start-4 w-10 flex-row">
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="badge"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 11 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The floating pill with the three tabs, and the Scan button beside it. */
export function TabBar({ state, navigation, bottomOffset }) {
  const { t } = useTranslation();
  const { shadows } = useTheme();

  function selectTab(route) {
    // A list on the selected tab scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route === state.routes[state.index]) return;
    Haptics.selectionAsync();
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      className="absolute end-4 start-4 flex-row gap-2.5"
      style={{ bottom: bottomOffset, height: TAB_BAR_HEIGHT }}
    >
      <View
        role="tablist"
        className="flex-1 flex-row rounded-full border border-border bg-surface p-[5px]"
        style={{ boxShadow: shadows.floating }}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
      <IconButton
        icon="scan"
        iconSize={28}
        variant="primary"
        label={t('tabs.scan')}
        onPress={() => router.navigate('/scan')}
        style={{ width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT, boxShadow: shadows.floating }}
      />
    </View>
  );
}
