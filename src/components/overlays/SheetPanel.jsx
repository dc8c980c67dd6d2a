import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { twMerge } from 'tailwind-merge';

import { MOTION_DURATION_MS, SCREEN_MARGIN } from '@/theme';

import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { useBottomInset } from '../layout/useBottomInset';
import { Scrim, useIsModalVisible } from './ModalLayer';
import { OverlayHost } from './OverlayHost';
import { useTransitionProgress } from './useTransitionProgress';

const CLOSE_DRAG_DISTANCE = 96;
const CLOSE_DRAG_VELOCITY = 900;

function SheetHeader({ title, dragOffset, onClose }) {
  const { t } = useTranslation();
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
        <View className="flex-row items-center gap-3 px-4 py-2">
          <Text
            role={title ? 'heading' : undefined}
            variant="title"
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** The scrim and sliding panel of Sheet and SheetScreen. The panel shrinks above the keyboard. */
export function SheetPanel({
  title,
  footer,
  fill = false,
  scroll = true,
  isFocused = true,
  onClose,
  contentClassName,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const isVisible = useIsModalVisible();
  const progress = useTransitionProgress(isVisible);
  const panelHeight = useSharedValue(windowHeight);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <OverlayHost isActive={isVisible && isFocused} toastOffset={footerHeight}>
      <Scrim progress={progress} onPress={() => onClose()} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SCREEN_MARGIN }]}
      >
        <Animated.View
          style={[{ flexShrink: 1, flexGrow: fill ? 1 : 0 }, slideStyle]}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        >
          <View onAccessibilityEscape={onClose} className="shrink grow rounded-t-sheet bg-surface">
            <SheetHeader title={title} dragOffset={dragOffset} onClose={onClose} />
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View className={twMerge('gap-3.5 px-4 py-1', contentClassName)}>{children}</View>
              </ScrollView>
            ) : (
              <View className={twMerge(fill ? 'flex-1' : 'shrink', contentClassName)}>
                {children}
              </View>
            )}
            <View
              className={twMerge('gap-2 px-4', footer && 'pt-3')}
              style={{ paddingBottom: bottomInset }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
