import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SCREEN_MARGIN, ThemeScope, useTheme } from '@/theme';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { useOverlayStore } from './overlayStore';
import { useTransitionProgress } from './useTransitionProgress';

const ACTION_DURATION_MS = 6000;

const TONES = {
  success: { icon: 'checkmark-circle', iconTone: 'success', durationMs: 3000, haptic: 'success' },
  info: { icon: 'information-circle', iconTone: 'accent', durationMs: 4000 },
  warning: { icon: 'warning', iconTone: 'warning', durationMs: 4000 },
  danger: { icon: 'alert-circle', iconTone: 'danger', durationMs: 5000, haptic: 'error' },
};

/** Announces each toast and hides it after its duration, whichever host renders it meanwhile. */
export function useToastLifecycle() {
  const toast = useOverlayStore((state) => state.toast);
  const hideToast = useOverlayStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return undefined;
    const tone = TONES[toast.tone ?? 'success'];
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (tone.haptic) Haptics.notificationAsync(tone.haptic);

    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : tone.durationMs);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);
}

function ToastCard({ message, tone = 'success', icon = TONES[tone].icon, action }) {
  const { shadows } = useTheme();
  const hideToast = useOverlayStore((state) => state.hideToast);
  const progress = useTransitionProgress(true);
  const enterStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SCREEN_MARGIN }],
  }));

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <Animated.View style={enterStyle}>
      <View className="rounded-2xl bg-toast" style={{ boxShadow: shadows.floating }}>
        {/* The card is dark in both themes, so its content takes the Indigo colors. */}
        <ThemeScope
          name="indigo"
          className="flex-row flex-wrap items-center justify-end py-1 pe-2 ps-4"
        >
          <View className="min-h-11 grow basis-48 flex-row items-center gap-2.5">
            <Icon name={icon} tone={TONES[tone].iconTone} />
            <Text role="status" className="flex-1 py-2 pe-2">
              {message}
            </Text>
          </View>
          {action && <Button variant="text" title={action.title} onPress={runAction} />}
        </ThemeScope>
      </View>
    </Animated.View>
  );
}

export function Toast({ bottomOffset }) {
  const toast = useOverlayStore((state) => state.toast);
  if (!toast) return null;

  return (
    <KeyboardStickyView
      style={[styles.container, { bottom: bottomOffset }, !toast.action && styles.passThrough]}
    >
      <ToastCard key={toast.message} {...toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN },
  passThrough: { pointerEvents: 'none' },
});
