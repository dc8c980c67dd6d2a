import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOAD_DIRECTION_KEY = 'layoutDirection:reloadedFor';

export const layoutDirection = {
  /**
   * Sets the layout direction. React Native reads it only at start, so a change reloads the app.
   * @param {'ltr' | 'rtl'} direction
   * @param {{ beforeReload: () => Promise<void> }} options
   */
  async applyDirection(direction, { beforeReload }) {
    const isRtl = direction === 'rtl';
    // allowRTL(false) keeps a left-to-right language unmirrored on an Arabic device.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl) {
      await AsyncStorage.removeItem(RELOAD_DIRECTION_KEY);
      return;
    }

    // If the host resets the direction at every start, another reload would begin an endless loop.
    if ((await AsyncStorage.getItem(RELOAD_DIRECTION_KEY)) === direction) return;
    await AsyncStorage.setItem(RELOAD_DIRECTION_KEY, direction);
    await beforeReload();
    await reloadAppAsync(`Layout direction changed to ${direction}`);
  },
};
