import { LinearGradient } from 'expo-linear-gradient';
import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarInsetContext } from '@/components';
import { SCREEN_MARGIN, useColors } from '@/theme';

import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const SYSTEM_BAR_GAP = 4;

/** Fades the content out towards the bottom edge, so that it does not compete with the tabs. */
function ContentFade({ height }) {
  const { background } = useColors();
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.7]}
      style={[styles.fade, { height }]}
    />
  );
}

export function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(insets.bottom + SYSTEM_BAR_GAP, SCREEN_MARGIN);
  const tabBarInset = bottomOffset + TAB_BAR_HEIGHT;

  return (
    <TabBarInsetContext value={tabBarInset}>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        tabBar={({ state, navigation }) => (
          <>
            <ContentFade height={tabBarInset} />
            <TabBar state={state} navigation={navigation} bottomOffset={bottomOffset} />
          </>
        )}
      />
    </TabBarInsetContext>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});
