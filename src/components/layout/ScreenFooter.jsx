import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { useBottomInset } from './useBottomInset';

/** The bottom actions of a screen. They move up with the keyboard. */
export function ScreenFooter({ onHeightChange, className, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className={twMerge('gap-2 px-4 pt-3', className)}
        style={{ paddingBottom: bottomInset }}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
