import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/theme';

/** The height that the floating tab bar covers, from the bottom edge; 0 outside the tabs. */
export const TabBarInsetContext = createContext(0);

/** Returns the bottom padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomInset() {
  const tabBarInset = useContext(TabBarInsetContext);
  const { bottom } = useSafeAreaInsets();
  return Math.max(tabBarInset, bottom) + SCREEN_MARGIN;
}
