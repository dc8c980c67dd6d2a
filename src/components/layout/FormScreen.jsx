import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { twMerge } from 'tailwind-merge';

import { SCREEN_MARGIN } from '@/theme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';

// Space under the focused input for its hint or error.
const FIELD_MESSAGE_HEIGHT = 48;

/**
 * A screen with inputs: it scrolls the focused one clear of the keyboard and of `footer`.
 * A new `contentKey` remounts the content, scrolled to the top.
 */
export function FormScreen({ footer, contentKey, contentClassName, children, ...frameProps }) {
  const bottomInset = useBottomInset();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  return (
    <ScreenFrame footerHeight={footerHeight} {...frameProps}>
      <KeyboardAwareScrollView
        key={contentKey}
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? SCREEN_MARGIN : bottomInset }}
      >
        <View className={twMerge('grow gap-3.5 px-4 pt-1', contentClassName)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <ScreenFooter className="bg-background" onHeightChange={setMeasuredFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}
