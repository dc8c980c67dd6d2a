import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarInsetContext } from '@/components';
import { SCREEN_MARGIN, useColors } from '@/theme';

import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const SYSTEM_BAR_GAP = 4;

export function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(insets.bottom + SYSTEM_BAR_GAP, SCREEN_MARGIN);

  return (
    <TabBarInsetContext value={bottomOffset + TAB_BAR_HEIGHT}>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        tabBar={({ state, navigation }) => (
          <TabBar state={state} navigation={navigation} bottomOffset={bottomOffset} />
        )}
      />
    </TabBarInsetContext>
  );
}
