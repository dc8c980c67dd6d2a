import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientBackground } from '../base/GradientBackground';
import { OverlayHost } from '../overlays/OverlayHost';
import { OfflineBanner } from '../states/OfflineBanner';
import { useBottomInset } from './useBottomInset';

/** What Screen and FormScreen share: background, status bar, safe areas, banner and overlays. */
export function ScreenFrame({
  header,
  background = 'default',
  backdrop,
  onDark = background !== 'default',
  topInset = true,
  showOfflineBanner = true,
  offlineMessage,
  footerHeight,
  children,
}) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View className={background === 'camera' ? 'flex-1 bg-camera' : 'flex-1 bg-background'}>
      {onDark && isFocused && <StatusBar style="light" />}
      {background === 'gradient' && <GradientBackground className="absolute inset-0" />}
      {backdrop && <View className="absolute inset-0">{backdrop}</View>}
      <OverlayHost isActive={isFocused} toastOffset={footerHeight || bottomInset}>
        <View className="flex-1" style={{ paddingTop: topInset ? insets.top : 0 }}>
          {showOfflineBanner && <OfflineBanner message={offlineMessage} className="mx-4 mt-2" />}
          {header}
          {children}
        </View>
      </OverlayHost>
    </View>
  );
}
