import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { SCREEN_MARGIN } from '@/theme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The root of a route. Pass `scroll={false}` when the content is a list or fills the screen. */
export function Screen({
  scroll = true,
  onRefresh,
  footer,
  contentClassName,
  children,
  ...frameProps
}) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame footerHeight={footer ? footerHeight : 0} {...frameProps}>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{
            flexGrow: 1,
            paddingBottom: footer ? SCREEN_MARGIN : bottomInset,
          }}
        >
          <View className={twMerge('grow gap-3 px-4 pt-1', contentClassName)}>{children}</View>
        </ScrollView>
      ) : (
        <View className={twMerge('flex-1', contentClassName)}>{children}</View>
      )}
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}
